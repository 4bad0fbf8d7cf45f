import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { ColorName } from '@/design/colors';
import { MAX_TEXT_SCALE, TYPE, type TypeVariant } from '@/design/typography';
import { usePalette } from '@/design/use-palette';

interface Props extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color, centered, style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const ink = palette[color ?? (variant === 'secondary' ? 'textSecondary' : 'text')];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[TYPE[variant], { color: ink }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
