import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { TONES, type Tone } from '@/design/colors';
import type { IconName } from '@/design/icon-symbols';
import { RADIUS, SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';

import type { Action } from './button';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

export const CHIP_ICON_SIZE = 18;

interface Props extends Action {
  selected?: boolean;
  /** `button` is for a chip that opens something instead of toggling. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: IconName;
  /** The colours when selected. */
  tone?: Tone;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  selected = false,
  role = 'checkbox',
  icon,
  tone = 'brand',
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  const { ink, tint } = TONES[tone];
  // A tick, so that selection does not rest on colour alone.
  const shownIcon = selected && role !== 'button' ? 'check' : icon;
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[
        styles.chip,
        {
          backgroundColor: palette[selected ? tint : 'card'],
          borderColor: palette[selected ? ink : 'border'],
        },
        style,
      ]}
      {...rest}
    >
      {shownIcon && <Icon name={shownIcon} size={CHIP_ICON_SIZE} color={ink} />}
      <Text variant="label" color={selected ? ink : 'text'} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
