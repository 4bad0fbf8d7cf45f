import { readFileSync } from 'node:fs';

import { afterAll, beforeAll, beforeEach, expect } from 'vitest';

import type { Connection } from '../../database/database';
import { providers } from '../../providers/tables';
import { emptyDatabase } from '../../testing/empty-database';
import { importContent } from '../../testing/import-content';
import type { ImportRequest } from '../import-file';

export const fixture = (name: string) => readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');

/** One database for a file's tests, with no places at the start of each. */
export function directoryUnderTest() {
  let connection: Connection;
  const clear = () => connection.database.delete(providers);
  beforeAll(async () => void (connection = await emptyDatabase()));
  beforeEach(async () => void (await clear()));
  afterAll(() => connection.close());

  const attempt = (content: string | Uint8Array, options?: Partial<ImportRequest>) =>
    importContent(connection.database, content, options);
  const rows = () => connection.database.select().from(providers).orderBy(providers.lat, providers.ref);
  return {
    database: () => connection.database,
    clear,
    attempt,
    rows,
    load: async (content: string | Uint8Array, options?: Partial<ImportRequest>) => {
      const report = await attempt(content, options);
      expect(report.problems).toEqual([]);
      return report;
    },
    /** The rows without what differs from one database to the next. */
    places: async () => (await rows()).map(({ id, revision, ...place }) => place),
  };
}
