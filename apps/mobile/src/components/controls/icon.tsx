import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type ColorName, type Tone } from '@/design/colors';
import type { IconName } from '@/design/icon-symbols';
import { MIN_TOUCH, RADIUS } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';

import { Glyph } from './glyph';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the words beside it, or its control's label, carry the meaning. */
export function Icon({ name, size = 20, color = 'brand' }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph name={name} size={size} fill={palette[color]} />
    </View>
  );
}

interface IconDiscProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconDisc({ name, size = MIN_TOUCH, tone = 'brand' }: IconDiscProps): ReactElement {
  const palette = usePalette();
  const { ink, tint } = TONES[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: palette[tint] }]}>
      <Icon name={name} size={Math.round(size * 0.54)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
