import { derivedId } from '@petcare/domain/care/derived-id';
import type { Household } from '@petcare/domain/care/household';
import type { CareItem, Pet } from '@petcare/domain/care/records';
import { reminderPlan } from '@petcare/domain/care/reminder-plan';
import { isOpen, itemTitle } from '@petcare/domain/care/timeline';

import { formatDate } from '@/i18n/format-date';
import { currentLanguage, i18n } from '@/i18n/i18n';

import { notifier } from './notifier';
import type { Reminder } from './notifier-contract';

const PREFIX = 'care_';

// Android drops an app's alarms when it is force-stopped, yet still lists them, so each launch sets them again.
const setSinceLaunch = new Set<string>();

export function setEveryReminderAgain(): void {
  setSinceLaunch.clear();
}

function reminderFor(item: CareItem, pet: Pet, at: number): Reminder {
  const language = currentLanguage();
  const title = `${pet.name}: ${itemTitle(item, language)}`;
  const body = i18n.t('reminders.due', { when: formatDate(language, item.dueAt, 'dateTime') });
  return {
    id: `${PREFIX}${item.id}_${at}_${derivedId(item.id, title + body)}`,
    itemId: item.id,
    at,
    title,
    body,
  };
}

/** Its time has come and it is still right, but the system has yet to show it, as Android may take an hour to. */
function isOnItsWay(id: string, { items, pets }: Household, now: number): boolean {
  const [, itemId, at] = id.split('_');
  const item = Number(at) <= now && items.find((candidate) => candidate.id === itemId);
  const pet = item && isOpen(item) && pets.find((candidate) => candidate.id === item.petId);
  return !!pet && reminderFor(item, pet, Number(at)).id === id;
}

/** Makes the scheduled reminders match the household, touching only those that differ. */
export async function reconcileReminders(household: Household): Promise<void> {
  const scheduled = new Set((await notifier.scheduledIds()).filter((id) => id.startsWith(PREFIX)));
  const now = Date.now();
  const wanted = reminderPlan(household, now).map(({ item, pet, at }) => reminderFor(item, pet, at));
  const wantedIds = new Set(wanted.map(({ id }) => id));
  for (const id of scheduled) {
    if (!wantedIds.has(id) && !isOnItsWay(id, household, now)) await notifier.cancel(id);
  }
  for (const reminder of wanted) {
    if (scheduled.has(reminder.id) && setSinceLaunch.has(reminder.id)) continue;
    await notifier.schedule(reminder);
    setSinceLaunch.add(reminder.id);
  }
}
