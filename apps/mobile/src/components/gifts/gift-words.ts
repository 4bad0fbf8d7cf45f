import type { Claim } from '@petcare/domain/gifts/claim';
import type { Gift } from '@petcare/domain/gifts/gift';
import { bangkokDay } from '@petcare/domain/hours/bangkok-clock';
import { inLanguage, type Language } from '@petcare/domain/language';
import type { TFunction } from 'i18next';

import { formatBangkokDate } from '@/i18n/format-date';

export const giftTitle = (language: Language, { titleTh, titleEn }: Claim['gift']): string =>
  inLanguage(language, titleTh, titleEn);

/** The time is left out of an end that comes with the end of its day. */
export function endDate(language: Language, { endAt }: Claim['gift']): string {
  const end = Date.parse(endAt);
  return formatBangkokDate(language, end, bangkokDay(end + 1000) > bangkokDay(end) ? 'date' : 'dateTime');
}

export const speciesWords = (t: TFunction, { species }: Gift): string =>
  species.length > 0
    ? t('gifts.forSpecies', { species: species.map((name) => t(`gifts.species.${name}`)).join(', ') })
    : '';

/** How long a claim lasts, or when and where it was used. */
export function claimWords(t: TFunction, language: Language, claim: Claim): string {
  const { status, gift, redeemedAt, redeemedProvider: place } = claim;
  if (!redeemedAt)
    return t(status === 'expired' ? 'gifts.ended' : 'gifts.until', { date: endDate(language, gift) });
  const date = formatBangkokDate(language, redeemedAt, 'dateTime');
  return place
    ? t('gifts.redeemedAt', { date, place: inLanguage(language, place.nameTh, place.nameEn) })
    : t('gifts.redeemedOn', { date });
}
