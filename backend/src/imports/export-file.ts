import type { ExportFormat, ImportKind } from '@petcare/domain/imports/report';
import { stringify } from 'csv-stringify/sync';

import type { Database } from '../database/database';
import { SHEET_KINDS } from './kinds/sheet-kinds';
import { guardFormula } from './sheets/formula-guard';
import type { ExportedRow } from './sheets/sheet-kind';
import { writeWorkbook } from './sheets/workbook';

type Cell = string | number | null;

function toCell(value: ExportedRow<string>[string] = null): Cell {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return typeof value === 'string' ? guardFormula(value) || null : value;
}

async function* cellPages(database: Database, kind: ImportKind): AsyncGenerator<Cell[][]> {
  const sheet = SHEET_KINDS[kind];
  const columns = Object.keys(sheet.columns).filter((column) => !sheet.inputOnlyColumns?.includes(column));
  yield [columns];
  const pages = sheet.exportRows(database);
  for await (const page of pages instanceof Promise ? [pages] : pages)
    yield page.map((row) => columns.map((column) => toCell(row[column])));
}

/** A sheet that imports back unchanged, in pieces to write or send one after another. */
export async function* exportFile(
  database: Database,
  kind: ImportKind,
  format: ExportFormat,
): AsyncGenerator<string | Uint8Array> {
  if (format === 'xlsx') {
    const rows: string[] = [];
    for await (const page of cellPages(database, kind))
      for (const row of page) rows.push(JSON.stringify(row));
    yield await writeWorkbook(rows);
    return;
  }
  // Excel takes a file for UTF-8 only when it starts with a byte order mark.
  yield '\ufeff';
  // Quoting all text keeps a cell whole in a spreadsheet that splits on semicolons.
  const options = { delimiter: format === 'tsv' ? '\t' : ',', record_delimiter: '\r\n', quoted_string: true };
  for await (const page of cellPages(database, kind)) yield stringify(page, options);
}
