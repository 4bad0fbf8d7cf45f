import type { Position } from '@petcare/domain/geo/position';

export const { Accuracy, PermissionStatus } = jest.requireActual('expo-location');

interface Phone {
  status: 'granted' | 'denied' | 'undetermined';
  canAskAgain: boolean;
  /** What the user answers when asked. */
  answer: 'granted' | 'denied';
  timesAsked: number;
  /** Without one, a position request hangs. */
  fix?: Promise<Position> | Position;
  accuracy: number;
}

const NEW_PHONE: Phone = {
  status: 'undetermined',
  canAskAgain: true,
  answer: 'denied',
  timesAsked: 0,
  fix: undefined,
  accuracy: 20,
};

export const phoneLocation = { ...NEW_PHONE };

export const resetLocation = () => void Object.assign(phoneLocation, NEW_PHONE);

/** Allows location, and puts the phone at a position. */
export const standAt = (fix: Phone['fix']) => void Object.assign(phoneLocation, { status: 'granted', fix });

export const getForegroundPermissionsAsync = async () => phoneLocation;

export async function requestForegroundPermissionsAsync() {
  phoneLocation.timesAsked++;
  if (phoneLocation.status !== 'granted' && phoneLocation.canAskAgain)
    phoneLocation.status = phoneLocation.answer;
  return phoneLocation;
}

export const getLastKnownPositionAsync = async () => null;

export async function getCurrentPositionAsync() {
  const { lat, lng } = await (phoneLocation.fix ?? new Promise<never>(() => {}));
  return { coords: { latitude: lat, longitude: lng, accuracy: phoneLocation.accuracy } };
}
