import type { UploadEvent } from '@petcare/domain/admin/upload-event';
import {
  type ExportFormat,
  IMPORT_LIMITS,
  type ImportKind,
  type ImportProgress,
  type ImportReport,
  MEGABYTE,
} from '@petcare/domain/imports/report';

import { requestApi } from '../api/call-api';
import { bangkokToday } from '../hours/bangkok-dates';

const TRANSFER_TIMEOUT_MS = 30 * 60_000;

const CUT_SHORT = 'The import was cut short. A file applies whole or not at all: the change log shows which.';

export interface Upload {
  file: File;
  kind: ImportKind;
  encoding: string;
  dryRun: boolean;
}

async function* eventsOf(response: Response): AsyncGenerator<UploadEvent> {
  const reader = response.body!.pipeThrough(new TextDecoderStream()).getReader();
  let unfinished = '';
  for (;;) {
    const { value } = await reader.read().catch(() => ({ value: undefined }));
    if (value === undefined) return;
    const lines = (unfinished + value).split('\n');
    unfinished = lines.pop()!;
    for (const line of lines) yield JSON.parse(line);
  }
}

export async function uploadFile(
  { file, kind, ...options }: Upload,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportReport> {
  if (file.size > IMPORT_LIMITS.bytes)
    throw new Error(`The file is larger than ${IMPORT_LIMITS.bytes / MEGABYTE} MB. Split or filter it.`);
  // A browser refuses to read a file that was saved again after it was chosen.
  await file
    .slice(0, 1)
    .arrayBuffer()
    .catch(() => {
      throw new Error('The file has changed since it was chosen. Choose it again.');
    });
  const response = await requestApi(`admin/imports/${kind}`, {
    method: 'POST',
    query: { ...options, fileName: file.name },
    body: file,
    signal: AbortSignal.timeout(TRANSFER_TIMEOUT_MS),
  });
  for await (const event of eventsOf(response)) {
    if ('report' in event) return event.report;
    onProgress(event.progress);
  }
  throw new Error(CUT_SHORT);
}

/** A plain link cannot carry the session token, so the file is fetched first. */
export async function downloadExport(kind: ImportKind, format: ExportFormat): Promise<void> {
  const response = await requestApi(`admin/exports/${kind}`, {
    query: { format },
    signal: AbortSignal.timeout(TRANSFER_TIMEOUT_MS),
  });
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), {
    href,
    download: `${kind}-${bangkokToday()}.${format}`,
  }).click();
  URL.revokeObjectURL(href);
}
