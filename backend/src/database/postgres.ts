import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import { OperatorError } from '../core/operator-error';
import { type Connection, type Database, DRIZZLE_OPTIONS } from './database';

const CONNECT_TIMEOUT_MS = 5000;

// The query that was using a broken connection fails by itself, and the pool replaces the connection.
const ignoreDisconnect = (): void => {};

export async function openPostgres(connectionString: string): Promise<Connection> {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  pool.on('error', ignoreDisconnect).on('connect', (client) => client.on('error', ignoreDisconnect));
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Cannot connect to the PostgreSQL in DATABASE_URL: ${error.message || error.code}`,
    );
  });
  return { database: drizzle(pool, DRIZZLE_OPTIONS) as unknown as Database, close: () => pool.end() };
}
