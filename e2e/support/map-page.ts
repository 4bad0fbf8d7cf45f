import type { Position } from '@petcare/domain/geo/position';
import { expect, type Locator, type Page } from '@playwright/test';

import { renderedPins } from './map-pins';

/** An instant on Bangkok's clock. 6 January 2027 is a Wednesday. */
export const inBangkok = (time: string, date = '2027-01-06') => Date.parse(`${date}T${time}+07:00`);

export async function standAt(page: Page, { lat, lng }: Position) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
}

/** Opens an address with the device's clock running from `now`. */
export async function openAt(page: Page, now: number, address = '/') {
  await page.clock.install({ time: now });
  await page.goto(address);
}

export const button = (page: Page | Locator, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const chip = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

/** Waits until the map draws exactly these places, in these states. */
export async function expectPins(page: Page, ...pins: [place: { id: string }, state: string][]) {
  await expect
    .poll(async () => Object.fromEntries((await renderedPins(page)).map(({ id, state }) => [id, state])))
    .toEqual(Object.fromEntries(pins.map(([{ id }, state]) => [id, state])));
}

/** Waits until the rows begin with these names, from the top. The list reuses rows, so their order in the page means nothing. */
export async function expectRows(page: Page, names: string[]) {
  const rows = page.getByTestId(/place-row|hospital-card/).filter({ visible: true });
  const namesFromTop = (found: HTMLElement[]) =>
    found
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.innerText.split('\n')[0]);
  await expect.poll(() => rows.evaluateAll(namesFromTop)).toEqual(names);
}
