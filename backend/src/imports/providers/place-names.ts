import { foldText } from '@petcare/domain/text/fold';

export interface ComparableName {
  whole: string;
  /** The name without the words that any pet place might use. Empty for "Animal Hospital". */
  own: string;
  /** Which of dogs and cats it names. */
  species: string;
}

const COMMON_ENGLISH =
  /\b(the|and|for|co|ltd|dr|small|animals?|pets?|dogs?|cats?|vets?|veterinar\w*|(?:pet)?(?:clinic|shops?)|hosp(?:ital)?|store|supplies|food|care|cent(?:er|re)|grooming|salon|spa|hotel|resort|caf[eé]|restaurant)\b/gi;

// Longer words come before the words that they start with.
const COMMON_THAI =
  /โรงพยาบาล|สถานพยาบาล|คลินิก|สัตวแพทย์|รักษาสัตว์|อาหารสัตว์|สัตว์เลี้ยง|สัตว์เล็ก|สัตว์|จำหน่าย|ร้าน|บริษัท|จำกัด|เพ็?[ทต](?:ช[็๊้]?อ[ปพบ])?|อาบน้ำ|ตัดขน|กรูมมิ่ง|โรงแรม|รับฝาก|คาเฟ่|สุนัข|หมา|แมว|และ|แอนด์/g;

const SPECIES = [/\bdogs?\b|สุนัข|หมา/i, /\bcats?\b|แมว/i];
const MIN_PART_LENGTH = 4;
const MIN_SHARED_PAIRS = 0.7;

export const comparableName = (name: string): ComparableName => ({
  whole: foldText(name),
  own: foldText(name.replace(COMMON_ENGLISH, ' ')).replace(COMMON_THAI, ''),
  species: SPECIES.map((words, index) => (words.test(name) ? index : '')).join(''),
});

export const oneHoldsOther = (a: string, b: string): boolean => a.includes(b) || b.includes(a);

function sharedLetterPairs(a: string, b: string): number {
  let shared = 0;
  for (let index = 0; index < a.length - 1; index++) if (b.includes(a.slice(index, index + 2))) shared++;
  return shared / (Math.max(a.length, b.length) - 1);
}

/** Alike enough to be a misspelling or a longer form. Different numbers mark different branches. */
export function resemble({ own: a }: ComparableName, { own: b }: ComparableName): boolean {
  if (a === b) return a !== '';
  const [short, long] = a.length < b.length || (a.length === b.length && a < b) ? [a, b] : [b, a];
  if (short.length < MIN_PART_LENGTH) return false;
  const [shortDigits, longDigits] = [short, long].map((name) => name.replace(/\D/g, ''));
  if (shortDigits && longDigits && shortDigits !== longDigits) return false;
  return long.includes(short) || sharedLetterPairs(short, long) >= MIN_SHARED_PAIRS;
}
