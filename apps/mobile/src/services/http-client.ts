import { refusalSchema, type RefusalBody, type RefusalCode } from '@petcare/domain/errors';

import { API_ADDRESS } from './api-address';

const TIMEOUT_MS = 8000;

/** `cancelled` means that nobody wants the answer any more: the caller aborted, or its user signed out. */
type FailureKind = 'network' | 'timeout' | 'server' | 'refused' | 'cancelled';

export class CallFailure extends Error {
  readonly kind: FailureKind;
  readonly code?: RefusalCode;

  constructor(kind: FailureKind, refusal?: RefusalBody) {
    super(refusal?.message ?? kind);
    this.kind = kind;
    this.code = refusal?.code;
  }
}

export function isRefusal(failure: unknown, code: RefusalCode): boolean {
  return failure instanceof CallFailure && failure.code === code;
}

interface CallOptions<Answer> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  query?: Record<string, string | number | boolean | undefined>;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as it is; name its type in `headers`. */
  bytes?: BodyInit;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** The answer holds nothing private, so it is still good after a sign-out. */
  isPublic?: boolean;
  /** Reads an answer that is not JSON. */
  read?: (response: Response) => Promise<Answer>;
}

interface Bearer {
  token: string;
  /** Called when the server says that this token is no longer good. */
  onRejected: () => void;
}

let bearer: Bearer | undefined;

export function setBearer(next: Bearer | undefined): void {
  bearer = next;
}

function addressOf(path: string, query: CallOptions<unknown>['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return API_ADDRESS + path + (pairs.length ? `?${pairs.join('&')}` : '');
}

async function readAnswer<Answer>(response: Response, read: CallOptions<Answer>['read']): Promise<Answer> {
  if (response.status === 204) return undefined as Answer;
  if (response.ok) return read ? read(response) : response.json();
  // A proxy or a Wi-Fi sign-in page can answer too; only the API's own error body counts as a refusal.
  const refusal = refusalSchema.safeParse(await response.json().catch(() => undefined)).data;
  throw new CallFailure(refusal && response.status < 500 ? 'refused' : 'server', refusal);
}

/** Calls the API. Rejects only with a `CallFailure`, and within 8 s, however slowly the body arrives. */
export async function callApi<Answer = void>(
  path: string,
  options: CallOptions<Answer> = {},
): Promise<Answer> {
  const { method, query, body, bytes, headers, signal, isPublic, read } = options;
  if (signal?.aborted) throw new CallFailure('cancelled');

  const sentAs = bearer;
  const isUnwanted = (): boolean => !!signal?.aborted || (!isPublic && !!sentAs && sentAs !== bearer);
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  // Not every fetch stops reading a body when it is aborted.
  const aborted = new Promise<never>((_resolve, reject) =>
    controller.signal.addEventListener('abort', reject),
  );
  aborted.catch(() => undefined);
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(addressOf(path, query), {
      method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(sentAs && { authorization: `Bearer ${sentAs.token}` }),
        ...headers,
      },
      body: body === undefined ? bytes : JSON.stringify(body),
      signal: controller.signal,
    });
    const answer = await Promise.race([readAnswer(response, read), aborted]);
    if (isUnwanted()) throw new CallFailure('cancelled');
    return answer;
  } catch (error) {
    if (isUnwanted()) throw new CallFailure('cancelled');
    if (isRefusal(error, 'SIGN_IN_NEEDED') && sentAs === bearer) sentAs?.onRejected();
    if (error instanceof CallFailure) throw error;
    throw new CallFailure(controller.signal.aborted ? 'timeout' : 'network');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
