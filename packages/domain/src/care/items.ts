import { DAY_MS } from '../hours/bangkok-clock';
import { CARE_TIME, localDate, localInstant, localTime } from './dates';
import type { DoneFields, ItemFields } from './forms';
import type { CareItem } from './records';
import { followingItem, lastFinished, settleSeries } from './series';
import { edited, OPEN, withOutcome, type WriteTime } from './stamps';
import { isOpen, isOverdue } from './timeline';

export function newItem(id: string, petId: string, fields: ItemFields, time: WriteTime): CareItem {
  return {
    ...fields,
    ...OPEN,
    kind: 'item',
    id,
    petId,
    titleEn: '',
    source: 'user',
    templateStepId: null,
    seriesId: id,
    occurrence: 0,
    firstDueAt: fields.dueAt,
    deletedAt: null,
    stamp: time.serverNow,
    statusStamp: time.serverNow,
  };
}

/** A new day or interval starts the count again. A new time alone keeps the series on its day of the month. */
function firstDueAfterEdit(item: CareItem, { dueAt, repeatUnit, repeatEvery }: ItemFields): number {
  const sameRepeat = repeatUnit === item.repeatUnit && repeatEvery === item.repeatEvery;
  if (!sameRepeat || localDate(dueAt) !== localDate(item.dueAt)) return dueAt;
  return dueAt === item.dueAt ? item.firstDueAt : localInstant(localDate(item.firstDueAt), localTime(dueAt));
}

export function editedItem(item: CareItem, fields: ItemFields, time: WriteTime): CareItem {
  const keepsWording = fields.title === item.title || fields.title === item.titleEn;
  const wording = keepsWording ? { title: item.title } : { titleEn: '' };
  const firstDueAt = firstDueAfterEdit(item, fields);
  return edited(item, { ...fields, ...wording, firstDueAt, deletedAt: null }, time);
}

function finished(
  item: CareItem,
  outcome: Parameters<typeof withOutcome>[1],
  series: CareItem[],
  time: WriteTime,
  nextNotBefore?: number,
): CareItem[] {
  // A second tap, or a sync that got there first, must not finish the item again.
  if (!isOpen(item)) return [];
  const closed = withOutcome(edited(item, {}, time), { ...outcome, closedAt: time.now }, time);
  return [closed, ...followingItem(closed, series, nextNotBefore)];
}

/** The item marked done, then its next repeat if it has one. */
export function markedDone(
  item: CareItem,
  done: DoneFields,
  series: CareItem[],
  time: WriteTime,
): CareItem[] {
  const doneAt = done.date === localDate(time.now) ? time.now : localInstant(done.date, CARE_TIME);
  return finished(item, { status: 'done', doneAt, doneNotes: done.notes }, series, time);
}

export function skipped(item: CareItem, series: CareItem[], time: WriteTime): CareItem[] {
  return finished(item, { status: 'skipped' }, series, time);
}

export const canSkipMissed = (item: CareItem, now: number): boolean =>
  item.repeatUnit !== 'none' && isOverdue(item, now);

/** Skips the item and every later date of its series that has passed, leaving one skipped item for them all. */
export function skippedMissed(item: CareItem, series: CareItem[], time: WriteTime): CareItem[] {
  return finished(item, { status: 'skipped' }, series, time, time.now);
}

/** For 24 hours after it was marked, and only while no later item of its series is finished. */
export function canUndo(item: CareItem, items: CareItem[], now: number): boolean {
  if (item.closedAt === null || now - item.closedAt > DAY_MS) return false;
  return lastFinished(items.filter((other) => other.seriesId === item.seriesId))?.id === item.id;
}

/** The item open again, and its next repeat withdrawn. */
export function undone(item: CareItem, series: CareItem[], time: WriteTime): CareItem[] {
  if (!canUndo(item, series, time.now)) return [];
  const reopened = withOutcome(item, OPEN, time);
  return [reopened, ...settleSeries(series.map((other) => (other.id === item.id ? reopened : other)))];
}
