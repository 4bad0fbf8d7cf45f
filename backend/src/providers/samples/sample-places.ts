import type { ProviderFacts } from '@petcare/domain/directory/provider';
import { DISTRICTS, nearestDistrict } from '@petcare/domain/geo/areas';
import { BANGKOK, metresBetween, type Position } from '@petcare/domain/geo/position';
import { bangkokDay, dateOfDay } from '@petcare/domain/hours/bangkok-clock';
import type { SpecialDay } from '@petcare/domain/hours/opening-hours';
import { readHours, type WeeklyHours } from '@petcare/domain/hours/read-hours';

import { Dice } from './dice';
import { PLACE_KINDS, type PlaceKind } from './place-kinds';

type Words = [th: string, en: string];

// Creatures doing the impossible, so that no name is a real business's.
// prettier-ignore
const CREATURES: Words[] = [
  ['แมว', 'Cat'], ['ลูกหมา', 'Puppy'], ['กระต่าย', 'Rabbit'], ['นาก', 'Otter'], ['เต่า', 'Turtle'],
  ['เม่น', 'Hedgehog'], ['กระรอก', 'Squirrel'], ['นกแก้ว', 'Parrot'], ['ปลาทอง', 'Goldfish'], ['ตุ๊กแก', 'Gecko'],
  ['ยีราฟ', 'Giraffe'], ['เพนกวิน', 'Penguin'], ['แพนด้า', 'Panda'], ['ฮิปโป', 'Hippo'], ['ม้าลาย', 'Zebra'],
  ['วาฬ', 'Whale'], ['กบ', 'Frog'], ['เป็ด', 'Duck'], ['หอยทาก', 'Snail'], ['อัลปากา', 'Alpaca'],
  ['นกฮูก', 'Owl'], ['แรคคูน', 'Raccoon'], ['โคอาล่า', 'Koala'], ['ม้าน้ำ', 'Seahorse'],
];
// prettier-ignore
const TRAITS: Words[] = [
  ['ล่องหน', 'Invisible'], ['ในจินตนาการ', 'Imaginary'], ['ท่องจันทร์', 'Moonwalking'], ['ขี่เมฆ', 'Cloud-Riding'],
  ['ข้ามเวลา', 'Time-Hopping'], ['ไขลาน', 'Clockwork'], ['กระดาษพับ', 'Origami'], ['ดาวอังคาร', 'Martian'],
  ['เรืองแสง', 'Glowing'], ['ตีลังกา', 'Somersault'], ['ผิวปาก', 'Whistling'], ['ในนิทาน', 'Storybook'],
  ['ลายจุด', 'Polka-Dot'], ['ละเมอ', 'Sleepwalking'], ['เล่นกล', 'Juggling'], ['กลับหัว', 'Upside-Down'],
  ['ติดจรวด', 'Rocket'], ['สายไหม', 'Candyfloss'], ['นับดาว', 'Stargazing'], ['เต้นแทงโก้', 'Tango'],
  ['ลอยฟ้า', 'Floating'], ['ตาทิพย์', 'All-Seeing'], ['จอมเวท', 'Wizard'], ['ใส่สเก็ต', 'Skating'],
];

// Points along the Chao Phraya through Bangkok, which places keep clear of.
// prettier-ignore
const RIVER: Position[] = ([
  [13.82, 100.506], [13.812, 100.515], [13.8, 100.517], [13.791, 100.508], [13.782, 100.501], [13.771, 100.497],
  [13.762, 100.491], [13.752, 100.487], [13.743, 100.491], [13.739, 100.501], [13.731, 100.511], [13.719, 100.512],
  [13.708, 100.506], [13.701, 100.493], [13.69, 100.494], [13.685, 100.507], [13.68, 100.521], [13.671, 100.533],
  [13.673, 100.546], [13.685, 100.549], [13.697, 100.552], [13.706, 100.563], [13.703, 100.578], [13.692, 100.588],
  [13.679, 100.587], [13.667, 100.58],
] as const).map(([lat, lng]) => ({ lat, lng }));
const RIVER_CLEARANCE_M = 750;

