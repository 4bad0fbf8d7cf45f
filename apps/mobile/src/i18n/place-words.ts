import { chipBits, categoryBits } from '@petcare/domain/directory/facets';
import { writtenPhone } from '@petcare/domain/directory/phone-number';
import type { Pin } from '@petcare/domain/directory/pin';
import { CATEGORIES, type Category } from '@petcare/domain/directory/provider';
import { localAreaNames } from '@petcare/domain/geo/area-search';
import { inLanguage, type Language } from '@petcare/domain/language';
import type { TFunction } from 'i18next';

export const dotted = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' · ');

export const placeName = (language: Language, { nameTh, nameEn }: Pin): string =>
  inLanguage(language, nameTh, nameEn);

/** A place's categories as the chips see them, with "24 hours" last: it says when, not what. */
export function categoriesOf(pin: Pin): Category[] {
  const bits = chipBits(pin);
  return CATEGORIES.filter((category) => bits & categoryBits([category])).sort(
    (a, b) => Number(a === 'h24') - Number(b === 'h24'),
  );
}

/** The category that stands for a place: one that the user asked for, if it has one. */
export function leadCategory(pin: Pin, asked: readonly Category[] = []): Category {
  const categories = categoriesOf(pin);
  return (
    categories.find((category) => category !== 'h24' && asked.includes(category)) ?? categories[0] ?? 'h24'
  );
}

export function describeDistance(t: TFunction, metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  if (rounded < 1000) return t('places.metres', { distance: rounded });
  const kilometres = metres / 1000;
  return t('places.kilometres', { distance: Number(kilometres.toFixed(kilometres < 10 ? 1 : 0)) });
}

/** "Bang Na, Bangkok", or "near …" when the district is a guess. A nearby place needs no province. */
export function describeLocality(t: TFunction, language: Language, pin: Pin, isNearby = false): string {
  const { district, province } = localAreaNames(
    { ...pin, district: pin.district ?? '', province: pin.province ?? '' },
    language,
  );
  const area = [district, !(isNearby && district) && province]
    .filter(Boolean)
    .join(language === 'th' ? ' ' : ', ');
  return area && pin.districtGuessed ? t('places.near', { area }) : area;
}

export function describePhone(t: TFunction, phone: string): string {
  const { number, extension } = writtenPhone(phone);
  return extension ? t('places.extension', { number, extension }) : number;
}
