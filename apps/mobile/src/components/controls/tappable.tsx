import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH, OPACITY } from '@/design/metrics';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed: a role, room for a thumb, and pressed and disabled looks. */
export function Tappable({ role = 'button', onPress, disabled, style, ...rest }: Props): ReactElement {
  // In a browser, Pressable answers the space bar for buttons only.
  const spaceBar = Platform.OS === 'web' &&
    rest['aria-checked'] !== undefined && {
      onKeyDown(event: KeyboardEvent): void {
        if (event.key !== ' ' || disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        { minHeight: MIN_TOUCH },
        style,
        pressed && { opacity: OPACITY.pressed },
        disabled && { opacity: OPACITY.disabled },
      ]}
      {...spaceBar}
      {...rest}
    />
  );
}
