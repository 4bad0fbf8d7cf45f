import { type Household, householdOf } from '@petcare/domain/care/household';
import { type CareRecord, keyOf, recordSchema } from '@petcare/domain/care/records';
import { clampStamps, isSameVersion, merge, newestStamp, type WriteTime } from '@petcare/domain/care/stamps';
import { BUILT_IN_STEPS, type TemplateStep } from '@petcare/domain/care/templates';

import { createTurns } from '../in-turn';
import { type KeyValueStorage, readAll } from './key-value-storage';
import {
  type Entry,
  entrySchema,
  FORMAT_KEY,
  formatSchema,
  isRecordKey,
  type Progress,
  PROGRESS_KEY,
  progressSchema,
  readStored,
  stepsSchema,
  STORE_VERSION,
  TEMPLATES_KEY,
} from './stored-format';

/** A newer version of the app wrote this store, so this one leaves it alone. */
export class NewerStore extends Error {}

type Update = [key: string, next: (stored: Entry | undefined) => Entry | undefined];

/** A version from the server, joined with ours. It stays in the queue only if it has something to add. */
function joined(ours: Entry | undefined, theirs: CareRecord): Entry {
  const record = ours ? merge(ours.record, theirs) : theirs;
  const isAhead = ours?.unsentOver !== undefined && !isSameVersion(record, theirs);
  return isAhead ? { record, unsentOver: newestStamp(theirs) } : { record };
}

/**
 * One user's records on this device, and the queue of those that the server lacks. Storage holds the
 * truth: a change is shown only once it is stored, and is worked out from what is stored at that moment,
 * which another browser tab may have changed.
 */
export class Replica {
  progress: Progress = { cursor: 0, complete: false, clockOffset: 0 };
  onChange?: () => void;

