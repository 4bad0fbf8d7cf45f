import { recordSchema } from '@petcare/domain/care/records';
import { templateStepSchema } from '@petcare/domain/care/templates';
import { z } from 'zod';

export const STORE_VERSION = 1;

export const FORMAT_KEY = 'format';
export const PROGRESS_KEY = 'progress';
export const TEMPLATES_KEY = 'templates';

export const isRecordKey = (key: string): boolean => /^(home|pet|item|weight)\//.test(key);

/** `createdAt` tells this store from one that another tab made after erasing it. */
export const formatSchema = z.object({ version: z.int(), createdAt: z.number().optional() });

/** A record and its place in the queue share one value, so that neither can be written without the other. */
export const entrySchema = z.object({
  record: recordSchema,
  /** Present while the server lacks this version: the stamp of the last version that it had. */
  unsentOver: z.int().optional(),
});

export const progressSchema = z.object({
  epoch: z.string().optional(),
  cursor: z.int(),
  /** A pull has reached the end at least once, so what is missing here does not exist. */
  complete: z.boolean(),
  /** The server's clock minus the device's. */
  clockOffset: z.int(),
});

export const stepsSchema = z.array(templateStepSchema);

export type Entry = z.infer<typeof entrySchema>;
export type Progress = z.infer<typeof progressSchema>;

/** Undefined for a value that is missing or damaged. */
export function readStored<Value>(
  schema: z.ZodType<Value>,
  text: string | null | undefined,
): Value | undefined {
  try {
    return text ? schema.parse(JSON.parse(text)) : undefined;
  } catch {
    return undefined;
  }
}
