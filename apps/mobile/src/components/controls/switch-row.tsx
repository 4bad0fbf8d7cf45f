import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, type RowWords } from './list-row';
import { SwitchTrack } from './switch-track';

interface Props extends RowWords {
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the switch; the track only shows its state. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <SwitchTrack on={value} />
        </View>
      }
      {...row}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
