import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { providers } from '../providers/tables';
import type { Origin, StatedFacts } from './providers/listing';

/** What each imported row last said about a place. A merged place has several. */
export const listings = pgTable(
  'listings',
  {
    ref: text().notNull(),
    origin: text().$type<Origin>().notNull(),
    providerId: uuid()
      .notNull()
      .references(() => providers.id, { onDelete: 'cascade' }),
    facts: jsonb().$type<StatedFacts>().notNull(),
    turn: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ref, table.origin] }), index().on(table.providerId)],
);

/** Two places that may be one. A pair waits for an admin until it is merged away or both are kept. */
export const duplicatePairs = pgTable(
  'duplicate_pairs',
  {
    id: uuid().primaryKey().defaultRandom(),
    firstId: uuid()
      .notNull()
      .references(() => providers.id, { onDelete: 'cascade' }),
    secondId: uuid()
      .notNull()
      .references(() => providers.id, { onDelete: 'cascade' }),
    reason: text().notNull(),
    keptBoth: boolean().notNull().default(false),
  },
  (table) => [
    unique().on(table.firstId, table.secondId),
    index().on(table.secondId),
    check('duplicate_pairs_in_order', sql`${table.firstId} < ${table.secondId}`),
  ],
);
