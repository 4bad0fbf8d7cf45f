import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/controls/card';
import { SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';

import { PlaceFacts, type PlaceFactsProps } from './place-facts';

interface Props extends PlaceFactsProps {
  selected?: boolean;
  onPress: () => unknown;
}

export function PlaceRow({ selected, onPress, ...facts }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Card
      testID={selected ? 'selected-place-row' : 'place-row'}
      onPress={onPress}
      style={[
        styles.row,
        selected && { borderColor: palette.brand, boxShadow: `0 0 0 1px ${palette.brand}` },
      ]}
    >
      <PlaceFacts {...facts} />
    </Card>
  );
}

const styles = StyleSheet.create({ row: { padding: SPACE.md } });
