import { readSettings } from '../core/settings';
import { connect, type openDatabase } from '../database/connect';
import type { Database } from '../database/database';

/** Runs one command's work on the database that the environment names. */
export async function withDatabase<Result>(
  work: (database: Database) => Promise<Result>,
  open: typeof openDatabase = connect,
): Promise<Result> {
  const { database, close } = await open(readSettings(process.env));
  try {
    return await work(database);
  } finally {
    await close();
  }
}
