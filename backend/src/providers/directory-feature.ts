import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';

import type { Feature } from '../core/feature';
import { LiveDirectory } from './live-directory';
import { providerRoutes } from './provider-routes';

declare module 'fastify' {
  interface FastifyInstance {
    /** Shows all committed changes on this process's map now, instead of at its next look. */
    catchUpDirectory: () => Promise<void>;
    activeIdsWithText: (foldedParts: readonly string[]) => string[];
  }
}

const LOOK_EVERY_MS = 500;

async function follow(directory: LiveDirectory, log: FastifyBaseLogger, signal: AbortSignal): Promise<void> {
  let failing = false;
  while (await sleep(LOOK_EVERY_MS, true, { signal }).catch(() => false)) {
    try {
      await directory.catchUp();
      if (failing) log.info('the map follows the database again');
      failing = false;
    } catch (error) {
      const { message } = ((error as Error).cause ?? error) as Error;
      if (!failing)
        log.warn({ failure: { message } }, 'cannot read the database, so the map is answered from memory');
      failing = true;
    }
  }
}

export const directoryFeature: Feature = async (server, context) => {
  const directory = new LiveDirectory(context.database, server.log);
  await directory.catchUp();
  const closing = new AbortController();
  const following = follow(directory, server.log, closing.signal);
  server.addHook('onClose', async () => {
    closing.abort();
    await following;
  });
  server.decorate('catchUpDirectory', () => directory.catchUp());
  server.decorate('activeIdsWithText', (parts) => directory.places.idsWithText(parts));
  await server.register(providerRoutes, { ...context, directory });
};

// Fastify's way to let other features see the decoration.
Object.assign(directoryFeature, { [Symbol.for('skip-override')]: true });
