import { randomUUID } from 'node:crypto';

import type { ImportKind } from '@petcare/domain/imports/report';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import { reports } from '../../corrections/tables';
import { giftClaims, giftProviders, gifts } from '../../gifts/tables';
import { messages } from '../../inbox/tables';
import { loadSamples } from '../../providers/samples/load-samples';
import { providers } from '../../providers/tables';
import { exportedBytes, importContent } from '../../testing/import-content';
import { signUpOwner, type TestOwner } from '../../testing/sign-up-owner';
import { type StandIn, startStandIn } from '../../testing/stand-in';
import { mergePair } from '../providers/review-pairs';
import { duplicatePairs } from '../tables';

const NOW = Date.parse('2027-02-10T12:00:00+07:00');
const PLACES = 'ref,name_en,categories,lat,lng\na,Alpha,shop,13.7,100.5\nb,Beta,shop,18.8,99';
const GIFT_HEADER =
  'ref,title_th,title_en,terms_th,terms_en,species,start_at,end_at,per_user_limit,stock,provider_refs';
const BATH = `${GIFT_HEADER}\nbath,อาบน้ำฟรี,Free bath,,=Weekdays,,1/2/2570,2027-02-28,5,3,a|b`;

let standIn: StandIn;
let owner: TestOwner;

const load = (kind: ImportKind, text: string) =>
  importContent(standIn.database, text, { kind, author: { actor: 'test', at: new Date(NOW) } });
const exported = async (kind: ImportKind) => String(await exportedBytes(standIn.database, kind, 'csv'));
const post = async (url: string, payload = {}) =>
  (await standIn.server.inject({ method: 'POST', url, headers: owner.headers, payload })).json();
const listed = async () => (await standIn.server.inject('/v1/gifts')).json().items;

async function empty() {
  for (const table of [giftClaims, gifts, messages, providers]) await standIn.database.delete(table);
}

beforeAll(async () => {
  standIn = await startStandIn();
  standIn.setNow(NOW);
  owner = await signUpOwner(standIn);
});
beforeEach(async () => {
  await empty();
  await load('providers', PLACES);
});
afterAll(() => standIn.close());

it('runs a gift from the start of its first Bangkok day to the end of its last', async () => {
  expect((await load('gifts', BATH)).counts.added).toBe(1);
  expect(await listed()).toMatchObject([
    { startAt: '2027-01-31T17:00:00.000Z', endAt: '2027-02-28T16:59:59.999Z', perUserLimit: 5, stock: 3 },
  ]);
});

it('puts no claimed stock back, however a gift is imported again', async () => {
  await load('gifts', BATH);
  const [{ id }] = await listed();
  for (let time = 0; time < 2; time++) await post(`/v1/gifts/${id}/claims`);

  expect((await load('gifts', BATH)).counts.unchanged).toBe(1);
  expect((await load('gifts', await exported('gifts'))).counts.unchanged).toBe(1);
  await load('gifts', 'ref,end_at,provider_refs\nbath,2027-03-31,a');
  expect(await listed()).toMatchObject([
    { id, stock: 1, perUserLimit: 5, titleEn: 'Free bath', providerIds: [expect.any(String)] },
  ]);
  await load('gifts', BATH.replace(',5,3,', ',5,10,'));
  expect(await listed()).toMatchObject([{ stock: 8 }]);
  expect((await load('gifts', BATH.replace(',5,3,', ',5,0,'))).notes).toHaveLength(1);
  expect(await listed()).toMatchObject([{ stock: 0 }]);
});

it('names each bad gift row and writes nothing', async () => {
  const rows = [
    'ok,,Fine,,,แมว,,2027-02-28,,,a',
    'x,,Lost,,,,,2027-02-28,,,zz',
    'y,,,,,,,2027-02-28,,,a',
    'z,,Late,,,,2027-03-01,2027-02-28,,,a',
  ];
  expect((await load('gifts', [GIFT_HEADER, ...rows].join('\n'))).problems).toEqual([
    'Row 3: provider_refs: no place has the ref "zz". Import the places first',
    'Row 4: title_th: Give a title in Thai or English',
    'Row 5: end_at: The end must come after the start',
  ]);
  expect(await standIn.database.$count(gifts)).toBe(0);
});

it('updates a message by its ref, keeping its date, and exports it so that it imports unchanged', async () => {
  await load(
    'messages',
    'ref,kind,title_th,body_th,published_at\nfair,กิจกรรม,งาน,"บรรทัด 1\nบรรทัด 2",2027-02-01 09:30\nnow,,ข่าว,เนื้อหา,',
  );
  expect((await load('messages', 'ref,title_en\nfair,Pet fair')).counts.updated).toBe(1);
  expect(await standIn.database.select().from(messages).orderBy(messages.ref)).toMatchObject([
    {
      kind: 'event',
      titleEn: 'Pet fair',
      bodyTh: 'บรรทัด 1\nบรรทัด 2',
      publishedAt: new Date('2027-02-01T02:30Z'),
    },
    { kind: 'news', publishedAt: new Date(NOW) },
  ]);
  expect((await load('messages', await exported('messages'))).counts.unchanged).toBe(2);
});

it("keeps a merged place's gifts, redemptions, reports and ref working", async () => {
  const { database } = standIn;
  const onlyAtBeta = BATH.replace('a|b', 'b');
  await load('gifts', onlyAtBeta);
  const [kept, dropped] = await database.select().from(providers).orderBy(providers.ref);
  const claim = await post(`/v1/gifts/${(await listed())[0].id}/claims`);
  await post(`/v1/claims/${claim.id}/redemption`, { providerId: dropped.id, confirmedByHand: true });
  await database
    .insert(reports)
    .values({ providerId: dropped.id, details: { kind: 'closed', note: '' }, reportedAt: new Date() });

  const [id, [firstId, secondId]] = [randomUUID(), [kept.id, dropped.id].sort()];
  await database.insert(duplicatePairs).values({ id, firstId, secondId, reason: 'test' });
  await database.transaction((transaction) => mergePair(transaction, id, kept.id));

  expect(await listed()).toMatchObject([{ providerIds: [kept.id] }]);
  expect(await database.select().from(giftClaims)).toMatchObject([{ redeemedProviderId: kept.id }]);
  expect(await database.select().from(reports)).toMatchObject([{ providerId: kept.id }]);
  expect((await load('gifts', onlyAtBeta)).counts.unchanged).toBe(1);
});

it('ties sample gifts to sample places only, and removes all samples with the first real places', async () => {
  const { database } = standIn;
  await loadSamples(database, NOW);
  const samples = await listed();
  expect(samples.map(({ sample }: { sample: boolean }) => sample)).toEqual([true, true, true, true]);
  const atRealPlaces = database
    .select()
    .from(giftProviders)
    .innerJoin(providers, eq(providers.id, giftProviders.providerId))
    .where(eq(providers.sample, false));
  expect(await atRealPlaces).toEqual([]);
  expect(await exported('gifts')).not.toContain('sample');
  expect((await post(`/v1/gifts/${samples.at(-1).id}/claims`)).status).toBe('claimed');

  await load('providers', `${PLACES}\nc,Gamma,shop,7.9,98.4`);
  for (const table of [gifts, giftClaims, messages]) expect(await database.$count(table)).toBe(0);
});
