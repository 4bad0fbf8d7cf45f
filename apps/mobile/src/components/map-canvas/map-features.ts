import { RADII_KM } from '@petcare/domain/directory/query';
import type { Position } from '@petcare/domain/geo/position';
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

import { markerImage, type Scheme } from './marker-art';
import type { Marker } from './markers';
import { circleAround } from './viewport';

const RINGS_KM = [1, ...RADII_KM];
const RING_CORNERS = 120;
// A ring of 1 km is about 50 points in radius at this zoom. Smaller ones are clutter.
const KM_RING_ZOOM = 12;

export const toCoordinates = ({ lat, lng }: Position): [number, number] => [lng, lat];

const point = (position: Position, properties: GeoJsonProperties): Feature => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Point', coordinates: toCoordinates(position) },
});

export function markerFeatures(markers: readonly Marker[], scheme: Scheme): FeatureCollection {
  const features = markers.map(({ pins, selected }, index) => {
    const [{ id, state, category }] = pins;
    const image = markerImage(scheme, pins.length > 1 ? 'cluster' : category, state);
    return point(pins[0], { id, state, image, selected, count: pins.length, order: -index });
  });
  return { type: 'FeatureCollection', features };
}

/** The distance rings, what they are measured from, and the user. */
export function guideFeatures(
  { origin, radiusKm, userPosition }: { origin: Position; radiusKm?: number; userPosition?: Position },
  describeKm: (km: number) => string,
): FeatureCollection {
  const rings = RINGS_KM.filter((km) => km <= (radiusKm ?? Infinity)).flatMap((km): Feature[] => {
    const corners = circleAround(origin, km, RING_CORNERS);
    const shared = { outer: km === radiusKm, minZoom: Math.floor(KM_RING_ZOOM - Math.log2(km)) };
    return [
      {
        type: 'Feature',
        properties: { ...shared, kind: 'ring' },
        geometry: { type: 'Polygon', coordinates: [[...corners, corners[0]!].map(toCoordinates)] },
      },
      // North and south, since a pin may cover one of them.
      ...circleAround(origin, km, 2).map((end) =>
        point(end, { ...shared, kind: 'distance', label: describeKm(km) }),
      ),
    ];
  });
  const user = userPosition ? [point(userPosition, { kind: 'user' })] : [];
  return { type: 'FeatureCollection', features: [...rings, point(origin, { kind: 'origin' }), ...user] };
}
