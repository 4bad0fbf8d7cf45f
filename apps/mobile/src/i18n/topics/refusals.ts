import { defineTopic } from '../define-topic';

/** The user's words for each of the API's refusal codes. */
export const refusals = defineTopic({
  en: {
    BAD_REQUEST: "That wasn't accepted. Check what you entered.",
    SIGN_IN_NEEDED: 'Sign in to continue',
    NOT_FOUND: 'This is no longer available',
    TOO_LARGE: 'That is too large to send',
    RATE_LIMITED: 'Too many tries. Wait a few minutes, then try again.',
  },
  th: {
    BAD_REQUEST: 'ข้อมูลไม่ถูกต้อง โปรดตรวจสอบอีกครั้ง',
    SIGN_IN_NEEDED: 'เข้าสู่ระบบเพื่อดำเนินการต่อ',
    NOT_FOUND: 'ไม่มีรายการนี้แล้ว',
    TOO_LARGE: 'ข้อมูลมีขนาดใหญ่เกินไป',
    RATE_LIMITED: 'ลองหลายครั้งเกินไป โปรดรอสักครู่แล้วลองใหม่',
  },
});
