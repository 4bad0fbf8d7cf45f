import type { Database } from '../database/database';
import { changeLog } from './tables';

/** Who makes a change, and when. */
export interface Author {
  actor: string;
  at: Date;
}

/** Call it inside the change's own transaction, so that the log and the data cannot disagree. */
export async function logChange(
  transaction: Database,
  author: Author,
  change: Omit<typeof changeLog.$inferInsert, keyof Author>,
): Promise<void> {
  await transaction.insert(changeLog).values({ ...author, ...change });
}
