import 'maplibre-gl/dist/maplibre-gl.css';

import { Box, useTheme } from '@mui/material';
import { BANGKOK, type Position } from '@petcare/domain/geo/position';
import { baseStyle } from '@petcare/domain/map/base-style';
import { PALETTES } from '@petcare/mobile/src/design/colors';
import { MapLibreMap, Marker, NavigationControl, ScaleControl, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

import { FONT_NAME } from '../design/themes';

setWorkerUrl(workerUrl);

const ZOOM = { country: 4.2, place: 11.5 };

export interface PinMapProps {
  position: Position | undefined;
  onPlace: (position: Position) => void;
}

export default function MaplibreCanvas({ position, onPlace }: PinMapProps): ReactElement {
  const scheme = useTheme().palette.mode;
  const container = useRef<HTMLDivElement>(null);
  const drawn = useRef<{ map: MapLibreMap; pin: Marker }>(undefined);
  const place = useEffectEvent(onPlace);
  const openMap = useEffectEvent(
    () =>
      new MapLibreMap({
        container: container.current!,
        style: baseStyle({ scheme, language: 'th', font: FONT_NAME }),
        center: position ?? BANGKOK,
        zoom: position ? ZOOM.place : ZOOM.country,
        dragRotate: false,
        renderWorldCopies: false,
        // The wheel scrolls the form, unless Ctrl is held.
        cooperativeGestures: true,
      }),
  );

  useEffect(() => {
    const map = openMap();
    const pin = new Marker({ color: PALETTES[scheme].action, draggable: true });
    map.addControl(new NavigationControl({ showCompass: false })).addControl(new ScaleControl());
    map.on('click', ({ lngLat, originalEvent }) => originalEvent.target === map.getCanvas() && place(lngLat));
    pin.on('dragend', () => place(pin.getLngLat()));
    drawn.current = { map, pin };
    return () => map.remove();
  }, [scheme]);

  const { lat, lng } = position ?? {};
  useEffect(() => {
    if (!drawn.current) return;
    const { map, pin } = drawn.current;
    if (lat === undefined || lng === undefined) return void pin.remove();
    pin.setLngLat([lng, lat]).addTo(map);
    if (!map.getBounds().contains([lng, lat]) || map.getZoom() < ZOOM.place)
      map.jumpTo({ center: [lng, lat], zoom: Math.max(map.getZoom(), ZOOM.place) });
  }, [lat, lng, scheme]);

  return <Box ref={container} height="100%" color={PALETTES.light.text} />;
}
