import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../database/database';

/**
 * A backup is gzipped text that either engine can load. Its first line is this header. Each later line is a
 * table's name, a tab, and a JSON array of some of its rows.
 */
export const backupHeaderSchema = z.object({
  petcareBackup: z.literal(1),
  schemaVersion: z.int().min(1),
  sequences: z.record(z.string(), z.string()),
});

export type BackupHeader = z.infer<typeof backupHeaderSchema>;

/**
 * Each table of data, with the quoted columns that can be written. `provider_changes` is not one: it holds
 * transaction ids, which mean nothing in another database.
 */
export async function dataTables(database: Database): Promise<Map<string, string>> {
  const { rows } = await database.execute<{ name: string; columns: string }>(sql`
    select relname::text as name, string_agg(quote_ident(attname), ', ' order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r'
      and relname not in ('schema_version', 'provider_changes')
      and attnum > 0 and not attisdropped and attgenerated = ''
      and not exists (select from pg_depend where objid = pg_class.oid and deptype = 'e')
    group by relname order by relname`);
  return new Map(rows.map(({ name, columns }) => [name, columns]));
}
