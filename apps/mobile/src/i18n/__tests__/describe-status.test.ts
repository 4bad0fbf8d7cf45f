import { toPin } from '@petcare/domain/directory/pin';
import { holidayCalendar } from '@petcare/domain/hours/holidays';

import { aPlace } from '@/testing/fake-directory';

import { describeStatus } from '../describe-status';
import { i18n } from '../i18n';
import { describeDistance } from '../place-words';

const holidayOn = holidayCalendar([{ date: '04-13', nameTh: 'วันสงกรานต์', nameEn: 'Songkran' }]);
const bangkok = (time: string) => Date.parse(`2027-${time}+07:00`);

function words(facts: Parameters<typeof aPlace>[1], now: string, { at = now, language = 'en' } = {}) {
  const clock = { now: bangkok(now), at: bangkok(at), holidayOn };
  return describeStatus(i18n.getFixedT(language), language, toPin(aPlace('', facts)), clock);
}

// 5 January 2027 is a Tuesday.
test.each([
  ['09:00-18:00', '01-05T16:59', 'Open · closes 18:00'],
  ['09:00-18:00', '01-05T17:00', 'Open · Closes soon, 18:00'],
  ['09:00-18:00', '01-05T18:00', 'Closed · opens Wed 09:00'],
  ['09:00-18:00', '01-05T02:00', 'Closed · opens 09:00'],
  ['09:00-24:00', '01-05T12:00', 'Open · closes 24:00'],
  ['20:00-02:00', '01-05T21:00', 'Open · closes 02:00'],
  ['Mo-Fr 00:00-24:00', '01-05T12:00', 'Open · closes Sat 00:00'],
  ['Tu 09:00-18:00', '01-05T19:00', 'Closed · opens 12 Jan 09:00'],
  ['24/7', '01-05T12:00', 'Open · 24 hours'],
  [undefined, '01-05T12:00', 'Hours unknown'],
])('%s on %s reads "%s"', (open, now, text) => {
  expect(words({ open }, now).text).toBe(text);
});

test('Thai names the weekday in Thai', () => {
  expect(words({ open: '09:00-18:00' }, '01-05T19:00', { language: 'th' }).text).toBe('ปิดอยู่ · เปิด พ. 09:00');
});

test('a status at a chosen time never reads as open now', () => {
  expect(words({ open: '09:00-18:00' }, '01-05T02:00', { at: '01-09T17:30' }).text).toBe(
    'Open Sat 17:30 · closes 18:00',
  );
});

test('a holiday is named, unless a dated exception says what holds', () => {
  const noon = '04-13T12:00';
  expect(words({ open: '09:00-18:00' }, noon).holiday).toBe('Hours may differ today · Songkran');
  expect(words({ open: '09:00-18:00; PH off' }, noon)).toMatchObject({
    text: 'Closed · opens Wed 09:00',
    holiday: 'Closed on public holidays · Songkran',
  });
  expect(words({ open: '24/7', specialHours: [{ date: '2027-04-13', ranges: [] }] }, noon)).toMatchObject({
    text: 'Closed · opens Wed 00:00',
    holiday: undefined,
  });
});

test.each([
  [344, '340 m'],
  [996, '1 km'],
  [2449, '2.4 km'],
  [12_600, '13 km'],
])('%d metres read "%s"', (metres, text) => {
  expect(describeDistance(i18n.t, metres)).toBe(text);
});
