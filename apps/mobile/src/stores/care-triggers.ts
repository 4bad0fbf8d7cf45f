import { AppState } from 'react-native';

import { onLanguageChange } from '@/i18n/i18n';
import { onReconnect, onReturnToApp } from '@/services/app-events';
import { coalesced } from '@/services/care/coalesced';
import { userPrefix } from '@/services/care/key-value-storage';
import { onOtherTabWrite } from '@/services/care/other-tabs';
import { FORMAT_KEY } from '@/services/care/stored-format';

import { closeCare, openCare, refreshCare, rereadCare, syncCare, useCare } from './care-store';
import { updateReminders } from './reminder-store';

const SLOW_TIMER_MS = 60_000;

function followOtherTabs(userId: string): () => void {
  const prefix = userPrefix(userId);
  const written: string[] = [];
  const reread = coalesced(() => rereadCare(written.splice(0)).catch(() => {}));
  return onOtherTabWrite((key) => {
    if (key === null || key === prefix + FORMAT_KEY) void openCare(userId);
    else if (key.startsWith(prefix)) {
      written.push(key.slice(prefix.length));
      void reread();
    }
  });
}

function onSlowTimer(listener: () => void): () => void {
  const timer = setInterval(() => AppState.currentState !== 'background' && listener(), SLOW_TIMER_MS);
  return () => clearInterval(timer);
}

/** Opens a user's store and keeps it synced and its reminders current. Gives the way to stop. */
export function runCare(userId: string): () => void {
  const stops = [
    useCare.subscribe((state, before) => state.items !== before.items && void updateReminders()),
    onLanguageChange(() => void updateReminders()),
    onReconnect(() => void syncCare()),
    onReturnToApp(() => void Promise.all([refreshCare(), updateReminders()])),
    onSlowTimer(() => void Promise.all([syncCare(), updateReminders()])),
    followOtherTabs(userId),
  ];
  void openCare(userId);
  return () => {
    stops.forEach((stop) => stop());
    closeCare();
  };
}
