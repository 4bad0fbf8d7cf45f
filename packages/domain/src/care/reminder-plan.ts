import { MINUTE_MS } from '../hours/bangkok-clock';
import type { Household } from './household';
import type { CareItem, Pet } from './records';
import { isOpen } from './timeline';

/** iOS keeps only 64 scheduled notifications for an app. */
const MAX_REMINDERS = 60;

interface PlannedReminder {
  item: CareItem;
  pet: Pet;
  at: number;
}

/** The nearest reminders, none in the past: when only the offset has passed, the due time stands in. */
export function reminderPlan({ pets, items }: Household, now: number): PlannedReminder[] {
  const petsById = new Map(pets.map((pet) => [pet.id, pet]));
  return items
    .flatMap((item) => {
      const pet = petsById.get(item.petId);
      if (!pet || !isOpen(item) || item.dueAt <= now) return [];
      const early = item.dueAt - item.remindOffsetMin * MINUTE_MS;
      return { item, pet, at: early > now ? early : item.dueAt };
    })
    .sort((a, b) => a.at - b.at || (a.item.id < b.item.id ? -1 : 1))
    .slice(0, MAX_REMINDERS);
}
