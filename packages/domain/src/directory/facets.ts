import { localAreaNames } from '../geo/area-search';
import { LANGUAGES } from '../language';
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

export const nameTextOf = ({ nameTh, nameEn }: Pick<Pin, 'nameTh' | 'nameEn'>): string =>
  searchableText([nameTh, nameEn]);

const areaTexts = new Map<string, string>();

/** The place's district and province in both languages, folded for search. */
export function areaTextOf({
  district = '',
  province = '',
  lat,
  lng,
}: Pick<Pin, 'district' | 'province' | 'lat' | 'lng'>): string {
  const key = `${district}|${province}`;
  let text = areaTexts.get(key);
  if (text === undefined) {
    const place = { district, province, lat, lng };
    const known = LANGUAGES.flatMap((language) => Object.values(localAreaNames(place, language)));
    text = searchableText([...new Set([district, province, ...known])]);
    // With no province, it takes the position to tell which district is meant.
    if (province || !district) areaTexts.set(key, text);
  }
  return text;
}
