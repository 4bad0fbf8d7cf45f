import { SIGN_IN_CODE } from '@petcare/domain/accounts/sign-in-code';
import type { Language } from '@petcare/domain/language';
import type { FastifyBaseLogger } from 'fastify';

import { Refusal } from '../core/refusal';
import type { Settings } from '../core/settings';

export type SendCode = (to: string, code: string, language: Language) => Promise<void>;

// The app gives up on a call after 8 s.
const TIMEOUTS = { dnsTimeout: 3000, connectionTimeout: 3000, greetingTimeout: 4000, socketTimeout: 6000 };

const MESSAGES: Record<Language, (code: string) => { subject: string; text: string }> = {
  en: (code) => ({
    subject: 'Your Pet Care sign-in code',
    text: `Your code is ${code}\n\nIt works once, for ${SIGN_IN_CODE.validMinutes} minutes. Do not share it. If you did not ask for it, ignore this e-mail.\n`,
  }),
  th: (code) => ({
    subject: 'รหัสเข้าสู่ระบบ Pet Care',
    text: `รหัสของคุณคือ ${code}\n\nใช้ได้ครั้งเดียวภายใน ${SIGN_IN_CODE.validMinutes} นาที โปรดอย่าบอกรหัสนี้กับผู้อื่น หากคุณไม่ได้ขอรหัส ไม่ต้องดำเนินการใด ๆ\n`,
  }),
};

function sendBySmtp(url: string, from: string, log: FastifyBaseLogger): SendCode {
  return async (to, code, language) => {
    const { createTransport } = await import('nodemailer');
    await createTransport({ url, ...TIMEOUTS })
      .sendMail({ from, to, ...MESSAGES[language](code) })
      .catch(({ code: cause, command, responseCode }) => {
        // The error's own text can quote the recipient.
        log.error({ cause, command, responseCode }, 'The mail server did not take a sign-in code');
        throw new Refusal('UNAVAILABLE', 'The code could not be sent.');
      });
  };
}

/** How this server delivers codes, or nothing if it has no way to. */
export function codeSender(
  { SMTP_URL, MAIL_FROM, dev }: Settings,
  log: FastifyBaseLogger,
): SendCode | undefined {
  if (SMTP_URL) return sendBySmtp(SMTP_URL, MAIL_FROM ?? `no-reply@${new URL(SMTP_URL).hostname}`, log);
  return dev ? async (_to, code) => log.warn(`Sign-in code (shown because of --dev): ${code}`) : undefined;
}
