// Draws the app's icons and the phones' map markers.
import { mkdir, rm, writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { ART_POINTS, ART_SCALE, markerArt } from '../apps/mobile/src/components/map-canvas/marker-art';
import { PALETTES } from '../apps/mobile/src/design/colors';
import { ICON_PATHS } from '../apps/mobile/src/design/icon-paths.generated';

const APP = 'apps/mobile';
const { brand, onAction } = PALETTES.light;

/** A map pin with a paw cut out of it, `height` hundredths of the picture tall. */
function logo(height: number, color: string, ground = ''): string {
  const pin = 'M0 50C-9 41-39 15-39-11a39 39 0 0 1 78 0C39 15 9 41 0 50z';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="100" height="100" viewBox="-50 -50 100 100">
    <mask id="mark">
      <path d="${pin}" fill="white"/>
      <path transform="translate(0 -12) scale(.062) translate(-480 480)" d="${ICON_PATHS.pet}"/>
    </mask>
    ${ground}<path transform="scale(${height / 100})" d="${pin}" fill="${color}" mask="url(#mark)"/>
  </svg>`;
}

const square = (radius: number): string =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${brand}"/>`;

const ICONS: Record<string, [svg: string, pixels: number]> = {
  icon: [logo(66, onAction, square(0)), 1024],
  // Android may crop all but the middle 61%.
  'adaptive-icon': [logo(48, onAction), 1024],
  'notification-icon': [logo(92, onAction), 96],
  splash: [logo(100, onAction), 512],
  favicon: [logo(76, onAction, square(22)), 96],
};

async function draw(file: string, svg: string, points: number, pixels: number): Promise<void> {
  await sharp(Buffer.from(svg), { density: (72 * pixels) / points })
    .resize(pixels, pixels)
    .png({ palette: true })
    .toFile(`${APP}/assets/${file}.png`);
}

await rm(`${APP}/assets/markers`, { recursive: true, force: true });
await mkdir(`${APP}/assets/markers`, { recursive: true });
for (const [name, [svg, pixels]] of Object.entries(ICONS)) await draw(name, svg, 100, pixels);

let entries = '';
for (const [name, svg] of markerArt()) {
  await draw(`markers/${name}`, svg, ART_POINTS, ART_POINTS * ART_SCALE);
  entries += `  '${name}': require('../../../assets/markers/${name}.png'),\n`;
}
await writeFile(
  `${APP}/src/components/map-canvas/marker-files.generated.ts`,
  `// Written by \`npm run art\`.\nexport const MARKER_FILES: Record<string, number> = {\n${entries}};\n`,
);
