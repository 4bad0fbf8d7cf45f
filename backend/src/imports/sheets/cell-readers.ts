import { foldText } from '@petcare/domain/text/fold';
import { plainDigits } from '@petcare/domain/text/plain-digits';
import { textSchema } from '@petcare/domain/text-schema';

import { BadInput, quoted } from '../bad-input';
import type { CellReader } from './sheet-kind';

/** Looks a label up among names and their other spellings, whatever its case, spaces and punctuation. */
export function labelFinder<Name extends string>(
  spellings: Record<Name, readonly string[]>,
): (text: string) => Name | undefined {
  const names = new Map(
    (Object.keys(spellings) as Name[]).flatMap((name) =>
      [name, ...spellings[name]].map((spelling) => [foldText(spelling), name] as const),
    ),
  );
  return (text) => names.get(foldText(text));
}

const refSchema = textSchema(100, 1);

/** The key by which a sheet names a row. */
export const readRef: CellReader<string> = (text) => refSchema.parse(text);

/** One of the given names, or a Thai or English word listed for it. */
export function choiceOf<Name extends string>(spellings: Record<Name, readonly string[]>): CellReader<Name> {
  const find = labelFinder(spellings);
  return (text) => {
    const name = find(text);
    if (!name) throw new BadInput(`${quoted(text)} is not one of ${Object.keys(spellings).join(', ')}`);
    return name;
  };
}

/** Items parted by `|`, commas, semicolons or line breaks, each kept once. */
export function listOf<Item>(readItem: CellReader<Item>): CellReader<Item[]> {
  return (text) => {
    const items = text.split(/[|,;\n]/).map((item) => item.trim());
    return [...new Set(items.filter(Boolean).map((item) => readItem(item)))];
  };
}

const readAnswer = choiceOf({
  yes: ['y', 'true', '1', 'active', 'ใช่', 'จริง', 'ใช้งาน', 'เปิดใช้งาน'],
  no: ['n', 'false', '0', 'inactive', 'ไม่', 'ไม่ใช่', 'เท็จ', 'ไม่ใช้งาน', 'ปิดใช้งาน', 'ปิดกิจการ'],
});

export const readYesNo: CellReader<boolean> = (text) => readAnswer(text) === 'yes';

/** A count, with or without thousands separators. "1.000" could be one or a thousand, so it is refused. */
export const readWholeNumber: CellReader<number> = (text) => {
  const digits = /^(\d{1,9}|[1-9]\d{0,2}(?:[,\s]\d{3}){1,2})(?:[.,]00?)?$/.exec(plainDigits(text))?.[1];
  if (!digits) throw new BadInput(`${quoted(text)} is not a whole number such as 1200`);
  return Number(digits.replace(/\D/g, ''));
};
