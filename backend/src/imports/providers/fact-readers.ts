import { providerFactsSchema } from '@petcare/domain/directory/provider';
import { isInThailand } from '@petcare/domain/geo/in-thailand';
import { type Position, THAILAND_BOUNDS } from '@petcare/domain/geo/position';
import { bangkokDay, dateOfDay } from '@petcare/domain/hours/bangkok-clock';
import { readHours } from '@petcare/domain/hours/read-hours';
import { z } from 'zod';

import { BadInput, quoted } from '../bad-input';
import { withoutBlanks } from './fact-groups';
import type { PlaceFacts, StatedFacts } from './listing';

export type Note = (reason: string, detail: string) => void;

const { south, north, west, east } = THAILAND_BOUNDS;

const isoDate = z.iso.date();

const liesInThailand = ({ lat, lng }: Position): boolean =>
  lat >= south && lat <= north && lng >= west && lng <= east && isInThailand({ lat, lng });

export function positionProblem({ lat, lng }: Position): string | undefined {
  if (liesInThailand({ lat, lng })) return undefined;
  return liesInThailand({ lat: lng, lng: lat })
    ? 'latitude and longitude are swapped'
    : 'the position is outside Thailand';
}

export const isPastDate = (date: string, now: number): boolean =>
  isoDate.safeParse(date).success && date >= '2000' && date <= dateOfDay(bangkokDay(now));

/** A name whose language is not given goes by its letters. */
export const nameByScript = (name: string): StatedFacts =>
  /[ก-ฮ]/.test(name) ? { nameTh: name } : { nameEn: name };

/** Text that is not fully understood is kept and reported, and the hours are unknown. */
export function hoursFacts(text: string, note: Note): StatedFacts {
  if (!text) return {};
  const reading = readHours(text);
  if (reading.understood) {
    const { hours, is24h, closedOnHolidays } = reading;
    return { hours, is24h, closedOnHolidays, hoursText: '' };
  }
  note('Hours were not understood, so they show as unknown', `${quoted(text)}: ${reading.reason}`);
  return { hours: [], is24h: false, closedOnHolidays: false, hoursText: text };
}

// The other fields come from readers that give only valid values.
const freeTextSchema = providerFactsSchema
  .pick({
    nameTh: true,
    nameEn: true,
    address: true,
    district: true,
    province: true,
    hoursText: true,
    source: true,
  })
  .partial();

/** Drops what is blank, and throws for text that cannot be stored. */
export function checkedFacts(facts: PlaceFacts): PlaceFacts {
  const stated = withoutBlanks(facts);
  freeTextSchema.parse(stated);
  if (/\?{3}|\ufffd/.test(`${facts.nameTh} ${facts.nameEn}`))
    throw new BadInput('the name lost its letters when it was saved. Save the original as "CSV UTF-8"');
  return stated;
}
