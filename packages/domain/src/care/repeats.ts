import dayjs from 'dayjs';

import type { CareItem } from './records';

type Repeating = Pick<CareItem, 'dueAt' | 'firstDueAt' | 'repeatUnit' | 'repeatEvery'>;

/**
 * The first date of the series after this item's, and not before `notBefore`. Dates are counted from
 * the series' first, so the 31st comes back after February, and they keep their time on the device's clock.
 */
export function nextDueAt(item: Repeating, notBefore = item.dueAt): number | undefined {
  const { repeatUnit: unit, repeatEvery } = item;
  if (unit === 'none') return undefined;
  const first = dayjs(item.firstDueAt);
  const intervalsTo = (instant: number): number => dayjs(instant).diff(first, unit, true) / repeatEvery;
  const dateAfter = (intervals: number): number => first.add(intervals * repeatEvery, unit).valueOf();
  // Rounded, because the item's own date may have been worked out in another time zone.
  let intervals = Math.max(Math.round(intervalsTo(item.dueAt)) + 1, Math.floor(intervalsTo(notBefore)) - 1);
  while (dateAfter(intervals) < notBefore) intervals += 1;
  return dateAfter(intervals);
}
