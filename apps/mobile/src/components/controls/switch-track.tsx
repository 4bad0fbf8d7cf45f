import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { usePalette } from '@/design/use-palette';

export function SwitchTrack({ on }: { on: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <Switch
      value={on}
      trackColor={{ false: palette.inputBorder, true: palette.action }}
      thumbColor={palette.onAction}
    />
  );
}
