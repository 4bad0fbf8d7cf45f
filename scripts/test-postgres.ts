import { spawnSync } from 'node:child_process';

import { startLocalPostgres } from '../backend/src/testing/local-postgres';

const postgres = await startLocalPostgres({ max_connections: '200' });
const filters = process.argv.length > 2 ? process.argv.slice(2) : ['backend'];
const { status } = spawnSync('npx', ['vitest', 'run', ...filters], {
  stdio: 'inherit',
  env: { ...process.env, TEST_POSTGRES_URL: postgres.url },
});
postgres.remove();
process.exitCode = status ?? 1;
