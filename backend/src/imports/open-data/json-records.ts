import { JSONParser, TokenType } from '@streamparser/json';

import { BadInput, quoted } from '../bad-input';
import { decodeText, type InputFile } from '../decode-text';
import type { ImportRun } from '../import-run';

const RECORD_SEPARATOR = '\x1e';
const MAX_DEPTH = 32;
// An outline of half a million points.
const MAX_RECORD_TOKENS = 3_000_000;

const DEPTH_STEP: Partial<Record<TokenType, number>> = {
  [TokenType.LEFT_BRACE]: 1,
  [TokenType.LEFT_BRACKET]: 1,
  [TokenType.RIGHT_BRACE]: -1,
  [TokenType.RIGHT_BRACKET]: -1,
};

export function isJson({ bytes }: InputFile): boolean {
  const visibleStart = Buffer.from(bytes.subarray(0, 1024))
    .toString('latin1')
    .replace(/[^!-~]/g, '');
  return /^\[?\{"/.test(visibleStart);
}

const holdsRecords = (value: unknown): boolean =>
  Array.isArray(value) || 'features' in Object(value) || 'elements' in Object(value);

/** The features of a GeoJSON collection, list or sequence, or the elements of an Overpass answer, one by one. */
export async function* jsonRecords(file: InputFile, run: ImportRun): AsyncGenerator<unknown> {
  const parser = new JSONParser({ paths: ['$', '$.*', '$.features.*', '$.elements.*'], separator: '' });
  const found: unknown[] = [];
  let given = 0;
  let depth = 0;
  let tokens = 0;
  const take = (record: unknown): void => {
    found.push(record);
    tokens = 0;
  };
  parser.onToken = ({ token }) => {
    depth += DEPTH_STEP[token] ?? 0;
    if (depth > MAX_DEPTH) throw new BadInput(`The JSON is nested more than ${MAX_DEPTH} deep.`);
    if (++tokens > MAX_RECORD_TOKENS) throw new BadInput(`Feature ${given + found.length + 1} is too large.`);
  };
  parser.onValue = ({ value, key, parent, stack }) => {
    // Taking each record out of its list keeps the document from piling up in memory.
    if (Array.isArray(parent)) take(parent.pop());
    else if (stack.length === 0 && !holdsRecords(value)) take(value);
    else if (key === 'remark' && typeof value === 'string' && value.includes('error'))
      throw new BadInput(`Overpass did not finish: ${quoted(value)}. Run the query again.`);
  };

  for await (const text of decodeText(file, run)) {
    try {
      parser.write(text.replaceAll(RECORD_SEPARATOR, '\n'));
    } catch (error) {
      if (error instanceof BadInput) throw error;
      throw new BadInput(
        `The JSON is broken after feature ${given + found.length}: ${quoted((error as Error).message)}.`,
      );
    }
    given += found.length;
    yield* found.splice(0);
  }
  if (depth > 0) throw new BadInput(`The JSON stops short after feature ${given}. Download it again.`);
}
