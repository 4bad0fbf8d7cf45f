import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const APP = resolve('apps/mobile');
const EXPO = resolve('node_modules/expo/bin/cli');

const expo = (cwd: string, args: string[], settings = {}) =>
  promisify(execFile)(process.execPath, [EXPO, ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });

let copy: string;
const generated = (path: string) => readFile(join(copy, path), 'utf8');
const all = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(([, found]) => found!).sort();

beforeAll(async () => {
  copy = await mkdtemp(join(tmpdir(), 'petcare-prebuild-'));
  for (const name of ['package.json', 'app.json', 'app.config.ts', 'config', 'assets']) {
    await cp(join(APP, name), join(copy, name), { recursive: true });
  }
  await symlink(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  await expo(copy, ['prebuild', '--no-install', '--template', resolve('node_modules/expo/template.tgz')]);
});

afterAll(() => rm(copy, { recursive: true }));

describe('the Android project', () => {
  const MANIFEST = 'src/main/AndroidManifest.xml';

  it("asks only for location, notifications, alarms and the network, its libraries' requests included", async () => {
    const app = await generated(`android/app/${MANIFEST}`);
    const { dependencies } = JSON.parse(await generated('package.json'));
    const libraries = await Promise.all(
      Object.keys(dependencies).map((name) =>
        generated(`node_modules/${name}/android/${MANIFEST}`).catch(() => ''),
      ),
    );
    const asked = all(app + libraries.join(), /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g);
    const removed = all(app, /<uses-permission android:name="[\w.]+\.(\w+)"[^>]*tools:node="remove"/g);
    expect([...new Set(asked)].filter((name) => !removed.includes(name))).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('allows plain HTTP in development only', async () => {
    expect(await generated('android/app/src/debug/AndroidManifest.xml')).toContain(
      'usesCleartextTraffic="true"',
    );
    expect(await generated(`android/app/${MANIFEST}`)).not.toContain('usesCleartextTraffic');
  });

  it('has room for the local store', async () => {
    expect(await generated('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=100$/m);
  });
});

describe('the iOS project', () => {
  const ASKED = ['NSLocationWhenInUseUsageDescription', 'NSPhotoLibraryUsageDescription'];

  it('asks only for location in use and photos, and keeps HTTPS required', async () => {
    const info = await generated('ios/PetCare/Info.plist');
    // The development client finds its server on the local network, and a build phase strips that from releases.
    expect(all(info, /<key>(?!NSLocalNetwork)(\w+UsageDescription)</g)).toEqual(ASKED);
    expect(info).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
    expect(info).not.toContain('UIBackgroundModes');
    expect(await generated('ios/PetCare/PetCare.entitlements')).not.toContain('aps-environment');
  });

  it.each([
    ['th', /(\w+) = "[ก-๎ ]+"/g],
    ['en', /(\w+) = "[ -~]+"/g],
  ])('explains each in %s', async (language, line) => {
    expect(all(await generated(`ios/PetCare/Supporting/${language}.lproj/InfoPlist.strings`), line)).toEqual(
      ASKED,
    );
  });
});

it('refuses to bundle a release for a plain-HTTP address', async () => {
  const bundling = expo(APP, ['export', '--platform', 'android', '--output-dir', '.expo/refused'], {
    EXPO_PUBLIC_API_URL: 'http://api.example.com',
    NODE_ENV: 'production',
  });
  await expect(bundling).rejects.toThrow('https:// address in EXPO_PUBLIC_API_URL');
});
