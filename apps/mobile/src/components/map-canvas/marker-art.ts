import { CATEGORIES, type Category } from '@petcare/domain/directory/provider';
import type { OpenState } from '@petcare/domain/hours/status';

import { PALETTES, type Palette } from '../../design/colors';
import { ICON_PATHS } from '../../design/icon-paths.generated';

export type Scheme = keyof typeof PALETTES;

/** Every image is a square of this many points. */
export const ART_POINTS = 48;
/** Pixels to a point in the phones' image files. */
export const ART_SCALE = 3;
/** How far above its place the selected pin floats, on its pointer. */
export const SELECTED_LIFT = 38;

const STATES = ['open', 'closed', 'unknown'] as const;

export const markerImage = (scheme: Scheme, subject: Category | 'cluster', state: OpenState): string =>
  `${scheme}-${subject}-${state}`;

export const pointerImage = (scheme: Scheme): string => `${scheme}-pointer`;

const svg = (body: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${ART_POINTS}" height="${ART_POINTS}" viewBox="-24 -24 48 48">${body}</svg>`;

/** A tick in a circle, a cross in a square and a question mark in a diamond, so that colour is never the only sign. */
function badge(state: OpenState, { card, success, error, warning }: Palette): string {
  const [outline, fill, sign] = {
    open: ['circle r="8"', success, 'M-3.4 .2l2.3 2.4 4.5-5'],
    closed: ['rect x="-7" y="-7" width="14" height="14" rx="3"', error, 'M-2.6-2.6l5.2 5.2m0-5.2l-5.2 5.2'],
    unknown: [
      'path d="M0-9.5L9.5 0 0 9.5-9.5 0z"',
      warning,
      'M-2-2.2c.2-2.4 4-2.4 4 0C2-.7 0-.9 0 .9M0 3.8v.1',
    ],
  }[state];
  return `<g transform="translate(13 -13)" stroke="${card}" stroke-linejoin="round" stroke-linecap="round"><${outline} fill="${fill}" stroke-width="1.5"/><path d="${sign}" fill="none" stroke-width="1.8"/></g>`;
}

/** An open marker is filled and the others are hollow, so the open ones are seen first. */
export function markerColors(
  state: OpenState,
  palette: Palette,
): { fill: string; edge: string; ink: string } {
  const { card, success, inputBorder, textSecondary } = palette;
  return state === 'open'
    ? { fill: success, edge: card, ink: card }
    : { fill: card, edge: inputBorder, ink: textSecondary };
}

function marker(subject: Category | 'cluster', state: OpenState, palette: Palette): string {
  const { fill, edge, ink } = markerColors(state, palette);
  const disc = `<circle r="15" fill="${fill}" stroke="${edge}" stroke-width="1.5"/>`;
  const body =
    subject === 'cluster'
      ? `<circle r="20" fill="${state === 'open' ? fill : edge}" opacity=".3"/>${disc}`
      : `<circle cy="1.5" r="16" fill="${palette.scrim}" opacity=".4"/>${disc}<path transform="scale(.02) translate(-480 480)" fill="${ink}" d="${ICON_PATHS[subject]}"/>`;
  return svg(body + badge(state, palette));
}

function artFor(scheme: Scheme): [string, string][] {
  const palette = PALETTES[scheme];
  const pointer = `<path d="M0 22.5L-10.6 9.6A16 16 0 1 1 10.6 9.6z" fill="${palette.action}" stroke="${palette.onAction}" stroke-linejoin="round"/>`;
  return [
    [pointerImage(scheme), svg(pointer)],
    ...[...CATEGORIES, 'cluster' as const].flatMap((subject) =>
      STATES.map((state): [string, string] => [
        markerImage(scheme, subject, state),
        marker(subject, state, palette),
      ]),
    ),
  ];
}

/** Each image's SVG by name. Browsers draw it when needed; run `npm run art` to redraw the phones' files. */
export const markerArt = (): Map<string, string> => new Map([...artFor('light'), ...artFor('dark')]);
