import { DAY_MS } from '../hours/bangkok-clock';
import { inLanguage, type Language } from '../language';
import type { CareItem } from './records';

const DUE_SOON_COUNT = 5;

export const itemTitle = (item: CareItem, language: Language): string =>
  inLanguage(language, item.title, item.titleEn);

export const isOpen = (item: CareItem): boolean => item.status === 'open';

export const isClosed = (item: CareItem): boolean => item.status === 'done' || item.status === 'skipped';

export const isOverdue = (item: CareItem, now: number): boolean => isOpen(item) && item.dueAt < now;

/** By day; within a day vaccines come first, then by time. */
export function inDueOrder(items: CareItem[]): CareItem[] {
  return items
    .map((item) => ({ item, day: new Date(item.dueAt).setHours(0, 0, 0, 0) }))
    .sort(
      (a, b) =>
        a.day - b.day ||
        Number(b.item.type === 'vaccine') - Number(a.item.type === 'vaccine') ||
        a.item.dueAt - b.item.dueAt ||
        ((a.item.templateStepId ?? a.item.id) < (b.item.templateStepId ?? b.item.id) ? -1 : 1),
    )
    .map(({ item }) => item);
}

/** The next open items across all pets, overdue ones first. */
export function dueSoon(items: CareItem[]): CareItem[] {
  const open = items.filter(isOpen);
  const lastDueAt = Float64Array.from(open, (item) => item.dueAt).sort()[DUE_SOON_COUNT - 1] ?? Infinity;
  // Only a vaccine later on the same day can still get in, so the rest need no sorting.
  return inDueOrder(open.filter((item) => item.dueAt < lastDueAt + 2 * DAY_MS)).slice(0, DUE_SOON_COUNT);
}

export interface Timeline {
  overdue: CareItem[];
  upcoming: CareItem[];
  /** Done and skipped, latest first. */
  finished: CareItem[];
}

export function timelineOf(items: CareItem[], petId: string, now: number): Timeline {
  const own = inDueOrder(items.filter((item) => item.petId === petId));
  return {
    overdue: own.filter((item) => isOverdue(item, now)),
    upcoming: own.filter((item) => isOpen(item) && !isOverdue(item, now)),
    finished: own.filter(isClosed).sort((a, b) => (b.doneAt ?? b.dueAt) - (a.doneAt ?? a.dueAt)),
  };
}
