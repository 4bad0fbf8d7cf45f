import {
  type SavedDirectory,
  savedGiftSchema,
  type SavedPlace,
  savedPlaceSchema,
} from '@petcare/domain/directory/saved-places';
import type { Position } from '@petcare/domain/geo/position';
import { holidaySchema } from '@petcare/domain/hours/holidays';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const VERSION = 1;
const SUMMARY_KEY = 'places/summary';
// Android cannot read a value over 2 MB, so places are spread over keys by the first digit of their ids.
const GROUP_KEYS = Array.from({ length: 16 }, (_, group) => `places/${group}`);

export interface StoredDirectory extends SavedDirectory {
  /** The centre of the last area that was loaded. */
  lastArea?: Position;
}

const versionSchema = z.object({ version: z.number() });

const summarySchema = z.object({
  gifts: z.array(savedGiftSchema),
  holidays: z.array(holidaySchema),
  lastArea: z.object({ lat: z.number(), lng: z.number() }).optional(),
});

const groupSchema = z.object({ places: z.array(savedPlaceSchema) });

function parsed(text: string | null): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

/** Rejects when the storage cannot be read. A damaged value is left out, since the server can replace it. */
export async function readStoredDirectory(): Promise<StoredDirectory | 'newer' | undefined> {
  const values = (await AsyncStorage.multiGet([SUMMARY_KEY, ...GROUP_KEYS])).map(([, text]) => parsed(text));
  if (values.some((value) => (versionSchema.safeParse(value).data?.version ?? 0) > VERSION)) return 'newer';
  // Without the holidays, a place that is shut on them would show as open.
  const summary = summarySchema.safeParse(values[0]).data;
  if (!summary) return undefined;
  const places = values.slice(1).flatMap((value) => groupSchema.safeParse(value).data?.places ?? []);
  return { ...summary, places: places.sort((a, b) => b.seenAt - a.seenAt) };
}

function groupsOf(places: readonly SavedPlace[]): SavedPlace[][] {
  const groups = GROUP_KEYS.map((): SavedPlace[] => []);
  for (const place of places) groups[parseInt(place.pin.id.charAt(0), 16) || 0]?.push(place);
  return groups;
}

/** Writes the groups that differ from `stored`, or all of them when it is not known. */
export async function writeStoredDirectory(
  { places, ...summary }: StoredDirectory,
  stored: StoredDirectory | undefined,
): Promise<void> {
  const before = stored && groupsOf(stored.places);
  const unchanged = new Set(stored?.places);
  const entry = (key: string, value: object): [string, string] => [
    key,
    JSON.stringify({ version: VERSION, ...value }),
  ];
  const groups = groupsOf(places);
  await AsyncStorage.multiSet([
    entry(SUMMARY_KEY, summary),
    ...GROUP_KEYS.flatMap((key, index) => {
      const group = groups[index] ?? [];
      const isSame = group.length === before?.[index]?.length && group.every((place) => unchanged.has(place));
      return isSame ? [] : [entry(key, { places: group })];
    }),
  ]);
}
