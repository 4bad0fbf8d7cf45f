import { providerSchema } from '@petcare/domain/directory/provider';
import type { SavedPlace } from '@petcare/domain/directory/saved-places';

import { isRefusal } from '@/services/http-client';
import { loadWholePlace, useSavedPlaces } from '@/stores/saved-places-store';

import { type Renewal, useRenewal } from './use-renewal';

interface OnePlace extends Renewal {
  place: SavedPlace | undefined;
  /** The server does not list it, or the id is no id at all. */
  gone: boolean;
}

/** One place, at once if it is saved, and whole once the server has answered. */
export function usePlace(asked: string | undefined, now: number): OnePlace {
  const id = asked && providerSchema.shape.id.safeParse(asked.toLowerCase()).data;
  const place = useSavedPlaces(({ saved }) =>
    id ? saved.places.find(({ pin }) => pin.id === id) : undefined,
  );
  const renewal = useRenewal(id ?? '', async (signal) => id && loadWholePlace(id, signal), { now });
  return { ...renewal, place, gone: !id || isRefusal(renewal.failure, 'NOT_FOUND') };
}
