import { householdOf } from '@petcare/domain/care/household';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { i18n } from '@/i18n/i18n';
import { coalesced } from '@/services/care/coalesced';
import { notifier } from '@/services/care/notifier';
import type { NotificationAccess } from '@/services/care/notifier-contract';
import { reconcileReminders, setEveryReminderAgain } from '@/services/care/reminders';

import { useCare } from './care-store';

const SWITCH_KEY = 'care-reminders';
const ANDROID_12 = 31;

interface ReminderState {
  /** The switch in Profile. It belongs to this device. */
  enabled: boolean;
  /** Undefined until the system has answered. */
  access: NotificationAccess | undefined;
}

export const useReminders = create<ReminderState>(() => ({ enabled: true, access: undefined }));

const prepareNotifier = (): Promise<void> => notifier.prepare(i18n.t('reminders.channel'));

let isCancelAsked = false;

const reconcile = coalesced(async () => {
  await prepareNotifier();
  const enabled = (await AsyncStorage.getItem(SWITCH_KEY)) !== 'off';
  const access = await notifier.readAccess();
  useReminders.setState({ enabled, access });
  const household = useCare.getState();
  if (!enabled || access !== 'granted' || isCancelAsked) await reconcileReminders(householdOf([]));
  // A store that is closed or unreadable says nothing about what is due, so what is scheduled stays.
  else if (household.phase === 'ready') await reconcileReminders(household);
});

/** Brings the scheduled reminders up to date. A failure is left for the next change or opening to mend. */
export const updateReminders = (): Promise<void> => reconcile().catch(() => {});

export async function cancelReminders(): Promise<void> {
  isCancelAsked = true;
  await updateReminders();
  isCancelAsked = false;
}

async function askAccess(): Promise<void> {
  await prepareNotifier();
  await notifier.askAccess();
  await updateReminders();
}

/** Call it when the owner has just made something to be reminded of. It asks at most once. */
export async function offerReminders(): Promise<void> {
  const { enabled, access } = useReminders.getState();
  if (enabled && access === 'not-asked') await askAccess();
}

/** A page cannot open the browser's settings, so say where they are instead. */
export const CAN_OPEN_SETTINGS = Platform.OS !== 'web';

/** Asks for permission, or opens the system's settings where it can no longer be asked for. */
export async function allowReminders(): Promise<void> {
  if (useReminders.getState().access === 'blocked' && CAN_OPEN_SETTINGS) await openSettings();
  else await askAccess();
}

export async function setRemindersEnabled(enabled: boolean): Promise<void> {
  await AsyncStorage.setItem(SWITCH_KEY, enabled ? 'on' : 'off');
  await updateReminders();
  await offerReminders();
}

/** From Android 12 a reminder can be an hour late unless the owner allows exact alarms. The app cannot read that setting. */
export const HAS_EXACT_ALARM_SETTING = Platform.OS === 'android' && Platform.Version >= ANDROID_12;

export async function openExactAlarmSetting(): Promise<void> {
  const data = `package:${Constants.expoConfig?.android?.package}`;
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data });
  // An alarm is exact only if that was allowed when it was set.
  setEveryReminderAgain();
  await updateReminders();
}
