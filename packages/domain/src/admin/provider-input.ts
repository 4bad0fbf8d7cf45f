import { type ProviderFacts, providerFactsSchema } from '../directory/provider';

/** A place of which nothing is known yet. */
export const UNKNOWN_FACTS: Omit<ProviderFacts, 'lat' | 'lng'> = {
  nameTh: '',
  nameEn: '',
  categories: [],
  address: '',
  district: '',
  province: '',
  districtGuessed: false,
  phone: null,
  hours: [],
  is24h: false,
  closedOnHolidays: false,
  specialHours: [],
  hoursText: '',
  checkedOn: null,
  source: '',
  active: true,
};

export const providerInputSchema = providerFactsSchema.refine(({ nameTh, nameEn }) => nameTh || nameEn, {
  path: ['nameTh'],
  error: 'Give a name in Thai or in English',
});
