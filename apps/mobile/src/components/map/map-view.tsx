import type { Pin } from '@petcare/domain/directory/pin';
import { statusAt } from '@petcare/domain/hours/status';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapCanvas } from '@/components/map-canvas/map-canvas';
import type { MapCanvasProps, MapPin } from '@/components/map-canvas/map-canvas-props';
import type { MapSearch } from '@/hooks/use-map-search';
import { leadCategory } from '@/i18n/place-words';
import { useWhereabouts } from '@/stores/whereabouts-store';

interface Props extends Omit<MapCanvasProps, 'pins' | 'selectedId' | 'origin' | 'radiusKm' | 'userPosition'> {
  search: MapSearch;
  selected: Pin | undefined;
  /** The list lies over it. It stays mounted, so that going back finds it as it was. */
  covered: boolean;
}

export function MapView({ search, selected, covered, ...canvas }: Props): ReactElement {
  const { link, origin, clock, countrywide, results } = search;
  const userPosition = useWhereabouts(({ state, position }) => (state === 'found' ? position : undefined));
  // A place opened from a link, or one that has closed under its card, is not among the results.
  const isListed = !selected || results.pins.some(({ id }) => id === selected.id);
  const pins = (isListed ? results.pins : [...results.pins, selected]).map((pin): MapPin => ({
    id: pin.id,
    lat: pin.lat,
    lng: pin.lng,
    category: leadCategory(pin, link.categories),
    state: statusAt(pin.timetable, clock.at, clock.holidayOn).state,
  }));
  // `inert` also takes the browser map's own controls out of the tab order.
  const hidden = covered && { 'aria-hidden': true, inert: true };
  return (
    <View style={StyleSheet.absoluteFill} {...hidden}>
      <MapCanvas
        pins={pins}
        selectedId={selected?.id}
        origin={origin.position}
        radiusKm={countrywide ? undefined : link.radiusKm}
        userPosition={userPosition}
        {...canvas}
      />
    </View>
  );
}
