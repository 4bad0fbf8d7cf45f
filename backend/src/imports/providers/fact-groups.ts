import { isDeepStrictEqual } from 'node:util';

import { writeSpecialHours } from '@petcare/domain/hours/special-hours-text';
import { writeHours } from '@petcare/domain/hours/write-hours';

import type { StatedFacts } from './listing';

/** Fields that are stated, kept and replaced together, under the name that reports give them. */
export const FACT_GROUPS = {
  name_th: ['nameTh'],
  name_en: ['nameEn'],
  categories: ['categories'],
  position: ['lat', 'lng'],
  address: ['address'],
  district: ['district'],
  province: ['province'],
  phone: ['phone'],
  hours: ['hours', 'is24h', 'closedOnHolidays', 'hoursText'],
  special_hours: ['specialHours'],
  checked_on: ['checkedOn'],
  source: ['source'],
  active: ['active'],
} as const satisfies Record<string, readonly (keyof StatedFacts)[]>;

export type FactGroup = keyof typeof FACT_GROUPS;

const GROUPS = Object.keys(FACT_GROUPS) as FactGroup[];

/** Known hours in OSM syntax, or else the text that was not understood. */
export function hoursAsText(facts: StatedFacts): string {
  const { hours = [], is24h = false, closedOnHolidays = false, hoursText } = facts;
  return (hours.length === 0 && !is24h && hoursText) || writeHours({ hours, is24h, closedOnHolidays });
}

const isBlank = (value: unknown): boolean =>
  value === undefined || value === null || value === '' || (Array.isArray(value) && value.length === 0);

export function states(facts: StatedFacts, group: FactGroup): boolean {
  if (group !== 'hours') return !isBlank(facts[FACT_GROUPS[group][0]]);
  return FACT_GROUPS.hours.some((field) => facts[field] && !isBlank(facts[field]));
}

export const statedGroups = (facts: StatedFacts): FactGroup[] =>
  GROUPS.filter((group) => states(facts, group));

export function agree(a: StatedFacts, b: StatedFacts, group: FactGroup): boolean {
  if (FACT_GROUPS[group].every((field) => isDeepStrictEqual(a[field], b[field]))) return true;
  if (states(a, group) !== states(b, group)) return false;
  // The same hours can be stored in another order, or with midnight as 00:00.
  if (group === 'hours') return hoursAsText(a) === hoursAsText(b);
  return (
    group === 'special_hours' &&
    writeSpecialHours(a.specialHours ?? []) === writeSpecialHours(b.specialHours ?? [])
  );
}

export function pickGroups(facts: StatedFacts, groups: FactGroup[]): StatedFacts {
  const picked: Record<string, unknown> = {};
  for (const group of groups) for (const field of FACT_GROUPS[group]) picked[field] = facts[field];
  return picked;
}

export const withoutBlanks = <Facts extends StatedFacts>(facts: Facts): Facts =>
  pickGroups(facts, statedGroups(facts)) as Facts;

export const isEdited = (editedFields: readonly string[], group: FactGroup): boolean =>
  FACT_GROUPS[group].some((field) => editedFields.includes(field));
