import type { Category } from '@petcare/domain/directory/provider';
import { bangkokDay, DAY_MINUTES, instantOfMinute } from '@petcare/domain/hours/bangkok-clock';
import { and, arrayContains, eq, inArray } from 'drizzle-orm';

import type { Database } from '../database/database';
import { providers } from '../providers/tables';
import { linkProviders } from './save-gift';
import { giftClaims, gifts } from './tables';

type SampleGift = Omit<typeof gifts.$inferInsert, 'startAt' | 'endAt'> & {
  acceptedBy: Category;
  days: number;
};

const SAMPLE_GIFTS: SampleGift[] = [
  {
    titleTh: 'ตรวจสุขภาพเบื้องต้นฟรี',
    titleEn: 'Free basic health check',
    termsTh: 'ชั่งน้ำหนัก ตรวจหู ตา และฟัน ไม่รวมค่ายาและค่าตรวจทางห้องปฏิบัติการ กรุณาโทรนัดล่วงหน้า',
    termsEn:
      'Covers weight, ears, eyes and teeth. Medicine and laboratory tests are not included. Please book ahead.',
    acceptedBy: 'hospital',
    totalStock: 200,
    days: 180,
  },
  {
    titleTh: 'ตัดเล็บฟรีเมื่ออาบน้ำ',
    titleEn: 'Free nail trim with a bath',
    termsTh: 'ใช้ได้ครั้งละ 1 สิทธิ์ต่อการอาบน้ำ 1 ครั้ง',
    termsEn: 'One trim with each bath.',
    acceptedBy: 'grooming',
    perUserLimit: 2,
    days: 365,
  },
  {
    titleTh: 'อาหารแมวขนาดทดลอง 1 ถุง',
    titleEn: 'A trial bag of cat food',
    termsTh: 'ขนาด 400 กรัม รับได้ที่เคาน์เตอร์จนกว่าสินค้าจะหมด',
    termsEn: 'A 400 g bag, collected at the counter while stocks last.',
    acceptedBy: 'shop',
    species: ['cat'],
    totalStock: 50,
    days: 90,
  },
  {
    titleTh: 'ว่ายน้ำฟรี 30 นาที',
    titleEn: 'A free 30-minute swim',
    termsTh: 'เฉพาะวันจันทร์ถึงศุกร์ กรุณานำสมุดวัคซีนมาด้วย',
    termsEn: "Weekdays only. Please bring your dog's vaccination book.",
    acceptedBy: 'pool',
    species: ['dog'],
    totalStock: 30,
    days: 120,
  },
];

/** Call it after the sample places are in, which are the only ones that these gifts name. */
export async function loadSampleGifts(transaction: Database, now: number): Promise<void> {
  const midnight = (daysAhead: number): number =>
    instantOfMinute((bangkokDay(now) + daysAhead) * DAY_MINUTES);
  for (const [index, { acceptedBy, days, ...gift }] of SAMPLE_GIFTS.entries()) {
    const window = { startAt: new Date(midnight(0)), endAt: new Date(midnight(days) - 1) };
    const [added] = await transaction
      .insert(gifts)
      .values({ ...gift, ...window, ref: `sample-${index + 1}`, sample: true })
      .returning({ id: gifts.id });
    const places = await transaction
      .select({ id: providers.id })
      .from(providers)
      .where(and(eq(providers.sample, true), arrayContains(providers.categories, [acceptedBy])));
    await linkProviders(
      transaction,
      added!.id,
      places.map(({ id }) => id),
    );
  }
}

export async function removeSampleGifts(transaction: Database): Promise<void> {
  const isSample = eq(gifts.sample, true);
  // Locked first, so that no claim slips in between the two deletions.
  const ids = (await transaction.select({ id: gifts.id }).from(gifts).where(isSample).for('update')).map(
    ({ id }) => id,
  );
  await transaction.delete(giftClaims).where(inArray(giftClaims.giftId, ids));
  await transaction.delete(gifts).where(isSample);
}
