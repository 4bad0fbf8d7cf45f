import { index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const attempts = pgTable(
  'attempts',
  {
    /** A hash of the limit's name and of who is counted, so that no address is stored. */
    key: text().primaryKey(),
    count: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('attempts_by_expiry').on(table.expiresAt)],
);
