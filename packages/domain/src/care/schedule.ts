import { addToDate, CARE_TIME, localDate, localInstant } from './dates';
import { derivedId } from './derived-id';
import { markedDone, newItem, skippedMissed } from './items';
import type { CareItem, Pet } from './records';
import { bySeries, generated, lastFinished } from './series';
import { AUTOMATIC, edited, isSameVersion, type WriteTime } from './stamps';
import type { TemplateStep } from './templates';
import { inDueOrder, isClosed, isOpen, isOverdue } from './timeline';

const DAY_BEFORE = 1440;

function repeatOf({ repeatMonths }: TemplateStep): Pick<CareItem, 'repeatUnit' | 'repeatEvery'> {
  if (repeatMonths === null) return { repeatUnit: 'none', repeatEvery: 1 };
  if (repeatMonths % 12 === 0) return { repeatUnit: 'year', repeatEvery: repeatMonths / 12 };
  return { repeatUnit: 'month', repeatEvery: repeatMonths };
}

function dueDateOf(step: TemplateStep, pet: Pet, now: number): string {
  const atAge = addToDate(pet.birthDate, step.ageWeeks, 'week');
  const today = localDate(now);
  // A missed month of parasite care cannot be made up, so it starts no earlier than today.
  const isParasiteCare = step.type === 'deworming' || step.type === 'flea_tick';
  return isParasiteCare && atAge < today ? today : atAge;
}

function itemForStep(step: TemplateStep, pet: Pet, series: CareItem[], id: string, now: number): CareItem[] {
  if (series.some(isClosed)) {
    const turn = lastFinished(series)!.occurrence + 1;
    const stopped = series.find(
      (item) => item.occurrence === turn && isOpen(item) && item.deletedAt !== null,
    );
    return stopped ? [edited(stopped, { deletedAt: null }, AUTOMATIC)] : [];
  }
  const earlier = series.find((item) => item.id === id);
  const fields = {
    ...repeatOf(step),
    type: step.type,
    title: step.titleTh,
    dueAt: localInstant(dueDateOf(step, pet, now), CARE_TIME),
    // The owner's choice of reminder and clinic does not come from the template.
    remindOffsetMin: earlier?.remindOffsetMin ?? DAY_BEFORE,
    providerId: earlier?.providerId ?? null,
  };
  const item: CareItem = {
    ...newItem(id, pet.id, fields, { now, ...AUTOMATIC }),
    titleEn: step.titleEn,
    source: 'template',
    templateStepId: step.stepId,
  };
  const unchanged =
    earlier && isSameVersion(earlier, { ...item, stamp: earlier.stamp, statusStamp: earlier.statusStamp });
  return unchanged ? [] : [generated(item, earlier)];
}

/**
 * The changes that bring a pet's open template items in line with its species and birth date.
 * Finished steps, running series and the owner's own items stay as they are.
 */
export function scheduled(pet: Pet, allSteps: TemplateStep[], items: CareItem[], now: number): CareItem[] {
  const own = items.filter((item) => item.petId === pet.id && item.source === 'template');
  const series = bySeries(own);
  const steps = allSteps.filter((step) => step.species === pet.species);
  const isLeftOver = (item: CareItem): boolean =>
    isOpen(item) &&
    item.occurrence === 0 &&
    item.deletedAt === null &&
    !steps.some((step) => step.stepId === item.templateStepId);
  return [
    ...steps.flatMap((step) => {
      const id = derivedId(pet.id, `step ${step.stepId}`);
      return itemForStep(step, pet, series.get(id) ?? [], id, now);
    }),
    ...own.filter(isLeftOver).map((item) => edited(item, { deletedAt: now }, AUTOMATIC)),
  ];
}

/** The template's vaccines whose date has passed and that the owner has not yet answered for. */
export function pastVaccines(items: CareItem[], petId: string, now: number): CareItem[] {
  const isUnanswered = (item: CareItem): boolean =>
    item.source === 'template' && item.type === 'vaccine' && item.occurrence === 0 && isOverdue(item, now);
  return inDueOrder(items.filter((item) => item.petId === petId && isUnanswered(item)));
}

/** A repeating step needs the date on which it was last given. Any other is recorded on its due date. */
export type ChecklistAnswer =
  { id: string; given: true; lastGivenOn?: string } | { id: string; given: false };

/** One line of the past-vaccines checklist: done if it was given, and otherwise skipped. */
export function answered(
  item: CareItem,
  answer: ChecklistAnswer,
  series: CareItem[],
  time: WriteTime,
): CareItem[] {
  if (!answer.given) return skippedMissed(item, series, time);
  const date = answer.lastGivenOn ?? localDate(item.dueAt);
  const dueAt = answer.lastGivenOn ? localInstant(date, CARE_TIME) : item.dueAt;
  return markedDone({ ...item, dueAt, firstDueAt: dueAt }, { date, notes: '' }, series, time);
}
