import { type RefusalCode, refusalSchema } from '@petcare/domain/errors';

const TOKEN_KEY = 'petcare.adminToken';
const TIMEOUT_MS = 30_000;

/** Kept where every tab sees it, so that signing in again in one tab rescues unsaved work in another. */
export const storedToken = {
  read: (): string | null => localStorage.getItem(TOKEN_KEY),
  write: (token: string): void => localStorage.setItem(TOKEN_KEY, token),
  clear: (): void => localStorage.removeItem(TOKEN_KEY),
};

/** A failed call. It has a code when the server refused, and none when the server was not reached. */
export class ApiFailure extends Error {
  constructor(
    message: string,
    readonly code?: RefusalCode,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const isRefusal = (error: unknown, code: RefusalCode): boolean =>
  error instanceof ApiFailure && error.code === code;

interface Call {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  query?: Record<string, unknown>;
  /** A file is sent as it is, and anything else as JSON. */
  body?: object;
  /** Replaces the usual time limit. */
  signal?: AbortSignal;
}

const unreachable = (): ApiFailure =>
  new ApiFailure('The server did not answer. Check the connection and try again.');

export async function requestApi(
  path: string,
  { method, query = {}, body, signal }: Call = {},
): Promise<Response> {
  const given = Object.entries(query).filter(([, value]) => value != null && value !== '');
  const parameters = new URLSearchParams(given.map(([name, value]) => [name, String(value)]));
  const isFile = body instanceof Blob;
  const response = await fetch(`/v1/${path}${given.length > 0 ? `?${parameters}` : ''}`, {
    method,
    headers: {
      authorization: `Bearer ${storedToken.read() ?? ''}`,
      ...(body && { 'content-type': isFile ? 'application/octet-stream' : 'application/json' }),
    },
    body: isFile ? body : JSON.stringify(body),
    signal: signal ?? AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => {
    throw unreachable();
  });
  if (response.ok) return response;
  const { data } = refusalSchema.safeParse(await response.json().catch(() => undefined));
  throw data ? new ApiFailure(data.message, data.code, data.fields) : unreachable();
}

/** Calls a path under /v1/admin and reads its JSON. */
export const callAdmin = async <Reply>(path: string, call?: Call): Promise<Reply> =>
  (await requestApi(`admin/${path}`, call)).json();
