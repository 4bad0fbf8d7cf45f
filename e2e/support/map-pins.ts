import { expect, type JSHandle, type Page } from '@playwright/test';
import type { MapLibreMap } from 'maplibre-gl';

export interface RenderedPin {
  /** For a cluster, the id of the pin that it stands on. */
  id: string;
  /** For a cluster, `open` if any place inside is. */
  state: string;
  /** The category, or `cluster`. */
  category: string;
  count: number;
  selected: boolean;
  x: number;
  y: number;
}

/** The app keeps its map to itself, so this finds it in the state of the component that owns the container. */
export function drawnMap(page: Page) {
  return page.waitForFunction(() => {
    const container = document.querySelector('.maplibregl-map') ?? {};
    const [, fiber] = Object.entries<any>(container).find(([key]) => key.startsWith('__reactFiber')) ?? [];
    for (const owner of [fiber?.return, fiber?.return?.alternate]) {
      for (let hook = owner?.memoizedState; hook; hook = hook.next) {
        const map: MapLibreMap | undefined = hook.memoizedState?.library;
        if (map?.getLayer('markers') && map.isSourceLoaded('markers') && !map.isMoving()) return map;
      }
    }
  }) as Promise<JSHandle<MapLibreMap>>;
}

/** The pins and clusters that the map library has drawn on screen. Read it inside `expect.poll`. */
export async function renderedPins(page: Page): Promise<RenderedPin[]> {
  return (await drawnMap(page)).evaluate((map) => {
    const box = map.getContainer().getBoundingClientRect();
    const features = map.queryRenderedFeatures({ layers: ['markers', 'selected-marker'] });
    const pins = features.map(({ properties: { id, image, count, selected }, geometry }) => {
      const [, category, state] = image.split('-');
      const { x, y } = map.project((geometry as GeoJSON.Point).coordinates as [number, number]);
      return { id, state, category, count, selected, x: box.x + x, y: box.y + y };
    });
    return [...new Map(pins.map((pin) => [pin.id, pin])).values()];
  });
}

export async function tapPin(page: Page, id: string) {
  const find = async () => (await renderedPins(page)).find((pin) => pin.id === id);
  await expect.poll(find).toBeDefined();
  const { x, y } = (await find())!;
  await page.mouse.click(x, y);
}

/** Drags from the middle of the map. */
export async function panMap(page: Page, dx: number, dy: number) {
  await drawnMap(page);
  const box = (await page.locator('.maplibregl-canvas').boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 8 });
  await page.mouse.up();
}
