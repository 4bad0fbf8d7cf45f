import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';

import { connect } from '../database/connect';
import type { Connection } from '../database/database';
import { onPglite } from '../database/embedded';
import { migrate } from '../database/migrate';
import { MIGRATIONS_DIR } from '../paths';

/** A migrated database's files, kept between runs because making one takes seconds and loading it does not. */
export async function migratedSnapshot(): Promise<string> {
  const migrations = JSON.stringify(readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }));
  const file = join(
    MIGRATIONS_DIR,
    '../../node_modules/.cache/petcare',
    `${createHash('sha256').update(migrations).digest('base64url')}.tar`,
  );
  if (!existsSync(file)) {
    const client = await PGlite.create();
    await migrate(onPglite(client));
    const draft = `${file}.${process.pid}`;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(draft, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()));
    await rename(draft, file);
    await client.close();
  }
  return file;
}

/** Makes a new, unmigrated database on a PostgreSQL server and returns its address. */
export async function newPostgresDatabase(serverUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(`/${name}`, serverUrl).href;
}

/** A migrated database of its own: in memory, or on the server in TEST_POSTGRES_URL. */
export async function emptyDatabase(): Promise<Connection> {
  const serverUrl = process.env.TEST_POSTGRES_URL;
  if (serverUrl) return connect({ DATABASE_URL: await newPostgresDatabase(serverUrl), DATA_DIR: '' });
  const client = await PGlite.create({ loadDataDir: new Blob([await readFile(await migratedSnapshot())]) });
  return { database: onPglite(client), close: () => client.close() };
}
