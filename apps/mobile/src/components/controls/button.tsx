import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/design/colors';
import type { IconName } from '@/design/icon-symbols';
import { RADIUS, SHADOW, SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';
import { useGuardedPress } from '@/hooks/use-guarded-press';

import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

type Look = 'filled' | 'tinted' | 'outline' | 'destructive' | 'text' | 'destructiveText';

const LOOKS: Record<Look, { ink: ColorName; fill?: ColorName; border?: ColorName }> = {
  filled: { ink: 'onAction', fill: 'action' },
  tinted: { ink: 'brand', fill: 'brandTint' },
  outline: { ink: 'brand', border: 'inputBorder' },
  destructive: { ink: 'card', fill: 'error' },
  text: { ink: 'brand' },
  destructiveText: { ink: 'error' },
};

/** What a notice, a heading or a state view offers to do. */
export interface Action {
  label: string;
  /** Return a promise, and the button stays busy until it settles. */
  onPress: () => unknown;
}

interface Props extends Action {
  look?: Look;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Names the object when the label alone does not, as in "Edit Mali". */
  'aria-label'?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, look = 'filled', icon, busy, style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const { press, pending } = useGuardedPress(onPress);
  const { ink, fill, border } = LOOKS[look];
  const working = busy || pending;
  return (
    <Tappable
      onPress={() => working || press()}
      aria-busy={working}
      style={[
        styles.button,
        fill && { backgroundColor: palette[fill] },
        border && { borderWidth: 1, borderColor: palette[border] },
        !fill && !border && styles.bare,
        look === 'filled' && { boxShadow: SHADOW.button },
        style,
      ]}
      {...rest}
    >
      {working ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text variant={fill || border ? 'bodyStrong' : 'label'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  bare: { paddingHorizontal: SPACE.sm },
  label: { flexShrink: 1 },
});
