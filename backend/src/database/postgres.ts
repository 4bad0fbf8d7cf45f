import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { OperatorError } from '../core/operator-error';
import { MIGRATIONS_DIR } from '../paths';
import { type Connection, type Database, DRIZZLE_OPTIONS } from './database';

const CONNECT_TIMEOUT_MS = 5000;

// The query that was using a broken connection fails by itself, and the pool replaces the connection.
const ignoreDisconnect = (): void => {};

async function migrateAlone(pool: pg.Pool): Promise<void> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Cannot connect to the PostgreSQL in DATABASE_URL: ${error.message || error.code}`,
    );
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('petcare migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    // Ending the session releases the lock.
    client.release(true);
  }
}

export async function connectPostgres(connectionString: string): Promise<Connection> {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  pool.on('error', ignoreDisconnect).on('connect', (client) => client.on('error', ignoreDisconnect));
  await migrateAlone(pool);
  return { database: drizzle(pool, DRIZZLE_OPTIONS) as unknown as Database, close: () => pool.end() };
}
