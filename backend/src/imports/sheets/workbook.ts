import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { IMPORT_LIMITS, MEGABYTE } from '@petcare/domain/imports/report';
import { unzipSync } from 'fflate';

import { WORKBOOK_WORKER } from '../../paths';
import { BadInput } from '../bad-input';

/** Rows cross between threads as JSON, since copying millions of separate cells would stall the server. */
export interface Worksheet {
  name: string;
  rows: string[];
}

export type WorkbookJob = { read: Uint8Array } | { write: string[] };

// The libraries work in one blocking call, and one stray cell far down a sheet makes them fill all before it.
const WORKER_HEAP_MB = 1536;

async function inWorker<Result>(job: WorkbookJob): Promise<Result> {
  const worker = new Worker(WORKBOOK_WORKER, {
    workerData: job,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB },
  });
  const [result] = await once(worker, 'message');
  return result;
}

/** The size that the archive declares, which its reader never writes past. */
function unpackedBytes(archive: Uint8Array): number {
  let total = 0;
  unzipSync(archive, {
    filter: ({ originalSize }) => {
      total += originalSize;
      return false;
    },
  });
  return total;
}

export async function readWorkbook(bytes: Uint8Array): Promise<Worksheet[]> {
  try {
    if (unpackedBytes(bytes) > IMPORT_LIMITS.unpackedBytes)
      throw new Error(`it unpacks to more than ${IMPORT_LIMITS.unpackedBytes / MEGABYTE} MB`);
    return await inWorker({ read: bytes });
  } catch (error) {
    throw new BadInput(
      `The file cannot be read as an XLSX workbook (${(error as Error).message}). Save it again, or as "CSV UTF-8".`,
    );
  }
}

export const writeWorkbook = (rows: string[]): Promise<Uint8Array> => inWorker({ write: rows });
