import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';

/** Drawn here, since the browser's Switch would put a second control inside the row. */
export function SwitchTrack({ on }: { on: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.track, { backgroundColor: on ? palette.action : palette.inputBorder }]}>
      <View style={[styles.thumb, { backgroundColor: palette.onAction }, on && styles.thumbOn]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: SPACE.xs, borderRadius: RADIUS.pill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
  thumbOn: { alignSelf: 'flex-end' },
});
