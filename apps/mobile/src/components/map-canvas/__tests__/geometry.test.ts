import fc from 'fast-check';

import type { MapPin } from '../map-canvas-props';
import { CLUSTER_POINTS, layOutMarkers } from '../markers';
import { clearCenter, fitViewport, pointsApart, project, viewportFor } from '../viewport';

const RUNS = { seed: 1, numRuns: 50 };
const frame = { width: 390, height: 700, top: 160, right: 0, bottom: 220, left: 0 };
const step = fc.integer({ min: 0, max: 300 });
const pinLists = fc
  .array(fc.tuple(step, step, fc.constantFrom('open', 'closed', 'unknown')), { minLength: 1, maxLength: 60 })
  .map((rows) =>
    rows.map(([north, east, state], id): MapPin => ({
      id: `${id}`,
      category: 'shop',
      state,
      lat: 13 + north / 1000,
      lng: 100 + east / 1000,
    })),
  );

it('puts every pin in one nearby marker, which is open if any of its pins is', () => {
  fc.assert(
    fc.property(pinLists, fc.integer({ min: 4, max: 17 }), (pins, zoom) => {
      const markers = layOutMarkers(pins, '0', zoom);
      expect(markers[0]).toEqual({ pins: [pins[0]], selected: true });
      expect(markers.flatMap((marker) => marker.pins.map(({ id }) => id)).sort()).toEqual(
        pins.map(({ id }) => id).sort(),
      );
      for (const { pins: inside } of markers) {
        expect(inside[0].state === 'open').toBe(inside.some(({ state }) => state === 'open'));
        const spread = inside.map((pin) => pointsApart(project(pin, zoom), project(inside[0], zoom)));
        expect(Math.max(...spread)).toBeLessThan(CLUSTER_POINTS);
      }
    }),
    RUNS,
  );
});

it('fits points between the overlays', () => {
  fc.assert(
    fc.property(pinLists, (pins) => {
      const { center, zoom } = fitViewport(pins, frame);
      const middle = project(center, zoom);
      const covered = pins.filter((pin) => {
        const { x, y } = project(pin, zoom);
        const fromTop = y - middle.y + frame.height / 2;
        return (
          Math.abs(x - middle.x) > frame.width / 2 ||
          fromTop < frame.top ||
          fromTop > frame.height - frame.bottom
        );
      });
      expect(covered).toEqual([]);
    }),
    RUNS,
  );
});

it('reveals a point by moving only when it is hidden', () => {
  const current = { center: { lat: 13.75, lng: 100.5 }, zoom: 12 };
  expect(viewportFor({ reveal: current.center }, frame, current)).toBe(current);
  const underCard = { lat: 13.71, lng: 100.5 };
  const moved = viewportFor({ reveal: underCard }, frame, current);
  expect(moved.zoom).toBe(12);
  expect(clearCenter(moved, frame).lat).toBeCloseTo(underCard.lat, 6);
});
