import type { Position } from '@petcare/domain/geo/position';
import * as Location from 'expo-location';

/** `blocked` means that only the system settings can allow it again. */
export type LocationAccess = 'granted' | 'not-asked' | 'denied' | 'blocked';

/** A position request can hang for ever, so nothing waits on one for longer than this. */
export const FIX_TIMEOUT_MS = 8000;

const RECENT_FIX_MS = 2 * 60_000;
const TIGHT_FIX_M = 200;

function accessOf({ status, canAskAgain }: Location.LocationPermissionResponse): LocationAccess {
  if (status === Location.PermissionStatus.GRANTED) return 'granted';
  if (status === Location.PermissionStatus.UNDETERMINED) return 'not-asked';
  return canAskAgain ? 'denied' : 'blocked';
}

const positionOf = ({ coords }: Location.LocationObject): Position => ({
  lat: coords.latitude,
  lng: coords.longitude,
});

export const readLocationAccess = (): Promise<LocationAccess> =>
  Location.getForegroundPermissionsAsync().then(accessOf, () => 'blocked');

export const askLocationAccess = (): Promise<LocationAccess> =>
  Location.requestForegroundPermissionsAsync().then(accessOf, () => 'blocked');

function requestFix(accuracy: Location.Accuracy): Promise<Location.LocationObject | undefined> {
  // In a browser expo-location accepts a cached fix of any age, unless it is given the browser's own option.
  const options = { accuracy, maximumAge: 0 };
  return Location.getCurrentPositionAsync(options).catch(() => undefined);
}

/** A fix that the system already has, so it comes at once. */
export async function recentPosition(): Promise<Position | undefined> {
  const fix = await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS }).catch(() => null);
  return fix ? positionOf(fix) : undefined;
}

/** Good enough for a map. It may never settle: a late fix is still worth having. */
export async function roughPosition(): Promise<Position | undefined> {
  const fix = await requestFix(Location.Accuracy.Balanced);
  return fix && positionOf(fix);
}

/** A new fix that is tight enough to say the user is at a place, or `undefined` within the timeout. */
export async function tightPosition(): Promise<Position | undefined> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const fix = await Promise.race([
    askLocationAccess().then((access) =>
      access === 'granted' ? requestFix(Location.Accuracy.High) : undefined,
    ),
    new Promise<undefined>((resolve) => (timer = setTimeout(resolve, FIX_TIMEOUT_MS))),
  ]);
  clearTimeout(timer);
  return fix && (fix.coords.accuracy ?? Infinity) <= TIGHT_FIX_M ? positionOf(fix) : undefined;
}
