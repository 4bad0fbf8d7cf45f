import { IMPORT_LIMITS } from '@petcare/domain/imports/report';

import { BadInput, causeOf, quoted, TOO_MANY_ROWS } from '../bad-input';
import type { InputFile } from '../decode-text';
import type { ImportRun, Located } from '../import-run';
import { unguardFormula } from './formula-guard';
import { checkHeader, type Header } from './header';
import { openTable } from './open-table';
import type { CellReader, SheetKind, SheetRow } from './sheet-kind';

const WRITTEN_BLANK = /^([-–—]+|#?n\/a|null)$/i;

function tidyCell(cell: string): string {
  const text = cell.replace(/\r\n?/g, '\n').trim();
  return WRITTEN_BLANK.test(text) ? '' : unguardFormula(text);
}

function sheetRow({ columns }: Header, cells: string[], note: SheetRow<string>['note']): SheetRow<string> {
  const text = (column: string): string => cells[columns.indexOf(column)] ?? '';
  const required = <Value>(column: string, read: CellReader<Value>): Value => {
    if (!text(column)) throw new BadInput(`${column} is empty`);
    try {
      return read(text(column));
    } catch (error) {
      throw new BadInput(`${column}: ${causeOf(error)}`);
    }
  };
  return {
    has: (column) => columns.includes(column),
    text,
    required,
    optional: (column, read) => (text(column) ? required(column, read) : undefined),
    note,
  };
}

/** Counting is several times quicker than reading each cell, so a file that is too long is refused early. */
async function checkLength({ rowIndex }: Header, rows: AsyncIterable<string[]>): Promise<void> {
  let filled = 0;
  for await (const cells of rows)
    if (cells.some(Boolean) && ++filled > IMPORT_LIMITS.rows + rowIndex + 1)
      throw new BadInput(TOO_MANY_ROWS);
}

/** Reads a CSV, TSV or XLSX file. Each bad row is refused by number. */
export async function readSheet<Value>(
  kind: SheetKind<string, Value>,
  file: InputFile,
  run: ImportRun,
): Promise<Located<Value>[]> {
  const { header, rows, mayBeTooLong } = await openTable(kind, file, run);
  checkHeader(kind, header);
  if (mayBeTooLong) await checkLength(header, rows());
  const labels = header.cells.map(tidyCell);
  for (const [index, label] of labels.entries())
    if (label && !header.columns[index]) run.note('Columns that are not known were ignored', quoted(label));
  const width = labels.findLastIndex(Boolean) + 1;

  const values: Located<Value>[] = [];
  const firstUse = new Map<string, number>();
  let rowNumber = 0;
  for await (const written of rows()) {
    if (rowNumber++ <= header.rowIndex) continue;
    const cells = written.map(tidyCell);
    const isHeaderAgain = labels.every((label, index) => label === (cells[index] ?? ''));
    // A sheet's own row numbers often run on past its last row.
    const isEmpty = !cells.some((cell, index) => cell && header.columns[index]);
    if (isHeaderAgain || isEmpty) continue;
    const where = `Row ${rowNumber}`;
    try {
      if (cells.slice(width).some(Boolean))
        throw new BadInput('it has more cells than the header. Put quotation marks around text with commas');
      const row = sheetRow(header, cells, (reason, detail) => run.note(reason, `${where}: ${detail}`));
      const value = kind.readRow(row, run.now);
      const key = kind.keyOf(value);
      if (key && firstUse.has(key)) throw new BadInput(`${quoted(key)} is also in row ${firstUse.get(key)}`);
      if (key) firstUse.set(key, rowNumber);
      values.push({ where, value });
    } catch (error) {
      run.refuse(where, causeOf(error));
    }
  }
  return values;
}
