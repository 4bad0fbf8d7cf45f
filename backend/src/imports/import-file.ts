import {
  IMPORT_LIMITS,
  type ImportKind,
  type ImportProgress,
  type ImportReport,
  MEGABYTE,
} from '@petcare/domain/imports/report';
import { sql, TransactionRollbackError } from 'drizzle-orm';

import { type Author, logChange } from '../admin/change-log';
import type { Database } from '../database/database';
import { BadInput, causeOf } from './bad-input';
import type { InputFile } from './decode-text';
import { ImportRun } from './import-run';
import { SHEET_KINDS } from './kinds/sheet-kinds';
import { isJson } from './open-data/json-records';
import { readOpenData } from './open-data/read-open-data';
import { readSheet } from './sheets/read-sheet';

export interface ImportRequest extends InputFile {
  kind: ImportKind;
  /** For the change log. The format is told from the content. */
  fileName: string;
  author: Author;
  dryRun?: boolean;
  onProgress?: (progress: ImportProgress) => void;
}

export const FILE_TOO_LARGE = `The file is larger than ${IMPORT_LIMITS.bytes / MEGABYTE} MB. Split or filter it.`;

async function readAndApply(database: Database, request: ImportRequest, run: ImportRun): Promise<void> {
  if (request.bytes.length > IMPORT_LIMITS.bytes) throw new BadInput(FILE_TOO_LARGE);
  const kind = SHEET_KINDS[request.kind];
  const isOpenData = request.kind === 'providers' && isJson(request);
  const rows = await (isOpenData ? readOpenData(request, run) : readSheet(kind, request, run));
  if (run.report.problems.length > 0) return;
  if (rows.length === 0) {
    const skipped = run.report.notes.map(({ reason, count }) => ` ${reason} (${count}).`);
    throw new BadInput(`The file has nothing to import.${skipped.join('')}`);
  }
  await database.transaction(async (transaction) => {
    // Two imports that each missed the other's rows would both add them.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('petcare import'))`);
    await kind.apply(transaction, rows, run);
    if (request.dryRun || run.report.problems.length > 0) transaction.rollback();
    const counts = Object.entries(run.report.counts).filter(([, count]) => count > 0);
    await logChange(transaction, request.author, {
      action: 'import',
      resource: request.kind,
      label: request.fileName,
      changes: Object.fromEntries(counts.map(([outcome, count]) => [outcome, { to: count }])),
    });
  });
}

/** Applies a file whole or not at all. A file that is refused gives a report with problems. */
export async function importFile(database: Database, request: ImportRequest): Promise<ImportReport> {
  const run = new ImportRun(request.author.at.getTime(), request.onProgress);
  try {
    await readAndApply(database, request, run);
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) run.report.problems.push(causeOf(error));
  }
  return run.report;
}
