import { BadInput, quoted } from '../bad-input';
import { labelFinder } from './cell-readers';
import type { SheetKind } from './sheet-kind';

/** How far down the header may stand, under titles and empty rows. */
export const HEADER_SEARCH_ROWS = 30;

export interface Header {
  rowIndex: number;
  cells: string[];
  /** Each cell's column, where it is known. */
  columns: (string | undefined)[];
}

export const knownColumns = ({ columns }: Header): number => new Set(columns.filter(Boolean)).size;

/** The row that names the most columns. A header may add a hint in brackets, or be written in both languages. */
export function findHeader(kind: SheetKind, firstRows: string[][]): Header {
  const find = labelFinder(kind.columns);
  const columnOf = (cell: string): string | undefined =>
    [cell, ...cell.split(/[(/\n]/, 2)].map((label) => find(label.slice(0, 100))).find(Boolean);
  return firstRows
    .map((cells, rowIndex): Header => ({ rowIndex, cells, columns: cells.map(columnOf) }))
    .reduce((best, row) => (knownColumns(row) > knownColumns(best) ? row : best), {
      rowIndex: 0,
      cells: [],
      columns: [],
    });
}

export function checkHeader(kind: SheetKind, header: Header): void {
  const { rowIndex, cells, columns } = header;
  if (knownColumns(header) < 2)
    throw new BadInput(
      `No header row was found. The columns are ${Object.keys(kind.columns).join(', ')}. ` +
        'For other content, name its kind.',
    );
  const missing = kind.requiredColumns.filter((column) => !columns.includes(column));
  if (missing.length > 0)
    throw new BadInput(`Row ${rowIndex + 1}: the header has no column for ${missing.join(', ')}.`);
  const repeated = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeated) {
    const labels = cells.filter((_, index) => columns[index] === repeated).map(quoted);
    throw new BadInput(`Row ${rowIndex + 1}: ${labels.join(' and ')} are both the ${repeated} column.`);
  }
}
