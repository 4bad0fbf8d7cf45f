// Copies the outline of each icon that the app names, so that the browser needs no icon font.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { ICON_SYMBOLS } from '../apps/mobile/src/design/icon-symbols';

const { resolve } = createRequire(import.meta.url);

const lines = Object.entries(ICON_SYMBOLS).map(([name, [, material]]) => {
  const svg = readFileSync(resolve(`@material-symbols/svg-400/rounded/${material}-fill.svg`), 'utf8');
  return `  ${name}: '${/ d="([^"]+)"/.exec(svg)![1]}',\n`;
});

writeFileSync(
  new URL('../apps/mobile/src/design/icon-paths.generated.ts', import.meta.url),
  `// Written by \`npm run icons\` from Material Symbols (Google, Apache License 2.0).\nexport const ICON_PATHS = {\n${lines.join('')}};\n`,
);
