import type { Position } from '@petcare/domain/geo/position';

import { MIN_TOUCH } from '@/design/metrics';

import type { MapPin } from './map-canvas-props';
import { SELECTED_LIFT } from './marker-art';
import { MAX_ZOOM, type Point, pointsApart, project } from './viewport';

/** Pins join only when they would mostly cover each other, so that close views show real pins. */
export const CLUSTER_POINTS = 32;

const PROMINENCE = { open: 0, unknown: 1, closed: 2 };

/** A pin or a cluster. It stands where its first pin does, which is an open one if any is. */
export interface Marker {
  pins: [MapPin, ...MapPin[]];
  selected: boolean;
}

// Done here instead of by the map libraries: they cluster differently, and tell a cluster's members only later.
function cluster(pins: readonly MapPin[], zoom: number): Marker[] {
  const placed: { at: Point; marker: Marker }[] = [];
  for (const pin of [...pins].sort((a, b) => PROMINENCE[a.state] - PROMINENCE[b.state])) {
    const at = project(pin, zoom);
    const host = placed.find((other) => pointsApart(other.at, at) < CLUSTER_POINTS);
    if (host) host.marker.pins.push(pin);
    else placed.push({ at, marker: { pins: [pin], selected: false } });
  }
  return placed.map(({ marker }) => marker);
}

/** Topmost first: the selected pin, which never joins a cluster, then the open ones. */
export function layOutMarkers(
  pins: readonly MapPin[],
  selectedId: string | undefined,
  zoom: number,
): Marker[] {
  const selected = pins.find(({ id }) => id === selectedId);
  const others = cluster(
    pins.filter((pin) => pin !== selected),
    zoom,
  );
  return selected ? [{ pins: [selected], selected: true }, ...others] : others;
}

/** The marker nearest to a press, within a thumb's reach. */
export function markerAt(markers: readonly Marker[], press: Position, zoom: number): Marker | undefined {
  const pressed = project(press, zoom);
  let nearest: Marker | undefined;
  let reach = MIN_TOUCH / 2;
  for (const marker of markers) {
    const { x, y } = project(marker.pins[0], zoom);
    const apart = pointsApart(pressed, { x, y: marker.selected ? y - SELECTED_LIFT : y });
    if (apart < reach) [nearest, reach] = [marker, apart];
  }
  return nearest;
}

/** The pins that no zoom can tell apart from this one, itself included. */
export function pinsAtSpot(pins: readonly MapPin[], spot: Position): MapPin[] {
  const at = project(spot, MAX_ZOOM);
  return pins.filter((pin) => pointsApart(project(pin, MAX_ZOOM), at) < CLUSTER_POINTS);
}
