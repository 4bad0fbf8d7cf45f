import type { ProviderFacts } from '@petcare/domain/directory/provider';
import { findDistrict, findProvince } from '@petcare/domain/geo/area-search';
import { DISTRICTS, nearestDistrict, nearestOf } from '@petcare/domain/geo/areas';
import { metresBetween, type Position } from '@petcare/domain/geo/position';

type AreaNames = Partial<Pick<ProviderFacts, 'district' | 'province'>>;

// No part of a district is further than this from its seat.
const DISTRICT_REACH_M = 80_000;

/** The Thai names of the district and province that the text names, as far as they are recognised. */
export function recognisedArea({ district = '', province = '' }: AreaNames, position: Position): AreaNames {
  const found = district ? findDistrict(district, { province, near: position }) : undefined;
  if (found && metresBetween(found, position) <= DISTRICT_REACH_M)
    return { district: found.nameTh, province: found.province.nameTh };
  const named = province ? findProvince(province) : undefined;
  return named ? { province: named.nameTh } : {};
}

/** The nearest district, within the province where that is known. */
export function guessArea(position: Position, province?: string): Required<AreaNames> {
  const nearest = nearestDistrict(position);
  if (!province || province === nearest.province.nameTh)
    return { district: nearest.nameTh, province: nearest.province.nameTh };
  const inProvince = DISTRICTS.filter((district) => district.province.nameTh === province);
  return { district: (nearestOf(inProvince, position) ?? nearest).nameTh, province };
}
