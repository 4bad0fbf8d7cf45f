import type { Database } from '../../database/database';
import type { ImportRun, Located } from '../import-run';

/** Turns a cell that is not blank into a value, or throws `BadInput`. */
export type CellReader<Value> = (text: string) => Value;

export interface SheetRow<Column extends string> {
  /** Whether the header names the column. */
  has: (column: Column) => boolean;
  /** Empty for a blank cell or a missing column. */
  text: (column: Column) => string;
  optional: <Value>(column: Column, read: CellReader<Value>) => Value | undefined;
  required: <Value>(column: Column, read: CellReader<Value>) => Value;
  /** Reports something that does not stop the import. */
  note: (reason: string, detail: string) => void;
}

export type ExportedRow<Column extends string> = Partial<Record<Column, string | number | boolean | null>>;

/** One kind of content that goes in and out as a sheet. */
export interface SheetKind<Column extends string = string, Value = unknown> {
  /** Each column's name in exports, with the other headers it goes by. Case, spaces and punctuation are ignored. */
  columns: Record<Column, readonly string[]>;
  requiredColumns: readonly NoInfer<Column>[];
  /** Columns that exports leave out. */
  inputOnlyColumns?: readonly NoInfer<Column>[];
  /** Throws `BadInput`, or a zod error, which is reported under the field's name in snake case. */
  readRow(row: SheetRow<NoInfer<Column>>, now: number): Value;
  /** Two rows with one key refuse the sheet. */
  keyOf(value: Value): string | undefined;
  /** Saves the rows and counts each. After `run.refuse`, or in a dry run, the transaction is rolled back. */
  apply(transaction: Database, rows: Located<Value>[], run: ImportRun): Promise<void>;
  /** Rows that import back unchanged. */
  exportRows(
    database: Database,
  ): Promise<ExportedRow<NoInfer<Column>>[]> | AsyncIterable<ExportedRow<NoInfer<Column>>[]>;
}

/** Infers the column names, so that a misspelt one does not compile. */
export const defineSheet = <Column extends string, Value>(
  kind: SheetKind<Column, Value>,
): SheetKind<Column, Value> => kind;
