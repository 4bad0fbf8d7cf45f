import { type ChangeAction, contentChanges } from '@petcare/domain/admin/changes';
import { eq } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { z } from 'zod';

import { Refusal } from '../core/refusal';
import type { Database } from '../database/database';
import { type Author, logChange } from './change-log';
import { type ConstraintMessages, refusalForViolation } from './constraint-refusals';
import {
  type AdminRecord,
  type KeyedTable,
  noSuchRecord,
  readRecord,
  type RecordId,
  type Resource,
} from './resource';

export type RevisedTable = KeyedTable & { revision: PgColumn };

/** A table that the console also writes. */
export interface EditableResource<Table extends RevisedTable, Input> extends Resource<Table> {
  input: z.ZodType<Input>;
  /** What the change log calls a record. */
  label: (record: Table['$inferSelect']) => string;
  deletable?: boolean;
  /** The columns to write, where they are not just the input. `before` is absent for a new record. */
  toColumns?: (
    input: Input,
    before: Table['$inferSelect'] | undefined,
    author: Author,
  ) => Partial<Table['$inferInsert']> | Promise<Partial<Table['$inferInsert']>>;
  /** Writes what the record keeps in other tables. */
  saveRelated?: (transaction: Database, id: string, input: Input) => Promise<void>;
  constraints?: ConstraintMessages;
}

/** Names a record. With a `revision`, the change is refused if the record has moved on from it. */
interface Target {
  id: RecordId;
  revision?: number;
}

async function lockRecord(
  transaction: Database,
  resource: Resource,
  { id, revision }: Target,
): Promise<AdminRecord> {
  const { table } = resource;
  const locked = await transaction.select({ id: table.id }).from(table).where(eq(table.id, id)).for('update');
  if (locked.length === 0) throw noSuchRecord();
  const record = await readRecord(transaction, resource, id);
  if (revision !== undefined && revision !== record.revision)
    throw new Refusal('EDIT_CONFLICT', 'Someone else changed this record after you opened it.');
  return record;
}

export interface RecordChanges<Input> {
  create: (input: Input) => Promise<AdminRecord>;
  /** `edit` gets the locked record and gives the whole of what it should become. */
  update: (target: Target, edit: (before: AdminRecord) => Input) => Promise<AdminRecord>;
  remove: (target: Target) => Promise<AdminRecord>;
}

/** An admin's changes to one resource. Each commits together with its line in the change log. */
export function recordChanges<Table extends RevisedTable, Input extends object>(
  database: Database,
  author: Author,
  resource: EditableResource<Table, Input>,
): RecordChanges<Input> {
  const table: RevisedTable = resource.table;
  const columnsFor = async (input: Input, before?: AdminRecord): Promise<object> =>
    resource.toColumns?.(input, before, author) ?? input;

  const logged = (
    action: ChangeAction,
    change: (transaction: Database) => Promise<{ before?: AdminRecord; after?: AdminRecord }>,
  ): Promise<AdminRecord> =>
    database
      .transaction(async (transaction) => {
        const { before, after } = await change(transaction);
        const record = (after ?? before)!;
        const changes = contentChanges(before ?? {}, after ?? {});
        if (Object.keys(changes).length > 0)
          await logChange(transaction, author, {
            action,
            resource: resource.name,
            recordId: String(record.id),
            label: resource.label(record),
            changes,
          });
        return record;
      })
      .catch((error: Error) => {
        throw refusalForViolation(error, action, resource.constraints) ?? error;
      });

  return {
    create: (input) =>
      logged('create', async (transaction) => {
        const [added] = await transaction
          .insert(table)
          .values(await columnsFor(input))
          .returning({ id: table.id });
        const id = added!.id as string;
        await resource.saveRelated?.(transaction, id, input);
        return { after: await readRecord(transaction, resource, id) };
      }),
    update: (target, edit) =>
      logged('update', async (transaction) => {
        const before = await lockRecord(transaction, resource, target);
        const input = edit(before);
        // Raised here too, since a change may lie wholly in a related table, where no trigger sees it.
        const columns = {
          ...(await columnsFor(input, before)),
          id: undefined,
          revision: Number(before.revision) + 1,
        };
        await transaction.update(table).set(columns).where(eq(table.id, target.id));
        await resource.saveRelated?.(transaction, String(target.id), input);
        return { before, after: await readRecord(transaction, resource, target.id) };
      }),
    remove: (target) =>
      logged('delete', async (transaction) => {
        const before = await lockRecord(transaction, resource, target);
        await transaction.delete(table).where(eq(table.id, target.id));
        return { before };
      }),
  };
}
