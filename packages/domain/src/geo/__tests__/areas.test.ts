import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findDistrict, findProvince, localAreaNames, suggestAreas } from '../area-search';
import { DISTRICTS, nearestDistrict, PROVINCES } from '../areas';
import { isInThailand } from '../in-thailand';
import { metresBetween } from '../position';

const CHIANG_MAI = { lat: 18.79, lng: 98.98 };

describe('the table', () => {
  it("has 77 provinces and 928 distinct districts, 50 of them Bangkok's", () => {
    expect(PROVINCES).toHaveLength(77);
    expect(new Set(DISTRICTS.map(({ code }) => code)).size).toBe(928);
    expect(new Set(DISTRICTS.map(({ lat, lng }) => `${lat},${lng}`)).size).toBe(928);
    expect(DISTRICTS.filter(({ province }) => province.nameEn === 'Bangkok')).toHaveLength(50);
  });

  it('places every district in Thailand, within reach of its capital', () => {
    expect(
      DISTRICTS.filter((one) => !isInThailand(one) || metresBetween(one, one.province) > 180_000),
    ).toEqual([]);
  });

  it('finds the nearest district as a full scan does', () => {
    const degrees = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(fc.record({ lat: degrees(5, 21), lng: degrees(97, 106) }), (position) => {
        const shortest = Math.min(...DISTRICTS.map((district) => metresBetween(position, district)));
        expect(metresBetween(position, nearestDistrict(position))).toBe(shortest);
      }),
    );
  });
});

describe('recognising names', () => {
  it('knows every area by both of its names', () => {
    for (const name of ['nameTh', 'nameEn'] as const) {
      expect(PROVINCES.filter((one) => findProvince(one[name]) !== one)).toEqual([]);
      expect(DISTRICTS.filter((one) => findDistrict(one[name], { near: one }) !== one)).toEqual([]);
    }
  });

  it.each([
    ['กทม.', 'Bangkok'],
    ['กรุงเทพฯ', 'Bangkok'],
    ['จ.เชียงใหม่', 'Chiang Mai'],
    ['chonburi province', 'Chon Buri'],
    ['โคราช', 'Nakhon Ratchasima'],
    ['', undefined],
    ['Atlantis', undefined],
  ])('reads the province "%s"', (text, nameEn) => expect(findProvince(text)?.nameEn).toBe(nameEn));

  it.each([
    ['เขตสาทร', {}, 1028],
    ['Koh Samui', {}, 8404],
    ['Amphoe Muang Chiang Mai', {}, 5001],
    ['อ.เมือง', { province: 'ภูเก็ต' }, 8301],
    ['จอมทอง', { province: 'Bangkok' }, 1035],
    ['Chom Thong', { near: CHIANG_MAI }, 5002],
    ['Chom Thong', {}, undefined],
    ['บางรัก', { province: 'เชียงใหม่' }, undefined],
  ])('reads the district "%s" given %j', (text, hints, code) =>
    expect(findDistrict(text, hints)?.code).toBe(code),
  );

  it("gives names in the reader's language, and keeps what it does not know", () => {
    expect(localAreaNames({ ...CHIANG_MAI, district: 'อ.เมือง', province: 'เชียงใหม่' }, 'en')).toEqual({
      district: 'Mueang Chiang Mai',
      province: 'Chiang Mai',
    });
    expect(localAreaNames({ ...CHIANG_MAI, district: 'Nimman', province: 'Chiangmai' }, 'th')).toEqual({
      district: 'Nimman',
      province: 'เชียงใหม่',
    });
  });
});

describe('suggestions', () => {
  const codes = (...args: Parameters<typeof suggestAreas>) => suggestAreas(...args).map(({ code }) => code);

  it('puts a province before the districts that hold its name', () =>
    expect(codes('เชียงใหม่', CHIANG_MAI)).toEqual([50, 5001, 4307]));

  it('puts the nearer of two namesakes first', () => {
    expect(codes('chomthong')).toEqual([1035, 5002]);
    expect(codes('chomthong', CHIANG_MAI)).toEqual([5002, 1035]);
  });

  it('completes a beginning, and knows towns by their usual name', () => {
    expect(codes('เขตจตุ')[0]).toBe(1030);
    expect(codes('pattaya')[0]).toBe(2004);
  });

  it('offers a few, and none for one letter or punctuation', () => {
    expect(codes('bang')).toHaveLength(5);
    expect([codes('b'), codes('%%')]).toEqual([[], []]);
  });
});

describe('isInThailand', () => {
  it.each([
    ['Ko Lipe', 6.488, 99.303, true],
    ['Ko Tao', 10.096, 99.84, true],
    ['Ko Phi Phi', 7.74, 98.77, true],
    ['Ko Kut', 11.62, 102.56, true],
    ['Mae Sai', 20.443, 99.881, true],
    ['Betong', 5.774, 101.072, true],
    ['Nakhon Ratchasima', 14.97, 102.1, true],
    ['Vang Vieng', 18.92, 102.45, false],
    ['Yangon', 16.84, 96.17, false],
    ['Dawei', 14.08, 98.19, false],
    ['Phnom Penh', 11.556, 104.928, false],
    ['Siem Reap', 13.36, 103.86, false],
    ['Penang', 5.41, 100.33, false],
    ['the middle of the Gulf', 10.5, 101.5, false],
    ['New York', 40.71, -74, false],
  ])('%s', (_, lat, lng, inside) => expect(isInThailand({ lat, lng })).toBe(inside));
});
