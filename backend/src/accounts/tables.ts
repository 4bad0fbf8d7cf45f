import { LANGUAGES } from '@petcare/domain/language';
import { sql } from 'drizzle-orm';
import { bigint, boolean, check, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { textArray } from '../database/constraints';

/** Everything that a user owns cascades from here, so deleting the row deletes the account. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    /** Null for someone who signs in by code only. */
    passwordHash: text(),
    /** Whether a code sent to the address has ever been used. */
    emailVerified: boolean().notNull().default(false),
    language: text({ enum: LANGUAGES }).notNull().default('th'),
    newsOptIn: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    check('users_email', sql`${table.email} = lower(${table.email}) and ${table.email} like '_%@_%'`),
    check('users_language', sql`${table.language} = any(${textArray(LANGUAGES)})`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    /** Set by a sign-in with a code, which doubles as password recovery. */
    maySetPasswordUntil: timestamp({ withTimezone: true }),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    /** Hashed, since anyone can ask for a code for any address. */
    emailHash: text().primaryKey(),
    codeHash: text().notNull(),
    triesLeft: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('sign_in_codes_by_expiry').on(table.expiresAt),
    check('sign_in_codes_tries', sql`${table.triesLeft} >= 0`),
  ],
);

export const homes = pgTable(
  'homes',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .unique()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Empty until the owner names it; the app then shows "My home" in their language. */
    name: text().notNull().default(''),
    nameStamp: bigint({ mode: 'number' }).notNull().default(0),
    nameVersion: bigint({ mode: 'number' }).notNull().default(0),
    /** The number of the last change to the home or its records. */
    lastVersion: bigint({ mode: 'number' }).notNull().default(0),
    /** Change numbers mean something only within an epoch. A restore starts a new one. */
    syncEpoch: uuid().notNull().defaultRandom(),
    recordCount: integer().notNull().default(0),
  },
  (table) => [check('homes_name', sql`char_length(${table.name}) <= 40`)],
);
