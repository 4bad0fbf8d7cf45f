import { readMapLink, writeMapLink } from '@petcare/domain/directory/map-link';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/button';
import { Chip } from '@/components/controls/chip';
import { ConnectionNotice } from '@/components/places/connection-notice';
import { RADIUS, SHADOW, SPACE } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';
import type { ChangeMapLink } from '@/hooks/use-map-link';
import type { MapSearch } from '@/hooks/use-map-search';
import { describeMoment } from '@/i18n/describe-status';
import { useLanguage } from '@/i18n/i18n';

interface Props {
  search: MapSearch;
  /** Without a map there is only the list, and nothing to switch to. */
  hasMap: boolean;
  onChange: ChangeMapLink;
  onHeight: (height: number) => void;
  children: ReactNode;
}

/** The panel under the thumb. Its three actions never move, whatever shows above them. */
export function MapDock({ search, hasMap, onChange, onHeight, children }: Props): ReactElement {
  const { link, clock, results } = search;
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  return (
    <View
      onLayout={({ nativeEvent }) => onHeight(Math.round(nativeEvent.layout.height))}
      style={[styles.dock, { backgroundColor: palette.card, borderColor: palette.border }]}
    >
      {!!children && (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <ConnectionNotice renewal={results} shown={results.pins} style={styles.notice} />
          {children}
        </ScrollView>
      )}
      <View style={styles.actions}>
        <Chip
          tone="success"
          icon="clock"
          label={
            clock.at === clock.now
              ? t('map.openNow')
              : t('places.status.openThen', { when: describeMoment(language, clock.at, clock.now) })
          }
          selected={!!link.open}
          onPress={() => onChange({ open: link.open ? undefined : 'now' })}
          style={styles.action}
        />
        {hasMap && (
          <Chip
            role="button"
            icon={link.list ? 'map' : 'list'}
            label={t(link.list ? 'map.showMap' : 'map.showList')}
            onPress={() => onChange({ list: !link.list, place: link.place })}
            style={styles.action}
          />
        )}
        <Button
          look="destructive"
          icon="emergency"
          label={t('map.emergency.action')}
          accessibilityHint={t('map.emergency.hint')}
          onPress={() =>
            router.navigate({
              pathname: '/emergency',
              params: writeMapLink({ ...readMapLink(), around: link.around }),
            })
          }
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    zIndex: 1,
    flexShrink: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    boxShadow: SHADOW.raised,
  },
  content: { paddingHorizontal: SPACE.lg },
  notice: { marginTop: SPACE.md, marginHorizontal: -SPACE.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.md,
  },
  action: { flexGrow: 1, gap: SPACE.xs, paddingHorizontal: SPACE.sm, borderRadius: RADIUS.pill },
});
