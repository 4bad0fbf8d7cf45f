import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/controls/icon';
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
      <View>
        <Tappable onPress={() => openPlace(facts.pin.id)} style={styles.facts}>
          <PlaceFacts {...facts} />
          <View style={styles.chevron}>
            <Icon name="chevronRight" size={24} color="textSecondary" />
          </View>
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
  facts: { paddingRight: SPACE.xxl },
  chevron: { position: 'absolute', right: 0, bottom: 0 },
  close: { position: 'absolute', top: -SPACE.md, right: -SPACE.md },
});
