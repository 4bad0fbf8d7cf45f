/** `denied` can be asked again; `blocked` can be changed only in the system's or the browser's settings. */
export type NotificationAccess = 'granted' | 'not-asked' | 'denied' | 'blocked';

export interface Reminder {
  /** Changes with the reminder's time or words. */
  id: string;
  itemId: string;
  at: number;
  title: string;
  body: string;
}

/** What reminders need from a phone or a browser. */
export interface Notifier {
  readAccess: () => Promise<NotificationAccess>;
  askAccess: () => Promise<NotificationAccess>;
  /** Names the Android channel. Android 13 does not ask for permission until one exists. */
  prepare: (channelName: string) => Promise<void>;
  scheduledIds: () => Promise<string[]>;
  /** Replaces a reminder with the same id. */
  schedule: (reminder: Reminder) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Also calls back for the tap that started the app. */
  onTap: (listener: (itemId: string) => void) => () => void;
}
