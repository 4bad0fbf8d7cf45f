import { isArea } from '@petcare/domain/directory/map-link';
import { areaName, nearestDistrict } from '@petcare/domain/geo/areas';
import type { Language } from '@petcare/domain/language';
import type { TFunction } from 'i18next';

import type { Origin } from '@/hooks/use-origin';
import { dotted } from '@/i18n/place-words';

function describePoint(t: TFunction, language: Language, { kind, position }: Origin): string {
  if (kind !== 'chosen' && kind !== 'savedArea') return t(`places.from.${kind}`);
  if (isArea(position)) return t('places.from.area', { area: areaName(position, language) });
  return t('places.from.spot', { area: areaName(nearestDistrict(position), language) });
}

/** Where distances are measured from, and why when that is not the user's choice or position. */
export function describeOrigin(t: TFunction, language: Language, origin: Origin): string {
  const { kind, locating } = origin;
  return dotted(
    kind !== 'chosen' && locating !== 'found' && t(`places.locating.${locating}`),
    describePoint(t, language, origin),
  );
}
