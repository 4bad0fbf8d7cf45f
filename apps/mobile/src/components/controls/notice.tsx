import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TONES, type Tone } from '@/design/colors';
import type { IconName } from '@/design/icon-symbols';
import { RADIUS, SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';

import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Makes the whole notice a button, as in "tap to retry". */
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** A banner inside a page that is otherwise fine. */
export function Notice({ title, message, tone = 'brand', icon, onPress, style }: Props): ReactElement {
  const palette = usePalette();
  const { ink, tint } = TONES[tone];
  const isError = tone === 'error';
  const look = [styles.notice, { backgroundColor: palette[tint] }];
  const content = (
    <>
      <Icon name={icon ?? (isError || tone === 'warning' ? 'warning' : 'info')} color={ink} />
      <View style={styles.words}>
        <Text variant="label" color={ink}>
          {title}
        </Text>
        {!!message && (
          <Text variant="secondary" color="text">
            {message}
          </Text>
        )}
      </View>
      {onPress && <Icon name="chevronRight" color={ink} />}
    </>
  );
  return (
    <View role={isError ? 'alert' : 'status'} aria-live={isError ? 'assertive' : 'polite'} style={style}>
      {onPress ? (
        <Tappable onPress={onPress} style={look}>
          {content}
        </Tappable>
      ) : (
        <View style={look}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
  words: { flex: 1 },
});
