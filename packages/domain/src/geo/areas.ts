import { inLanguage, type Language } from '../language';
import { PROVINCE_ROWS } from './areas.generated';
import { BANGKOK, metresBetween, type Position } from './position';

/** A province or a district, placed at its seat. */
export interface Area extends Position {
  /** The official code: two digits for a province, four for a district. */
  code: number;
  nameTh: string;
  nameEn: string;
  /** Absent for a province. */
  province?: Area;
}

export interface District extends Area {
  province: Area;
}

const BANGKOK_CODE = 10;

export const DISTRICTS: readonly District[] = PROVINCE_ROWS.flatMap(([provinceTh, provinceEn, rows]) => {
  const [capitalCode, , , capitalLat, capitalLng] = rows[0];
  const provinceCode = Math.floor(capitalCode / 100);
  const seat = provinceCode === BANGKOK_CODE ? BANGKOK : { lat: capitalLat, lng: capitalLng };
  const province = { code: provinceCode, nameTh: provinceTh, nameEn: provinceEn, ...seat };
  return rows.map(([code, nameTh, nameEn, lat, lng]) => ({ code, nameTh, nameEn, lat, lng, province }));
});

export const PROVINCES: readonly Area[] = [...new Set(DISTRICTS.map(({ province }) => province))];

export const areaName = (area: Area, language: Language): string =>
  inLanguage(language, area.nameTh, area.nameEn);

const METRES_PER_DEGREE_AT_LEAST = 111_000;

export function nearestOf<T extends Area>(areas: readonly T[], position: Position): T | undefined {
  let nearest: T | undefined;
  let shortest = Infinity;
  for (const area of areas) {
    // An import asks this for every row, and latitude alone rules out most areas.
    if (Math.abs(area.lat - position.lat) * METRES_PER_DEGREE_AT_LEAST > shortest) continue;
    const metres = metresBetween(position, area);
    if (metres < shortest) [nearest, shortest] = [area, metres];
  }
  return nearest;
}

/** The district whose seat is nearest. That is a guess at the one the position lies in, so say "near …". */
export const nearestDistrict = (position: Position): District => nearestOf(DISTRICTS, position) as District;
