import { ROUGH_OUTLINE } from './outline.generated';
import { EARTH_RADIUS_M, type Position, RADIANS_PER_DEGREE } from './position';

// Covers the outline's roughness, piers and islets. Someone just over a border is best served by Thai places too.
const MARGIN_M = 15_000;
const MARGIN_DEGREES = MARGIN_M / EARTH_RADIUS_M / RADIANS_PER_DEGREE;

const EDGES = ROUGH_OUTLINE.flatMap((ring) =>
  ring.map((from, index) => [from, ring[index + 1] ?? from] as const),
);

/** Whether a position is on Thai land, or within 15 km of it. */
export function isInThailand({ lat, lng }: Position): boolean {
  const squeeze = Math.cos(lat * RADIANS_PER_DEGREE);
  let inside = false;
  for (const [from, to] of EDGES) {
    // Degrees on a flat map with the position at its origin.
    const x = (from[0] - lng) * squeeze;
    const y = from[1] - lat;
    const dx = (to[0] - from[0]) * squeeze;
    const dy = to[1] - from[1];
    const along = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
    if ((x + along * dx) ** 2 + (y + along * dy) ** 2 <= MARGIN_DEGREES ** 2) return true;
    if (from[1] > lat !== to[1] > lat && x - (y * dx) / dy > 0) inside = !inside;
  }
  return inside;
}
