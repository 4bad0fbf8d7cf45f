import { buildServer } from '../../../scripts/build-server';
import { migratedSnapshot } from './empty-database';

/** Vitest's global set-up: makes once what its workers would each make for themselves. */
export async function setup(): Promise<void> {
  await Promise.all([buildServer(), migratedSnapshot()]);
}
