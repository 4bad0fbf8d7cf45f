import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';

import type { ServerContext } from '../core/feature';
import { Refusal } from '../core/refusal';
import type { Database } from '../database/database';

export type KeyedTable = PgTable & { id: PgColumn };

export type RecordId = string | number;

export type AdminRecord = Record<string, unknown> & { id: RecordId };

/** What a filter asks of a row. As a function it can read the clock or the database first. */
export type Condition = SQL | undefined | ((context: ServerContext) => SQL | Promise<SQL>);

/** A table as the console reads it. */
export interface Resource<Table extends KeyedTable = KeyedTable> {
  /** Its name in the address, the console and the change log. */
  name: string;
  table: Table;
  /** The fields of a record, which may be SQL expressions. The default is every column. */
  fields?: Record<string, PgColumn | SQL> & { id: PgColumn };
  /** The fields that a list can be sorted by. The first is the default. */
  sortable: [string, ...string[]];
  /** What to sort by in place of a field's own value. */
  sortAs?: Record<string, SQL>;
  /** The columns that `q` looks in, or a search of its own. */
  search?: PgColumn[] | ((text: string, database: Database, server: FastifyInstance) => Promise<SQL>);
  /** For example `{ kind: z.enum(KINDS).transform((kind) => eq(table.kind, kind)) }`. */
  filters?: Record<string, z.ZodType<Condition>>;
}

export const fieldsOf = ({ fields, table }: Resource): Record<string, PgColumn | SQL> =>
  fields ?? getTableColumns(table);

export const noSuchRecord = (): Refusal =>
  new Refusal('NOT_FOUND', 'This record does not exist, or no longer does.');

export async function readRecord(database: Database, resource: Resource, id: RecordId): Promise<AdminRecord> {
  const [record] = await database
    .select(fieldsOf(resource))
    .from(resource.table)
    .where(eq(resource.table.id, id));
  if (!record) throw noSuchRecord();
  return record as AdminRecord;
}
