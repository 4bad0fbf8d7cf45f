import type { DoneFields, ItemFields, PetFields } from '@petcare/domain/care/forms';
import { editedItem, markedDone, newItem, skipped, skippedMissed, undone } from '@petcare/domain/care/items';
import { savedPet } from '@petcare/domain/care/pets';
import type { CareItem } from '@petcare/domain/care/records';
import { answered, type ChecklistAnswer, scheduled } from '@petcare/domain/care/schedule';
import { edited, type WriteTime } from '@petcare/domain/care/stamps';
import { isOpen } from '@petcare/domain/care/timeline';

import type { Replica } from './replica';

/** Each resolves once the change is stored on the device, and rejects, changing nothing, if it could not be. */
export interface CareActions {
  renameHome: (name: string) => Promise<void>;
  /** Adds a pet, or edits the one with this id. Gives its id. */
  savePet: (fields: PetFields, id?: string) => Promise<string>;
  deletePet: (id: string) => Promise<void>;
  restorePet: (id: string) => Promise<void>;
  /** Makes the pet's schedule, or makes it again. Gives the number of items that changed. */
  generateSchedule: (petId: string) => Promise<number>;
  answerChecklist: (answers: ChecklistAnswer[]) => Promise<void>;
  addItem: (petId: string, fields: ItemFields) => Promise<string>;
  editItem: (id: string, fields: ItemFields) => Promise<void>;
  deleteItem: (id: string) => Promise<void>;
  restoreItem: (id: string) => Promise<void>;
  /** These three give the next item of the series, if it repeats. */
  markDone: (id: string, done: DoneFields) => Promise<CareItem | undefined>;
  skip: (id: string) => Promise<CareItem | undefined>;
  skipMissed: (id: string) => Promise<CareItem | undefined>;
  undo: (id: string) => Promise<void>;
}

type ItemRule = (item: CareItem, series: CareItem[], time: WriteTime) => CareItem[];

function find<Found extends { id: string }>(records: Found[], id: string): Found {
  const found = records.find((record) => record.id === id);
  if (!found) throw new Error('No such record.');
  return found;
}

function applyRule(rule: ItemRule, items: CareItem[], id: string, time: WriteTime): CareItem[] {
  const item = find(items, id);
  const series = items.filter((other) => other.seriesId === item.seriesId);
  return rule(item, series, time);
}

export function createActions(write: Replica['write'], newId: () => string): CareActions {
  const changeItem = (id: string, rule: ItemRule): Promise<CareItem[]> =>
    write(({ items }, time) => applyRule(rule, items, id, time));
  const finishItem = async (id: string, rule: ItemRule): Promise<CareItem | undefined> =>
    (await changeItem(id, rule)).find(isOpen);
  const setItemDeleted = async (id: string, isDeleted: boolean): Promise<void> => {
    await changeItem(id, (item, _, time) => [edited(item, { deletedAt: isDeleted ? time.now : null }, time)]);
  };
  const setPetDeleted = async (id: string, isDeleted: boolean): Promise<void> => {
    await write(({ pets }, time) => [
      edited(find(pets, id), { deletedAt: isDeleted ? time.now : null }, time),
    ]);
  };

  return {
    renameHome: async (name) => {
      await write(({ home }, time) => [edited(home, { name }, time)]);
    },
    savePet: async (fields, id = newId()) => {
      await write(({ pets, weights }, time) =>
        savedPet(id, fields, { pet: pets.find((pet) => pet.id === id), weights }, time),
      );
      return id;
    },
    deletePet: (id) => setPetDeleted(id, true),
    restorePet: (id) => setPetDeleted(id, false),
    generateSchedule: async (petId) =>
      (await write(({ pets, items }, { now }, steps) => scheduled(find(pets, petId), steps, items, now)))
        .length,
    answerChecklist: async (answers) => {
      await write(({ items }, time) =>
        answers.flatMap((answer) =>
          applyRule((item, series) => answered(item, answer, series, time), items, answer.id, time),
        ),
      );
    },
    addItem: async (petId, fields) => {
      const id = newId();
      await write(({ pets }, time) => [newItem(id, find(pets, petId).id, fields, time)]);
      return id;
    },
    editItem: async (id, fields) => {
      await changeItem(id, (item, _, time) => [editedItem(item, fields, time)]);
    },
    deleteItem: (id) => setItemDeleted(id, true),
    restoreItem: (id) => setItemDeleted(id, false),
    markDone: (id, done) => finishItem(id, (item, series, time) => markedDone(item, done, series, time)),
    skip: (id) => finishItem(id, skipped),
    skipMissed: (id) => finishItem(id, skippedMissed),
    undo: async (id) => {
      await changeItem(id, undone);
    },
  };
}
