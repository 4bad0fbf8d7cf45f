import { useColorScheme } from 'react-native';

import { PALETTES, type Palette } from './colors';

export function useScheme(): keyof typeof PALETTES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
