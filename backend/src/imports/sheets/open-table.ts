import { Readable } from 'node:stream';

import { IMPORT_LIMITS } from '@petcare/domain/imports/report';
import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';

import { BadInput, quoted } from '../bad-input';
import { decodeText, type InputFile } from '../decode-text';
import type { ImportRun } from '../import-run';
import { findHeader, type Header, HEADER_SEARCH_ROWS, knownColumns } from './header';
import type { SheetKind } from './sheet-kind';
import { readWorkbook } from './workbook';

export interface Table {
  header: Header;
  /** Every row from the top, empty ones too, so that rows are numbered as a spreadsheet shows them. */
  rows: () => AsyncIterable<string[]>;
  /** False when a glance shows that it is within the limit of rows. */
  mayBeTooLong: boolean;
}

const DELIMITERS = [',', ';', '\t', '|'];

const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 100_000,
} satisfies Options;

const mostColumnsFirst = (a: { header: Header }, b: { header: Header }): number =>
  knownColumns(b.header) - knownColumns(a.header);

function hasManyLines({ buffer, byteOffset, length }: Uint8Array): boolean {
  const bytes = Buffer.from(buffer, byteOffset, length);
  return ['\r', '\n'].some((lineBreak) => {
    let lines = 0;
    for (let at = 0; (at = bytes.indexOf(lineBreak, at) + 1);) if (++lines > IMPORT_LIMITS.rows) return true;
    return false;
  });
}

/** The parser limits a row's text but not its cells, so a line of bare separators could fill the memory. */
async function* withShortLines(text: AsyncIterable<string>): AsyncGenerator<string> {
  let unbroken = 0;
  for await (const piece of text) {
    unbroken = /[\r\n]/.test(piece) ? 0 : unbroken + piece.length;
    if (unbroken > CSV_OPTIONS.max_record_size) throw new BadInput('A row is over 100,000 characters long.');
    yield piece;
  }
}

async function* csvRows(text: AsyncIterable<string>, delimiter: string): AsyncGenerator<string[]> {
  try {
    yield* Readable.from(withShortLines(text), { highWaterMark: 1 }).compose(
      parse({ ...CSV_OPTIONS, delimiter }),
    );
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause = error.code === 'CSV_MAX_RECORD_SIZE' ? 'it is too long, or ' : '';
    throw new BadInput(`Row ${Number(error.records) + 1}: ${cause}a quotation mark is never closed.`);
  }
}

async function openDelimited(kind: SheetKind, file: InputFile, run: ImportRun): Promise<Table> {
  const { value: start = '' } = await decodeText(file, run).next();
  const [{ delimiter, header }] = DELIMITERS.map((delimiter) => {
    const options = { ...CSV_OPTIONS, delimiter, to: HEADER_SEARCH_ROWS, skip_records_with_error: true };
    return { delimiter, header: findHeader(kind, parseAtOnce(start, options)) };
  }).sort(mostColumnsFirst) as [{ delimiter: string; header: Header }];
  return {
    header,
    rows: () => csvRows(decodeText(file, run), delimiter),
    mayBeTooLong: hasManyLines(file.bytes),
  };
}

async function* worksheetRows(rows: string[], run: ImportRun): AsyncGenerator<string[]> {
  for await (const slice of run.slices('reading', rows)) yield* slice.map((row) => JSON.parse(row));
}

async function openWorkbook(kind: SheetKind, { bytes }: InputFile, run: ImportRun): Promise<Table> {
  const [best, ...others] = (await readWorkbook(bytes))
    .map((sheet) => {
      const firstRows = sheet.rows.slice(0, HEADER_SEARCH_ROWS).map((row) => JSON.parse(row));
      return { ...sheet, header: findHeader(kind, firstRows) };
    })
    .sort(mostColumnsFirst);
  if (!best) throw new BadInput('The workbook has no sheets.');
  for (const { name, rows } of others)
    if (rows.length > 0) run.note('Only one tab of a workbook is read. These were not', quoted(name));
  return {
    header: best.header,
    rows: () => worksheetRows(best.rows, run),
    mayBeTooLong: best.rows.length > IMPORT_LIMITS.rows,
  };
}

export function openTable(kind: SheetKind, file: InputFile, run: ImportRun): Promise<Table> {
  const signature = Buffer.from(file.bytes.subarray(0, 4)).toString('hex');
  if (signature === 'd0cf11e0')
    throw new BadInput('This is an old .xls or a password-protected workbook. Save it as plain .xlsx.');
  return signature === '504b0304' ? openWorkbook(kind, file, run) : openDelimited(kind, file, run);
}
