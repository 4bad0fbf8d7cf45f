import type { Pin } from '@petcare/domain/directory/pin';
import { metresBetween, type Position } from '@petcare/domain/geo/position';
import { useState } from 'react';

import type { CameraRequest } from '@/components/map-canvas/map-canvas-props';
import type { MapSearch } from '@/hooks/use-map-search';

const MATCHES_FRAMED = 20;
// One match in Chiang Mai should not zoom the map out from ten in Bangkok.
const FRAMED_SPREAD_M = 30_000;
const SAME_SPOT_M = 50;

/** The places to frame when the radius does not hold them, or `undefined` until that is known. */
function outliersOf({ countrywide, results }: MapSearch): Pin[] | undefined {
  const [nearest] = results.pins;
  // Saved places beyond the radius may only mean that the area has yet to load.
  if (!countrywide && results.phase === 'loading') return undefined;
  if (!nearest || !(countrywide || results.beyond)) return [];
  return results.pins
    .slice(0, MATCHES_FRAMED)
    .filter((pin) => metresBetween(nearest, pin) <= FRAMED_SPREAD_M);
}

function frameOf(search: MapSearch): CameraRequest {
  const { link, origin, results } = search;
  const outliers = outliersOf(search) ?? [];
  if (outliers.length === 0) return { center: origin.position, radiusKm: link.radiusKm };
  return { fit: results.beyond ? [origin.position, ...outliers] : outliers };
}

interface MapCamera {
  camera: CameraRequest;
  /** Where the user has moved the map to, if the app has not framed it since. */
  pannedTo: Position | undefined;
  onPan: (centre: Position) => void;
  reframe: () => void;
}

/**
 * Frames each new search, and keeps the selected place in view. A chip that leaves places in the radius moves
 * nothing, and a late position does not take the map from a user who has moved it.
 */
export function useMapCamera(search: MapSearch, selected: Pin | undefined): MapCamera {
  const { link, origin } = search;
  const [last, setLast] = useState({ subject: '', outliers: '', centre: '', selection: '' });
  const [camera, setCamera] = useState(() => frameOf(search));
  const [pannedTo, setPannedTo] = useState<Position>();

  function reframe(): void {
    setCamera(frameOf(search));
    setPannedTo(undefined);
  }

  const seen = {
    subject: [link.radiusKm, link.q, link.giftId].join(),
    outliers:
      outliersOf(search)
        ?.map(({ id }) => id)
        .join() ?? last.outliers,
    centre: [origin.position.lat, origin.position.lng].join(),
    selection: selected?.id ?? '',
  };
  const changed = (part: keyof typeof seen): boolean => seen[part] !== last[part];
  if (JSON.stringify(seen) !== JSON.stringify(last)) {
    setLast(seen);
    const wasSentElsewhere =
      !pannedTo || (origin.kind === 'chosen' && metresBetween(pannedTo, origin.position) > SAME_SPOT_M);
    if (selected) {
      if (changed('selection')) setCamera({ reveal: selected });
    } else if (changed('subject') || changed('outliers') || (changed('centre') && wasSentElsewhere))
      reframe();
  }

  return { camera, pannedTo, onPan: setPannedTo, reframe };
}
