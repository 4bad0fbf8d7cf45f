import { recordIdSchema } from '@petcare/domain/care/records';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationAccess, Notifier } from './notifier-contract';

const CHANNEL = 'care-reminders';

function accessOf({ granted, status, canAskAgain }: Notifications.PermissionResponse): NotificationAccess {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'not-asked';
  return canAskAgain ? 'denied' : 'blocked';
}

export const notifier: Notifier = {
  readAccess: async () => accessOf(await Notifications.getPermissionsAsync()),
  askAccess: async () => accessOf(await Notifications.requestPermissionsAsync()),

  prepare: async (name) => {
    // Without a handler, a reminder that falls due while the app is open is dropped.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    if (Platform.OS !== 'android') return;
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL, { name, importance });
  },

  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  schedule: async ({ id, itemId, at, title, body }) => {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { itemId } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  onTap: (listener) => {
    let lastTapped: string | undefined;
    function handle(response: Notifications.NotificationResponse | null): void {
      const request = response?.notification.request;
      const itemId = recordIdSchema.safeParse(request?.content.data?.itemId).data;
      // The tap that starts the app can arrive both ways.
      if (!itemId || request?.identifier === lastTapped) return;
      lastTapped = request?.identifier;
      Notifications.clearLastNotificationResponse();
      listener(itemId);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    handle(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
