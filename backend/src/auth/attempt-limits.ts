import { MINUTE_MS } from '@petcare/domain/hours/bangkok-clock';
import { eq, inArray, lte, sql } from 'drizzle-orm';

import type { ServerContext } from '../core/feature';
import { Refusal } from '../core/refusal';
import type { Database } from '../database/database';
import { attempts } from './tables';
import { sha256 } from './tokens';

export interface AttemptLimit {
  /** Limits with different names count apart. */
  name: string;
  max: number;
  windowMinutes: number;
}

export type LimitContext = Pick<ServerContext, 'database' | 'now'>;

const SWEPT_AT_ONCE = 20;

const keyFor = ({ name }: AttemptLimit, subject: string): string => sha256(`${name}\n${subject}`);

/** Skips rows that are in use, so that two processes never wait for each other. */
async function sweepExpired(database: Database, now: Date): Promise<void> {
  const expired = database
    .select({ key: attempts.key })
    .from(attempts)
    .where(lte(attempts.expiresAt, now))
    .limit(SWEPT_AT_ONCE)
    .for('update', { skipLocked: true });
  await database.delete(attempts).where(inArray(attempts.key, expired));
}

/**
 * Counts one attempt by `subject` (an account or an address) and refuses it past the limit.
 * Call it before the work and outside the work's transaction, whose rollback would undo the count.
 */
export async function spendAttempt(
  context: LimitContext,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  const now = new Date(context.now());
  const expiresAt = new Date(now.getTime() + limit.windowMinutes * MINUTE_MS);
  const lapsed = lte(attempts.expiresAt, now);
  const [spent] = await context.database
    .insert(attempts)
    .values({ key: keyFor(limit, subject), count: 1, expiresAt })
    .onConflictDoUpdate({
      target: attempts.key,
      set: {
        count: sql`case when ${lapsed} then 1 else ${attempts.count} + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${attempts.expiresAt} end`,
      },
    })
    .returning();
  if (spent!.count === 1) await sweepExpired(context.database, now);
  if (spent!.count <= limit.max) return;
  const minutes = Math.ceil((spent!.expiresAt.getTime() - now.getTime()) / MINUTE_MS);
  throw new Refusal('RATE_LIMITED', `Too many attempts. Try again in ${minutes} min.`);
}

export async function forgetAttempts(
  database: Database,
  limit: AttemptLimit,
  subject: string,
): Promise<void> {
  await database.delete(attempts).where(eq(attempts.key, keyFor(limit, subject)));
}
