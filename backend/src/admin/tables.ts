import { CHANGE_ACTIONS, type Changes } from '@petcare/domain/admin/changes';
import { sql } from 'drizzle-orm';
import { bigint, check, index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { textArray } from '../database/constraints';

/** Kept apart from owners' accounts and sessions, so that no owner's token can ever match here. */
export const admins = pgTable(
  'admins',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
  },
  (table) => [
    check('admins_email', sql`${table.email} = lower(${table.email}) and ${table.email} like '_%@_%'`),
  ],
);

export const adminSessions = pgTable('admin_sessions', {
  tokenHash: text().primaryKey(),
  adminId: uuid()
    .notNull()
    .references(() => admins.id, { onDelete: 'cascade' }),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const changeLog = pgTable(
  'change_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    at: timestamp({ withTimezone: true }).notNull(),
    /** An admin's e-mail address, as text so that it outlives the account. */
    actor: text().notNull(),
    action: text({ enum: CHANGE_ACTIONS }).notNull(),
    resource: text().notNull(),
    recordId: text(),
    label: text().notNull(),
    changes: jsonb().$type<Changes>().notNull().default({}),
  },
  (table) => [
    index('change_log_by_record').on(table.recordId, table.id),
    check('change_log_action', sql`${table.action} = any(${textArray(CHANGE_ACTIONS)})`),
  ],
);
