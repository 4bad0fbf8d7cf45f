import { afterAll, expect, test } from 'vitest';

import { adminClient } from '../../testing/admin-client';
import { startStandIn } from '../../testing/stand-in';

const standIn = await startStandIn();
afterAll(standIn.close);

test('a saved holiday is in the public calendar by the time the save is answered', async () => {
  const admin = await adminClient(standIn);
  const holiday = { date: '2028-02-10', nameTh: 'วันมาฆบูชา', nameEn: 'Makha Bucha' };
  await admin('POST', '/holidays', holiday);
  expect((await standIn.server.inject('/v1/holidays')).json().items).toContainEqual(holiday);
});
