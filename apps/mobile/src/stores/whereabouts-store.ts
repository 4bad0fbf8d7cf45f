import { isInThailand } from '@petcare/domain/geo/in-thailand';
import type { Position } from '@petcare/domain/geo/position';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import {
  askLocationAccess,
  FIX_TIMEOUT_MS,
  type LocationAccess,
  readLocationAccess,
  recentPosition,
  roughPosition,
} from '@/services/location';

const STORAGE_KEY = 'last-position';

export interface Whereabouts {
  state: 'locating' | 'found' | 'denied' | 'noFix' | 'abroad';
  /** The user's position once `found`. Before that, and without a fix, it is where they last were. */
  position?: Position;
}

export const useWhereabouts = create<Whereabouts>(() => ({ state: 'locating' }));

// About 11 m: finer digits are noise, and each change would send the queries again.
const steadied = (degrees: number): number => Math.round(degrees * 1e4) / 1e4;

function settle(state: Whereabouts['state'], position?: Position): void {
  useWhereabouts.setState({ state, position });
  const written = position
    ? AsyncStorage.setItem(STORAGE_KEY, `${position.lat},${position.lng}`)
    : AsyncStorage.removeItem(STORAGE_KEY);
  // It only saves the next launch a wait.
  written.catch(() => undefined);
}

function arriveAt(fix: Position): void {
  if (isInThailand(fix)) settle('found', { lat: steadied(fix.lat), lng: steadied(fix.lng) });
  else settle('abroad');
}

async function recallLastPosition(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  const [lat = NaN, lng = NaN] = stored?.split(',').map(Number) ?? [];
  if (isInThailand({ lat, lng }) && useWhereabouts.getState().state === 'locating')
    useWhereabouts.setState({ position: { lat, lng } });
}

async function findUser(access: LocationAccess, giveUp: () => void): Promise<void> {
  // Leave that was given for one time only has run out, which is no reason to forget where the user was.
  if (access === 'not-asked' && useWhereabouts.getState().position) return giveUp();
  if (access !== 'granted') return settle('denied');
  const recent = await recentPosition();
  if (recent) arriveAt(recent);
  const fresh = await roughPosition();
  if (fresh) arriveAt(fresh);
  else giveUp();
}

/**
 * Looks for the user, and resolves with the outcome within the timeout; a later fix is still taken.
 * The system's question is put once by itself, and again only when the user asks to be found.
 */
export function locateUser(ask: 'never' | 'once' | 'again'): Promise<Whereabouts['state']> {
  const before = useWhereabouts.getState();
  return new Promise((resolve) => {
    const timer = setTimeout(giveUp, FIX_TIMEOUT_MS);
    function giveUp(): void {
      const { state, position } = useWhereabouts.getState();
      const hasNewFix = state === 'found' && position !== before.position;
      if (!hasNewFix && state !== 'abroad') useWhereabouts.setState({ state: 'noFix' });
      finish();
    }
    function finish(): void {
      clearTimeout(timer);
      resolve(useWhereabouts.getState().state);
    }
    void recallLastPosition()
      .then(readLocationAccess)
      .then((access) => {
        const mayAsk = ask === 'again' ? access !== 'granted' : ask === 'once' && access === 'not-asked';
        return mayAsk ? askLocationAccess() : access;
      })
      .then((access) => findUser(access, giveUp))
      .then(finish);
  });
}
