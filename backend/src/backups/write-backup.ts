import { createWriteStream } from 'node:fs';
import { rename } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { sql } from 'drizzle-orm';

import { OperatorError } from '../core/operator-error';
import type { Database } from '../database/database';
import { schemaVersion } from '../database/migrate';
import { type BackupHeader, dataTables } from './backup-format';

// Small, because a row can hold a photo.
const ROWS_PER_LINE = 100;

// JSON allows these two unescaped, but Node's line reader ends a line at them in later versions.
const escapeSeparators = (json: string): string =>
  json.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029');

async function readHeader(snapshot: Database): Promise<BackupHeader> {
  const version = await schemaVersion(snapshot);
  if (version === 0) throw new OperatorError('This database is empty. Check DATA_DIR or DATABASE_URL.');
  const { rows } = await snapshot.execute<{ name: string; value: string }>(sql`
    select sequencename::text as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`);
  return {
    petcareBackup: 1,
    schemaVersion: version,
    sequences: Object.fromEntries(rows.map(({ name, value }) => [name, value])),
  };
}

/** Copies the database as it was at one moment. The file appears only when it is whole. Returns the row count. */
export async function writeBackup(database: Database, file: string): Promise<number> {
  let count = 0;
  async function* lines(snapshot: Database, header: BackupHeader): AsyncGenerator<string> {
    yield `${JSON.stringify(header)}\n`;
    for (const table of (await dataTables(snapshot)).keys()) {
      await snapshot.execute(
        sql`declare copied cursor for select to_jsonb(whole_row)::text as json from ${sql.identifier(table)} whole_row`,
      );
      for (;;) {
        const { rows } = await snapshot.execute<{ json: string }>(
          sql.raw(`fetch ${ROWS_PER_LINE} from copied`),
        );
        if (rows.length === 0) break;
        count += rows.length;
        yield `${table}\t[${rows.map(({ json }) => escapeSeparators(json)).join(',')}]\n`;
      }
      await snapshot.execute(sql`close copied`);
    }
  }

  const draft = `${file}.partial`;
  await database.transaction(
    async (snapshot) =>
      pipeline(
        lines(snapshot, await readHeader(snapshot)),
        createGzip(),
        createWriteStream(draft, { mode: 0o600, flush: true }),
      ),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  await rename(draft, file);
  return count;
}
