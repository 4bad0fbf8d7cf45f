import { setImmediate as nextTurn } from 'node:timers/promises';

import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Database } from '../database/database';

export const PAGE_ROWS = 1000;

/** Reads a table by pages in key order, and lets the server answer waiting requests between them. */
export async function* pagesOf<Row>(pageAfter: (last?: Row) => Promise<Row[]>): AsyncGenerator<Row[]> {
  for (let page = await pageAfter(); page.length > 0; page = await pageAfter(page.at(-1))) {
    yield page;
    await nextTurn();
  }
}

/** Inserts or replaces rows that all have the same fields. One JSON parameter is far cheaper than one per cell. */
export async function upsertRows<Table extends PgTable>(
  database: Database,
  table: Table,
  key: (keyof Table['$inferInsert'] & string)[],
  rows: Table['$inferInsert'][],
): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = Object.entries(getTableColumns(table)).filter(([field]) => field in first);
  const names = columns.map(([field, { keyAsName, name }]) => `"${keyAsName ? toSnakeCase(field) : name}"`);
  const shape = columns.map(([field, column]) => `"${field}" ${column.getSQLType()}`);
  await database.execute(sql`
    insert into ${table} (${sql.raw(names.join())})
    select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as given(${sql.raw(shape.join())})
    on conflict (${sql.raw(key.map(toSnakeCase).join())})
    do update set ${sql.raw(names.map((name) => `${name} = excluded.${name}`).join())}`);
}
