import type { Category } from '@petcare/domain/directory/provider';
import type { Position } from '@petcare/domain/geo/position';
import type { OpenState } from '@petcare/domain/hours/status';

export interface MapPin extends Position {
  id: string;
  category: Category;
  state: OpenState;
}

export type CameraRequest =
  /** Shows the whole circle. */
  | { center: Position; radiusKm: number }
  /** Shows every point, zooming no closer than street level. */
  | { fit: readonly Position[] }
  /** Keeps the zoom, and moves only if the point is off the screen or under an overlay. */
  | { reveal: Position };

/** How far the screen's own controls reach over each edge of the map. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type NoMapReason = 'no-token' | 'no-webgl' | 'load-failed';

export interface MapCanvasProps {
  /** Redrawn whenever this is a new array. */
  pins: readonly MapPin[];
  selectedId?: string;
  /** Where distances are measured from. */
  origin: Position;
  /** The search radius. Rings are drawn around the origin up to it. */
  radiusKm?: number;
  userPosition?: Position;
  /** The camera moves whenever this is a new object, without animation under reduced motion. */
  camera: CameraRequest;
  padding: MapPadding;
  /** Every place at the pressed spot: one for a lone pin, several in a mall. */
  onPressPins: (ids: string[]) => void;
  onPressMap: () => void;
  /** The user moved the map. Gives the centre of the part that no overlay covers. */
  onPan: (center: Position) => void;
  /** No map can be drawn here, so the screen should show the list and say why. */
  onUnavailable: (reason: NoMapReason) => void;
}
