import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

import { ICON_SYMBOLS, type IconName } from '@/design/icon-symbols';

export function Glyph({ name, size, fill }: { name: IconName; size: number; fill: string }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [ios, android] = ICON_SYMBOLS[name];
  return (
    <SymbolView
      name={{ ios, android }}
      // Android draws a symbol as text, which large type would push out of its box.
      size={Platform.OS === 'android' ? size / fontScale : size}
      tintColor={fill}
      style={{ width: size, height: size }}
    />
  );
}
