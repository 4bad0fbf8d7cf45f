import { z } from 'zod';

export const IMPORT_KINDS = ['providers', 'gifts', 'messages', 'templates', 'holidays'] as const;

export type ImportKind = (typeof IMPORT_KINDS)[number];

export const EXPORT_FORMATS = ['csv', 'tsv', 'xlsx'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = { bytes: 128 * MEGABYTE, rows: 250_000, unpackedBytes: 256 * MEGABYTE } as const;

export const importReportSchema = z.object({
  /** Why the file was refused. With any, nothing was written. */
  problems: z.array(z.string()),
  /** Each row is counted once among the first five. `forReview` counts new pairs of possible duplicates. */
  counts: z.object({
    added: z.int(),
    updated: z.int(),
    merged: z.int(),
    unchanged: z.int(),
    skipped: z.int(),
    forReview: z.int(),
  }),
  /** Why rows were skipped or merged, and what was not understood, with the first rows of each kind. */
  notes: z.array(z.object({ reason: z.string(), count: z.int(), examples: z.array(z.string()) })),
});

export type ImportReport = z.infer<typeof importReportSchema>;

export interface ImportProgress {
  stage: 'reading' | 'saving';
  /** From 0 to 1 within the stage. */
  fraction: number;
}
