import { defineTopic } from '../define-topic';

export const inbox = defineTopic({
  en: {
    kinds: { news: 'News', product: 'Product', event: 'Event' },
    unread: 'Unread',
    read: 'Read',
    sample: 'Fictional sample',
    guestTitle: 'News for you and your pets',
    guestMessage: 'Sign in to read about pet products, events and other news.',
    emptyTitle: 'No messages yet',
    emptyMessage: 'News, products and events will appear here.',
  },
  th: {
    kinds: { news: 'ข่าวสาร', product: 'สินค้า', event: 'กิจกรรม' },
    unread: 'ยังไม่ได้อ่าน',
    read: 'อ่าน',
    sample: 'ตัวอย่างสมมติ',
    guestTitle: 'ข่าวสารสำหรับคุณและสัตว์เลี้ยง',
    guestMessage: 'เข้าสู่ระบบเพื่ออ่านข่าวสาร สินค้า และกิจกรรมสำหรับสัตว์เลี้ยง',
    emptyTitle: 'ยังไม่มีข้อความ',
    emptyMessage: 'ข่าวสาร สินค้า และกิจกรรมใหม่จะแสดงที่นี่',
  },
});
