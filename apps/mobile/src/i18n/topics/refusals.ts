import { defineTopic } from '../define-topic';

/** The user's words for each of the API's refusal codes. */
export const refusals = defineTopic({
  en: {
    BAD_REQUEST: "That wasn't accepted. Check what you entered.",
    SIGN_IN_NEEDED: 'Sign in to continue',
    WRONG_PASSWORD: 'Wrong password',
    WRONG_CODE: 'That code is wrong or has expired',
    CODE_NEEDED: 'It is too long since you used the code. Sign in with a new one to set a password.',
    CODES_OFF: 'One-time codes are not available here. Use your password.',
    EMAIL_TAKEN: 'This e-mail already has an account. Sign in instead.',
    NOT_FOUND: 'This is no longer available',
    TOO_LARGE: 'That is too large to send',
    RATE_LIMITED: 'Too many tries. Wait a few minutes, then try again.',
  },
  th: {
    BAD_REQUEST: 'ข้อมูลไม่ถูกต้อง โปรดตรวจสอบอีกครั้ง',
    SIGN_IN_NEEDED: 'เข้าสู่ระบบเพื่อดำเนินการต่อ',
    WRONG_PASSWORD: 'รหัสผ่านไม่ถูกต้อง',
    WRONG_CODE: 'รหัสไม่ถูกต้องหรือหมดอายุแล้ว',
    CODE_NEEDED: 'เกินเวลาที่กำหนดแล้ว โปรดเข้าสู่ระบบด้วยรหัสทางอีเมลอีกครั้งเพื่อตั้งรหัสผ่าน',
    CODES_OFF: 'ระบบยังไม่เปิดให้รับรหัสทางอีเมล โปรดใช้รหัสผ่าน',
    EMAIL_TAKEN: 'อีเมลนี้มีบัญชีอยู่แล้ว โปรดเข้าสู่ระบบ',
    NOT_FOUND: 'ไม่มีรายการนี้แล้ว',
    TOO_LARGE: 'ข้อมูลมีขนาดใหญ่เกินไป',
    RATE_LIMITED: 'ลองหลายครั้งเกินไป โปรดรอสักครู่แล้วลองใหม่',
  },
});
