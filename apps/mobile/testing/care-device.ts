import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import { type CareActions, createActions } from '../src/services/care/actions';
import type { KeyValueStorage } from '../src/services/care/key-value-storage';
import { Replica } from '../src/services/care/replica';
import { createSync, type Transport } from '../src/services/care/sync';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** The key of each value written so far. */
  written: string[];
}

export function memoryStorage(values = new Map<string, string>()): MemoryStorage {
  const written: string[] = [];
  return {
    values,
    written,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (pairs) => {
      for (const [key, value] of pairs) {
        values.set(key, value);
        written.push(key);
      }
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** Calls the real routes in this process, as one owner. */
export function transportTo(server: FastifyInstance, headers: Record<string, string>): Transport {
  return async (url, { method = 'GET', query = {}, body } = {}) => {
    const given = Object.entries(query).flatMap(([name, value]) =>
      value === undefined ? [] : [[name, `${value}`]],
    );
    const reply = await server.inject({
      method,
      url,
      headers,
      query: Object.fromEntries(given),
      body: body as object,
    });
    if (reply.statusCode >= 300) throw new Error(reply.body);
    return reply.body ? reply.json() : undefined;
  };
}

export interface Device {
  replica: Replica;
  care: CareActions;
  sync: ReturnType<typeof createSync>;
}

/** The app's store and sync, without the app. Opening the same storage again is a restart, or a second tab. */
export async function openDevice(
  storage: KeyValueStorage,
  call: Transport,
  now = Date.now,
  newId: () => string = randomUUID,
): Promise<Device> {
  const replica = await Replica.open(storage, now);
  return {
    replica,
    care: createActions((change) => replica.write(change), newId),
    sync: createSync(replica, call),
  };
}
