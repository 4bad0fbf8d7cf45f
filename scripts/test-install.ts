// Installs the package as a stranger would, from a tarball and from git, and uses it from an empty folder.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';

import { freePort } from '../backend/src/testing/local-postgres';
import browserTests from '../playwright.config';

const SHEET = 'name_en,categories,lat,lng,hours\nExample Clinic,hospital,13.7563,100.5018,24/7\n';

// npm passes its own settings down to scripts, and a stranger's shell has none of them.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_(?!config_(registry|cache))|INIT_CWD)/.test(name)),
);
const run = (cwd: string, command: string, ...words: string[]): string =>
  execFileSync(command, words, { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

const SOURCES: Record<string, (folder: string) => string> = {
  tarball: (folder) =>
    join(
      folder,
      run('.', 'npm', 'pack', '--silent', '--pack-destination', folder).trim().split('\n').at(-1) ?? '',
    ),
  git: () => `git+${pathToFileURL('.').href}`,
};

async function expectMapAndConsole(url: string): Promise<void> {
  const browser = await chromium.launch(browserTests.use?.launchOptions);
  try {
    const page = await browser.newPage({ locale: 'en' });
    await page.goto(url);
    await page.locator('canvas').waitFor();
    await page.goto(`${url}/emergency`);
    await page.getByText('Example Clinic').waitFor();
    await page.goto(`${url}/admin`);
    await page.locator('input[type=password]').waitFor();
  } finally {
    await browser.close();
  }
}

async function tryInstall(source: (folder: string) => string): Promise<void> {
  const folder = mkdtempSync(join(tmpdir(), 'petcare-install-'));
  writeFileSync(join(folder, 'package.json'), '{}');
  run(folder, 'npm', 'install', '--prefer-offline', '--no-audit', source(folder));
  for (const tool of ['expo', 'react-native', 'vite'])
    assert(!existsSync(join(folder, 'node_modules', tool)), `${tool} was installed`);

  const petcare = join(folder, 'node_modules/.bin/petcare');
  writeFileSync(join(folder, 'places.csv'), SHEET);
  run(folder, petcare, 'import', 'places.csv');
  const port = String(await freePort());
  const server = spawn(petcare, ['serve'], {
    cwd: folder,
    env: { ...env, PORT: port },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    await once(server.stdout, 'data');
    await expectMapAndConsole(`http://127.0.0.1:${port}`);
  } finally {
    server.kill();
    await once(server, 'close');
    rmSync(folder, { recursive: true });
  }
}

for (const [name, source] of Object.entries(SOURCES)) {
  await tryInstall(source);
  console.log(`Installed from ${name}: import, map and console work.`);
}
