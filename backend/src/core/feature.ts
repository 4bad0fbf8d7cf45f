import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Database } from '../database/database';
import type { Settings } from './settings';

export interface ServerContext {
  database: Database;
  settings: Settings;
  /** The server's clock in epoch milliseconds. Rules use this, never `Date.now` or SQL's `now()`. */
  now: () => number;
}

/** One feature's routes. */
export type Feature = FastifyPluginAsyncZod<ServerContext>;
