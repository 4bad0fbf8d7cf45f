import { DEVICE_PLATFORMS, MAX_DEVICE_TOKEN_LENGTH } from '@petcare/domain/inbox/device';
import { MESSAGE_KINDS, MESSAGE_LIMITS } from '@petcare/domain/inbox/message';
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
  uuid,
} from 'drizzle-orm/pg-core';

import { sessions, users } from '../accounts/tables';
import { constant, textArray } from '../database/constraints';

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The key by which sheets name this message. */
    ref: text()
      .notNull()
      .unique()
      .default(sql`gen_random_uuid()::text`),
    kind: text({ enum: MESSAGE_KINDS }).notNull(),
    titleTh: text().notNull().default(''),
    titleEn: text().notNull().default(''),
    bodyTh: text().notNull().default(''),
    bodyEn: text().notNull().default(''),
    // Milliseconds, as in the paging cursor: a finer time would fall between two pages.
    publishedAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
    sample: boolean().notNull().default(false),
    revision: integer().notNull().default(1),
  },
  (table) => [
    index().on(table.publishedAt, table.id),
    check('messages_kind', sql`${table.kind} = any(${textArray(MESSAGE_KINDS)})`),
    check(
      'messages_have_text',
      sql`btrim(${table.titleTh} || ${table.titleEn}) <> '' and btrim(${table.bodyTh} || ${table.bodyEn}) <> ''`,
    ),
    check(
      'messages_text_lengths',
      sql`greatest(char_length(${table.titleTh}), char_length(${table.titleEn})) <= ${constant(MESSAGE_LIMITS.title)} and greatest(char_length(${table.bodyTh}), char_length(${table.bodyEn})) <= ${constant(MESSAGE_LIMITS.body)}`,
    ),
    check('messages_published_at', sql`isfinite(${table.publishedAt})`),
  ],
);

export const messageReads = pgTable(
  'message_reads',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.messageId] }), index().on(table.messageId)],
);

export const deviceTokens = pgTable(
  'device_tokens',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** A token ends with its session, so a signed-out phone gets no news. */
    sessionId: uuid()
      .notNull()
      .unique()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    token: text().notNull().unique(),
    platform: text({ enum: DEVICE_PLATFORMS }).notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index().on(table.userId),
    check('device_tokens_platform', sql`${table.platform} = any(${textArray(DEVICE_PLATFORMS)})`),
    check(
      'device_tokens_length',
      sql`char_length(${table.token}) between 1 and ${constant(MAX_DEVICE_TOKEN_LENGTH)}`,
    ),
  ],
);
