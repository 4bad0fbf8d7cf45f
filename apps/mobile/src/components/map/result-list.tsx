import type { NearbyPin } from '@petcare/domain/directory/pin';
import { MAX_PINS } from '@petcare/domain/directory/query';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/controls/notice';
import { LoadingPanel, StatePanel } from '@/components/controls/state-panel';
import { Text } from '@/components/controls/text';
import { ReportMissingLink } from '@/components/corrections/report-links';
import type { NoMapReason } from '@/components/map-canvas/map-canvas-props';
import { ConnectionNotice } from '@/components/places/connection-notice';
import { openPlace } from '@/components/places/open-place';
import { PlaceRow } from '@/components/places/place-row';
import { SPACE } from '@/design/metrics';
import type { ChangeMapLink } from '@/hooks/use-map-link';
import type { MapSearch } from '@/hooks/use-map-search';

import { SearchSummary } from './search-summary';

type Row = NearbyPin | 'cut' | 'toCheck' | 'toCheckCut';

interface Props {
  search: MapSearch;
  noMap: NoMapReason | undefined;
  onChange: ChangeMapLink;
  /** Shown beside the summary. */
  trailing: ReactNode;
}

function NoResults({
  search: { link, results },
  onChange,
}: Pick<Props, 'search' | 'onChange'>): ReactElement {
  const { t } = useTranslation();
  if (results.phase === 'loading') return <LoadingPanel />;
  const isFiltered = !!link.q || !!link.giftId || !!link.open || link.categories.length > 0;
  const clear = {
    label: t('map.clearFilters'),
    onPress: () => onChange({ q: '', giftId: undefined, open: undefined, categories: [] }),
  };
  const isConfirmed = results.phase === 'fresh';
  return (
    <StatePanel
      icon={isConfirmed ? 'search' : 'offline'}
      title={t(isConfirmed ? 'places.noMatch' : 'map.summary.notLoaded')}
      message={t(isConfirmed ? 'map.emptyHint' : 'map.nothingSavedHint')}
      action={isFiltered ? clear : undefined}
    />
  );
}

/** Everything on the map by distance, then the places to call and check. */
export function ResultList({ search, noMap, onChange, trailing }: Props): ReactElement {
  const { link, clock, results, toCheck, toCheckCut } = search;
  const { t } = useTranslation();
  const rows: Row[] = [...results.pins];
  if (results.cut) rows.push('cut');
  if (toCheck.length > 0) rows.push('toCheck', ...toCheck);
  if (toCheckCut) rows.push('toCheckCut');
  const selectedIndex = results.pins.findIndex(({ id }) => id === link.place);

  function renderRow(row: Row): ReactElement {
    if (row === 'toCheck')
      return (
        <Text role="heading" aria-level={2} variant="subheading" style={styles.heading}>
          {t('places.callToCheck')}
        </Text>
      );
    if (typeof row === 'string') return <Notice title={t('map.cutNote', { total: MAX_PINS })} />;
    return (
      <PlaceRow
        pin={row}
        clock={clock}
        asked={link.categories}
        selected={row.id === link.place}
        onPress={() => {
          onChange({ place: row.id });
          openPlace(row.id);
        }}
      />
    );
  }

  return (
    <FlashList
      // Another search starts at the top.
      key={JSON.stringify({ ...link, place: undefined })}
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => (typeof row === 'string' ? row : 'place')}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      initialScrollIndex={selectedIndex > 0 ? selectedIndex : undefined}
      // A nearer place that has just loaded or opened must not appear above the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {noMap && <Notice icon="map" title={t(`map.noMap.${noMap}`)} />}
          <ConnectionNotice renewal={results} shown={results.pins} />
          <View style={styles.summary}>
            <View style={styles.fill}>
              <SearchSummary search={search} onChange={onChange} />
            </View>
            {trailing}
          </View>
        </View>
      }
      ListFooterComponent={<ReportMissingLink near={search.origin.position} />}
      ListEmptyComponent={<NoResults search={search} onChange={onChange} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.lg },
  header: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingLeft: SPACE.xs },
  fill: { flex: 1 },
  row: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  heading: { marginTop: SPACE.md, marginLeft: SPACE.xs },
});
