import type { Position } from '@petcare/domain/geo/position';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePalette, useScheme } from '@/design/use-palette';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

import type { MapCanvasProps } from './map-canvas-props';
import { guideFeatures, markerFeatures } from './map-features';
import { MapSurface } from './map-surface';
import { layOutMarkers, markerAt, pinsAtSpot } from './markers';
import { useCamera } from './use-camera';
import { clearCenter, fitViewport, MAX_ZOOM, type Viewport } from './viewport';

const CAMERA_MOVE_MS = 450;
/** A press on a cluster zooms at most this far, so that the user keeps their bearings. */
const MAX_ZOOM_STEP = 3;

/** Fills its parent. */
export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { pins, selectedId, origin, radiusKm, userPosition, padding } = props;
  const { t } = useTranslation();
  const scheme = useScheme();
  const { quiet } = usePalette();
  const reducedMotion = useReducedMotion();
  const window = useWindowDimensions();
  const [size, setSize] = useState({ width: window.width, height: window.height });
  const frame = { ...size, ...padding };
  const { target, viewport, takeOver } = useCamera(props.camera, frame, origin);
  const { zoom } = viewport;

  const markers = useMemo(() => layOutMarkers(pins, selectedId, zoom), [pins, selectedId, zoom]);
  const markerShapes = useMemo(() => markerFeatures(markers, scheme), [markers, scheme]);
  const guideShapes = useMemo(
    () => guideFeatures({ origin, radiusKm, userPosition }, (km) => t('mapCanvas.km', { km })),
    [origin, radiusKm, userPosition, t],
  );

  function press(position: Position): void {
    takeOver();
    const marker = markerAt(markers, position, zoom);
    if (!marker) return props.onPressMap();
    const spot = pinsAtSpot(pins, marker.pins[0]);
    if (marker.pins.every((pin) => spot.includes(pin))) return props.onPressPins(spot.map(({ id }) => id));
    const closer = fitViewport(marker.pins, frame, Math.min(MAX_ZOOM, zoom + MAX_ZOOM_STEP));
    takeOver({ target: closer, viewport: closer });
  }

  function settle(moved: Viewport): void {
    takeOver({ viewport: moved });
    props.onPan(clearCenter(moved, frame));
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: quiet }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A tab that is out of sight has no size.
        if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      <MapSurface
        markers={markerShapes}
        guides={guideShapes}
        target={target}
        moveMs={reducedMotion ? 0 : CAMERA_MOVE_MS}
        padding={padding}
        onPress={press}
        onUserMove={settle}
        onUnavailable={props.onUnavailable}
      />
    </View>
  );
}
