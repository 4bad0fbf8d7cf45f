import { writeSpecialHours } from '@petcare/domain/hours/special-hours-text';
import { writeHours } from '@petcare/domain/hours/write-hours';
import { z } from 'zod';

import { instantText } from '../hours/bangkok-dates';

const FIELD_NAMES: Record<string, string> = {
  lat: 'Latitude',
  lng: 'Longitude',
  is24h: 'Open 24 hours',
  hoursText: 'Hours as written',
  specialHours: 'Dated exceptions',
};

const VALUE_WRITERS: Record<string, (value: never) => string> = {
  hours: (hours) => writeHours({ hours, is24h: false, closedOnHolidays: false }),
  specialHours: writeSpecialHours,
};

/** `nameTh` reads "Name (Thai)". */
export function fieldName(field: string): string {
  const words = field
    .replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`)
    .replace(/ th$/, ' (Thai)')
    .replace(/ en$/, ' (English)');
  return FIELD_NAMES[field] ?? words.charAt(0).toUpperCase() + words.slice(1);
}

/** A stored value as text. It is empty when there is no value. */
export function valueText(field: string, value: unknown): string {
  if (value == null) return '';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value === 'string' && z.iso.datetime().safeParse(value).success) return instantText(value);
  if (Array.isArray(value)) return VALUE_WRITERS[field]?.(value as never) ?? value.join(', ');
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}
