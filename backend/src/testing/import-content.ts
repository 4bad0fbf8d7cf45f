import type { ImportReport } from '@petcare/domain/imports/report';

import type { Database } from '../database/database';
import { exportFile } from '../imports/export-file';
import { importFile, type ImportRequest } from '../imports/import-file';

/** Imports text or bytes, as providers unless the options say otherwise. */
export const importContent = (
  database: Database,
  content: string | Uint8Array,
  options: Partial<ImportRequest> = {},
): Promise<ImportReport> =>
  importFile(database, {
    kind: 'providers',
    bytes: Buffer.from(content),
    fileName: 'test',
    author: { actor: 'test', at: new Date('2027-01-06T05:00:00Z') },
    ...options,
  });

export async function exportedBytes(...request: Parameters<typeof exportFile>): Promise<Buffer> {
  const pieces: Buffer[] = [];
  for await (const piece of exportFile(...request)) pieces.push(Buffer.from(piece));
  return Buffer.concat(pieces);
}
