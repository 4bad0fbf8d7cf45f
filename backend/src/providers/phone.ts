import { plainDigits } from '@petcare/domain/text/plain-digits';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

const LABEL = /^(โทรศัพท์|เบอร์โทร|โทร|tel|phone)[\s.:]*/i;
const EXTENSION = /[\s,;(]{0,3}(?:ต่อ|กด|extension|ext|x|#)[\s.:=]{0,3}(\d{1,8})/i;
const NEXT_NUMBER = /[,;|\n]|หรือ| or |\/(?=\s*[+0]\d)/;
const DIGITS_AND_MARKS = /^\(?\+?[\d\s().-]+$/;
// "02 000 0003-4" and "053-123456-60" name a run of lines.
const FURTHER_LINES = /(?:[-/]|ถึง) ?\d{1,3}$/;
const MAX_LENGTH = 200;

function dialable(text: string): string | undefined {
  if (!DIGITS_AND_MARKS.test(text)) return undefined;
  // With Thailand as the default, a number whose leading zero a spreadsheet dropped is still read.
  const phone = parsePhoneNumberFromString(text.replace(/^\((\+\d+)\)/, '$1'), 'TH');
  return phone?.isValid() ? phone.number : undefined;
}

/** The first number in the text as it is stored: E.164, then any `;ext=12`. Undefined if it cannot be dialled. */
export function normalisePhone(written: string): string | undefined {
  if (written.length > MAX_LENGTH) return undefined;
  const text = plainDigits(written)
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .trim()
    .replace(LABEL, '');
  const [first = ''] = text.replace(EXTENSION, '~$1~').split(NEXT_NUMBER);
  const [digits = '', extension] = first.split('~');
  const line = digits
    .replace(/\(\D*\)/g, '')
    .trim()
    .replace(/\.0$/, '');
  const number = dialable(line) ?? dialable(line.replace(FURTHER_LINES, '').trim());
  return number && extension && /^\d{1,8}$/.test(extension) ? `${number};ext=${extension}` : number;
}
