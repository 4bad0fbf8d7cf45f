import { metresBetween, type Position } from '@petcare/domain/geo/position';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/controls/badge';
import { Chip } from '@/components/controls/chip';
import { IconButton } from '@/components/controls/icon-button';

import { SHADOW, SPACE } from '@/design/metrics';
import type { MapSearch } from '@/hooks/use-map-search';
import { showToast } from '@/stores/toast-store';
import { locateUser } from '@/stores/whereabouts-store';

// A zoom or a nudge leaves the results as good as they were.
const NEW_AREA_SHARE_OF_RADIUS = 0.05;

/** Goes back to the user, and asks for their location if it is off. */
export function RecentreButton({
  search,
  onPress,
}: {
  search: MapSearch;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();

  async function recentre(): Promise<void> {
    onPress();
    const outcome = await locateUser('again');
    if (outcome === 'denied') {
      const settings = { label: t('common.openSettings'), onPress: openSettings };
      showToast(t('map.allowLocation'), Platform.OS === 'web' ? undefined : settings);
    } else if (outcome !== 'found') showToast(t(`places.locating.${outcome}`));
  }

  return (
    <IconButton
      look="floating"
      icon={search.origin.locating === 'denied' ? 'locationOff' : 'locate'}
      label={t('map.recentre')}
      onPress={() => void recentre()}
    />
  );
}

interface Props {
  search: MapSearch;
  pannedTo: Position | undefined;
  onSearchHere: (centre: Position) => void;
  onRecentre: () => void;
}

/** What floats over the open part of the map. Touches between the controls reach the map. */
export function MapOverlay({ search, pannedTo, onSearchHere, onRecentre }: Props): ReactElement {
  const { link, origin, results } = search;
  const { t } = useTranslation();
  const isElsewhere =
    pannedTo && metresBetween(pannedTo, origin.position) > link.radiusKm * 1000 * NEW_AREA_SHARE_OF_RADIUS;
  return (
    <View style={styles.overlay}>
      <View style={styles.top}>
        {!link.place && results.pins.some((pin) => pin.sample) && (
          <View style={[styles.centred, styles.label]}>
            <Badge tone="warning" icon="info" label={t('map.samples')} />
          </View>
        )}
        {isElsewhere && (
          <Chip
            role="button"
            icon="search"
            label={t('map.searchHere')}
            onPress={() => onSearchHere(pannedTo)}
            style={[styles.centred, styles.raised]}
          />
        )}
      </View>
      <View style={styles.corner}>
        <RecentreButton search={search} onPress={onRecentre} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, paddingHorizontal: SPACE.md, overflow: 'hidden', pointerEvents: 'box-none' },
  top: { gap: SPACE.sm, pointerEvents: 'box-none' },
  centred: { alignSelf: 'center', maxWidth: '100%' },
  label: { pointerEvents: 'none' },
  raised: { boxShadow: SHADOW.raised },
  // Clears the map's own credit.
  corner: { position: 'absolute', right: SPACE.md, bottom: SPACE.xxl },
});
