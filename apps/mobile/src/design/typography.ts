import { Platform } from 'react-native';

/** The names that the font files are loaded under. */
export const FONT = {
  regular: 'NotoSansThai_400Regular',
  semibold: 'NotoSansThai_600SemiBold',
  bold: 'NotoSansThai_700Bold',
} as const;

export const MAX_TEXT_SCALE = 2;

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

function typeStyle(font: string, fontSize: number): TypeStyle {
  return {
    // The browser paints before the font arrives.
    fontFamily: Platform.OS === 'web' ? `${font}, system-ui, sans-serif` : font,
    fontSize,
    // Thai stacks vowels and tone marks, which a tighter line would clip.
    lineHeight: Math.ceil(fontSize * 1.5),
  };
}

export const TYPE = {
  hero: typeStyle(FONT.bold, 32),
  title: typeStyle(FONT.bold, 24),
  heading: typeStyle(FONT.bold, 20),
  subheading: typeStyle(FONT.bold, 17),
  body: typeStyle(FONT.regular, 16),
  bodyStrong: typeStyle(FONT.semibold, 16),
  label: typeStyle(FONT.semibold, 14),
  secondary: typeStyle(FONT.regular, 14),
  caption: typeStyle(FONT.semibold, 12),
};

export type TypeVariant = keyof typeof TYPE;
