import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Feature } from '../core/feature';
import { Refusal } from '../core/refusal';

export const healthRoutes: Feature = async (server, { database }) => {
  const schema = {
    summary: 'Whether this process is ready',
    response: { 200: z.object({ status: z.literal('ok') }) },
  };
  server.get('/health', { schema }, async () => {
    await database.execute(sql`select 1`).catch(() => {
      throw new Refusal('UNAVAILABLE', 'The database is not answering.');
    });
    return { status: 'ok' as const };
  });
};
