import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { holidays } from '../../providers/tables';
import { type AdminClient, adminClient } from '../../testing/admin-client';
import { type StandIn, startStandIn } from '../../testing/stand-in';
import { changeLog } from '../tables';

const SONGKRAN = { date: '04-13', nameTh: 'วันสงกรานต์', nameEn: 'Songkran' };
let standIn: StandIn;
let malee: AdminClient;
let somchai: AdminClient;

const add = async (holiday = SONGKRAN) => (await malee('POST', '/holidays', holiday)).json();
const log = async () => (await malee('GET', '/changes')).json().items;

beforeAll(async () => {
  standIn = await startStandIn({ LOG_LEVEL: 'silent' });
  malee = await adminClient(standIn, 'malee@example.com');
  somchai = await adminClient(standIn, 'somchai@example.com');
});
beforeEach(async () => {
  await standIn.database.delete(holidays);
  await standIn.database.delete(changeLog);
});
afterAll(() => standIn.close());

test('the log says who created, changed and deleted a record, and when', async () => {
  standIn.setNow(Date.parse('2027-01-06T03:00:00Z'));
  const added = await add();
  const path = `/holidays/${added.id}`;
  const changed = (await somchai('PUT', path, { ...added, nameEn: 'Thai New Year' })).json();
  expect(changed).toEqual({ ...added, nameEn: 'Thai New Year', revision: 2 });
  expect((await malee('GET', path)).json()).toEqual(changed);
  await malee('DELETE', path, { revision: 2 });

  expect((await malee('GET', path)).statusCode).toBe(404);
  const lines = await log();
  expect(lines).toMatchObject([
    { actor: 'malee@example.com', action: 'create', resource: 'holidays', at: '2027-01-06T03:00:00.000Z' },
    { actor: 'somchai@example.com', action: 'update', recordId: added.id, label: 'Thai New Year' },
    { actor: 'malee@example.com', action: 'delete', changes: { date: { from: '04-13' } } },
  ]);
  expect(lines[1].changes).toEqual({ nameEn: { from: 'Songkran', to: 'Thai New Year' } });
});

test('of two admins saving the same revision at once, one wins and the other is told', async () => {
  const added = await add();
  const path = `/holidays/${added.id}`;
  const replies = await Promise.all([
    malee('PUT', path, { ...added, nameEn: 'One' }),
    somchai('PUT', path, { ...added, nameEn: 'Other' }),
  ]);
  const [won, lost] = replies.sort((a, b) => a.statusCode - b.statusCode);
  expect([lost!.statusCode, lost!.json().code]).toEqual([409, 'EDIT_CONFLICT']);
  expect((await somchai('DELETE', path, { revision: added.revision })).json().code).toBe('EDIT_CONFLICT');
  expect((await malee('GET', path)).json()).toEqual(won!.json());
  expect(await log()).toHaveLength(2);
});

test('a change that cannot be logged is not made', async () => {
  await standIn.database.execute(sql`alter table change_log add constraint broken check (false) not valid`);
  const reply = await malee('POST', '/holidays', SONGKRAN);
  await standIn.database.execute(sql`alter table change_log drop constraint broken`);
  expect(reply.json().message).toBe('The database refused these values (broken).');
  expect(await standIn.database.$count(holidays)).toBe(0);
});

test('a broken unique constraint names its field', async () => {
  await add();
  const reply = await malee('POST', '/holidays', SONGKRAN);
  expect(reply.statusCode).toBe(409);
  expect(reply.json()).toMatchObject({
    code: 'ALREADY_EXISTS',
    fields: { date: expect.stringContaining('already') },
  });
});

test('lists search, sort, page and pick by id', async () => {
  const added = [];
  for (const day of [3, 1, 5, 2, 4])
    added.push(await add({ ...SONGKRAN, date: `01-0${day}`, nameEn: `Day ${day}` }));
  const list = async (query: string) => {
    const { items, total } = (await malee('GET', `/holidays?${query}`)).json();
    return [items.map(({ date }: typeof SONGKRAN) => date), total];
  };
  expect(await list('perPage=2&page=2')).toEqual([['01-03', '01-04'], 5]);
  expect(await list('perPage=2&sort=nameEn&order=DESC')).toEqual([['01-05', '01-04'], 5]);
  expect(await list('page=9')).toEqual([[], 5]);
  expect(await list('q=dAY 2')).toEqual([['01-02'], 1]);
  expect(await list('q=%25')).toEqual([[], 0]);
  expect(await list(`ids=${added[0].id},${added[1].id},${randomUUID()}`)).toEqual([['01-01', '01-03'], 2]);
});

test.each([
  '/holidays?perPage=101',
  '/holidays?page=0',
  '/holidays?page=1e30',
  '/holidays?sort=revision;',
  '/holidays?q=%00',
  '/holidays?ids=1,2',
  '/holidays/1',
  '/changes/1e30',
  '/changes?action=other',
])('%s is a bad request', async (path) => {
  expect((await malee('GET', path)).json().code).toBe('BAD_REQUEST');
});

test('a save needs a revision, and a record that exists', async () => {
  const { id } = await add();
  expect((await malee('PUT', `/holidays/${id}`, SONGKRAN)).json().fields).toHaveProperty('revision');
  expect((await malee('PUT', `/holidays/${randomUUID()}`, { ...SONGKRAN, revision: 1 })).statusCode).toBe(
    404,
  );
});
