import { REFUSAL_STATUS, type RefusalCode } from '@petcare/domain/errors';

import { isOnline } from './fake-network';

export interface Call {
  /** "METHOD /path" */
  route: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  body: any;
}

const replies = new Map<string, unknown>();

/** Every call that the app has made in this test. */
export const calls: Call[] = [];

/**
 * Sets the reply to "METHOD /path": JSON, a Response, undefined for 204, or a function of the call that
 * gives one, perhaps later. A call without a reply fails as a lost connection does.
 */
export function answer(route: string, reply: ((call: Call) => unknown) | object | undefined) {
  replies.set(route, reply);
}

export const refusal = (code: RefusalCode) => () =>
  new Response(JSON.stringify({ code, message: code, traceId: 'test' }), { status: REFUSAL_STATUS[code] });

export const neverAnswers = () => new Promise(() => {});

async function respond(call: Call) {
  if (!isOnline() || !replies.has(call.route)) throw new TypeError('Network request failed');
  const reply = replies.get(call.route);
  const result = typeof reply === 'function' ? await reply(call) : reply;
  if (result instanceof Response) return result;
  return result === undefined ? new Response(null, { status: 204 }) : new Response(JSON.stringify(result));
}

export function resetFakeApi() {
  replies.clear();
  calls.length = 0;
  globalThis.fetch = (address, { method = 'GET', headers, body, signal } = {}) => {
    const url = new URL(String(address));
    const call = {
      route: `${method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      headers: headers as Call['headers'],
      body: typeof body === 'string' ? JSON.parse(body) : body,
    };
    calls.push(call);
    return new Promise((resolve, reject) => {
      signal?.addEventListener('abort', () => reject(new Error('Aborted')));
      respond(call).then(resolve, reject);
    });
  };
}
