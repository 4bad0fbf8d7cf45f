import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/controls/icon-button';
import { Tappable } from '@/components/controls/tappable';
import { openPlace } from '@/components/places/open-place';
import { PlaceActions } from '@/components/places/place-actions';
import { PlaceFacts, type PlaceFactsProps } from '@/components/places/place-facts';
import { SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';

/** The selected pin's card. It leads to the place's page. */
export function PlaceCard({ onClose, ...facts }: PlaceFactsProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View testID="place-card" aria-live="polite" style={[styles.card, { borderColor: palette.border }]}>
      <View style={styles.row}>
        <Tappable onPress={() => openPlace(facts.pin.id)} style={styles.facts}>
          <PlaceFacts {...facts} />
        </Tappable>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('map.closeCard')}
          onPress={onClose}
          style={styles.close}
        />
      </View>
      <PlaceActions pin={facts.pin} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.md,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  facts: { flex: 1 },
  close: { marginTop: -SPACE.md, marginRight: -SPACE.md },
});
