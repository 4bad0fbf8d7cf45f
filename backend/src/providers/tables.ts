import {
  CATEGORIES,
  type Category,
  PHONE_PATTERN,
  PROVIDER_TEXT_LIMITS,
} from '@petcare/domain/directory/provider';
import { THAILAND_BOUNDS } from '@petcare/domain/geo/position';
import type { SpecialDay, WeeklyRange } from '@petcare/domain/hours/opening-hours';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { constant, textArray } from '../database/constraints';
import { newProviderId } from './provider-id';

const { south, north, west, east } = THAILAND_BOUNDS;
const limits = PROVIDER_TEXT_LIMITS;

/** The migration named `directory_triggers` adds the checks on `hours` and `special_hours`. */
export const providers = pgTable(
  'providers',
  {
    id: uuid().primaryKey().defaultRandom().$defaultFn(newProviderId),
    /** The key by which sheets name this place. */
    ref: text()
      .notNull()
      .unique()
      .default(sql`gen_random_uuid()::text`),
    nameTh: text().notNull().default(''),
    nameEn: text().notNull().default(''),
    categories: text().array().$type<Category[]>().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text().notNull().default(''),
    district: text().notNull().default(''),
    province: text().notNull().default(''),
    districtGuessed: boolean().notNull().default(false),
    phone: text(),
    hours: jsonb().$type<WeeklyRange[]>().notNull().default([]),
    is24h: boolean('is_24h').notNull().default(false),
    closedOnHolidays: boolean().notNull().default(false),
    specialHours: jsonb().$type<SpecialDay[]>().notNull().default([]),
    hoursText: text().notNull().default(''),
    checkedOn: date(),
    source: text().notNull().default(''),
    active: boolean().notNull().default(true),
    sample: boolean().notNull().default(false),
    /** The fields that an admin has set, which imports leave alone. */
    editedFields: text().array().notNull().default([]),
    /** A trigger raises it on each change, so that a save from a stale form can be refused. */
    revision: integer().notNull().default(1),
  },
  (table) => [
    check('providers_have_a_name', sql`btrim(${table.nameTh} || ${table.nameEn}) <> ''`),
    check(
      'providers_categories',
      sql`cardinality(${table.categories}) between 1 and ${constant(CATEGORIES.length)} and array_ndims(${table.categories}) = 1 and ${table.categories} <@ ${textArray(CATEGORIES)}`,
    ),
    check(
      'providers_in_thailand',
      sql`${table.lat} between ${constant(south)} and ${constant(north)} and ${table.lng} between ${constant(west)} and ${constant(east)}`,
    ),
    check('providers_checked_on', sql`${table.checkedOn} between '0001-01-01' and '9999-12-31'`),
    check('providers_phone', sql`${table.phone} ~ ${constant(PHONE_PATTERN)}`),
    check(
      'providers_text_lengths',
      sql.join(
        (
          [
            [table.nameTh, limits.name],
            [table.nameEn, limits.name],
            [table.address, limits.address],
            [table.district, limits.area],
            [table.province, limits.area],
            [table.hoursText, limits.hoursText],
            [table.source, limits.source],
          ] as const
        ).map(([column, max]) => sql`char_length(${column}) <= ${constant(max)}`),
        sql` and `,
      ),
    ),
  ],
);

const transactionId = customType<{ data: string }>({ dataType: () => 'xid8' });

/** The last transaction that wrote or deleted each provider. Triggers keep it, so no edit can go unnoticed. */
export const providerChanges = pgTable(
  'provider_changes',
  { providerId: uuid().primaryKey(), changedIn: transactionId().notNull() },
  (table) => [index().on(table.changedIn)],
);

export const holidays = pgTable(
  'holidays',
  {
    id: uuid().primaryKey().defaultRandom(),
    date: text().notNull().unique(),
    nameTh: text().notNull(),
    nameEn: text().notNull(),
    revision: integer().notNull().default(1),
  },
  (table) => [
    // The cast refuses a day that no calendar has; 2024 stands for any leap year.
    check(
      'holidays_date',
      sql`${table.date} ~ '^([0-9]{4}-)?[0-9]{2}-[0-9]{2}$' and right('2024-' || ${table.date}, 10)::date is not null`,
    ),
    check(
      'holidays_names',
      sql`char_length(${table.nameTh}) between 1 and 100 and char_length(${table.nameEn}) between 1 and 100`,
    ),
  ],
);
