import { randomBytes } from 'node:crypto';

import { EXPORT_FORMATS, IMPORT_LIMITS } from '@petcare/domain/imports/report';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { eq } from 'drizzle-orm';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { changeLog } from '../../admin/tables';
import { loadSamples } from '../../providers/samples/load-samples';
import { holidays } from '../../providers/tables';
import { exportedBytes } from '../../testing/import-content';
import { directoryUnderTest, fixture } from './directory-under-test';

const { database, attempt, load, places, rows, clear } = directoryUnderTest();

const CLEAN = fixture('provider-sheet-clean.csv');
const TYPED = fixture('provider-sheet-as-typed.csv');
const FULL = fixture('provider-sheet-full.csv');
const cells: string[][] = parse(CLEAN);

const windows874 = (text: string) =>
  Uint8Array.from(text, (letter) => (letter < '\x80' ? letter.charCodeAt(0) : letter.charCodeAt(0) - 0xd60));

describe('the same sheet, saved another way, gives the same places', () => {
  const asExcelKeepsIt = cells.map((row) =>
    row.map((cell) => (/^\+?[\d.]+$/.test(cell) ? Number(cell) : cell)),
  );
  test.each<[string, () => Promise<Uint8Array> | Uint8Array | string, string?]>([
    ['as typed', () => TYPED],
    ['tabs', () => stringify(cells, { delimiter: '\t' })],
    [
      'a BOM, CRLF and a sep line',
      () => `\ufeffsep=;\r\n${stringify(cells, { delimiter: ';', record_delimiter: '\r\n' })}`,
    ],
    ['CR line ends and empty rows', () => CLEAN.replaceAll('\n', '\r,,,\r  \r')],
    [
      'capitals',
      () => stringify([cells[0]!.map((label) => label.replace('_', ' ').toUpperCase()), ...cells.slice(1)]),
    ],
    ['a title and a repeated header', () => `"Vets, 2570"\n\n${CLEAN}${cells[0]}\n`],
    [
      'row numbers that run on',
      () => `${stringify(cells.map((row, index) => [index || 'ลำดับ', ...row]))}4,,,\n`,
    ],
    ['Windows-874', () => windows874(TYPED), 'windows-874'],
    ['UTF-16', () => Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), 'utf-16'],
    [
      'XLSX with a cover tab',
      () =>
        writeExcelFile([
          { data: [['Read me']] },
          { data: [['รายชื่อ'], [null], ...asExcelKeepsIt] },
        ]).toBuffer(),
    ],
  ])('%s', async (_, save, encoding) => {
    await load(CLEAN);
    const expected = await places();
    await clear();
    await load(await save(), { encoding });
    expect(await places()).toEqual(expected);
    expect(expected.map(({ phone }) => phone)).toEqual(['+6620000001', '+6620000002;ext=12', '+6620000003']);
  });
});

test('every column is read', async () => {
  const report = await load(FULL.replace('2026-12-20', '๒๐ ธ.ค. ๒๕๖๙'));
  expect(await places()).toMatchObject([
    { ref: 'a3', is24h: true, district: 'เมืองภูเก็ต', province: 'ภูเก็ต', districtGuessed: true },
    {
      categories: ['hospital', 'blood'],
      address: '1 ถนนสมมติ, ชั้น 2',
      district: 'บางรัก',
      province: 'กรุงเทพมหานคร',
      districtGuessed: false,
      closedOnHolidays: true,
      specialHours: [{ date: '2027-04-13', ranges: [] }],
      checkedOn: '2026-12-20',
    },
    { district: 'เมืองเชียงใหม่', hours: [], is24h: false, hoursText: 'โทรนัดล่วงหน้า', active: false },
  ]);
  expect(report.notes).toMatchObject([
    { reason: /not understood/, examples: [expect.stringMatching(/^Row 3: "โทรนัด/)] },
  ]);
});

test("a workbook's date cell may hold a Buddhist year", async () => {
  const date = { value: new Date('2569-12-20'), format: 'dd/mm/yyyy' };
  await load(
    await writeExcelFile([
      [...cells[0]!, 'checked_on'],
      [...cells[1]!, date],
    ]).toBuffer(),
  );
  expect(await places()).toMatchObject([{ checkedOn: '2026-12-20' }]);
});

test('the h24 category alone does not make a place open', async () => {
  const report = await load('name,categories,lat,lng\nNight Vet,hospital|24 ชม.,13.7,100.5');
  expect(await places()).toMatchObject([{ categories: ['hospital', 'h24'], is24h: false, hours: [] }]);
  expect(report.notes[0]?.reason).toMatch(/Write 24\/7/);
});

test.each<[string | Uint8Array, RegExp, string?]>([
  [FULL.replace('18.7902,98.9852', '98.9852,18.7902'), /^Row 3: latitude and longitude are swapped/],
  [FULL.replace('18.7902,98.9852', '11.55,104.92'), /^Row 3: the position is outside Thailand/],
  [FULL.replace('18.7902', ''), /^Row 3: lat is empty/],
  [FULL.replace(',shop,', ',zoo,'), /^Row 3: categories: "zoo" is not one of hospital/],
  [FULL.replace('081 000 0012', '12345'), /^Row 3: phone: "12345"/],
  [FULL.replace('a3', 'a1'), /^Row 4: "a1" is also in row 2/],
  [FULL.replace('2026-11-25', '01/02/2026'), /^Row 3: checked_on: .* day or the month first/],
  [FULL.replace('2026-11-25', '2030-01-01'), /^Row 3: checked_on: .* in the future/],
  [FULL.replace('2027-04-13 closed', 'Songkran off'), /^Row 2: special_hours/],
  [FULL.replace('Made-up Shop Two', 'x'.repeat(201)), /^Row 3: name_en: Too big/],
  [FULL.replace('Made-up Shop Two', 'a\0b'), /^Row 3: name_en/],
  [FULL.replace('ร้านสมมติสอง', '????????'), /^Row 3: the name lost its letters/],
  [FULL.replace('2 ถนนสมมติ', '2, ถนนสมมติ'), /^Row 3: it has more cells than the header/],
  [FULL.replace('Made-up Shop Two', '"Made-up Shop Two'), /^Row 3: a quotation mark is never closed/],
  [FULL.replace(',lat,', ',north,'), /^Row 1: the header has no column for lat/],
  [FULL.replace(',source,', ',tel,'), /"phone" and "tel" are both the phone column/],
  [windows874(TYPED), /not UTF-8.*--encoding windows-874/],
  [TYPED, /is UTF-8, not windows-874/, 'windows-874'],
  [TYPED, /not an encoding/, 'thai'],
  [FULL + ','.repeat(300_000), /row is over 100,000 characters/],
  ['', /No header row/],
  [`${cells[0]}\n`, /nothing to import/],
  [Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old \.xls/],
  [zipSync({ 'photo.jpg': Buffer.from('not a workbook') }), /cannot be read as an XLSX workbook/],
])('a bad sheet names its cause and writes nothing: %#', async (content, cause, encoding) => {
  expect((await attempt(content, { encoding })).problems).toEqual([expect.stringMatching(cause)]);
  expect(await rows()).toEqual([]);
});

test('a file past a limit is refused before it is read', async () => {
  const huge = await attempt('', { bytes: new Uint8Array(IMPORT_LIMITS.bytes + 1) });
  expect(huge.problems).toEqual([expect.stringMatching(/larger than 128 MB/)]);

  const archive = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(300_000) }));
  const unpackedSizeAt = archive.lastIndexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(IMPORT_LIMITS.unpackedBytes + 1, unpackedSizeAt);
  expect((await attempt(archive)).problems).toEqual([expect.stringMatching(/unpacks to more than 256 MB/)]);

  const long = await attempt(`${cells[0]}\n${',A,shop,13.7,100.5,,\n'.repeat(IMPORT_LIMITS.rows + 1)}`);
  expect(long.problems).toEqual([expect.stringMatching(/more than 250,000 rows/)]);
});

