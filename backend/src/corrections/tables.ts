import { REPORT_KINDS, REPORT_STATUSES, type ReportDetails } from '@petcare/domain/corrections/report';
import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { textArray } from '../database/constraints';
import { providers } from '../providers/tables';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** For a missing place, the provider that accepting the report made. */
    providerId: uuid().references(() => providers.id, { onDelete: 'cascade' }),
    /** What the owner wrote. */
    details: jsonb().$type<ReportDetails>().notNull(),
    /** Kept only to recognise a repeat, so it goes once the report is decided. It never leaves the server. */
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: text({ enum: REPORT_STATUSES }).notNull().default('pending'),
    reportedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index().on(table.status, table.reportedAt),
    index().on(table.providerId),
    index().on(table.reporterId),
    check('reports_kind', sql`coalesce(${table.details} ->> 'kind', '') = any(${textArray(REPORT_KINDS)})`),
    check('reports_status', sql`${table.status} = any(${textArray(REPORT_STATUSES)})`),
    check(
      'reports_name_a_place',
      sql`${table.providerId} is not null or ${table.details} ->> 'kind' = 'missing'`,
    ),
  ],
);
