import { rename, rm, writeFile } from 'node:fs/promises';
import { extname } from 'node:path';

import { EXPORT_FORMATS, type ImportKind } from '@petcare/domain/imports/report';

import { OperatorError } from '../core/operator-error';
import { exportFile } from '../imports/export-file';
import { withDatabase } from './with-database';

export async function exportCommand(path: string, { kind }: { kind: ImportKind }): Promise<void> {
  const format = EXPORT_FORMATS.find((name) => extname(path).toLowerCase() === `.${name}`);
  if (!format) throw new OperatorError(`End the file's name with one of .${EXPORT_FORMATS.join(', .')}.`);
  // An export that fails halfway must not replace the last good one.
  const draft = `${path}.partial`;
  try {
    await withDatabase((database) => writeFile(draft, exportFile(database, kind, format)));
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
  console.log(`Wrote the ${kind} to ${path}.`);
}
