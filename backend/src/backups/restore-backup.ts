import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { sql } from 'drizzle-orm';

import { startNewEpoch } from '../care/home';
import { OperatorError } from '../core/operator-error';
import type { Database } from '../database/database';
import { migrate, refuseNewerVersion } from '../database/migrate';
import { type BackupHeader, backupHeaderSchema, dataTables } from './backup-format';

async function* readLines(file: string): AsyncGenerator<string> {
  try {
    // The reader receives the pipeline's error, so the callback has nothing to do.
    yield* createInterface({ input: pipeline(createReadStream(file), createGunzip(), () => {}) });
  } catch (error) {
    throw new OperatorError(
      `Cannot read ${file} as a backup: ${(error as Error).message}. Nothing was restored.`,
    );
  }
}

function readHeader(line: string | undefined, file: string): BackupHeader {
  try {
    return backupHeaderSchema.parse(JSON.parse(line ?? ''));
  } catch {
    throw new OperatorError(`${file} is not a backup that this release of petcare can read.`);
  }
}

/** Lets rows arrive in any order and exactly as they were. Returns the statements that turn the checks back on. */
async function suspendLinksAndTriggers(transaction: Database, tables: string[]): Promise<string[]> {
  const { rows } = await transaction.execute<{ off: string; on: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as "off",
           format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as "on"
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
    union all
    select format('alter table %I disable trigger user', name), format('alter table %I enable trigger user', name)
    from jsonb_array_elements_text(${JSON.stringify(tables)}::text::jsonb) name`);
  for (const { off } of rows) await transaction.execute(sql.raw(off));
  return rows.map(({ on }) => on);
}

/** Loads a backup of this or any earlier release into an empty database, whole or not at all. Returns the row count. */
export async function restoreBackup(database: Database, file: string): Promise<number> {
  const lines = readLines(file);
  const header = readHeader((await lines.next()).value, file);
  refuseNewerVersion(header.schemaVersion, 'This backup');

  return database.transaction(async (transaction) => {
    if ((await migrate(transaction, header.schemaVersion)) > 0) {
      throw new OperatorError(
        'This database is already in use. Restore into a new DATA_DIR or an empty PostgreSQL database.',
      );
    }
    const tables = await dataTables(transaction);
    const resume = await suspendLinksAndTriggers(transaction, [...tables.keys()]);
    // Migrations add built-in rows, and the backup has its own.
    for (const table of tables.keys()) await transaction.execute(sql`delete from ${sql.identifier(table)}`);

    let count = 0;
    for await (const line of lines) {
      const [name = '', rows] = line.split('\t');
      const columns = tables.get(name);
      if (!columns) throw new OperatorError(`${file} is damaged. Nothing was restored.`);
      const [table, list] = [sql.identifier(name), sql.raw(columns)];
      const added = await transaction.execute(sql`
        insert into ${table} (${list}) overriding system value
        select ${list} from jsonb_populate_recordset(null::${table}, ${rows}::text::jsonb) returning 1`);
      count += added.rows.length;
    }
    for (const [name, value] of Object.entries(header.sequences)) {
      await transaction.execute(sql`select setval(quote_ident(${name}), ${value}::text::bigint)`);
    }
    for (const statement of resume) await transaction.execute(sql.raw(statement));
    await migrate(transaction);
    await startNewEpoch(transaction);
    return count;
  });
}
