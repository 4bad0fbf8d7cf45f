import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { providers } from '../../providers/tables';
import { spawnPetcare } from '../../testing/petcare-process';
import { connect } from '../connect';

test.skipIf(process.env.TEST_POSTGRES_URL)(
  'the embedded database flushes each commit and keeps other processes out',
  async () => {
    const folder = fs.mkdtempSync(join(tmpdir(), 'petcare-'));
    const { database, close } = await connect({ DATA_DIR: folder });
    onTestFinished(async () => {
      await close();
      fs.rmSync(folder, { recursive: true });
    });

    const flush = vi.spyOn(fs, 'fsyncSync');
    await database
      .insert(providers)
      .values({ nameEn: 'Example', categories: ['shop'], lat: 13.7, lng: 100.5 });
    expect(flush).toHaveBeenCalled();

    const second = spawnPetcare(['serve'], { DATA_DIR: folder, PORT: '0' });
    expect(await second.ended).toBe(1);
    expect(second.output()).toContain(`Another petcare process is using ${folder}`);
  },
);
