import { IMPORT_LIMITS } from '@petcare/domain/imports/report';
import { toSnakeCase } from 'drizzle-orm/casing';
import { ZodError } from 'zod';

/** Something wrong with a file, a row or a cell, in words that its author can act on. */
export class BadInput extends Error {}

export const TOO_MANY_ROWS = `The file has more than ${IMPORT_LIMITS.rows.toLocaleString('en')} rows. Split it.`;

const QUOTED_LENGTH = 60;

/** A value from a file as messages show it: short, on one line, and with no terminal controls. */
export function quoted(text: string): string {
  const shown = text.slice(0, QUOTED_LENGTH).replace(/[\p{Cc}\p{Cs}]+/gu, ' ');
  return `"${shown}${text.length > QUOTED_LENGTH ? '…' : ''}"`;
}

/** Words for an error that the input caused. Any other error is thrown on. */
export function causeOf(error: unknown): string {
  if (error instanceof BadInput) return error.message;
  if (!(error instanceof ZodError)) throw error;
  return error.issues
    .slice(0, 3)
    .map(({ path: [field], message }) => (field ? `${toSnakeCase(String(field))}: ${message}` : message))
    .join('; ');
}
