import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SHADOW, SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';

import { Tappable } from './tappable';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, so put no other control inside it. */
  onPress?: () => unknown;
  /** What a screen reader says for a card that is a button. */
  'aria-label'?: string;
  raised?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, raised, style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const look = [
    styles.card,
    {
      backgroundColor: palette.card,
      borderColor: palette.border,
      boxShadow: raised ? SHADOW.raised : SHADOW.card,
    },
    style,
  ];
  return onPress ? <Tappable onPress={onPress} style={look} {...rest} /> : <View style={look} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
