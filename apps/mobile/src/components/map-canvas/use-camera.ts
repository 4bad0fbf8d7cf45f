import type { Position } from '@petcare/domain/geo/position';
import { useState } from 'react';

import type { CameraRequest } from './map-canvas-props';
import { fitViewport, type Frame, type Viewport, viewportFor } from './viewport';

interface Aim {
  /** Where the map was last told to go. */
  target: Viewport;
  /** Where it is, or is about to be. */
  viewport: Viewport;
}

interface CameraState extends Aim {
  request: CameraRequest;
  layout: string;
  takenOver: boolean;
}

/** Follows requests. Until the user takes over, the last one is also kept true as overlays come and go. */
export function useCamera(
  request: CameraRequest,
  frame: Frame,
  origin: Position,
): Aim & { takeOver: (change?: Partial<Aim>) => void } {
  const layout = Object.values(frame).join();
  function follow(from: Viewport): CameraState {
    const target = viewportFor(request, frame, from);
    return { request, layout, target, viewport: target, takenOver: false };
  }
  const [state, setState] = useState(() => follow(fitViewport([origin], frame)));

  if (state.request !== request || (state.layout !== layout && !state.takenOver)) {
    setState(follow(state.viewport));
  }

  return {
    target: state.target,
    viewport: state.viewport,
    takeOver: (change) => setState((current) => ({ ...current, ...change, takenOver: true })),
  };
}
