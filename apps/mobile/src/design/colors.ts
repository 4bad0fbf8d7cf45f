const light = {
  page: '#F8F9FF',
  card: '#FFFFFF',
  quiet: '#EFF4FF',
  text: '#0B1C30',
  textSecondary: '#434655',
  border: '#C3C6D7',
  inputBorder: '#737686',
  brand: '#004AC6',
  brandTint: '#DBE1FF',
  action: '#2563EB',
  onAction: '#FFFFFF',
  success: '#065F46',
  successTint: '#D1FAE5',
  warning: '#855300',
  warningTint: '#FFDDB8',
  error: '#BA1A1A',
  errorTint: '#FFDAD6',
  scrim: '#0B1C3073',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  page: '#111D2C',
  card: '#1B293A',
  quiet: '#223247',
  text: '#EAF1FF',
  textSecondary: '#C3C6D7',
  border: '#405168',
  inputBorder: '#8393AB',
  brand: '#B4C5FF',
  brandTint: '#263D70',
  action: '#2563EB',
  onAction: '#FFFFFF',
  success: '#4EDEA3',
  successTint: '#123C31',
  warning: '#FEA619',
  warningTint: '#4A3515',
  error: '#FFB4AB',
  errorTint: '#5B2021',
  scrim: '#000000A6',
};

export const PALETTES = { light, dark };

/** A strong colour and the tint that it is readable on. */
export const TONES = {
  neutral: { ink: 'textSecondary', tint: 'quiet' },
  brand: { ink: 'brand', tint: 'brandTint' },
  success: { ink: 'success', tint: 'successTint' },
  warning: { ink: 'warning', tint: 'warningTint' },
  error: { ink: 'error', tint: 'errorTint' },
} as const satisfies Record<string, { ink: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONES;
