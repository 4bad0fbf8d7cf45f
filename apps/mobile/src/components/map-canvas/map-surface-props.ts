import type { Position } from '@petcare/domain/geo/position';
import type { FeatureCollection } from 'geojson';

import type { MapPadding, NoMapReason } from './map-canvas-props';
import type { Viewport } from './viewport';

/** What a map library is asked to do: draw, move, and report. Every decision is made in `MapCanvas`. */
export interface MapSurfaceProps {
  markers: FeatureCollection;
  guides: FeatureCollection;
  /** The camera goes here whenever this is a new object. */
  target: Viewport;
  moveMs: number;
  padding: MapPadding;
  onPress: (position: Position) => void;
  /** A gesture has come to rest. */
  onUserMove: (viewport: Viewport) => void;
  onUnavailable: (reason: NoMapReason) => void;
}
