import { z } from 'zod';

import { plainDigits } from './plain-digits';

export type DateReading = { date: string } | { problem: string };

export const BUDDHIST_ERA_OFFSET = 543;
const FIRST_BUDDHIST_YEAR = 2400;

const MONTHS = [
  'มกราคม มค january jan',
  'กุมภาพันธ์ กพ february feb',
  'มีนาคม มีค march mar',
  'เมษายน เมย april apr',
  'พฤษภาคม พค may',
  'มิถุนายน มิย june jun',
  'กรกฎาคม กค july jul',
  'สิงหาคม สค august aug',
  'กันยายน กย september sept sep',
  'ตุลาคม ตค october oct',
  'พฤศจิกายน พย november nov',
  'ธันวาคม ธค december dec',
].map((names) => names.split(' '));

const FORMS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<day>\d\d?)[-/.](?<month>\d\d?)[-/.](?<year>\d{4})$/,
  /^(?<day>\d\d?)[- ]?(?<month>[^\d\s,-]+),?[- ]?(?<year>\d{4})$/,
  /^(?<month>[a-z.]+) (?<day>\d\d?),? (?<year>\d{4})$/,
  /^(?<year>\d{4}) (?<month>[a-z]+) (?<day>\d\d?)$/,
];
const DAY_FIRST_IN_FIGURES = /^\d\d?[-/.]\d/;

export const gregorianYear = (year: number): number =>
  year >= FIRST_BUDDHIST_YEAR ? year - BUDDHIST_ERA_OFFSET : year;

/** Reads a date as people write it, in either language and either era, and gives `YYYY-MM-DD`. */
export function readDate(written: string): DateReading {
  const text = plainDigits(written)
    .toLowerCase()
    .replace(/[พค]\.ศ\./, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  const {
    year = '',
    month: monthText = '',
    day: dayText = '',
  } = FORMS.map((form) => form.exec(text)?.groups).find(Boolean) ?? {};
  let month =
    Number(monthText) || MONTHS.findIndex((names) => names.includes(monthText.replaceAll('.', ''))) + 1;
  let day = Number(dayText);
  if (!month) return { problem: `"${written}" is not a date; write it as YYYY-MM-DD` };

  // With a Buddhist year the day comes first. With a Western one, a US spreadsheet may have put the month first.
  if (DAY_FIRST_IN_FIGURES.test(text) && Number(year) < FIRST_BUDDHIST_YEAR && day !== month && day <= 12) {
    if (month <= 12)
      return { problem: `"${written}" could have the day or the month first; write it as YYYY-MM-DD` };
    [day, month] = [month, day];
  }
  const date = [gregorianYear(Number(year)), month, day]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return z.iso.date().safeParse(date).success
    ? { date }
    : { problem: `"${written}" is not a day on the calendar` };
}
