import { type SQL, sql } from 'drizzle-orm';

/** A text array written into a table's constraint, where parameters are not allowed. For constants only. */
export const textArray = (values: readonly string[]): SQL =>
  sql.raw(`array[${values.map((value) => `'${value}'`).join(', ')}]::text[]`);

/** A constant written into a table's constraint. drizzle-kit cuts a constraint off at a semicolon. */
export const constant = (value: number | string): SQL =>
  sql.raw(typeof value === 'string' ? `'${value}'` : String(value));
