import type { ChangeAction } from '@petcare/domain/admin/changes';

import { Refusal } from '../core/refusal';

/** By constraint name: the field at fault, and what to tell the admin. */
export type ConstraintMessages = Record<string, [field: string, message: string]>;

// PostgreSQL's error codes.
const UNIQUE_VIOLATION = '23505';
const REFERENCE_VIOLATIONS = ['23503', '23001'];
const BAD_DATA_CLASSES = /^2[23]/;

/** The database's refusal of a row as one that an admin can act on. Any other failure gives `undefined`. */
export function refusalForViolation(
  error: Error,
  action: ChangeAction,
  messages: ConstraintMessages = {},
): Refusal | undefined {
  const { code = '', constraint = '' } = (error.cause ?? error) as { code?: string; constraint?: string };
  if (!BAD_DATA_CLASSES.test(code)) return undefined;
  const [field, message] = messages[constraint] ?? [];
  const fields = field && message ? { [field]: message } : undefined;
  if (code === UNIQUE_VIOLATION)
    return new Refusal('ALREADY_EXISTS', message ?? 'Such a record already exists.', fields);
  if (!REFERENCE_VIOLATIONS.includes(code))
    return new Refusal(
      'BAD_REQUEST',
      message ?? `The database refused these values (${constraint || code}).`,
      fields,
    );
  return action === 'delete'
    ? new Refusal('IN_USE', message ?? 'Other records depend on this one, so it cannot be deleted.')
    : new Refusal('BAD_REQUEST', message ?? 'This refers to a record that no longer exists.', fields);
}
