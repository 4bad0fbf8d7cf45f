import { foldText } from '@petcare/domain/text/fold';

export interface ComparableName {
  whole: string;
  /** The name without the words that any pet place might use. Empty for "Animal Hospital". */
  own: string;
  /** Which of dogs and cats it names. */
  species: string;
  digits: string;
  isThai: boolean;
}

const COMMON_ENGLISH =
  /\b(the|and|for|co|ltd|dr|small|animals?|pets?|dogs?|cats?|vets?|veterinar\w*|(?:pet)?(?:clinic|shops?)|hosp(?:ital)?|store|supplies|food|care|cent(?:er|re)|grooming|salon|spa|hotel|resort|caf[eé]|restaurant)\b/gi;

// Longer words come before the words that they start with.
const COMMON_THAI =
  /โรงพยาบาล|สถานพยาบาล|คลินิก|สัตวแพทย์|รักษาสัตว์|อาหารสัตว์|สัตว์เลี้ยง|สัตว์เล็ก|สัตว์|จำหน่าย|ร้าน|บริษัท|จำกัด|เพ็?[ทต](?:ช[็๊้]?อ[ปพบ])?|อาบน้ำ|ตัดขน|กรูมมิ่ง|โรงแรม|รับฝาก|คาเฟ่|สุนัข|หมา|แมว|และ|แอนด์/g;

const SPECIES = [/\bdogs?\b|สุนัข|หมา/i, /\bcats?\b|แมว/i];
const MIN_PART_LENGTH = 4;
const MIN_SHARED_PAIRS = 0.7;

export function comparableName(name: string): ComparableName {
  const own = foldText(name.replace(COMMON_ENGLISH, ' ')).replace(COMMON_THAI, '');
  return {
    whole: foldText(name),
    own,
    species: SPECIES.map((words, index) => (words.test(name) ? index : '')).join(''),
    digits: own.replace(/\D/g, ''),
    isThai: /[ก-ฮ]/.test(own),
  };
}

export const oneHoldsOther = (a: string, b: string): boolean => a.includes(b) || b.includes(a);

function sharesMostLetterPairs(short: string, long: string): boolean {
  let spare = short.length - 1 - MIN_SHARED_PAIRS * (long.length - 1);
  for (let index = 0; index < short.length - 1 && spare >= 0; index++)
    if (!long.includes(short.slice(index, index + 2))) spare--;
  return spare >= 0;
}

/** Alike enough to be a misspelling or a longer form. Different numbers mark different branches. */
export function resemble(x: ComparableName, y: ComparableName): boolean {
  if (x.own === y.own) return x.own !== '';
  if (x.digits && y.digits && x.digits !== y.digits) return false;
  const inOrder = x.own.length === y.own.length ? x.own < y.own : x.own.length < y.own.length;
  const short = inOrder ? x.own : y.own;
  const long = inOrder ? y.own : x.own;
  return short.length >= MIN_PART_LENGTH && (long.includes(short) || sharesMostLetterPairs(short, long));
}
