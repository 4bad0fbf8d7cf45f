import { parentPort, workerData } from 'node:worker_threads';

import readExcelFile from 'read-excel-file/universal';
import writeExcelFile from 'write-excel-file/node';

import type { WorkbookJob, Worksheet } from './imports/sheets/workbook';

/** A workbook's dates have no zone, so they are written out as its author saw them. */
function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  const toTheSecond = new Date(Math.round(cell.getTime() / 1000) * 1000);
  return toTheSecond.toISOString().slice(0, 19).replace('T00:00:00', '');
}

async function readWorksheets(bytes: Uint8Array): Promise<Worksheet[]> {
  const sheets = await readExcelFile(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) =>
      JSON.stringify(row.slice(0, row.findLastIndex((cell) => cell !== null) + 1).map(cellText)),
    ),
  }));
}

const job = workerData as WorkbookJob;
parentPort?.postMessage(
  'read' in job
    ? await readWorksheets(job.read)
    : await writeExcelFile(
        job.write.map((row) => JSON.parse(row)),
        { stickyRowsCount: 1 },
      ).toBuffer(),
);
