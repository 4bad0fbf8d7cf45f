import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/design/icon-symbols';
import { MIN_TOUCH, SPACE } from '@/design/metrics';

import { Icon, IconDisc } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

export interface RowWords {
  label: string;
  detail?: string;
  icon?: IconName;
}

interface Props extends RowWords {
  /** A row that can be pressed ends in a chevron, unless this replaces it. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  role?: 'button' | 'link' | 'switch' | 'checkbox' | 'radio';
  'aria-checked'?: boolean;
  disabled?: boolean;
}

/** One line of a card or a sheet. */
export function ListRow({ label, detail, icon, trailing, onPress, ...rest }: Props): ReactElement {
  const content = (
    <>
      {icon && <IconDisc name={icon} size={40} />}
      <View style={styles.words}>
        <Text variant="bodyStrong">{label}</Text>
        {!!detail && <Text variant="secondary">{detail}</Text>}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevronRight" color="textSecondary" /> : trailing}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row} {...rest}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: MIN_TOUCH },
  words: { flex: 1 },
});
