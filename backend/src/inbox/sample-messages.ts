import { DAY_MS } from '@petcare/domain/hours/bangkok-clock';
import { eq } from 'drizzle-orm';

import type { Database } from '../database/database';
import { messages } from './tables';

/** Newest first. */
const SAMPLE_MESSAGES: Omit<typeof messages.$inferInsert, 'publishedAt'>[] = [
  {
    kind: 'news',
    titleTh: 'ยินดีต้อนรับ! มีของขวัญรอคุณอยู่',
    titleEn: 'Welcome! There are gifts waiting',
    bodyTh: 'เปิดแท็บของขวัญ กดรับสิทธิ์ แล้วแสดงรหัสที่ร้านที่ร่วมรายการ\n\nของขวัญและร้านในชุดตัวอย่างเป็นข้อมูลสมมติทั้งหมด',
    bodyEn:
      'Open the Gifts tab, claim one, and show its code at a place that accepts it.\n\nThe sample gifts and places are all fictional.',
  },
  {
    kind: 'event',
    titleTh: 'ชวนน้องหมาเดินเล่นเช้าวันอาทิตย์',
    titleEn: 'A Sunday morning dog walk',
    bodyTh: 'พบกันเวลา 07:00 น. ที่ประตูสวนสมมติ อย่าลืมสายจูงและน้ำดื่ม\n\nกิจกรรมนี้เป็นตัวอย่างสมมติ',
    bodyEn:
      'Meet at 07:00 by the gate of Make-Believe Park. Bring a lead and water.\n\nThis event is fictional.',
  },
  {
    kind: 'product',
    titleTh: 'แผ่นเจลเย็นรับหน้าร้อน',
    titleEn: 'Cooling mats for the hot season',
    bodyTh: 'มี 3 ขนาด สำหรับสุนัขและแมว ไม่ต้องแช่เย็น เช็ดทำความสะอาดง่าย\n\nสินค้านี้เป็นตัวอย่างสมมติ',
    bodyEn:
      'Three sizes for dogs and cats. They need no fridge and wipe clean.\n\nThis product is fictional.',
  },
];

export async function loadSampleMessages(transaction: Database, now: number): Promise<void> {
  await transaction.insert(messages).values(
    SAMPLE_MESSAGES.map((message, index) => ({
      ...message,
      ref: `sample-${index + 1}`,
      publishedAt: new Date(now - index * DAY_MS),
      sample: true,
    })),
  );
}

export async function removeSampleMessages(transaction: Database): Promise<void> {
  await transaction.delete(messages).where(eq(messages.sample, true));
}
