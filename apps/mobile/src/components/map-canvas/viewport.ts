import { EARTH_RADIUS_M, type Position, RADIANS_PER_DEGREE } from '@petcare/domain/geo/position';

import type { CameraRequest, MapPadding } from './map-canvas-props';

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 17;

const STREET_ZOOM = 15;
// Both map libraries draw the world 512 points wide at zoom 0.
const WORLD_POINTS = 512;
/** Keeps a whole pin clear of an edge. */
const EDGE_ROOM = 24;
/** Overlays may cover a small screen entirely, and the camera still needs somewhere to aim. */
const MIN_CLEAR_POINTS = 80;

/** What the whole map shows, the parts under overlays included. */
export interface Viewport {
  center: Position;
  zoom: number;
}

export interface Frame extends MapPadding {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Web Mercator, in screen points from the world's centre. */
export function project({ lat, lng }: Position, zoom: number): Point {
  const scale = (WORLD_POINTS * 2 ** zoom) / (2 * Math.PI);
  return { x: lng * RADIANS_PER_DEGREE * scale, y: -Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) * scale };
}

function unproject({ x, y }: Point, zoom: number): Position {
  const scale = (WORLD_POINTS * 2 ** zoom) / (2 * Math.PI);
  return { lat: Math.atan(Math.sinh(-y / scale)) / RADIANS_PER_DEGREE, lng: x / scale / RADIANS_PER_DEGREE };
}

export const pointsApart = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** Evenly spaced positions on a circle, clockwise from north. */
export function circleAround(center: Position, radiusKm: number, corners: number): Position[] {
  const degrees = (radiusKm * 1000) / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  return Array.from({ length: corners }, (_, corner) => {
    const bearing = (2 * Math.PI * corner) / corners;
    return {
      lat: center.lat + degrees * Math.cos(bearing),
      lng: center.lng + (degrees * Math.sin(bearing)) / Math.cos(center.lat * RADIANS_PER_DEGREE),
    };
  });
}

function clearSize({ width, height, top, right, bottom, left }: Frame): Point {
  const clear = (points: number): number => Math.max(MIN_CLEAR_POINTS, points - 2 * EDGE_ROOM);
  return { x: clear(width - left - right), y: clear(height - top - bottom) };
}

/** Goes from the whole map's centre to the centre of its uncovered part (1), or back (-1). */
function shift(position: Position, zoom: number, frame: Frame, direction: 1 | -1): Position {
  const { x, y } = project(position, zoom);
  return unproject(
    {
      x: x + (direction * (frame.left - frame.right)) / 2,
      y: y + (direction * (frame.top - frame.bottom)) / 2,
    },
    zoom,
  );
}

export const clearCenter = ({ center, zoom }: Viewport, frame: Frame): Position =>
  shift(center, zoom, frame, 1);

const centerOn = (position: Position, zoom: number, frame: Frame): Viewport => ({
  center: shift(position, zoom, frame, -1),
  zoom,
});

export function fitViewport(positions: readonly Position[], frame: Frame, maxZoom = STREET_ZOOM): Viewport {
  const points = positions.map((position) => project(position, 0));
  const extent = (axis: keyof Point): { middle: number; zoom: number } => {
    const values = points.map((point) => point[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return { middle: (low + high) / 2, zoom: Math.log2(clearSize(frame)[axis] / (high - low)) };
  };
  const [across, down] = [extent('x'), extent('y')];
  const zoom = Math.max(MIN_ZOOM, Math.min(across.zoom, down.zoom, maxZoom));
  return centerOn(unproject({ x: across.middle, y: down.middle }, 0), zoom, frame);
}

export function viewportFor(request: CameraRequest, frame: Frame, current: Viewport): Viewport {
  if ('center' in request) return fitViewport(circleAround(request.center, request.radiusKm, 4), frame);
  if ('fit' in request) return request.fit.length > 0 ? fitViewport(request.fit, frame) : current;

  const point = project(request.reveal, current.zoom);
  const middle = project(clearCenter(current, frame), current.zoom);
  const room = clearSize(frame);
  const inSight = Math.abs(point.x - middle.x) <= room.x / 2 && Math.abs(point.y - middle.y) <= room.y / 2;
  return inSight ? current : centerOn(request.reveal, current.zoom, frame);
}
