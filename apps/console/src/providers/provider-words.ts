import type { CoveredFact } from '@petcare/domain/admin/coverage';
import { writtenPhone } from '@petcare/domain/directory/phone-number';
import type { Category, Provider } from '@petcare/domain/directory/provider';
import { places } from '@petcare/mobile/src/i18n/topics/places';

export type ProviderRecord = Provider & { ref: string; revision: number; editedFields: string[] };

export const CATEGORY_NAMES: Record<Category, string> = places.en.categories;

export const FACT_NAMES: Record<CoveredFact, string> = {
  hours: 'Hours',
  phone: 'Phone',
  check: 'Recent check',
};

export const choicesOf = (names: Record<string, string>): { id: string; name: string }[] =>
  Object.entries(names).map(([id, name]) => ({ id, name }));

export const providerName = ({ nameTh, nameEn }: Pick<Provider, 'nameTh' | 'nameEn'>): string =>
  nameTh || nameEn;

export const categoriesText = ({ categories }: Provider): string =>
  categories.map((category) => CATEGORY_NAMES[category]).join(', ');

export const areaText = ({ district, province, districtGuessed }: Provider): string =>
  [district && districtGuessed ? `near ${district}` : district, province].filter(Boolean).join(', ');

export function phoneText(phone: string): string {
  const { number, extension } = writtenPhone(phone);
  return extension ? `${number} ext. ${extension}` : number;
}

/** The address of the provider list with some filters set. */
export const providerListPath = (filter: Record<string, string>, sort = 'nameTh'): string =>
  `/providers?${new URLSearchParams({ filter: JSON.stringify(filter), sort, order: 'ASC', page: '1' })}`;
