import { setImmediate as nextTurn } from 'node:timers/promises';

import type { ImportProgress, ImportReport } from '@petcare/domain/imports/report';

import { BadInput } from './bad-input';

const MAX_PROBLEMS = 50;
const MAX_CAUSE_LENGTH = 400;
const MAX_EXAMPLES = 100;
const SLICE_ROWS = 250;

/** Where a value stood in its file, as "Row 12" or "Feature 7". */
export interface Located<Value> {
  where: string;
  value: Value;
}

/** One import while it runs: its report so far, and its pace. */
export class ImportRun {
  readonly report: ImportReport = {
    problems: [],
    counts: { added: 0, updated: 0, merged: 0, unchanged: 0, skipped: 0, forReview: 0 },
    notes: [],
  };

  constructor(
    readonly now: number,
    private readonly onProgress?: (progress: ImportProgress) => void,
  ) {}

  count(outcome: keyof ImportReport['counts'], rows = 1): void {
    this.report.counts[outcome] += rows;
  }

  /** `reason` is fixed text that rows are grouped by. What varies goes in `example`. */
  note(reason: string, example: string): void {
    let note = this.report.notes.find((other) => other.reason === reason);
    if (!note) this.report.notes.push((note = { reason, count: 0, examples: [] }));
    if (++note.count <= MAX_EXAMPLES) note.examples.push(example);
  }

  skip(reason: string, example: string): void {
    this.count('skipped');
    this.note(`Skipped: ${reason}`, example);
  }

  /** Refuses the whole file. The work goes on for a while, so that its author can fix many rows at once. */
  refuse(where: string, cause: string): void {
    if (this.report.problems.push(`${where}: ${cause.slice(0, MAX_CAUSE_LENGTH)}`) >= MAX_PROBLEMS)
      throw new BadInput(`Stopped after ${MAX_PROBLEMS} problems.`);
  }

  /** Lets the server answer waiting requests. */
  async pause(stage: ImportProgress['stage'], fraction: number): Promise<void> {
    this.onProgress?.({ stage, fraction });
    await nextTurn();
  }

  async *slices<Item>(stage: ImportProgress['stage'], items: readonly Item[]): AsyncGenerator<Item[]> {
    for (let start = 0; start < items.length; start += SLICE_ROWS) {
      yield items.slice(start, start + SLICE_ROWS);
      await this.pause(stage, Math.min(1, (start + SLICE_ROWS) / items.length));
    }
  }
}
