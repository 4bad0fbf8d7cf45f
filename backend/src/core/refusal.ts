import type { RefusalCode } from '@petcare/domain/errors';

/** Thrown by a rule to refuse a request. The error handler picks the HTTP status from the code. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}
