import { restoreBackup } from '../backups/restore-backup';
import { writeBackup } from '../backups/write-backup';
import { openDatabase } from '../database/connect';
import { withDatabase } from './with-database';

// Neither migrates first: a backup must be possible before an upgrade, and a restore needs an empty database.

export async function backUp(file: string): Promise<void> {
  const rows = await withDatabase((database) => writeBackup(database, file), openDatabase);
  console.log(`Wrote ${rows} rows to ${file}. It holds owners' private data, so keep it safe.`);
}

export async function restore(file: string): Promise<void> {
  const rows = await withDatabase((database) => restoreBackup(database, file), openDatabase);
  console.log(`Restored ${rows} rows from ${file}.`);
}
