import { type ReactElement, useEffect } from 'react';

import type { MapCanvasProps } from './map-canvas-props';

/** Fills its parent. */
export function MapCanvas({ onUnavailable }: MapCanvasProps): ReactElement | null {
  useEffect(() => onUnavailable('no-token'), [onUnavailable]);
  return null;
}
