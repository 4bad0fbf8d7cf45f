import { derivedId } from './derived-id';
import type { CareItem } from './records';
import { nextDueAt } from './repeats';
import { AUTOMATIC, edited, OPEN, withOutcome } from './stamps';
import { isClosed, isOpen } from './timeline';

/** Puts an item that the app generated in the place of any earlier version of it. */
export function generated(item: CareItem, earlier: CareItem | undefined): CareItem {
  if (!earlier) return { ...item, stamp: 0, statusStamp: 0 };
  const { stamp, statusStamp } = earlier;
  return withOutcome(edited({ ...item, stamp, statusStamp }, {}, AUTOMATIC), OPEN, AUTOMATIC);
}

/** The item that follows a finished one, if it repeats. */
export function followingItem(item: CareItem, series: CareItem[], notBefore?: number): CareItem[] {
  const dueAt = nextDueAt(item, notBefore);
  if (dueAt === undefined) return [];
  const occurrence = item.occurrence + 1;
  const id = derivedId(item.seriesId, `occurrence ${occurrence}`);
  const withdrawn = series.find((other) => other.id === id);
  return [generated({ ...item, ...OPEN, id, occurrence, dueAt, deletedAt: null }, withdrawn)];
}

export function lastFinished(series: CareItem[]): CareItem | undefined {
  return series
    .filter(isClosed)
    .reduce<CareItem | undefined>((a, b) => (a && a.occurrence > b.occurrence ? a : b), undefined);
}

/** The changes that leave a series with one open item: the one after its last finished item. */
export function settleSeries(series: CareItem[]): CareItem[] {
  const last = lastFinished(series);
  const turn = last ? last.occurrence + 1 : 0;
  const changes = series
    .filter((item) => isOpen(item) && item.occurrence !== turn)
    .map((item) => withOutcome(item, { status: 'withdrawn' }, AUTOMATIC));
  const current = series.find((item) => item.occurrence === turn);
  if (!current && last) return [...changes, ...followingItem(last, series)];
  if (current?.status === 'withdrawn' && last?.repeatUnit !== 'none')
    changes.push(withOutcome(current, OPEN, AUTOMATIC));
  return changes;
}

export function bySeries(items: CareItem[]): Map<string, CareItem[]> {
  const groups = new Map<string, CareItem[]>();
  for (const item of items) {
    const series = groups.get(item.seriesId);
    if (series) series.push(item);
    else groups.set(item.seriesId, [item]);
  }
  return groups;
}
