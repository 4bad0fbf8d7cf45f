import type { Settings } from '../core/settings';
import type { Connection } from './database';

/** Opens and migrates the database that the settings name. Only the engine in use is loaded, to save memory. */
export async function connect({ DATABASE_URL, DATA_DIR }: Settings): Promise<Connection> {
  if (DATABASE_URL) return (await import('./postgres')).connectPostgres(DATABASE_URL);
  return (await import('./embedded')).openEmbedded(DATA_DIR);
}
