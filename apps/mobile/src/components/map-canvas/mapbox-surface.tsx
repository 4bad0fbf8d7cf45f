import {
  Camera,
  CircleLayer,
  FillLayer,
  Images,
  LineLayer,
  type MapState,
  MapView,
  ShapeSource,
  StyleURL,
  SymbolLayer,
} from '@rnmapbox/maps';
import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/design/metrics';
import { useScheme } from '@/design/use-palette';

import { toCoordinates } from './map-features';
import { guideLayers, type MapLayer, markerLayers } from './map-layers';
import type { MapSurfaceProps } from './map-surface-props';
import { MARKER_FILES } from './marker-files.generated';
import { MAX_ZOOM, MIN_ZOOM, type Viewport } from './viewport';

// Fonts that Mapbox's own styles serve.
const FONTS = ['DIN Pro Bold', 'Arial Unicode MS Bold'];
// Mapbox's idle event waits for tiles, which is too long on a weak signal.
const REST_MS = 150;
const LOGO_WIDTH = 92;

const LAYER_COMPONENTS = { circle: CircleLayer, fill: FillLayer, line: LineLayer, symbol: SymbolLayer };

/** The wrapper takes a layer's layout and paint as one camel-cased style. */
function toElement({ id, type, filter, layout, paint }: MapLayer): ReactElement {
  const Layer = LAYER_COMPONENTS[type] as ComponentType<{ id: string; filter: unknown; style: object }>;
  const style = Object.entries({ ...layout, ...paint }).map(([name, value]) => [
    name.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase()),
    value,
  ]);
  return <Layer key={id} id={id} filter={filter} style={Object.fromEntries(style)} />;
}

const toStop = ({ center, zoom }: Viewport): { centerCoordinate: number[]; zoomLevel: number } => ({
  centerCoordinate: toCoordinates(center),
  zoomLevel: zoom,
});

export function MapboxSurface(props: MapSurfaceProps): ReactElement {
  const { markers, guides, target, moveMs, padding, onPress, onUserMove, onUnavailable } = props;
  const { t } = useTranslation();
  const scheme = useScheme();
  const camera = useRef<Camera>(null);
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [firstStop] = useState(() => toStop(target));
  const [loaded, setLoaded] = useState(false);
  const layers = useMemo(
    () => ({
      guides: guideLayers(scheme, FONTS).map(toElement),
      markers: markerLayers(scheme, FONTS).map(toElement),
    }),
    [scheme],
  );

  const moveTo = useEffectEvent((viewport: Viewport) => {
    const animationMode = moveMs > 0 ? 'easeTo' : 'none';
    camera.current?.setCamera({ ...toStop(viewport), animationMode, animationDuration: moveMs });
  });
  useEffect(() => {
    if (loaded) moveTo(target);
    return () => {
      clearTimeout(resting.current);
      resting.current = undefined;
    };
  }, [target, loaded]);

  function followGesture({ gestures, properties: { center, zoom } }: MapState): void {
    // A fling goes on after the finger has lifted.
    if (!gestures.isGestureActive && resting.current === undefined) return;
    clearTimeout(resting.current);
    resting.current = setTimeout(() => {
      resting.current = undefined;
      onUserMove({ center: { lng: center[0]!, lat: center[1]! }, zoom });
    }, REST_MS);
  }

  const corner = { bottom: padding.bottom + SPACE.sm, left: padding.left + SPACE.sm };
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      accessibilityLabel={t('mapCanvas.label')}
      styleURL={String(scheme === 'dark' ? StyleURL.Dark : StyleURL.Street)}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={corner}
      attributionPosition={{ ...corner, left: corner.left + LOGO_WIDTH }}
      onPress={({ geometry: { coordinates } }) => onPress({ lng: coordinates[0]!, lat: coordinates[1]! })}
      onCameraChanged={followGesture}
      onDidFinishLoadingStyle={() => setLoaded(true)}
      // Later errors are single tiles, and the pins still show without them.
      onMapLoadingError={() => loaded || onUnavailable('load-failed')}
    >
      <Camera ref={camera} defaultSettings={firstStop} minZoomLevel={MIN_ZOOM} maxZoomLevel={MAX_ZOOM} />
      <Images images={MARKER_FILES} />
      <ShapeSource id="guides" shape={guides}>
        {layers.guides}
      </ShapeSource>
      <ShapeSource id="markers" shape={markers}>
        {layers.markers}
      </ShapeSource>
    </MapView>
  );
}
