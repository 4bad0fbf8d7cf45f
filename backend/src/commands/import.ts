import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import {
  IMPORT_LIMITS,
  type ImportKind,
  type ImportProgress,
  type ImportReport,
} from '@petcare/domain/imports/report';

import { OperatorError } from '../core/operator-error';
import { FILE_TOO_LARGE, importFile } from '../imports/import-file';
import { withDatabase } from './with-database';

interface ImportOptions {
  kind: ImportKind;
  dryRun?: boolean;
  encoding?: string;
}

const LONG_FILE_BYTES = 256 * 1024;

/** Prints each tenth of each stage. */
function progressPrinter(): (progress: ImportProgress) => void {
  let printed = '';
  return ({ stage, fraction }) => {
    const line = `${stage === 'reading' ? 'Reading' : 'Saving'} ${Math.floor(fraction * 10) * 10}%`;
    if (line !== printed) console.error((printed = line));
  };
}

function reportLines({ counts, notes }: ImportReport): string[] {
  const { added, updated, merged, unchanged, skipped, forReview } = counts;
  return [
    ...notes.flatMap(({ reason, count, examples }) => [
      `${reason} (${count}):`,
      ...examples.map((example) => `  ${example}`),
      ...(count > examples.length ? [`  and ${count - examples.length} more`] : []),
    ]),
    `${added} added, ${updated} updated, ${merged} merged, ${unchanged} unchanged, ${skipped} skipped.`,
    ...(forReview > 0 ? [`Possible duplicates to review in the console: ${forReview}.`] : []),
  ];
}

export async function importCommand(path: string, options: ImportOptions): Promise<void> {
  if ((await stat(path)).size > IMPORT_LIMITS.bytes) throw new OperatorError(FILE_TOO_LARGE);
  const bytes = await readFile(path);
  const report = await withDatabase((database) =>
    importFile(database, {
      ...options,
      bytes,
      fileName: basename(path),
      author: { actor: 'command line', at: new Date() },
      onProgress: bytes.length > LONG_FILE_BYTES ? progressPrinter() : undefined,
    }),
  );
  if (report.problems.length > 0)
    throw new OperatorError([...report.problems, `Nothing was imported from ${basename(path)}.`].join('\n'));
  console.log(reportLines(report).join('\n'));
  if (options.dryRun) console.log('This was a dry run: nothing was written.');
}
