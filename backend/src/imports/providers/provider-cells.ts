import type { Category } from '@petcare/domain/directory/provider';
import type { SpecialDay } from '@petcare/domain/hours/opening-hours';
import { readSpecialHours } from '@petcare/domain/hours/special-hours-text';
import { plainDigits } from '@petcare/domain/text/plain-digits';

import { normalisePhone } from '../../providers/phone';
import { BadInput, quoted } from '../bad-input';
import { choiceOf, listOf } from '../sheets/cell-readers';
import type { CellReader } from '../sheets/sheet-kind';

const spellings = (list: string): string[] => list.split(', ');

export const readCategories = listOf(
  choiceOf<Category>({
    hospital: spellings(
      'hospitals, animal hospital, animal hospitals, pet hospital, clinic, animal clinic, vet, vet clinic, veterinary, โรงพยาบาลสัตว์, โรงพยาบาล, คลินิก, คลินิกสัตว์, คลินิกรักษาสัตว์, รักษาสัตว์, สถานพยาบาลสัตว์, สัตวแพทย์',
    ),
    specialist: spellings('specialists, specialist clinic, specialist clinics, คลินิกเฉพาะทาง, เฉพาะทาง'),
    h24: spellings(
      '24h, 24/7, 24 hour, 24 hours, 24-hour service, 24-hour services, 24 ชม., 24 ชั่วโมง, เปิด 24 ชม., เปิด 24 ชั่วโมง, บริการ 24 ชั่วโมง',
    ),
    emergency: spellings('emergency care, ฉุกเฉิน, บริการฉุกเฉิน, รักษาฉุกเฉิน'),
    blood: spellings('blood transfusion, blood bank, ถ่ายเลือด, ให้เลือด, ธนาคารเลือด'),
    grooming: spellings(
      'groomer, pet grooming, bathing, bathing and grooming, อาบน้ำตัดขน, อาบน้ำและตัดขน, อาบน้ำ, ตัดขน, กรูมมิ่ง',
    ),
    boarding: spellings(
      'hotel, hotels, pet hotel, pet boarding, hotels and pet boarding, โรงแรม, โรงแรมสัตว์, โรงแรมสัตว์เลี้ยง, รับฝาก, รับฝากเลี้ยง, ฝากเลี้ยง, รับฝากสัตว์เลี้ยง',
    ),
    shop: spellings(
      'shops, pet shop, pet shops, store, pet store, ร้านค้า, ร้านสัตว์เลี้ยง, ร้านขายของสัตว์เลี้ยง, ร้านอาหารสัตว์, เพ็ทช็อป, เพ็ทช้อป',
    ),
    pool: spellings('pools, swimming pool, swimming pools, สระว่ายน้ำ'),
    cafe: spellings('cafes, pet cafe, คาเฟ่, ร้านกาแฟ'),
    restaurant: spellings('restaurants, ร้านอาหาร'),
    mall: spellings('malls, shopping mall, shopping malls, ห้าง, ห้างสรรพสินค้า, ศูนย์การค้า'),
  }),
);

/** A coordinate is never in the thousands, so a comma in one is always a decimal comma. */
export const readDegrees: CellReader<number> = (text) => {
  const number = /^([+-]?\d{1,3}(?:[.,]\d+)?(?:e[+-]?\d\d?)?) ?°? ?[NE]?$/i.exec(plainDigits(text))?.[1];
  if (!number) throw new BadInput(`${quoted(text)} is not decimal degrees, such as 13.7563`);
  return Number(number.replace(',', '.'));
};

export const readPhone: CellReader<string | null> = (text) => {
  if (/^(ไม่มี|ไม่ทราบ|ไม่ระบุ|none|unknown)$/i.test(text)) return null;
  const phone = normalisePhone(text);
  if (!phone) throw new BadInput(`${quoted(text)} is not a phone number, such as 02 123 4567`);
  return phone;
};

/** A closure that was dropped would show the place as open, so this refuses where weekly hours only warn. */
export const readSpecialDays: CellReader<SpecialDay[]> = (text) => {
  const reading = readSpecialHours(text);
  if (!reading.understood) throw new BadInput(reading.reason);
  return reading.specialHours;
};
