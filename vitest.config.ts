import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,backend,scripts,apps/console}/**/__tests__/**/*.test.ts'],
    globalSetup: 'backend/src/testing/prepare-tests.ts',
    setupFiles: 'scripts/seed-property-tests.ts',
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
