import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/design/colors';
import type { IconName } from '@/design/icon-symbols';
import { RADIUS, SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';

import { Icon } from './icon';
import { Text } from './text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props): ReactElement {
  const palette = usePalette();
  const { ink, tint } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[tint] }]}>
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs / 2,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
