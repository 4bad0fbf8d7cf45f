import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** One line for a request, naming its route. The stock lines hold the whole address, with the user's position. */
export class RequestLog extends LogController {
  constructor() {
    super({ requestIdLogLabel: 'traceId' });
  }

  override incomingRequest(): void {}

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    // Successful reads are most of the traffic, and writing a line costs more than answering one.
    const level = request.method === 'GET' && reply.statusCode < 400 ? 'debug' : 'info';
    if (level === 'debug' && request.server.log.level !== level) return;
    const line = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    };
    request.log[level](line, 'request');
  }
}
