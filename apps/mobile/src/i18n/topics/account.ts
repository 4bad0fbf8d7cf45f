import { defineTopic } from '../define-topic';

export const account = defineTopic({
  en: {
    expired: 'Your session has ended. Sign in again to carry on; nothing on this device is lost.',
  },
  th: {
    expired: 'เซสชันหมดอายุแล้ว เข้าสู่ระบบอีกครั้งเพื่อใช้งานต่อ ข้อมูลในเครื่องนี้ยังอยู่ครบ',
  },
});
