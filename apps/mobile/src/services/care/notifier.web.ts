import type { NotificationAccess, Notifier, Reminder } from './notifier-contract';

// A timer stops while the computer sleeps and cannot span a month, so a long wait is made of short ones.
const LONGEST_WAIT_MS = 30_000;

const ACCESS: Record<NotificationPermission, NotificationAccess> = {
  granted: 'granted',
  default: 'not-asked',
  denied: 'blocked',
};

const isSupported = (): boolean => typeof Notification !== 'undefined';
const timers = new Map<string, ReturnType<typeof setTimeout>>();
let tapListener: ((itemId: string) => void) | undefined;

function cancel(id: string): void {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

function showWhenDue(reminder: Reminder): void {
  const { id, itemId, at, title, body } = reminder;
  cancel(id);
  const wait = Math.min(at - Date.now(), LONGEST_WAIT_MS);
  if (wait > 0) {
    timers.set(id, setTimeout(showWhenDue, wait, reminder));
    return;
  }
  // The tag makes two open tabs show one notification.
  new Notification(title, { body, tag: id }).onclick = () => {
    window.focus();
    tapListener?.(itemId);
  };
}

/** Reminds only while the page is open. */
export const notifier: Notifier = {
  readAccess: async () => (isSupported() ? ACCESS[Notification.permission] : 'blocked'),
  askAccess: async () => (isSupported() ? ACCESS[await Notification.requestPermission()] : 'blocked'),
  prepare: async () => {},
  scheduledIds: async () => [...timers.keys()],
  schedule: async (reminder) => showWhenDue(reminder),
  cancel: async (id) => cancel(id),
  onTap: (listener) => {
    tapListener = listener;
    return () => (tapListener = undefined);
  },
};
