import { type ProviderFacts, providerFactsSchema } from '../directory/provider';
import { textSchema } from '../text-schema';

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

/** The phone may be as it was typed. The server works out the number to dial. */
export const providerInputSchema = providerFactsSchema
  .extend({ phone: textSchema(200).nullable() })
  .refine(({ nameTh, nameEn }) => nameTh || nameEn, {
    path: ['nameTh'],
    error: 'Give a name in Thai or in English',
  });
