import { randomUUID } from 'node:crypto';

import { UNKNOWN_FACTS } from '@petcare/domain/admin/provider-input';
import { toPin } from '@petcare/domain/directory/pin';
import type { Provider } from '@petcare/domain/directory/provider';
import { queryParametersSchema } from '@petcare/domain/directory/query';
import { queryPins } from '@petcare/domain/directory/query-pins';
import { BANGKOK } from '@petcare/domain/geo/position';
import { type Holiday, holidayCalendar } from '@petcare/domain/hours/holidays';
import { readHours } from '@petcare/domain/hours/read-hours';

import { answer } from './fake-api';

/** A hospital in the centre of Bangkok, unless told otherwise. `open` is as in "Mo-Fr 09:00-18:00". */
export function aPlace(
  nameEn: string,
  { open, ...facts }: Partial<Provider> & { open?: string } = {},
): Provider {
  return {
    id: randomUUID(),
    ...UNKNOWN_FACTS,
    nameEn,
    categories: ['hospital'],
    ...BANGKOK,

    sample: false,
    ...(open && readHours(open)),
    ...facts,
  };
}

/** Answers the directory's calls by the domain's own query. Any gift is accepted at `giftPlaces`. */
export function serveDirectory(
  places: Provider[],
  { holidays = [], giftPlaces = [] }: { holidays?: Holiday[]; giftPlaces?: Provider[] } = {},
) {
  answer('GET /v1/holidays', { items: holidays });
  answer('GET /v1/providers', (call) => {
    const query = { at: Date.now(), ...queryParametersSchema.parse(call.query) };
    const accepting = new Set(giftPlaces.map(({ id }) => id));
    return {
      ...queryPins(places.map(toPin), query, holidayCalendar(holidays), accepting),
      samples: places.some(({ sample }) => sample) || undefined,
    };
  });
  for (const place of places) answer(`GET /v1/providers/${place.id}`, place);
}
