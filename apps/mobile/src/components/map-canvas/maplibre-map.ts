import type { Language } from '@petcare/domain/language';
import { baseStyle } from '@petcare/domain/map/base-style';
import type { FeatureCollection } from 'geojson';
import {
  AttributionControl,
  type GeoJSONSource,
  MapLibreMap,
  setWorkerUrl,
  type StyleSpecification,
} from 'maplibre-gl';

import { FONT } from '@/design/typography';

import { toCoordinates } from './map-features';
import { guideLayers, markerLayers } from './map-layers';
import type { MapSurfaceProps } from './map-surface-props';
import { ART_POINTS, ART_SCALE, markerArt, type Scheme } from './marker-art';
import { MAX_ZOOM, MIN_ZOOM, type Viewport } from './viewport';

// metro.config.js puts the worker there, so that a policy of 'self' allows it.
setWorkerUrl('/maplibre-gl-worker.mjs');

const STYLE_URL = process.env.EXPO_PUBLIC_MAP_STYLE_URL;
const MAPBOX_TOKEN = STYLE_URL ? undefined : process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

export interface BrowserMap {
  library: MapLibreMap;
  restyle: (scheme: Scheme, language: Language, label: string) => void;
  draw: (source: 'markers' | 'guides', features: FeatureCollection) => void;
  moveTo: (viewport: Viewport, moveMs: number) => void;
}

function drawMarkersOnDemand(map: MapLibreMap): void {
  const art = markerArt();
  // Enough for the selected pin, which is drawn larger.
  const density = Math.max(2, Math.ceil(devicePixelRatio));
  map.setMissingStyleImageResolver(async (name) => {
    const svg = art.get(name);
    if (!svg) return;
    const image = new Image(ART_POINTS * density, ART_POINTS * density);
    image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
    await image.decode();
    if (map.style && !map.hasImage(name)) map.addImage(name, image, { pixelRatio: density / ART_SCALE });
  });
}

function reportGestures(map: MapLibreMap, latest: () => MapSurfaceProps): void {
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('click', ({ lngLat: { lat, lng } }) => latest().onPress({ lat, lng }));
  // Only a move that the user makes carries an input event.
  let touched = false;
  map.on('move', ({ originalEvent }) => (touched = originalEvent !== undefined));
  map.on('moveend', () => {
    if (!touched) return;
    touched = false;
    const { lat, lng } = map.getCenter();
    latest().onUserMove({ center: { lat, lng }, zoom: map.getZoom() });
  });
}

/** Throws a `GPUInitializationError` in a browser without WebGL 2. */
export function openMap(container: HTMLElement, latest: () => MapSurfaceProps): BrowserMap {
  const { target } = latest();
  const map = new MapLibreMap({
    container,
    center: toCoordinates(target.center),
    zoom: target.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    dragRotate: false,
    touchPitch: false,
    boxZoom: false,
    renderWorldCopies: false,
    attributionControl: false,
    fadeDuration: 0,
    validateStyle: false,
  });
  map.addControl(new AttributionControl({ compact: false }), 'bottom-left');
  drawMarkersOnDemand(map);
  reportGestures(map, latest);

  const draw: BrowserMap['draw'] = (source, features) =>
    void map.getSource<GeoJSONSource>(source)?.setData(features);
  // Whatever arrived while a style was loading found no source to go to.
  map.on('style.load', () =>
    (['markers', 'guides'] as const).forEach((source) => draw(source, latest()[source])),
  );

  function withPins(base: StyleSpecification, scheme: Scheme): StyleSpecification {
    const { markers, guides } = latest();
    // A glyph server's fonts cannot stack Thai marks. Without one, the browser draws the text.
    const { glyphs: _, ...style } = base;
    return {
      ...style,
      sources: {
        ...base.sources,
        guides: { type: 'geojson', data: guides },
        markers: { type: 'geojson', data: markers },
      },
      layers: [
        ...base.layers,
        ...guideLayers(scheme, [FONT.semibold]),
        ...markerLayers(scheme, [FONT.semibold]),
      ],
    };
  }

  return {
    library: map,
    draw,
    restyle(scheme, language, label) {
      map.getCanvas().setAttribute('aria-label', label);
      map.setStyle(
        withPins(baseStyle({ scheme, language, font: FONT.regular, mapboxToken: MAPBOX_TOKEN }), scheme),
      );
      // The schematic map stays until the operator's style arrives, and for good if it never does.
      if (STYLE_URL) {
        void map.once('idle', () =>
          map.setStyle(STYLE_URL, { transformStyle: (_, loaded) => withPins(loaded, scheme) }),
        );
      }
    },
    moveTo: ({ center, zoom }, duration) =>
      void map.easeTo({ center: toCoordinates(center), zoom, duration }),
  };
}
