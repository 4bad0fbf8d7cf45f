import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { OperatorError } from '../core/operator-error';
import { MIGRATIONS_DIR } from '../paths';
import type { Database } from './database';

// Drizzle's own migrator takes no lock, cannot stop at a backup's version, and accepts a newer database.

const readMigrations = (): string[][] =>
  readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map((migration) => migration.sql);

/** How many migrations a database has had. */
export async function schemaVersion(database: Database): Promise<number> {
  const { rows: found } = await database.execute(
    sql`select 1 where to_regclass('schema_version') is not null`,
  );
  if (found.length === 0) return 0;
  const { rows } = await database.execute<{ version: number }>(sql`select version from schema_version`);
  return rows[0]?.version ?? 0;
}

export function refuseNewerVersion(version: number, what: string): void {
  const known = readMigrations().length;
  if (version <= known) return;
  throw new OperatorError(
    `${what} is from a newer release (schema ${version}; this one knows ${known}). It was left untouched. Upgrade petcare.`,
  );
}

/** Migrates whole or not at all, one process at a time. Returns the version that it found. */
export function migrate(database: Database, upTo = Infinity): Promise<number> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('petcare migrations'))`);
    const found = await schemaVersion(transaction);
    refuseNewerVersion(found, 'The database');
    const pending = readMigrations().slice(found, upTo);
    if (pending.length === 0) return found;
    if (found === 0) await transaction.execute(sql`create table schema_version as select 0 as version`);
    for (const statement of pending.flat()) await transaction.execute(sql.raw(statement));
    await transaction.execute(sql`update schema_version set version = ${found + pending.length}`);
    return found;
  });
}
