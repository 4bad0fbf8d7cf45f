import type { Language } from '../language';
import { searchWords } from '../text/search-text';
import { type Area, areaName, type District, DISTRICTS, nearestOf, PROVINCES } from './areas';
import { BANGKOK, metresBetween, type Position } from './position';

/** What people call an area instead of its official name, by its code. */
const OTHER_NAMES: Record<number, string[]> = {
  10: ['กรุงเทพ', 'Krung Thep', 'Krung Thep Maha Nakhon', 'BKK'],
  14: ['อยุธยา', 'Ayutthaya'],
  30: ['โคราช', 'Korat', 'Khorat'],
  34: ['อุบล', 'Ubon'],
  41: ['อุดร', 'Udon'],
  1028: ['Sathorn', 'สาธร'],
  1030: ['Jatujak'],
  1038: ['Lad Prao', 'Lat Prao'],
  1039: ['Vadhana', 'Wattana'],
  2004: ['พัทยา', 'Pattaya'],
  2007: ['Sriracha'],
};

const ENGLISH_AREA_WORDS = /\b(khet|amphoe|amphur|changwat|chang wat|district|province)\b/gi;

// Official names take the same steps as typed ones, so "Sanam Chai Khet" still matches.
const keyOf = (text: string): string =>
  searchWords(text.replace(ENGLISH_AREA_WORDS, ' '))
    .join('')
    .replace(/^koh/, 'ko')
    .replace(/^muang/, 'mueang');

const CAPITAL_KEYS = ['เมือง', 'mueang'];
const MAX_SUGGESTIONS = 5;
const MIN_SUGGEST_LENGTH = 2;

let areasByKey: Map<string, Area[]> | undefined;

/** Built at first use, since folding 2,000 names would slow the app's start. */
function nameIndex(): Map<string, Area[]> {
  if (areasByKey) return areasByKey;
  areasByKey = new Map();
  for (const area of [...PROVINCES, ...DISTRICTS]) {
    for (const key of new Set([area.nameTh, area.nameEn, ...(OTHER_NAMES[area.code] ?? [])].map(keyOf))) {
      areasByKey.set(key, [...(areasByKey.get(key) ?? []), area]);
    }
  }
  return areasByKey;
}

const areasNamed = (text: string): Area[] => nameIndex().get(keyOf(text)) ?? [];

const isDistrict = (area: Area): area is District => area.province !== undefined;

/** The province that a text names, in either language. */
export const findProvince = (text: string): Area | undefined =>
  areasNamed(text).find((area) => !isDistrict(area));

/**
 * The district that a text names, in either language. Names repeat across the country, so a known province
 * must agree and the position decides between what is left. A name that stays ambiguous gives nothing.
 */
export function findDistrict(
  text: string,
  hints: { province?: string; near?: Position } = {},
): District | undefined {
  const province = findProvince(hints.province ?? '');
  const named = CAPITAL_KEYS.includes(keyOf(text))
    ? DISTRICTS.filter(({ nameEn }) => nameEn.startsWith('Mueang '))
    : areasNamed(text).filter(isDistrict);
  const districts = named.filter((district) => !province || district.province === province);
  if (districts.length === 1) return districts[0];
  return hints.near && nearestOf(districts, hints.near);
}

/** A place's district and province in the reader's language. What is not recognised stays as it was written. */
export function localAreaNames(
  place: Position & { district: string; province: string },
  language: Language,
): { district: string; province: string } {
  const district = findDistrict(place.district, { province: place.province, near: place });
  const province = findProvince(place.province);
  return {
    district: district ? areaName(district, language) : place.district,
    province: province ? areaName(province, language) : place.province,
  };
}

/** Areas for what has been typed so far: whole names, then beginnings, then parts; provinces first, then the nearest. */
export function suggestAreas(typed: string, near: Position = BANGKOK): Area[] {
  const wanted = keyOf(typed);
  if (wanted.length < MIN_SUGGEST_LENGTH) return [];
  const matches = [...nameIndex()].flatMap(([key, areas]) => {
    if (!key.includes(wanted)) return [];
    const closeness = key === wanted ? 0 : key.startsWith(wanted) ? 1 : 2;
    return areas.map((area) => ({
      area,
      rank: 2 * closeness + Number(isDistrict(area)),
      metres: metresBetween(near, area),
    }));
  });
  matches.sort((a, b) => a.rank - b.rank || a.metres - b.metres);
  return [...new Set(matches.map(({ area }) => area))].slice(0, MAX_SUGGESTIONS);
}
