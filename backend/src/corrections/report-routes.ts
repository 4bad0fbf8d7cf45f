import { reportSchema } from '@petcare/domain/corrections/report';
import { DAY_MINUTES } from '@petcare/domain/hours/bangkok-clock';
import { and, eq, isNull } from 'drizzle-orm';

import { ownerOf, requireOwner } from '../accounts/require-owner';
import { lockUser } from '../accounts/lock-user';
import { type AttemptLimit, spendAttempt } from '../auth/attempt-limits';
import type { Feature } from '../core/feature';
import { Refusal } from '../core/refusal';
import { providers } from '../providers/tables';
import { reports } from './tables';

const PER_OWNER: AttemptLimit = { name: 'reports by owner', max: 20, windowMinutes: DAY_MINUTES };
// Accounts are free, so an address has a limit too. Many phones share one.
const PER_ADDRESS: AttemptLimit = { name: 'reports by address', max: 500, windowMinutes: DAY_MINUTES };

export const reportRoutes: Feature = async (server, context) => {
  server.addHook('onRequest', requireOwner(context));

  const schema = {
    summary: 'Report a mistake or a missing place, for an admin to check',
    body: reportSchema,
  };
  server.post('/v1/reports', { schema }, async (request, reply) => {
    const { userId } = ownerOf(request);
    await spendAttempt(context, PER_OWNER, userId);
    await spendAttempt(context, PER_ADDRESS, request.ip);
    const { providerId, ...details } = { providerId: undefined, ...request.body };

    await context.database.transaction(async (transaction) => {
      await lockUser(transaction, userId);
      if (providerId) {
        const [provider] = await transaction
          .select({ id: providers.id })
          .from(providers)
          .where(and(eq(providers.id, providerId), eq(providers.active, true)))
          .for('key share');
        if (!provider) throw new Refusal('NOT_FOUND', 'There is no such place.');
      }
      const repeats = await transaction.$count(
        reports,
        and(
          eq(reports.reporterId, userId),
          providerId ? eq(reports.providerId, providerId) : isNull(reports.providerId),
          eq(reports.details, details),
        ),
      );
      if (repeats > 0) return;
      await transaction
        .insert(reports)
        .values({ providerId, details, reporterId: userId, reportedAt: new Date(context.now()) });
    });
    return reply.code(204).send();
  });
};
