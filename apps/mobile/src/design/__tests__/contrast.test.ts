import { PALETTES, TONES, type ColorName } from '../colors';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

type Pair = [ink: ColorName, ground: ColorName, least: number];

const PAIRS: Pair[] = [
  ...Object.values(TONES).flatMap(({ ink, tint }): Pair[] => [
    [ink, tint, 4.5],
    [ink, 'page', 4.5],
    [ink, 'card', 4.5],
    ['text', tint, 4.5],
    ['textSecondary', tint, 4.5],
  ]),
  ['text', 'page', 4.5],
  ['text', 'card', 4.5],
  ['onAction', 'action', 4.5],
  ['inputBorder', 'card', 3],
  ['inputBorder', 'page', 3],
];

test('contrast is measured as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test.each(Object.entries(PALETTES))('every pair is readable in the %s palette', (_name, palette) => {
  expect(PAIRS.filter(([ink, ground, least]) => contrast(palette[ink], palette[ground]) < least)).toEqual([]);
});
