import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

/** Bundles our own code, the domain package included. Libraries stay outside, installed by npm. */
export async function buildServer(): Promise<void> {
  await rm('backend/dist', { recursive: true, force: true });
  await build({
    entryPoints: ['backend/src/petcare.ts', 'backend/src/*-worker.ts'],
    outdir: 'backend/dist',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    packages: 'external',
    alias: { '@petcare/domain': './packages/domain/src' },
    logOverride: { 'empty-glob': 'silent' },
  });
}
