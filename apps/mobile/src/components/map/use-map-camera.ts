import { isArea } from '@petcare/domain/directory/map-link';
import { metresBetween, type Position } from '@petcare/domain/geo/position';
import { useState } from 'react';

import type { CameraRequest } from '@/components/map-canvas/map-canvas-props';
import type { MapSearch } from '@/hooks/use-map-search';

const MATCHES_FRAMED = 20;
// One match in Chiang Mai should not zoom the map out from ten in Bangkok.
const FRAMED_SPREAD_M = 30_000;
const SAME_SPOT_M = 50;

function frameOf({ link, origin, countrywide, results }: MapSearch): CameraRequest {
  const [nearest] = results.pins;
  if (!nearest || !(countrywide || results.beyond))
    return { center: origin.position, radiusKm: link.radiusKm };
  const framed = results.pins
    .slice(0, MATCHES_FRAMED)
    .filter((pin) => metresBetween(nearest, pin) <= FRAMED_SPREAD_M);
  return { fit: results.beyond ? [origin.position, ...framed] : framed };
}

/** Changes when the user looks for something else, and not when a chip or the minute changes the pins. */
function subjectOf({ link, countrywide, results }: MapSearch): string {
  const { around, radiusKm, q, giftId } = link;
  return [
    around && isArea(around) && around.code,
    radiusKm,
    q,
    giftId,
    (countrywide || results.beyond) && results.pins[0]?.id,
    countrywide && results.phase === 'loading',
  ].join();
}

interface MapCamera {
  camera: CameraRequest;
  /** Where the user has moved the map to, if the app has not moved it since. */
  pannedTo: Position | undefined;
  onPan: (centre: Position) => void;
  reframe: () => void;
}

/**
 * Frames each new search, and keeps the selected place in view. A late position does not take the map from a user
 * who has moved it or chosen a place. `coveredHeight` is how much of the map the selected place's card hides.
 */
export function useMapCamera(
  search: MapSearch,
  selected: (Position & { id: string }) | undefined,
  coveredHeight: number,
): MapCamera {
  const { origin } = search;
  const seen = {
    subject: subjectOf(search),
    centre: `${origin.position.lat},${origin.position.lng}`,
    selection: selected && `${selected.id} ${coveredHeight}`,
  };
  const [last, setLast] = useState(seen);
  const [camera, setCamera] = useState(() => frameOf(search));
  const [pannedTo, setPannedTo] = useState<Position>();

  function reframe(): void {
    setCamera(frameOf(search));
    setPannedTo(undefined);
  }

  if (JSON.stringify(seen) !== JSON.stringify(last)) {
    setLast(seen);
    const isUnderCamera = !!pannedTo && metresBetween(pannedTo, origin.position) < SAME_SPOT_M;
    const followsCentre = origin.kind === 'chosen' ? !isUnderCamera : !pannedTo;
    const isNewSearch =
      seen.subject !== last.subject &&
      !(isUnderCamera && 'center' in frameOf(search) && seen.centre !== last.centre);
    if (selected) {
      if (seen.selection !== last.selection) setCamera({ reveal: selected });
    } else if (isNewSearch || (seen.centre !== last.centre && followsCentre)) reframe();
  }

  return { camera, pannedTo, onPan: setPannedTo, reframe };
}
