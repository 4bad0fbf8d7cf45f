import { CODE_ALPHABET, CODE_LENGTH } from '@petcare/domain/gifts/claim';
import { GIFT_LIMITS } from '@petcare/domain/gifts/gift';
import { SPECIES, type Species } from '@petcare/domain/care/records';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { constant, textArray } from '../database/constraints';
import { providers } from '../providers/tables';

const INSTANT = { withTimezone: true, precision: 3 } as const;

export const gifts = pgTable(
  'gifts',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The key by which sheets name this gift. */
    ref: text()
      .notNull()
      .unique()
      .default(sql`gen_random_uuid()::text`),
    titleTh: text().notNull().default(''),
    titleEn: text().notNull().default(''),
    termsTh: text().notNull().default(''),
    termsEn: text().notNull().default(''),
    species: text().array().$type<Species[]>().notNull().default([]),
    startAt: timestamp(INSTANT).notNull(),
    endAt: timestamp(INSTANT).notNull(),
    perUserLimit: integer().notNull().default(1),
    /** Every unit on offer, claimed or not. Null is unlimited. */
    totalStock: integer(),
    /** Only claims change it, and it outlives the claims of deleted accounts. */
    claimedCount: integer().notNull().default(0),
    sample: boolean().notNull().default(false),
    revision: integer().notNull().default(1),
  },
  (table) => [
    check('gifts_have_a_title', sql`btrim(${table.titleTh} || ${table.titleEn}) <> ''`),
    check(
      'gifts_text_lengths',
      sql`greatest(char_length(${table.titleTh}), char_length(${table.titleEn})) <= ${constant(GIFT_LIMITS.title)} and greatest(char_length(${table.termsTh}), char_length(${table.termsEn})) <= ${constant(GIFT_LIMITS.terms)}`,
    ),
    check('gifts_species', sql`${table.species} <@ ${textArray(SPECIES)}`),
    check(
      'gifts_window',
      sql`${table.startAt} < ${table.endAt} and isfinite(${table.startAt}) and isfinite(${table.endAt})`,
    ),
    check('gifts_per_user_limit', sql`${table.perUserLimit} between 1 and ${constant(GIFT_LIMITS.perUser)}`),
    check('gifts_within_stock', sql`${table.claimedCount} between 0 and ${table.totalStock}`),
  ],
);

export const giftProviders = pgTable(
  'gift_providers',
  {
    giftId: uuid()
      .notNull()
      .references(() => gifts.id, { onDelete: 'cascade' }),
    providerId: uuid()
      .notNull()
      .references(() => providers.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.giftId, table.providerId] }), index().on(table.providerId)],
);

export const giftClaims = pgTable(
  'gift_claims',
  {
    id: uuid().primaryKey().defaultRandom(),
    giftId: uuid()
      .notNull()
      .references(() => gifts.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** 1 for the owner's first claim of this gift. Two claims that raced past the limit would share one. */
    ordinal: integer().notNull(),
    petId: uuid(),
    code: text().notNull().unique(),
    idempotencyKey: text(),
    claimedAt: timestamp(INSTANT).notNull(),
    redeemedAt: timestamp(INSTANT),
    redeemedProviderId: uuid().references(() => providers.id, { onDelete: 'set null' }),
    confirmedByHand: boolean().notNull().default(false),
  },
  (table) => [
    unique('gift_claims_ordinal').on(table.giftId, table.userId, table.ordinal),
    unique('gift_claims_idempotency_key').on(table.userId, table.idempotencyKey),
    index().on(table.redeemedProviderId),
    check('gift_claims_code', sql`${table.code} ~ ${constant(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`)}`),
    check(
      'gift_claims_redemption',
      sql`${table.redeemedAt} is not null or (${table.redeemedProviderId} is null and not ${table.confirmedByHand})`,
    ),
  ],
);
