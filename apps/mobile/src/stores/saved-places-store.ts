import type { DirectoryQuery, DirectoryReply } from '@petcare/domain/directory/query';
import {
  type Circumstances,
  mergeProvider,
  mergeReply,
  NOTHING_SAVED,
  withoutPlaces,
} from '@petcare/domain/directory/saved-places';
import { BANGKOK } from '@petcare/domain/geo/position';
import { MINUTE_MS } from '@petcare/domain/hours/bangkok-clock';
import { create } from 'zustand';

import { fetchHolidays, fetchPins, fetchWholePlace } from '@/services/directory-api';
import { isRefusal } from '@/services/http-client';
import {
  readStoredDirectory,
  type StoredDirectory,
  writeStoredDirectory,
} from '@/services/saved-places-storage';

import { useWhereabouts } from './whereabouts-store';

const HOLIDAYS_FRESH_MS = 60 * MINUTE_MS;
// A screen's replies arrive together, and are written together.
const WRITE_DELAY_MS = 500;

interface SavedPlaces {
  saved: StoredDirectory;
  /** Whether the storage may be written: not before it has been read, nor if a newer app wrote it. */
  restoring?: Promise<boolean>;
  /** What the storage holds, when that is known. */
  stored?: StoredDirectory;
  holidayRequest?: { at: number; done: Promise<void> };
}

export const useSavedPlaces = create<SavedPlaces>(() => ({ saved: NOTHING_SAVED }));

const { getState, setState } = useSavedPlaces;

async function readStorage(): Promise<boolean> {
  try {
    const stored = await readStoredDirectory();
    if (typeof stored !== 'object') return stored !== 'newer';
    // After a failed read, what has been loaded since is the newer.
    const { saved } = getState();
    const loaded = new Set(saved.places.map(({ pin }) => pin.id));
    const places = [...saved.places, ...stored.places.filter(({ pin }) => !loaded.has(pin.id))];
    setState({ stored, saved: { ...stored, ...(loaded.size > 0 && saved), places } });
    return true;
  } catch {
    setState({ restoring: undefined });
    return false;
  }
}

function restore(): Promise<boolean> {
  const restoring = getState().restoring ?? readStorage();
  setState({ restoring });
  return restoring;
}

async function writeStorage(): Promise<void> {
  if (!(await restore())) return;
  const { saved, stored } = getState();
  setState({ stored: saved });
  // The places stay in memory, and the next change writes them all.
  await writeStoredDirectory(saved, stored).catch(() => setState({ stored: undefined }));
}

let writeTimer: ReturnType<typeof setTimeout> | undefined;

function changeSaved(
  change: (saved: StoredDirectory, circumstances: Circumstances) => Partial<StoredDirectory>,
): void {
  const { saved } = getState();
  const from = useWhereabouts.getState().position ?? saved.lastArea ?? BANGKOK;
  setState({ saved: { ...saved, ...change(saved, { from, now: Date.now() }) } });
  clearTimeout(writeTimer);
  writeTimer = setTimeout(writeStorage, WRITE_DELAY_MS);
}

/** No status can be trusted without the holidays, so a first load waits for them. */
async function prepareToMerge(): Promise<void> {
  await restore();
  let request = getState().holidayRequest;
  if (!request || Math.abs(Date.now() - request.at) > HOLIDAYS_FRESH_MS) {
    const done = fetchHolidays().then((holidays) => changeSaved(() => ({ holidays })));
    done.catch(() => setState({ holidayRequest: undefined }));
    request = { at: Date.now(), done };
    setState({ holidayRequest: request });
  }
  if (getState().saved.places.length === 0) await request.done;
}

/** Asks the server, and saves what it says. Screens show the saved places, never the reply itself. */
export async function loadPlaces(query: DirectoryQuery, signal: AbortSignal): Promise<DirectoryReply> {
  const [reply] = await Promise.all([fetchPins(query, signal), prepareToMerge()]);
  const isArea = query.radiusKm !== 'any' && !query.q && !query.giftId;
  changeSaved((saved, circumstances) => ({
    ...mergeReply(saved, query, reply, circumstances),
    ...(isArea && { lastArea: { lat: query.lat, lng: query.lng } }),
  }));
  return reply;
}

export async function loadWholePlace(id: string, signal: AbortSignal): Promise<void> {
  try {
    const [provider] = await Promise.all([fetchWholePlace(id, signal), prepareToMerge()]);
    changeSaved((saved, circumstances) => mergeProvider(saved, provider, circumstances));
  } catch (failure) {
    if (isRefusal(failure, 'NOT_FOUND')) changeSaved((saved) => withoutPlaces(saved, (pin) => pin.id === id));
    throw failure;
  }
}
