import type { Headline } from '@petcare/domain/inbox/message';
import { inLanguage } from '@petcare/domain/language';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import { currentLanguage, i18n } from '@/i18n/i18n';
import { onReconnect } from '@/services/app-events';
import { createTurns } from '@/services/in-turn';
import { localPushGateway, type PushGateway } from '@/services/push-gateway';
import { onSessionEvent, useSession } from '@/stores/session-store';
import { showToast } from '@/stores/toast-store';

const gateway: PushGateway = localPushGateway;

function announce({ id, titleTh, titleEn }: Headline): void {
  if (!useSession.getState().user?.newsOptIn) return;
  showToast(inLanguage(currentLanguage(), titleTh, titleEn), {
    label: i18n.t('inbox.read'),
    onPress: () => router.push(`/messages/${id}`),
  });
}

/** Keeps this device registered exactly while its user wants news, and announces what arrives. */
export function watchNews(): () => void {
  const token = `local-${randomUUID()}`;
  const inTurn = createTurns();

  // One at a time, so that a slow call cannot undo a later one. A failed one is made again on reconnecting.
  function setRegistered(wanted: boolean): void {
    inTurn(() => (wanted ? gateway.register(token) : gateway.unregister())).catch(() => {});
  }

  function followSwitch(): void {
    const { user } = useSession.getState();
    if (user) setRegistered(user.newsOptIn);
  }

  const stops = [
    gateway.onMessage(announce),
    onReconnect(followSwitch),
    useSession.subscribe(({ user }, before) => user?.newsOptIn !== before.user?.newsOptIn && followSwitch()),
    // Signing out does not wait for this, since the server also drops the token with its session.
    onSessionEvent(({ type }) => type === 'signing-out' && setRegistered(false)),
  ];
  return () => stops.forEach((stop) => stop());
}
