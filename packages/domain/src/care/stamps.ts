import type { CareItem, CareRecord } from './records';

/** The moment of a write: by the device's clock for dates, and corrected to the server's for stamps. */
export interface WriteTime {
  now: number;
  serverNow: number;
}

/**
 * The time for a change that the app works out by itself. It is stamped just above the version it
 * replaces, so it never beats what a person did on another phone in the meantime.
 */
export const AUTOMATIC = { serverNow: 0 };

type Clock = Pick<WriteTime, 'serverNow'>;
type Outcome = Pick<CareItem, 'status' | 'doneAt' | 'doneNotes' | 'closedAt'>;

export const OPEN: Outcome = { status: 'open', doneAt: null, doneNotes: '', closedAt: null };

export const newestStamp = (record: CareRecord): number =>
  record.kind === 'item' ? Math.max(record.stamp, record.statusStamp) : record.stamp;

export function edited<Kind extends CareRecord>(record: Kind, changes: Partial<Kind>, clock: Clock): Kind {
  return { ...record, ...changes, stamp: Math.max(clock.serverNow, record.stamp + 1) };
}

export function withOutcome(item: CareItem, outcome: Partial<Outcome>, clock: Clock): CareItem {
  return { ...item, ...OPEN, ...outcome, statusStamp: Math.max(clock.serverNow, item.statusStamp + 1) };
}

/** Brings stamps from the future back to `now`, though never down to the stamp of the version they replace. */
export function clampStamps(record: CareRecord, now: number, replacedStamp: number): CareRecord {
  const ceiling = Math.max(now, replacedStamp + 1);
  const stamp = Math.min(record.stamp, ceiling);
  if (record.kind !== 'item') return { ...record, stamp };
  return { ...record, stamp, statusStamp: Math.min(record.statusStamp, ceiling) };
}

const spelledOut = (fields: object): string => JSON.stringify(fields, Object.keys(fields).sort());

export const isSameVersion = (a: CareRecord, b: CareRecord): boolean =>
  a.stamp === b.stamp && spelledOut(a) === spelledOut(b);

/** Equal stamps are settled by content, so that every device picks the same side. */
function later<Fields extends object>(a: Fields, aStamp: number, b: Fields, bStamp: number): Fields {
  if (aStamp !== bStamp) return aStamp > bStamp ? a : b;
  return spelledOut(a) >= spelledOut(b) ? a : b;
}

function split({ status, doneAt, doneNotes, closedAt, statusStamp, ...details }: CareItem): {
  outcome: Outcome & Pick<CareItem, 'statusStamp'>;
  details: typeof details;
} {
  return { outcome: { status, doneAt, doneNotes, closedAt, statusStamp }, details };
}

/**
 * The last write wins, in whatever order versions arrive. An item's status has its own stamp, so
 * that an edit on a phone that has not heard of a completion does not reopen the item.
 */
export function merge(a: CareRecord, b: CareRecord): CareRecord {
  if (a.kind !== 'item' || b.kind !== 'item') return later(a, a.stamp, b, b.stamp);
  const [first, second] = [split(a), split(b)];
  return {
    ...later(first.details, a.stamp, second.details, b.stamp),
    ...later(first.outcome, a.statusStamp, second.outcome, b.statusStamp),
  };
}
