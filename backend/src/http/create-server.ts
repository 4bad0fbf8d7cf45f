import { randomUUID } from 'node:crypto';

import fastifySwagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { guardAdminRoutes } from '../admin/guard';
import type { ServerContext } from '../core/feature';
import { replyWithError } from './error-replies';
import { FEATURES } from './features';
import { RequestLog } from './request-log';
import { webApps } from './web-apps';

const SAFE_TRACE_ID = /^[\w.-]{1,64}$/;
const BODY_LIMIT_BYTES = 256 * 1024;
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

/** `prepare` runs before any route is added, so that its hooks reach them all. */
export async function createServer(
  context: ServerContext,
  prepare?: (server: FastifyInstance) => void,
): Promise<FastifyInstance> {
  const server = Fastify({
    logger: { level: context.settings.LOG_LEVEL },
    logController: new RequestLog(),
    trustProxy: context.settings.TRUST_PROXY ?? false,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    // While closing, requests on open connections are still answered, in the usual shape.
    return503OnClosing: false,
    bodyLimit: BODY_LIMIT_BYTES,
    // The directory loads before the server listens, and a large one takes seconds.
    pluginTimeout: 0,
    frameworkErrors: replyWithError,
    genReqId: ({ headers }) => {
      const given = headers['x-trace-id'];
      return typeof given === 'string' && SAFE_TRACE_ID.test(given) ? given : randomUUID();
    },
  });
  server
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler)
    .setErrorHandler(replyWithError);
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff').header('cache-control', 'no-store');
    done();
  });
  prepare?.(server);
  guardAdminRoutes(server, context);

  await server.register(fastifySwagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Pet Care Vet Locator', version: '1' } },
    transform: jsonSchemaTransform,
  });
  server.get('/v1/openapi.json', { schema: { hide: true } }, async () => server.swagger());
  for (const feature of FEATURES) await server.register(feature, { ...context });
  await server.register(webApps);
  return server;
}
