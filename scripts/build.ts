import { execSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { buildServer } from './build-server';

/** Compresses once here, so that the server sends ready files. */
async function precompress(folder: string): Promise<void> {
  const names = (await readdir(folder, { recursive: true })).filter((name) =>
    /\.(m?js|css|html|ttf|svg)$/.test(name),
  );
  await Promise.all(
    names.map(async (name) => {
      const path = join(folder, name);
      const bytes = await readFile(path);
      await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
      await writeFile(
        `${path}.br`,
        await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
      );
    }),
  );
}

async function buildSite(folder: string, command: string): Promise<void> {
  execSync(command, {
    cwd: folder,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  await precompress(join(folder, 'dist'));
}

const PARTS: Record<string, () => Promise<void>> = {
  server: buildServer,
  web: () => buildSite('apps/mobile', 'npx expo export --platform web'),
  console: () => buildSite('apps/console', 'npx vite build --logLevel warn'),
};

const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : Object.keys(PARTS)) {
  const buildPart = PARTS[name];
  if (!buildPart) throw new Error(`Unknown part "${name}". Choose from: ${Object.keys(PARTS).join(', ')}.`);
  await buildPart();
}
