import { setTimeout as sleep } from 'node:timers/promises';

import type { RefusalCode } from '@petcare/domain/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal } from '../core/refusal';
import { readSettings } from '../core/settings';
import type { Database } from '../database/database';
import { createServer } from '../http/create-server';
import { emptyDatabase } from './empty-database';

/** `fail` cuts the connection before the call runs; `loseReply` cuts it after the call has taken effect. */
export interface Fault {
  delayMs?: number;
  fail?: boolean;
  loseReply?: boolean;
  refuse?: RefusalCode;
}

export interface StandIn {
  url: string;
  server: FastifyInstance;
  database: Database;
  /** Applies a fault to the calls whose "METHOD /path?query" matches. Returns the way to lift it. */
  disturb: (calls: RegExp, fault: Fault) => () => void;
  /** Holds the server's clock at an instant. */
  setNow: (instant: number) => void;
  /** Lifts every fault and frees the clock. */
  resetSwitches: () => void;
  close: () => Promise<void>;
}

/** The real routes and built apps on a database of their own, behind switches that disturb any call. */
export async function startStandIn(environment: Record<string, string> = {}): Promise<StandIn> {
  const { database, close } = await emptyDatabase();
  const faults = new Map<RegExp, Fault>();
  let heldNow: number | undefined;
  const faultFor = ({ method, url }: FastifyRequest): Fault =>
    [...faults].find(([calls]) => calls.test(`${method} ${url}`))?.[1] ?? {};

  const settings = readSettings({ LOG_LEVEL: 'error', ...environment });
  const server = await createServer({ database, settings, now: () => heldNow ?? Date.now() }, (instance) => {
    instance.addHook('onRequest', async (request, reply) => {
      const { delayMs, fail, refuse } = faultFor(request);
      if (delayMs) await sleep(delayMs, undefined, { ref: false });
      if (refuse) throw new Refusal(refuse, 'Refused by the stand-in.');
      if (fail) reply.hijack().raw.destroy();
    });
    instance.addHook('onSend', (request, reply, payload, done) => {
      if (faultFor(request).loseReply) reply.raw.destroy();
      done(null, payload);
    });
  });

  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    server,
    database,
    disturb: (calls, fault) => {
      faults.set(calls, fault);
      return () => faults.delete(calls);
    },
    setNow: (instant) => {
      heldNow = instant;
    },
    resetSwitches: () => {
      faults.clear();
      heldNow = undefined;
    },
    close: async () => {
      server.server.closeAllConnections();
      await server.close();
      await close();
    },
  };
}