test('a dry run reports what the import then does, and only the import removes the samples and is logged', async () => {
  await loadSamples(database(), Date.UTC(2027, 0, 6));
  await database().delete(changeLog);
  const samples = await rows();
  expect((await exportedBytes(database(), 'providers', 'csv')).toString()).not.toContain('sample');
  const preview = await load(FULL, { dryRun: true });
  expect(await rows()).toEqual(samples);

  expect(await load(FULL, { fileName: 'survey.csv' })).toEqual(preview);
  expect((await rows()).map(({ ref }) => ref)).toEqual(['a3', 'a1', 'a2']);
  expect(await database().select().from(changeLog)).toMatchObject([
    { action: 'import', resource: 'providers', label: 'survey.csv', changes: { added: { to: 3 } } },
  ]);
});

test.each(EXPORT_FORMATS)(
  'an export as %s imports back unchanged, here and into an empty database',
  async (format) => {
    const awkward = ['=1+1', "''=2", '@home', '-Minus-', 'Two\nlines; "quoted"', '007'].map((name, index) => [
      `+${index}`,
      '',
      name,
      'shop',
      13.123456789 + index,
      100.9,
    ]);
    await load(FULL + stringify(awkward));
    await load(fixture('overpass.json'));
    const before = await rows();
    const expected = await places();
    const sheet = await exportedBytes(database(), 'providers', format);

    expect(await load(sheet)).toMatchObject({ counts: { unchanged: before.length } });
    expect(await rows()).toEqual(before);
    await clear();
    await load(sheet);
    expect(await places()).toEqual(expected);
  },
);

test('no exported cell starts a formula', async () => {
  await load('name,categories,lat,lng,address,phone\n=SUM(A1),shop,13.7,100.5,@x;=1,020000001');
  const [, row]: string[][] = parse(await exportedBytes(database(), 'providers', 'csv'), { bom: true });
  expect(row).toEqual(expect.arrayContaining(["'=SUM(A1)", "'@x;=1", "'+6620000001"]));
});

test('holidays import in either era, and export unchanged', async () => {
  const sheet =
    'วันที่,ชื่อ,name_en\n10/2/2571,วันมาฆบูชา,Makha Bucha\n13 เม.ย. ของทุกปี,วันมหาสงกรานต์,\n04-14,วันสงกรานต์,';
  expect((await load(sheet, { kind: 'holidays' })).counts).toMatchObject({
    added: 1,
    updated: 1,
    unchanged: 1,
  });
  const on = (date: string) => database().select().from(holidays).where(eq(holidays.date, date));
  expect(await on('2028-02-10')).toMatchObject([{ nameEn: 'Makha Bucha' }]);
  expect(await on('04-13')).toMatchObject([{ nameTh: 'วันมหาสงกรานต์', nameEn: 'Songkran' }]);

  const again = await load(await exportedBytes(database(), 'holidays', 'csv'), { kind: 'holidays' });
  expect(again.counts).toMatchObject({ added: 0, updated: 0, unchanged: await database().$count(holidays) });
  expect((await attempt('date,name\n31/2/2571,x', { kind: 'holidays' })).problems[0]).toMatch(/^Row 2: date/);
});
