import { metresBetween } from '@petcare/domain/geo/position';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sheet } from '@/components/controls/sheet';
import type { NoMapReason } from '@/components/map-canvas/map-canvas-props';
import { MapDock } from '@/components/map/map-dock';
import { MapOverlay, RecentreButton } from '@/components/map/map-overlay';
import { MapView } from '@/components/map/map-view';
import { PlaceCard } from '@/components/map/place-card';
import { ResultList } from '@/components/map/result-list';
import { SearchBar } from '@/components/map/search-bar';
import { SearchSummary } from '@/components/map/search-summary';
import { useMapCamera } from '@/components/map/use-map-camera';
import { PlaceRow } from '@/components/places/place-row';
import { CONTENT_COLUMN } from '@/design/metrics';
import { usePalette } from '@/design/use-palette';
import { type ChangeMapLink, useMapLink } from '@/hooks/use-map-link';
import { useMapSearch } from '@/hooks/use-map-search';
import { useLocating } from '@/hooks/use-origin';
import { usePlace } from '@/hooks/use-place';

// The search box and chips, and the dock until it has been measured.
const CONTROLS_HEIGHT = { top: 122, bottom: 130 };

export default function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useLocating('once');
  const [link, changeLink] = useMapLink();
  const search = useMapSearch(link);
  const { origin, clock, results } = search;

  const [noMap, setNoMap] = useState<NoMapReason>();
  const [suggesting, setSuggesting] = useState(false);
  const [idsAtSpot, setIdsAtSpot] = useState<string[]>([]);
  const [dockHeight, setDockHeight] = useState(CONTROLS_HEIGHT.bottom);

  const pin = usePlace(link.place, clock.now).place?.pin;
  const selected = pin && { ...pin, distanceM: metresBetween(origin.position, pin) };
  const { camera, pannedTo, onPan, reframe } = useMapCamera(search, pin);
  const listShown = link.list || !!noMap;
  const pinsAtSpot = results.pins.filter(({ id }) => idsAtSpot.includes(id));

  // Any change of search lets go of the selected place, unless it names one.
  const change: ChangeMapLink = (changed) => changeLink({ place: undefined, ...changed });

  function leaveSearchBox(): void {
    Keyboard.dismiss();
    setSuggesting(false);
  }

  function select(id: string | undefined): void {
    leaveSearchBox();
    setIdsAtSpot([]);
    change({ place: id });
  }

  function recentre(): void {
    change({ around: undefined });
    reframe();
  }

  return (
    <View style={styles.fill}>
      {!noMap && (
        <MapView
          search={search}
          selected={pin}
          covered={listShown}
          camera={camera}
          padding={{ top: insets.top + CONTROLS_HEIGHT.top, right: 0, bottom: dockHeight, left: 0 }}
          onPressPins={(ids) => (ids.length > 1 ? setIdsAtSpot(ids) : select(ids[0]))}
          onPressMap={() => select(undefined)}
          onPan={(centre) => {
            leaveSearchBox();
            onPan(centre);
          }}
          onUnavailable={setNoMap}
        />
      )}
      <View style={listShown ? [styles.fill, { backgroundColor: palette.page }] : styles.overMap}>
        <View style={[styles.column, { paddingTop: insets.top }]}>
          <SearchBar
            search={search}
            listShown={listShown}
            suggesting={suggesting}
            onSuggesting={setSuggesting}
            onChange={change}
          />
          <View style={styles.body}>
            <MapDock search={search} hasMap={!noMap} onChange={change} onHeight={setDockHeight}>
              {!listShown &&
                (selected ? (
                  <PlaceCard
                    pin={selected}
                    clock={clock}
                    asked={link.categories}
                    onClose={() => select(undefined)}
                  />
                ) : (
                  <SearchSummary search={search} onChange={change} />
                ))}
            </MapDock>
            {listShown ? (
              <View style={styles.fill}>
                <ResultList
                  search={search}
                  noMap={noMap}
                  onChange={change}
                  trailing={origin.kind !== 'user' && <RecentreButton search={search} onPress={recentre} />}
                />
              </View>
            ) : (
              <MapOverlay
                search={search}
                pannedTo={pannedTo}
                onSearchHere={(around) => change({ around })}
                onRecentre={recentre}
              />
            )}
          </View>
        </View>
      </View>
      {pinsAtSpot.length > 0 && (
        <Sheet title={t('map.atOneSpot', { total: pinsAtSpot.length })} onClose={() => setIdsAtSpot([])}>
          {pinsAtSpot.map((one) => (
            <PlaceRow
              key={one.id}
              pin={one}
              clock={clock}
              asked={link.categories}
              onPress={() => select(one.id)}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overMap: { flex: 1, pointerEvents: 'box-none' },
  column: { ...CONTENT_COLUMN, flex: 1, pointerEvents: 'box-none' },
  // The dock comes first for a keyboard or screen reader, so that Emergency is not behind 200 rows.
  body: { flex: 1, flexDirection: 'column-reverse', pointerEvents: 'box-none' },
});
