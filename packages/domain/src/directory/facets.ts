import { searchableText } from '../text/search-text';
import type { Pin } from './pin';
import { CATEGORIES, type Category } from './provider';

/** A set of categories as one bit each. */
export const categoryBits = (categories: readonly Category[]): number =>
  categories.reduce((bits, category) => bits | (1 << CATEGORIES.indexOf(category)), 0);

const H24 = categoryBits(['h24']);

/** The chips under which a place shows. The 24-hour chip follows its hours, whatever its categories say. */
export const chipBits = ({ categories, timetable }: Pin): number =>
  (categoryBits(categories) & ~H24) | (timetable.is24h ? H24 : 0);

export function searchableTextOf({ nameTh, nameEn, district = '', province = '' }: Pin): string {
  return searchableText([nameTh, nameEn, district, province]);
}