// Chiang Mai, Khon Kaen, Nakhon Ratchasima, Udon Thani, Hat Yai and Phuket.
const CITY_CODES = [5001, 4001, 3001, 4101, 9011, 8301];
const BANGKOK_PROVINCE = 10;
const MALL_TENANTS = ['Vet Clinic', 'Pet Store', 'Café'].map((en) =>
  PLACE_KINDS.find((kind) => kind.en === en)!,
);
const ALL_NIGHT_HOSPITAL = PLACE_KINDS.find(({ categories }) => categories.includes('blood'))!;
const UNKNOWN_HOURS: WeeklyHours = { hours: [], is24h: false, closedOnHolidays: false };

/** The hours that a text gives, or unknown hours. */
export function weeklyHours(text: string): WeeklyHours {
  const reading = readHours(text);
  const { hours, is24h, closedOnHolidays } = reading.understood ? reading : UNKNOWN_HOURS;
  return { hours, is24h, closedOnHolidays };
}

/** A closed day and a short one in the fortnight after `now`. */
export function comingExceptions(dice: Dice, now: number): SpecialDay[] {
  const day = bangkokDay(now) + 1 + dice.below(12);
  return [
    { date: dateOfDay(day), ranges: [] },
    { date: dateOfDay(day + 1), ranges: [{ open: '10:00', close: '15:00' }] },
  ];
}

function spotNear(dice: Dice, centre: Position, degrees: number): Position {
  const [lat, lng] = [centre.lat, centre.lng].map((value) =>
    Number((value + (2 * dice.fraction() - 1) * degrees).toFixed(5)),
  ) as [number, number];
  const inRiver = RIVER.some((point) => metresBetween(point, { lat, lng }) < RIVER_CLEARANCE_M);
  return inRiver ? spotNear(dice, centre, degrees) : { lat, lng };
}

/** The fictional directory. It is the same each time, but for its dates. */
export function samplePlaces(now: number): ProviderFacts[] {
  const dice = new Dice(2027);
  const unusedNames = CREATURES.flatMap((creature) => TRAITS.map((trait) => ({ creature, trait })));
  const places: ProviderFacts[] = [];

  const add = (kind: PlaceKind, spot: Position, hours = dice.pick(kind.hours)): void => {
    const { creature, trait } = unusedNames.splice(dice.below(unusedNames.length), 1)[0]!;
    const district = nearestDistrict(spot);
    places.push({
      nameTh: `${kind.th}${creature[0]}${trait[0]}`,
      nameEn: `${trait[1]} ${creature[1]} ${kind.en}`,
      categories: kind.categories,
      ...spot,
      address: `${1 + dice.below(300)} ถนนสมมติ`,
      district: district.nameTh,
      province: district.province.nameTh,
      districtGuessed: false,
      phone: null,
      ...weeklyHours(hours),
      specialHours: hours && hours !== '24/7' && dice.chance(0.08) ? comingExceptions(dice, now) : [],
      hoursText: '',
      checkedOn: null,
      source: '',
      active: true,
    });
    if (kind.categories.includes('mall')) for (const tenant of MALL_TENANTS) add(tenant, spot, hours);
  };
  const scatter = (count: number, centre: Position, degrees: number): void => {
    for (let made = 0; made < count; made++) add(dice.pick(PLACE_KINDS), spotNear(dice, centre, degrees));
  };

  for (const district of DISTRICTS) {
    if (district.province.code === BANGKOK_PROVINCE) {
      scatter(metresBetween(BANGKOK, district) < 8000 ? 7 : 4, district, 0.015);
    } else if (CITY_CODES.includes(district.code)) {
      // Narrow enough to stay out of the sea at Phuket.
      add(ALL_NIGHT_HOSPITAL, spotNear(dice, district, 0.01));
      scatter(20, district, 0.011);
    }
  }
  return places;
}
