import { EARTH_RADIUS_M, type Position, RADIANS_PER_DEGREE } from '@petcare/domain/geo/position';

/**
 * A position on a sphere of radius 1. The "gap" between two is the square of the straight line through the
 * sphere, which orders places as great-circle distance does and needs no trigonometry.
 */
export type Point = [x: number, y: number, z: number];

export function pointOf({ lat, lng }: Position): Point {
  const [north, east] = [lat * RADIANS_PER_DEGREE, lng * RADIANS_PER_DEGREE];
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
}

export const gapOfMetres = (metres: number): number =>
  metres === Infinity ? Infinity : (2 * Math.sin(metres / EARTH_RADIUS_M / 2)) ** 2;

export const metresOfGap = (gap: number): number =>
  2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(gap) / 2));