  private steps = BUILT_IN_STEPS;
  private readonly records = new Map<string, CareRecord>();
  private readonly unsentKeys = new Set<string>();
  private cachedHousehold?: Household;
  private readonly takeTurn = createTurns();

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly format: string,
    readonly now: () => number,
  ) {}

  static async open(storage: KeyValueStorage, now: () => number): Promise<Replica> {
    const stored = await readAll(storage);
    let format = stored.get(FORMAT_KEY);
    if ((readStored(formatSchema, format)?.version ?? 0) > STORE_VERSION) throw new NewerStore();
    if (!format) {
      format = JSON.stringify({ version: STORE_VERSION, createdAt: now() });
      await storage.multiSet([[FORMAT_KEY, format]]);
    }

    const replica = new Replica(storage, format, now);
    replica.progress = readStored(progressSchema, stored.get(PROGRESS_KEY)) ?? replica.progress;
    replica.steps = readStored(stepsSchema, stored.get(TEMPLATES_KEY)) ?? replica.steps;
    for (const [key, text] of stored) {
      if (!isRecordKey(key)) continue;
      const entry = readStored(entrySchema, text);
      if (entry) replica.remember(key, entry);
      // The server has a good copy of a damaged record, so pull everything again.
      else replica.progress = { ...replica.progress, cursor: 0, complete: false };
    }
    return replica;
  }

  /** Deleted records too. The same object until a record changes. */
  get household(): Household {
    return (this.cachedHousehold ??= householdOf(this.records.values()));
  }

  get unsentCount(): number {
    return this.unsentKeys.size;
  }

  unsent(): CareRecord[] {
    return [...this.unsentKeys].map((key) => this.records.get(key)!);
  }

  /** Stores and queues the records that `change` gives. If it rejects, nothing has changed on screen. */
  write<Written extends CareRecord>(
    change: (household: Household, time: WriteTime, steps: TemplateStep[]) => Written[],
  ): Promise<Written[]> {
    return this.inTurn(async () => {
      const written = change(this.household, this.time(), this.steps);
      await this.update(
        written
          .map((record) => recordSchema.parse(record))
          .map((record) => [
            keyOf(record),
            (stored) => ({
              record: stored ? merge(stored.record, record) : record,
              unsentOver: stored?.unsentOver ?? (stored ? newestStamp(stored.record) : 0),
            }),
          ]),
      );
      return written;
    });
  }

  /**
   * Learns the server's time, and brings back queued stamps that a fast clock made. The server would clamp them
   * too, but afresh on each retry, and so let an old write beat one made in between.
   */
  setServerTime(serverNow: number): Promise<void> {
    this.progress = { ...this.progress, clockOffset: serverNow - this.now() };
    const clamped = (stored: Entry | undefined): Entry | undefined =>
      stored?.unsentOver === undefined
        ? stored
        : { ...stored, record: clampStamps(stored.record, this.time().serverNow, stored.unsentOver) };
    return this.inTurn(() => {
      const early = this.unsent().filter((record) => newestStamp(record) > this.time().serverNow);
      return this.update(early.map((record) => [keyOf(record), clamped]));
    });
  }

  /** Takes in a page of a pull. The cursor is stored last, so it is never ahead of the records. */
  receive(records: CareRecord[], progress: Partial<Progress>): Promise<void> {
    return this.inTurn(async () => {
      await this.update(records.map((record) => [keyOf(record), (stored) => joined(stored, record)]));
      const next = { ...this.progress, ...progress };
      await this.storage.multiSet([[PROGRESS_KEY, JSON.stringify(next)]]);
      this.progress = next;
      this.onChange?.();
    });
  }

  /** Takes out of the queue exactly the versions that were sent. One edited in the meantime stays. */
  acknowledge(pairs: { sent: CareRecord; stored: CareRecord }[]): Promise<void> {
    return this.inTurn(() =>
      this.update(
        pairs.map(({ sent, stored: theirs }) => [
          keyOf(sent),
          (ours) => joined(ours && isSameVersion(ours.record, sent) ? undefined : ours, theirs),
        ]),
      ),
    );
  }

  /** For when the server has lost writes that it once acknowledged. */
  queueEverything(): Promise<void> {
    const queued = (stored: Entry | undefined): Entry | undefined =>
      stored && { unsentOver: newestStamp(stored.record), ...stored };
    return this.inTurn(() => this.update([...this.records.keys()].map((key) => [key, queued])));
  }

  saveSteps(steps: TemplateStep[]): Promise<void> {
    return this.inTurn(async () => {
      await this.storage.multiSet([[TEMPLATES_KEY, JSON.stringify(steps)]]);
      this.steps = steps;
    });
  }

  /** Takes in what another tab has written. */
  reread(keys: string[]): Promise<void> {
    return this.inTurn(() => this.update(keys.filter(isRecordKey).map((key) => [key, (stored) => stored])));
  }

  /** Resolves once every change asked for so far has been stored or has failed. */
  async idle(): Promise<void> {
    await this.takeTurn(async () => {});
  }

  private time(): WriteTime {
    const now = this.now();
    return { now, serverNow: now + this.progress.clockOffset };
  }

  private inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.takeTurn(async () => {
      const [format] = await this.storage.multiGet([FORMAT_KEY]);
      // Writing on would leave a cursor that claims records which are gone.
      if (format?.[1] !== this.format) throw new Error('The store was erased or replaced.');
      return task();
    });
  }

  private async update(updates: Update[]): Promise<void> {
    if (updates.length === 0) return;
    const before = new Map(await this.storage.multiGet(updates.map(([key]) => key)));
    const entries = updates.flatMap(([key, next]) => {
      const entry = next(readStored(entrySchema, before.get(key)));
      return entry ? { key, entry, text: JSON.stringify(entry) } : [];
    });
    const changed = entries.filter(({ key, text }) => text !== before.get(key));
    try {
      await this.storage.multiSet(changed.map(({ key, text }) => [key, text]));
    } catch (failure) {
      // A full disk may have taken part of the write. A new pet left behind would be added twice by the retry.
      await this.storage.multiRemove(changed.map(({ key }) => key).filter((key) => !before.get(key)));
      throw failure;
    }
    for (const { key, entry } of entries) this.remember(key, entry);
    this.onChange?.();
  }

  private remember(key: string, { record, unsentOver }: Entry): void {
    if (unsentOver === undefined) this.unsentKeys.delete(key);
    else this.unsentKeys.add(key);
    const known = this.records.get(key);
    if (known && isSameVersion(known, record)) return;
    this.records.set(key, record);
    this.cachedHousehold = undefined;
  }
}
