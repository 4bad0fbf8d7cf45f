import type { NotificationHandler, NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

type Request = NotificationRequestInput & { identifier: string };
type Response = { notification: { request: Request } };

const fresh = () => ({
  status: 'undetermined' as 'undetermined' | 'granted' | 'denied',
  /** What the user taps when asked. */
  reply: 'granted' as 'granted' | 'denied',
  channels: new Set<string>(),
  scheduled: new Map<string, { request: Request; timer: ReturnType<typeof setTimeout> }>(),
  shown: [] as Request[],
  lastTap: null as Response | null,
  handler: null as NotificationHandler | null,
});

/** The phone's side of expo-notifications, written from its types and documentation. */
export const phone = fresh();

const tapListeners = new Set<(response: Response) => void>();

export function resetNotifications() {
  Object.assign(phone, fresh());
}

export function tapNotification(request: Request) {
  const response = { notification: { request } };
  phone.lastTap = response;
  tapListeners.forEach((listener) => listener(response));
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const getPermissionsAsync = async () => ({
  status: phone.status,
  granted: phone.status === 'granted',
  canAskAgain: phone.status !== 'denied',
});

export async function requestPermissionsAsync() {
  const canPrompt = Platform.OS === 'ios' || phone.channels.size > 0;
  if (phone.status === 'undetermined' && canPrompt) phone.status = phone.reply;
  return getPermissionsAsync();
}

export const setNotificationChannelAsync = async (id: string) => void phone.channels.add(id);

export const setNotificationHandler = (handler: NotificationHandler) => void (phone.handler = handler);

export const getAllScheduledNotificationsAsync = async () =>
  [...phone.scheduled.values()].map(({ request }) => request);

export async function cancelScheduledNotificationAsync(identifier: string) {
  clearTimeout(phone.scheduled.get(identifier)?.timer);
  phone.scheduled.delete(identifier);
}

export const scheduleNotificationAsync = jest.fn(async (request: Request) => {
  const { date, channelId } = request.trigger as { date: number; channelId: string };
  if (date <= Date.now()) throw new Error('The trigger is in the past.');
  if (Platform.OS === 'android' && !phone.channels.has(channelId)) throw new Error('No such channel.');
  await cancelScheduledNotificationAsync(request.identifier);
  async function fireWhenDue() {
    if (Date.now() < date) return wait();
    phone.scheduled.delete(request.identifier);
    const behaviour = await phone.handler?.handleNotification({ request } as never);
    if (phone.status === 'granted' && behaviour?.shouldShowBanner) phone.shown.push(request);
  }
  function wait() {
    const timer = setTimeout(fireWhenDue, Math.min(date - Date.now(), 2 ** 31 - 1));
    phone.scheduled.set(request.identifier, { request, timer });
  }
  wait();
  return request.identifier;
});

export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
  tapListeners.add(listener);
  return { remove: () => void tapListeners.delete(listener) };
}

export const getLastNotificationResponse = () => phone.lastTap;

export const clearLastNotificationResponse = () => void (phone.lastTap = null);
