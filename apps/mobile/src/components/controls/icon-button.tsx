import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/design/colors';
import type { IconName } from '@/design/icon-symbols';
import { MIN_TOUCH, RADIUS, SHADOW } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';
import { useGuardedPress } from '@/hooks/use-guarded-press';

import type { Action } from './button';
import { Icon } from './icon';
import { Tappable } from './tappable';

interface Props extends Action {
  icon: IconName;
  /** `floating` is for a button over the map. */
  look?: 'plain' | 'outline' | 'floating';
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  look = 'plain',
  color,
  disabled,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const { press, pending } = useGuardedPress(onPress);
  return (
    <Tappable
      aria-label={label}
      aria-busy={pending}
      onPress={press}
      disabled={disabled}
      style={[
        styles.button,
        look !== 'plain' && [styles.framed, { backgroundColor: palette.card, borderColor: palette.border }],
        look === 'floating' && { boxShadow: SHADOW.raised },
        style,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  framed: { borderWidth: StyleSheet.hairlineWidth },
});
