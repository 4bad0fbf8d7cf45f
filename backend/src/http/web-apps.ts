import { sep } from 'node:path';

import fastifyHelmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { Refusal } from '../core/refusal';
import { CONSOLE_DIR, WEB_APP_DIR } from '../paths';

// Both bundlers put a content hash in the name of every file in these folders.
const HASHED_FOLDERS = [`${sep}_expo${sep}`, `${sep}assets${sep}`];

const PAGE_POLICY = {
  // The base map's host and the API's address are chosen when the app is built.
  connectSrc: ["'self'", 'https:', 'blob:', 'data:'],
  imgSrc: ["'self'", 'https:', 'blob:', 'data:'],
  fontSrc: ["'self'", 'data:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  workerSrc: ["'self'", 'blob:'],
  // It would break a trial over plain HTTP on a local network.
  upgradeInsecureRequests: null,
};

/** Serves the browser app and the console. Both route in the browser, so any page address gets their index. */
export async function webApps(server: FastifyInstance): Promise<void> {
  await server.register(fastifyHelmet, {
    contentSecurityPolicy: { directives: PAGE_POLICY },
    // A Mapbox token restricted to a site is checked against the origin. The path, with its position, stays private.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: { includeSubDomains: false },
  });
  for (const [prefix, root] of [
    ['/', WEB_APP_DIR],
    ['/admin/', CONSOLE_DIR],
  ] as const) {
    await server.register(fastifyStatic, {
      root,
      prefix,
      decorateReply: root === WEB_APP_DIR,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, path) => {
        const hashed = HASHED_FOLDERS.some((folder) => path.slice(root.length).startsWith(folder));
        response.setHeader('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  server.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const wantsPage = ['GET', 'HEAD'].includes(request.method) && !/^\/v1(\/|$)|\.\w+$/.test(path);
    if (!wantsPage) throw new Refusal('NOT_FOUND', 'There is nothing at this address.');
    return reply.sendFile('index.html', /^\/admin(\/|$)/.test(path) ? CONSOLE_DIR : WEB_APP_DIR);
  });
}
