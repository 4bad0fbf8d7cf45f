import { REFUSAL_STATUS, type RefusalBody } from '@petcare/domain/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { Refusal } from '../core/refusal';
import { isDatabaseOutage } from '../database/outage';

const MAX_FIELDS_NAMED = 20;

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const problems = error.validation
      .slice(0, MAX_FIELDS_NAMED)
      .map(({ instancePath, message = '' }): [string, string] => [
        instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? 'body'),
        message,
      ]);
    return new Refusal(
      'BAD_REQUEST',
      problems.map((problem) => problem.join(': ')).join('; '),
      Object.fromEntries(problems),
    );
  }
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('TOO_LARGE', error.message);
  if (status === 429) return new Refusal('RATE_LIMITED', error.message);
  return status < 500 ? new Refusal('BAD_REQUEST', error.message) : undefined;
}

/** Gives every failure the one error shape. An unexpected error is logged and reveals nothing. */
export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  let refusal = asRefusal(error);
  if (!refusal) {
    // Drizzle's wrapper quotes the query's values, which may be private.
    const cause = error.cause instanceof Error ? error.cause : error;
    request.log.error({ failure: cause.stack }, 'request failed');
    refusal = isDatabaseOutage(cause)
      ? new Refusal('UNAVAILABLE', 'The database is not answering. Try again shortly.')
      : new Refusal('INTERNAL', 'Something went wrong on the server.');
  }
  const body: RefusalBody = {
    code: refusal.code,
    message: refusal.message,
    traceId: request.id,
    fields: refusal.fields,
  };
  reply.status(REFUSAL_STATUS[refusal.code]).header('x-trace-id', request.id).send(body);
}
