import type { CareRecord } from '@petcare/domain/care/records';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Database } from '../database/database';
import { careItems, pets, weightEntries } from './tables';

/** Pets come first, because the others refer to them. */
const TABLES = { pet: pets, weight: weightEntries, item: careItems };

type Kind = keyof typeof TABLES;
type Table = (typeof TABLES)[Kind];

const KINDS = Object.keys(TABLES) as Kind[];

export interface Versioned {
  record: CareRecord;
  version: number;
}

/** A user's records of every kind that match, up to `limit` of each, in the order of their last writes. */
export async function readRecords(
  database: Database,
  userId: string,
  where: (table: Table, kind: Kind) => SQL | undefined,
  limit: number,
): Promise<Versioned[]> {
  const found: Versioned[] = [];
  for (const kind of KINDS) {
    const table = TABLES[kind];
    const condition = where(table, kind);
    if (!condition) continue;
    const rows = await database
      .select()
      .from(table)
      .where(and(eq(table.userId, userId), condition))
      .orderBy(table.version)
      .limit(limit);
    for (const { userId: _owner, version, ...fields } of rows)
      found.push({ record: { kind, ...fields } as CareRecord, version });
  }
  return found.sort((a, b) => a.version - b.version);
}

export async function writeRecords(
  transaction: Database,
  userId: string,
  changes: Versioned[],
): Promise<void> {
  for (const kind of KINDS) {
    const table = TABLES[kind];
    const rows = changes
      .filter(({ record }) => record.kind === kind)
      .map(({ record, version }) => ({ ...record, userId, version }) as Table['$inferInsert']);
    if (rows.length === 0) continue;
    const set = Object.fromEntries(
      Object.keys(getTableColumns(table)).map((name) => [
        name,
        sql`excluded.${sql.identifier(toSnakeCase(name))}`,
      ]),
    );
    await transaction
      .insert(table)
      .values(rows)
      .onConflictDoUpdate({ target: [table.userId, table.id], set });
  }
}
