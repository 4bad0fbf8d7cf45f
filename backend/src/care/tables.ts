import {
  CARE_TYPES,
  type CareItem,
  ITEM_STATUSES,
  MAX_REPEAT_EVERY,
  REMIND_OFFSETS,
  REPEAT_UNITS,
  SEXES,
  SPECIES,
  TEXT_LIMITS,
  WEIGHT_KG,
} from '@petcare/domain/care/records';
import { MAX_AGE_WEEKS, STEP_ID_PATTERN, TEMPLATE_SPECIES } from '@petcare/domain/care/templates';
import { type SQL, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  type PgColumn,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { homes } from '../accounts/tables';
import { constant, textArray } from '../database/constraints';

const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: (value) => new Date(value).toISOString(),
  fromDriver: (value) => new Date(value).getTime(),
});

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

const between = (value: PgColumn | SQL, min: number, max: number): SQL =>
  sql`${value} between ${constant(min)} and ${constant(max)}`;
const lengthIn = (column: PgColumn, min: number, max: number): SQL =>
  between(sql`char_length(${column})`, min, max);
const oneOf = (column: PgColumn, values: readonly string[]): SQL =>
  sql`${column} = any(${textArray(values)})`;
const all = (...conditions: SQL[]): SQL => sql.join(conditions, sql` and `);

// Devices choose the ids, so a key starts with the user: the same id under another user is another record.
const owned = {
  userId: uuid()
    .notNull()
    .references(() => homes.userId, { onDelete: 'cascade' }),
  id: uuid().notNull(),
};

const synced = {
  ...owned,
  stamp: bigint({ mode: 'number' }).notNull(),
  /** The home's change number at this row's last write. Pulls page by it. */
  version: bigint({ mode: 'number' }).notNull(),
};

export const pets = pgTable(
  'pets',
  {
    ...synced,
    name: text().notNull(),
    species: text({ enum: SPECIES }).notNull(),
    breed: text().notNull(),
    sex: text({ enum: SEXES }).notNull(),
    birthDate: date().notNull(),
    birthEstimated: boolean().notNull(),
    /** Not a foreign key, since a pet does not wait for its photo. */
    photoId: uuid(),
    weightKg: doublePrecision(),
    notes: text().notNull(),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('pets_by_version').on(table.userId, table.version),
    check('pets_choices', all(oneOf(table.species, SPECIES), oneOf(table.sex, SEXES))),
    check('pets_weight', between(table.weightKg, WEIGHT_KG.min, WEIGHT_KG.max)),
    check(
      'pets_text_lengths',
      all(
        lengthIn(table.name, 1, TEXT_LIMITS.petName),
        lengthIn(table.breed, 0, TEXT_LIMITS.breed),
        lengthIn(table.notes, 0, TEXT_LIMITS.notes),
      ),
    ),
  ],
);

const ofPet = (table: { userId: PgColumn; petId: PgColumn }): ReturnType<typeof foreignKey> =>
  foreignKey({ columns: [table.userId, table.petId], foreignColumns: [pets.userId, pets.id] }).onDelete(
    'cascade',
  );

export const weightEntries = pgTable(
  'weight_entries',
  { ...synced, petId: uuid().notNull(), date: date().notNull(), kg: doublePrecision().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    ofPet(table),
    index('weight_entries_by_version').on(table.userId, table.version),
    index('weight_entries_by_pet').on(table.userId, table.petId),
    check('weight_entries_kg', between(table.kg, WEIGHT_KG.min, WEIGHT_KG.max)),
  ],
);

export const careItems = pgTable(
  'care_items',
  {
    ...synced,
    petId: uuid().notNull(),
    type: text({ enum: CARE_TYPES }).notNull(),
    title: text().notNull(),
    titleEn: text().notNull(),
    dueAt: instant().notNull(),
    repeatUnit: text({ enum: REPEAT_UNITS }).notNull(),
    repeatEvery: integer().notNull(),
    remindOffsetMin: integer().$type<CareItem['remindOffsetMin']>().notNull(),
    /** Not a foreign key: a place leaving the directory must not make an item unsyncable. */
    providerId: uuid(),
    source: text({ enum: ['user', 'template'] }).notNull(),
    templateStepId: text(),
    seriesId: uuid().notNull(),
    occurrence: integer().notNull(),
    firstDueAt: instant().notNull(),
    deletedAt: instant(),
    status: text({ enum: ITEM_STATUSES }).notNull(),
    doneAt: instant(),
    doneNotes: text().notNull(),
    closedAt: instant(),
    statusStamp: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    ofPet(table),
    index('care_items_by_version').on(table.userId, table.version),
    index('care_items_by_pet').on(table.userId, table.petId),
    check(
      'care_items_choices',
      all(
        oneOf(table.type, CARE_TYPES),
        oneOf(table.repeatUnit, REPEAT_UNITS),
        oneOf(table.status, ITEM_STATUSES),
        sql`${table.remindOffsetMin} in (${sql.join(REMIND_OFFSETS.map(constant), sql`, `)})`,
      ),
    ),
    check(
      'care_items_repeat',
      all(between(table.repeatEvery, 1, MAX_REPEAT_EVERY), sql`${table.occurrence} >= 0`),
    ),
    check('care_items_done', sql`(${table.status} = 'done') = (${table.doneAt} is not null)`),
    check(
      'care_items_source',
      sql`${table.source} = case when ${table.templateStepId} is null then 'user' else 'template' end`,
    ),
    check(
      'care_items_text_lengths',
      all(
        lengthIn(table.title, 1, TEXT_LIMITS.title),
        lengthIn(table.titleEn, 0, TEXT_LIMITS.title),
        lengthIn(table.doneNotes, 0, TEXT_LIMITS.notes),
      ),
    ),
  ],
);

export const petPhotos = pgTable(
  'pet_photos',
  { ...owned, jpeg: bytes().notNull(), uploadedAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** A species' rows together are its vaccine template. */
export const templateSteps = pgTable(
  'template_steps',
  {
    id: uuid().primaryKey().defaultRandom(),
    species: text({ enum: TEMPLATE_SPECIES }).notNull(),
    stepId: text().notNull(),
    type: text({ enum: CARE_TYPES }).notNull(),
    titleTh: text().notNull(),
    titleEn: text().notNull(),
    ageWeeks: integer().notNull(),
    repeatMonths: integer(),
    revision: integer().notNull().default(1),
  },
  (table) => [
    unique('template_steps_step').on(table.species, table.stepId),
    check(
      'template_steps_choices',
      all(oneOf(table.species, TEMPLATE_SPECIES), oneOf(table.type, CARE_TYPES)),
    ),
    check(
      'template_steps_timing',
      all(between(table.ageWeeks, 0, MAX_AGE_WEEKS), between(table.repeatMonths, 1, MAX_REPEAT_EVERY)),
    ),
    check(
      'template_steps_text',
      all(
        sql`${table.stepId} ~ ${constant(STEP_ID_PATTERN)}`,
        lengthIn(table.stepId, 1, TEXT_LIMITS.stepId),
        lengthIn(table.titleTh, 1, TEXT_LIMITS.title),
        lengthIn(table.titleEn, 1, TEXT_LIMITS.title),
      ),
    ),
  ],
);
