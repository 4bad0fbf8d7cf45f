import { defineTopic } from '../define-topic';

export const reminders = defineTopic({
  en: { channel: 'Care reminders', due: 'Due {{when}}' },
  th: { channel: 'การเตือนดูแลสัตว์เลี้ยง', due: 'กำหนด {{when}}' },
});
