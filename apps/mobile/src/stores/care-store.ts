import { type Household, householdOf, visiblePart } from '@petcare/domain/care/household';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { createActions } from '@/services/care/actions';
import { type KeyValueStorage, scoped, userPrefix } from '@/services/care/key-value-storage';
import { photoFilesOf } from '@/services/care/photo-files';
import { PhotoQueue } from '@/services/care/photo-queue';
import { NewerStore, Replica } from '@/services/care/replica';
import { shrinkPhoto } from '@/services/care/shrink-photo';
import { createSync, refreshTemplates, type Transport } from '@/services/care/sync';
import { callApi } from '@/services/http-client';

/** The signed-in user's home, with nothing deleted in it. */
interface CareState extends Household {
  /** `unreadable` and `newer` (a later version of the app wrote it) must never be shown as an empty home. */
  phase: 'closed' | 'opening' | 'ready' | 'unreadable' | 'newer';
  /** The server has been heard in full at least once. Until then, "no pets" is not known to be true. */
  known: boolean;
  syncing: boolean;
  /** Why the last sync failed, for `describeFailure`. */
  syncFailure: unknown;
  /** Goes up with each sync that succeeds. */
  syncCount: number;
  unsentRecords: number;
  unsentPhotos: number;
  /** Unsent records that the server would not take. */
  refused: number;
}

export const useCare = create<CareState>(() => ({
  ...householdOf([]),
  phase: 'closed',
  known: false,
  syncing: false,
  syncFailure: undefined,
  syncCount: 0,
  unsentRecords: 0,
  unsentPhotos: 0,
  refused: 0,
}));

/** The changes that signing out would lose. */
export const unsentCount = (state: CareState): number => state.unsentRecords + state.unsentPhotos;

interface OpenStore {
  replica: Replica;
  photos: PhotoQueue;
  call: Transport;
  sync: ReturnType<typeof createSync>;
  /** Does nothing once the store is closed, so that a late result never reaches the next user. */
  show: (state: Partial<CareState>) => void;
}

let session: { userId: string; stop: AbortController; opened: Promise<OpenStore> } | undefined;

const storageOf = (userId: string): KeyValueStorage => scoped(AsyncStorage, userPrefix(userId));

async function load(userId: string, signal: AbortSignal): Promise<OpenStore> {
  const show: OpenStore['show'] = (state) => {
    if (!signal.aborted) useCare.setState(state);
  };
  const call: Transport = (path, options) => callApi(path, { ...options, signal });
  try {
    const replica = await Replica.open(storageOf(userId), Date.now);
    const photos = new PhotoQueue(scoped(storageOf(userId), 'photo/'), photoFilesOf(userId), replica, call);
    let shown: Household | undefined;
    replica.onChange = () => {
      const { household, progress, unsentCount: unsentRecords } = replica;
      show({
        ...(household !== shown && visiblePart(household)),
        phase: 'ready',
        known: progress.complete,
        unsentRecords,
      });
      shown = household;
    };
    replica.onChange();
    return { replica, photos, call, show, sync: createSync(replica, call, () => photos.queueEverything()) };
  } catch (failure) {
    show({ phase: failure instanceof NewerStore ? 'newer' : 'unreadable' });
    throw failure;
  }
}

async function openStore(): Promise<OpenStore> {
  if (!session) throw new Error('Nobody is signed in.');
  return session.opened;
}

export function closeCare(): void {
  session?.stop.abort();
  session = undefined;
  useCare.setState(useCare.getInitialState());
}

export async function openCare(userId: string): Promise<void> {
  closeCare();
  useCare.setState({ phase: 'opening' });
  const stop = new AbortController();
  const opened = load(userId, stop.signal);
  session = { userId, stop, opened };
  await Promise.allSettled([opened.then(({ photos }) => photos.tidy()), syncWithTemplates()]);
}

/** Removes everything of this user's from the device. */
export async function eraseCare(userId: string): Promise<void> {
  const closing = session?.opened;
  closeCare();
  await (await closing?.catch(() => undefined))?.replica.idle();
  const storage = storageOf(userId);
  await storage.multiRemove(await storage.getAllKeys());
  const files = photoFilesOf(userId);
  await Promise.all((await files.list()).map(files.remove));
}

/** Sends and fetches changes, then sends photos. It never rejects: the outcome is in the store. */
export async function syncCare(): Promise<void> {
  const store = await openStore().catch(() => undefined);
  if (!store) return;
  const { sync, photos, show } = store;
  const countPhotos = async (): Promise<void> => show({ unsentPhotos: (await photos.unsent()).length });
  show({ syncing: true });
  try {
    await countPhotos();
    const { refused } = await sync();
    show({ syncing: false, syncFailure: undefined, refused, syncCount: useCare.getState().syncCount + 1 });
    await photos.upload();
    await countPhotos();
  } catch (syncFailure) {
    show({ syncing: false, syncFailure });
  }
}

async function syncWithTemplates(): Promise<void> {
  await Promise.allSettled([
    syncCare(),
    openStore().then(({ replica, call }) => refreshTemplates(replica, call)),
  ]);
}

/** For pull-to-refresh and retry buttons. It also reads the device's store again if that had failed. */
export function refreshCare(): Promise<void> {
  return session && useCare.getState().phase === 'unreadable'
    ? openCare(session.userId)
    : syncWithTemplates();
}

export async function rereadCare(keys: string[]): Promise<void> {
  await (await openStore()).replica.reread(keys);
}

export const care = createActions(async (change) => {
  const written = await (await openStore()).replica.write(change);
  void syncCare();
  return written;
}, randomUUID);

/** Shrinks a picked photo and keeps it on the device. Gives the id to save as the pet's `photoId`. */
export async function keepPhoto(pickedUri: string): Promise<string> {
  const id = randomUUID();
  await (await openStore()).photos.add(id, await shrinkPhoto(pickedUri));
  return id;
}

export async function photoUri(id: string): Promise<string | undefined> {
  return (await openStore()).photos.uriOf(id);
}
