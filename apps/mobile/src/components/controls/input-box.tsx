import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH, RADIUS, SPACE } from '@/design/metrics';
import { MAX_TEXT_SCALE, TYPE } from '@/design/typography';
import { usePalette } from '@/design/use-palette';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function InputBox({
  leading,
  trailing,
  invalid,
  style,
  onFocus,
  onBlur,
  ...input
}: InputBoxProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const border = palette[invalid ? 'error' : focused ? 'brand' : 'inputBorder'];
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: palette.card, borderColor: border },
        style,
        focused && { boxShadow: `0 0 0 1px ${border}` },
      ]}
    >
      {leading}
      <TextInput
        aria-invalid={invalid}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={palette.textSecondary}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline, { color: palette.text }]}
        {...input}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH,
    paddingRight: SPACE.md,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, paddingVertical: SPACE.md, textAlignVertical: 'top' },
});
