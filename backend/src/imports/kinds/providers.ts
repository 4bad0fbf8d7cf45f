import { writeSpecialHours } from '@petcare/domain/hours/special-hours-text';
import { and, eq, gt } from 'drizzle-orm';

import { providers } from '../../providers/tables';
import { BadInput, quoted } from '../bad-input';
import { PAGE_ROWS, pagesOf } from '../bulk-rows';
import { applyPlaces } from '../providers/apply-places';
import { hoursAsText } from '../providers/fact-groups';
import {
  checkedFacts,
  hoursFacts,
  isPastDate,
  nameByScript,
  positionProblem,
} from '../providers/fact-readers';
import { type IncomingPlace, placeName, type StatedFacts } from '../providers/listing';
import { recognisedArea } from '../providers/place-area';
import type { Place } from '../providers/place-state';
import { readCategories, readDegrees, readPhone, readSpecialDays } from '../providers/provider-cells';
import { readRef, readYesNo } from '../sheets/cell-readers';
import { readDateCell } from '../sheets/date-readers';
import { defineSheet, type ExportedRow, type SheetRow } from '../sheets/sheet-kind';

const COLUMNS = {
  ref: ['reference', 'id', 'รหัส', 'รหัสอ้างอิง'],
  name_th: ['Thai name', 'name Thai', 'ชื่อไทย', 'ชื่อภาษาไทย', 'ชื่อ ภาษาไทย', 'ชื่อ TH'],
  name_en: ['English name', 'name English', 'ชื่ออังกฤษ', 'ชื่อภาษาอังกฤษ', 'ชื่อ EN'],
  name: ['place', 'place name', 'ชื่อ', 'ชื่อร้าน', 'ชื่อสถานที่', 'ชื่อสถานพยาบาล', 'ชื่อสถานพยาบาลสัตว์'],
  categories: ['category', 'type', 'หมวดหมู่', 'หมวด', 'ประเภท'],
  lat: ['latitude', 'ละติจูด'],
  lng: ['longitude', 'lon', 'long', 'ลองจิจูด', 'ลองติจูด'],
  address: ['ที่อยู่', 'ที่ตั้ง'],
  district: ['amphoe', 'อำเภอ', 'เขต'],
  province: ['จังหวัด'],
  phone: ['phone number', 'telephone', 'tel', 'โทร', 'โทรศัพท์', 'เบอร์', 'เบอร์โทร', 'เบอร์โทรศัพท์', 'เบอร์ติดต่อ'],
  hours: ['opening hours', 'business hours', 'เวลาทำการ', 'วันเวลาทำการ', 'เวลาเปิด-ปิด', 'เวลา'],
  special_hours: ['special days', 'เวลาพิเศษ', 'เวลาทำการพิเศษ', 'วันหยุดพิเศษ'],
  checked_on: ['checked', 'last checked', 'วันที่ตรวจสอบ', 'ตรวจสอบเมื่อ', 'ตรวจสอบล่าสุด'],
  source: ['credit', 'ที่มา', 'แหล่งที่มา', 'แหล่งข้อมูล'],
  active: ['ใช้งาน', 'เปิดใช้งาน'],
};

type Column = keyof typeof COLUMNS;

function readNames(row: SheetRow<Column>): StatedFacts {
  const untagged = nameByScript(row.text('name'));
  const names = {
    nameTh: row.text('name_th') || untagged.nameTh,
    nameEn: row.text('name_en') || untagged.nameEn,
  };
  if (!placeName(names)) throw new BadInput('it has no name in name_th or name_en');
  return names;
}

function readRow(row: SheetRow<Column>, now: number): IncomingPlace {
  const names = readNames(row);
  const categories = row.required('categories', readCategories);
  if (categories.length === 0) throw new BadInput('categories is empty');
  const position = { lat: row.required('lat', readDegrees), lng: row.required('lng', readDegrees) };
  const problem = positionProblem(position);
  if (problem) throw new BadInput(`${problem} (lat ${position.lat}, lng ${position.lng})`);
  const checkedOn = row.optional('checked_on', readDateCell);
  if (checkedOn && !isPastDate(checkedOn, now))
    throw new BadInput(`checked_on: ${checkedOn} is in the future`);
  const hours = hoursFacts(row.text('hours'), row.note);
  if (categories.includes('h24') && !hours.is24h)
    row.note('The h24 category does not make a place open. Write 24/7 in hours', quoted(placeName(names)));
  const area = { district: row.text('district'), province: row.text('province') };

  const facts = checkedFacts({
    ...names,
    categories,
    ...position,
    address: row.text('address'),
    ...area,
    ...recognisedArea(area, position),
    phone: row.optional('phone', readPhone),
    ...hours,
    specialHours: row.optional('special_hours', readSpecialDays),
    checkedOn,
    source: row.text('source'),
    active: row.optional('active', readYesNo),
  });
  return { origin: 'sheet', ref: row.optional('ref', readRef), facts };
}

const exportedRow = (place: Place): ExportedRow<Column> => ({
  ref: place.ref,
  name_th: place.nameTh,
  name_en: place.nameEn,
  categories: place.categories.join('|'),
  lat: place.lat,
  lng: place.lng,
  address: place.address,
  // A guess is left out, so that it comes back as a guess.
  district: place.districtGuessed ? '' : place.district,
  province: place.province,
  phone: place.phone?.replace(';ext=', ' ext. '),
  hours: hoursAsText(place),
  special_hours: writeSpecialHours(place.specialHours),
  checked_on: place.checkedOn,
  source: place.source,
  active: place.active,
});

export const providerSheet = defineSheet({
  columns: COLUMNS,
  requiredColumns: ['categories', 'lat', 'lng'],
  inputOnlyColumns: ['name'],
  readRow,
  keyOf: ({ ref }) => ref,
  apply: applyPlaces,

  // Samples stay behind: imported again, they would pass for real places.
  async *exportRows(database) {
    const pages = pagesOf<Place>((last) =>
      database
        .select()
        .from(providers)
        .where(and(eq(providers.sample, false), last && gt(providers.ref, last.ref)))
        .orderBy(providers.ref)
        .limit(PAGE_ROWS),
    );
    for await (const page of pages) yield page.map(exportedRow);
  },
});
