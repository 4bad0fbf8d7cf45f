import { plainDigits } from './plain-digits';

// In order: each step relies on the ones before it.
const FOLDS: [RegExp, string][] = [
  // Latin accents and zero-width characters.
  [/[\u0300-\u036f\u00ad\u200b-\u200d\u2060\ufeff]/g, ''],
  // A tone mark typed before its vowel.
  [/([\u0e48-\u0e4c]+)([\u0e31\u0e34-\u0e3a\u0e4d]+)/g, '$2$1'],
  // ำ, which decomposing has split in two, with its tone mark on either side.
  [/\u0e4d([\u0e48-\u0e4b]*)\u0e32([\u0e48-\u0e4b]*)/g, '$1$2ำ'],
  // A mark typed twice, which looks the same on screen.
  [/([\u0e31\u0e34-\u0e3a\u0e47-\u0e4c])\1+/g, '$1'],
  [/เเ/g, 'แ'],
  [/(^|[^ก-๎])(รพ\.?ส|ร\.พ\.ส)(\.|\s|$)/g, '$1โรงพยาบาลสัตว์'],
  [/ร\.?พ\.|(^|\s)รพ(?=\s|สัตว|$)/g, 'โรงพยาบาล'],
  [/กทม/g, 'กรุงเทพ'],
  // Spaces, punctuation, and the ฯ that marks a shortened name.
  [/[^\p{L}\p{N}\u0e31-\u0e4e]|[ฯ฿]/gu, ''],
  [/คล[ิี]น[ิี][กค]/g, 'คลินิก'],
];

/** Reduces the ways to type a Thai or English name to one. Vowels and tones stay: หมู is not หมี. */
export function foldText(text: string): string {
  let folded = plainDigits(text.normalize('NFKD').toLowerCase());
  for (const [pattern, replacement] of FOLDS) folded = folded.replace(pattern, replacement);
  return folded;
}
