/** What each changed field was, and what it became. */
export type Changes = Record<string, { from?: unknown; to?: unknown }>;

export const CHANGE_ACTIONS = ['create', 'update', 'delete', 'import', 'merge', 'dismiss'] as const;

export type ChangeAction = (typeof CHANGE_ACTIONS)[number];

// The database stores JSON with its keys in an order of its own.
const withSortedKeys = (_key: string, value: unknown): unknown =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([one], [other]) => (one < other ? -1 : 1)))
    : value;

export const sameValue = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one, withSortedKeys) === JSON.stringify(other, withSortedKeys);

export function changesBetween(before: object, after: object): Changes {
  const from: Record<string, unknown> = { ...before };
  const to: Record<string, unknown> = { ...after };
  return Object.fromEntries(
    Object.keys({ ...from, ...to })
      .filter((field) => !sameValue(from[field], to[field]))
      .map((field) => [field, { from: from[field], to: to[field] }]),
  );
}

const BOOKKEEPING = ['id', 'revision', 'editedFields'];

/** The changes that mean something to an admin. */
export const contentChanges = (before: object, after: object): Changes =>
  Object.fromEntries(
    Object.entries(changesBetween(before, after)).filter(([field]) => !BOOKKEEPING.includes(field)),
  );
