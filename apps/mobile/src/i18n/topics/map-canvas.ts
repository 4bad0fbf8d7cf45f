import { defineTopic } from '../define-topic';

export const mapCanvas = defineTopic({
  en: { label: 'Map of places. The list shows the same places.', km: '{{km}} km' },
  th: { label: 'แผนที่สถานที่ ดูสถานที่เดียวกันได้ในรายการ', km: '{{km}} กม.' },
});
