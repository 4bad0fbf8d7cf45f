export interface Position {
  lat: number;
  lng: number;
}

export const BANGKOK: Position = { lat: 13.7563, lng: 100.5018 };

export const THAILAND_BOUNDS = { south: 5.5, north: 20.5, west: 97.3, east: 105.7 } as const;

export const EARTH_RADIUS_M = 6_371_008.8;

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance in metres. */
export function metresBetween(from: Position, to: Position): number {
  const halfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(halfLat ** 2 + cosines * halfLng ** 2)));
}
