import { localDate } from '@petcare/domain/care/dates';
import { derivedId } from '@petcare/domain/care/derived-id';
import { type Household, visiblePart } from '@petcare/domain/care/household';
import { type CareRecord, keyOf } from '@petcare/domain/care/records';
import { bySeries } from '@petcare/domain/care/series';
import { isClosed, isOpen } from '@petcare/domain/care/timeline';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { memoryStorage, openDevice, transportTo } from '../../../../apps/mobile/testing/care-device';
import { ITEM_FIELDS, PET_FIELDS } from '../../testing/care-records';
import { signUpOwner } from '../../testing/sign-up-owner';
import { type StandIn, startStandIn } from '../../testing/stand-in';

const RUNS = Number(process.env.SIMULATIONS ?? 8);
const STEPS = 90;
const HOUR = 3_600_000;

let standIn: StandIn;
let clock = Date.parse('2027-01-06T03:00:00Z');
beforeAll(async () => void (standIn = await startStandIn()));
afterAll(() => standIn.close());

const recordsOf = ({ home, pets, items, weights }: Household) =>
  Object.fromEntries([home, ...pets, ...items, ...weights].map((record) => [keyOf(record), record]));

async function simulate(seed: number) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 40 });
  const roll = (sides: number) => rolls.pop()! % sides;
  const pick = <T>(choices: T[]): T | undefined => choices[roll(choices.length || 1)];
  let ids = 0;
  const newId = () => derivedId('7b0c6a52-3f1e-4c58-9d27-5a8e1f4b6c90', `${ids++}`);

  standIn.setNow((clock += 60_000));
  const server = transportTo(standIn.server, (await signUpOwner(standIn)).headers);
  let isFlaky = false;
  let duringCall: (() => Promise<void>) | undefined;
  const call: typeof server = async (...request) => {
    standIn.setNow((clock += 20));
    if (isFlaky && roll(10) === 0) throw new Error('no signal');
    const reply = await server(...request);
    const interruption = duringCall;
    if (request[1]?.method === 'POST') {
      duringCall = undefined;
      await interruption?.();
    }
    if (isFlaky && roll(5) === 0) throw new Error('reply lost');
    return reply;
  };
  const storages = [memoryStorage(), memoryStorage(), memoryStorage()];
  const open = (index: number) => openDevice(storages[index]!, call, () => clock + (index - 1) * HOUR, newId);
  const devices = await Promise.all([0, 1, 2].map(open));
  // Signing in takes a connection, so a device has heard the server's time before its first write.
  for (const device of devices) await device.sync();
  isFlaky = true;

  // The oracle: what people did, in the order of the true clock.
  const lastDetails = new Map<string, CareRecord>();
  const lastOutcome = new Map<string, CareRecord>();

  async function act(index: number) {
    standIn.setNow((clock += 1000 + roll(600_000)));
    const { replica, care } = devices[index]!;
    const { pets, items } = visiblePart(replica.household);
    const pet = pick(pets);
    // Mostly the same few series, so that the devices collide.
    const busy = items.filter((item) => item.source === 'user' || item.templateStepId === 'deworming');
    const item = pick((roll(5) ? busy : items).filter(isOpen));
    const closed = pick(busy.filter(isClosed));
    const text = `at ${clock}`;
    const before = recordsOf(replica.household);
    const wrote = (key: string, ...logs: Map<string, CareRecord>[]) => {
      const after = recordsOf(replica.household)[key]!;
      if (after !== before[key]) logs.forEach((log) => log.set(key, after));
    };

    const move = roll(20);
    if (!pet) {
      const id = await care.savePet(PET_FIELDS);
      wrote(`pet/${id}`, lastDetails);
    } else if (move < 1 || busy.length === 0) {
      wrote(
        `item/${await care.addItem(pet.id, { ...ITEM_FIELDS, dueAt: clock - 99 * 24 * HOUR })}`,
        lastDetails,
      );
    } else if (move < 3) {
      const birthDate = `2026-0${1 + roll(9)}-15`;
      await care.savePet({ ...PET_FIELDS, notes: text, birthDate, weightKg: 1 + roll(9) }, pet.id);
      wrote(`pet/${pet.id}`, lastDetails);
    } else if (move < 4) {
      await care.renameHome(text);
      wrote('home/home', lastDetails);
    } else if (move < 6) {
      await care.generateSchedule(pet.id);
      // It replaces open template items on purpose.
      for (const { id, source } of replica.household.items)
        if (source === 'template' && recordsOf(replica.household)[`item/${id}`] !== before[`item/${id}`])
          lastDetails.delete(`item/${id}`);
    } else if (move < 7) {
      await care.deletePet(pet.id);
      if (roll(4)) await care.restorePet(pet.id);
      wrote(`pet/${pet.id}`, lastDetails);
    } else if (move < 10 && closed) {
      await care.undo(closed.id);
      wrote(`item/${closed.id}`, lastOutcome);
    } else if (item && move < 13) {
      const repeatUnit = pick(['month', 'month', 'week', 'none'] as const)!;
      await (roll(4)
        ? care.editItem(item.id, { ...ITEM_FIELDS, title: text, repeatUnit })
        : care.deleteItem(item.id));
      wrote(`item/${item.id}`, lastDetails);
    } else if (item) {
      const finish = [care.skip, care.skipMissed][roll(5)];
      const next = await (finish?.(item.id) ??
        care.markDone(item.id, { date: localDate(clock), notes: text }));
      wrote(`item/${item.id}`, lastDetails, lastOutcome);
      // A repeat that was withdrawn is made afresh.
      if (next && before[keyOf(next)]) lastDetails.delete(keyOf(next));
    }
  }

  for (let step = 0; step < STEPS; step += 1) {
    const index = roll(3);
    const move = roll(10);
    if (move < 6) await act(index);
    else if (move < 9) {
      duringCall = roll(3) ? undefined : () => act(index);
      await devices[index]!.sync().catch((error) => expect(error.message).toMatch(/no signal|reply lost/));
      duringCall = undefined;
    } else devices[index] = await open(index);
  }
  isFlaky = false;
  for (const device of [...devices, ...devices, ...devices])
    expect(await device.sync()).toEqual({ refused: 0 });

  const newcomer = await openDevice(memoryStorage(), server, () => clock);
  await newcomer.sync();
  const final = recordsOf(newcomer.replica.household);
  for (const index of [0, 1, 2]) {
    const { replica } = await open(index);
    expect(recordsOf(replica.household)).toEqual(final);
    expect(replica.unsentCount).toBe(0);
  }

  for (const [key, written] of lastDetails) {
    const kept = final[key]!;
    if (written.kind !== 'item' || kept.kind !== 'item') expect(kept).toEqual(written);
    else {
      const details = ({ title, dueAt, repeatUnit, deletedAt, stamp }: typeof kept) => ({
        title,
        dueAt,
        repeatUnit,
        deletedAt,
        stamp,
      });
      expect(details(kept)).toEqual(details(written));
    }
  }
  for (const [key, written] of lastOutcome) {
    if (written.kind !== 'item') continue;
    const { status, doneAt, doneNotes } = written;
    expect(final[key]).toMatchObject({ doneAt, doneNotes, ...(isClosed(written) && { status }) });
    if (!isClosed(written)) expect(final[key]).toMatchObject({ closedAt: null });
  }

  for (const series of bySeries(newcomer.replica.household.items).values()) {
    const last = series.filter(isClosed).sort((a, b) => b.occurrence - a.occurrence)[0];
    const openTurns = series.filter(isOpen).map(({ occurrence }) => occurrence);
    if (last?.repeatUnit === 'none') expect(openTurns.length).toBeLessThanOrEqual(1);
    else expect(openTurns).toEqual([last ? last.occurrence + 1 : 0]);
  }
}

test.for(Array.from({ length: RUNS }, (_, run) => run + Number(process.env.SEED ?? 1)))(
  'three devices converge, lose no write and leave one open item per series (seed %i)',
  (seed) => simulate(seed),
);
