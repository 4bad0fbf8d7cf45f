import type { Category } from '@petcare/domain/directory/provider';

export interface PlaceKind {
  /** How many in a hundred places are of this kind. */
  share: number;
  categories: Category[];
  /** Comes before a Thai name, and after an English one. */
  th: string;
  en: string;
  /** Typical hours. An empty text means unknown. */
  hours: string[];
}

const VET_HOURS = [
  '08:00-20:00',
  '09:00-21:00',
  '09:00-18:00',
  'Mo-Sa 09:00-12:00,16:00-20:00',
  'Mo-Fr 17:00-21:00; Sa-Su 09:00-18:00',
  'Mo-Fr 08:30-16:30; PH off',
  '',
];
const SHOP_HOURS = [
  '09:00-20:00',
  '10:00-21:00',
  'Mo-Sa 08:00-18:00',
  'Tu-Su 10:00-19:00',
  '09:00-19:00',
  '',
];
const FOOD_HOURS = ['Tu-Su 10:00-19:00', '11:00-14:00,17:00-22:00', '08:00-17:00', '17:00-01:00'];

// prettier-ignore
const KINDS: PlaceKind[] = [
  { share: 17, categories: ['hospital'], th: 'คลินิกรักษาสัตว์', en: 'Vet Clinic', hours: VET_HOURS },
  { share: 10, categories: ['hospital', 'grooming'], th: 'โรงพยาบาลสัตว์', en: 'Animal Hospital', hours: VET_HOURS },
  { share: 3, categories: ['hospital', 'h24', 'emergency'], th: 'โรงพยาบาลสัตว์', en: 'Pet Hospital', hours: ['24/7'] },
  { share: 2, categories: ['hospital', 'h24', 'emergency', 'blood'], th: 'ศูนย์การแพทย์สัตว์', en: 'Veterinary Centre', hours: ['24/7'] },
  { share: 2, categories: ['emergency'], th: 'คลินิกสัตว์ฉุกเฉิน', en: 'Night Vet', hours: ['20:00-02:00', '18:00-06:00'] },
  { share: 5, categories: ['specialist'], th: 'คลินิกเฉพาะทาง', en: 'Specialist Clinic', hours: VET_HOURS },
  { share: 16, categories: ['grooming'], th: 'อาบน้ำตัดขน', en: 'Grooming', hours: SHOP_HOURS },
  { share: 8, categories: ['boarding'], th: 'โรงแรมสัตว์เลี้ยง', en: 'Pet Hotel', hours: SHOP_HOURS },
  { share: 15, categories: ['shop'], th: 'เพ็ทช็อป', en: 'Pet Shop', hours: SHOP_HOURS },
  { share: 4, categories: ['shop', 'grooming'], th: 'ร้าน', en: 'Pet Store', hours: SHOP_HOURS },
  { share: 1, categories: ['shop', 'h24'], th: 'เพ็ทมาร์ท', en: 'Pet Mart', hours: ['24/7'] },
  { share: 3, categories: ['pool'], th: 'สระว่ายน้ำสุนัข', en: 'Dog Pool', hours: SHOP_HOURS },
  { share: 8, categories: ['cafe'], th: 'คาเฟ่', en: 'Café', hours: FOOD_HOURS },
  { share: 4, categories: ['restaurant'], th: 'ครัว', en: 'Kitchen', hours: FOOD_HOURS },
  { share: 2, categories: ['mall'], th: 'ศูนย์การค้า', en: 'Mall', hours: ['10:00-22:00'] },
];

/** Each kind as many times as its share, so that an even pick follows the shares. */
export const PLACE_KINDS = KINDS.flatMap((kind) => Array<PlaceKind>(kind.share).fill(kind));
