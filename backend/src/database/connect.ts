import type { Settings } from '../core/settings';
import type { Connection } from './database';
import { migrate } from './migrate';

type Location = Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>;

/** Opens the database as it is. Only the engine in use is loaded, to save memory. */
export async function openDatabase({ DATABASE_URL, DATA_DIR }: Location): Promise<Connection> {
  if (DATABASE_URL) return (await import('./postgres')).openPostgres(DATABASE_URL);
  return (await import('./embedded')).openEmbedded(DATA_DIR);
}

/** Opens and migrates the database. `isNew` says that it had no tables before. */
export async function connect(location: Location): Promise<Connection & { isNew: boolean }> {
  const connection = await openDatabase(location);
  try {
    return { ...connection, isNew: (await migrate(connection.database)) === 0 };
  } catch (error) {
    await connection.close();
    throw error;
  }
}
