import {
  type Coverage,
  COVERED_FACTS,
  type CoveredFact,
  RECENT_CHECK_DAYS,
  type Tally,
} from '@petcare/domain/admin/coverage';
import { findProvince } from '@petcare/domain/geo/area-search';
import { bangkokDay, dateOfDay } from '@petcare/domain/hours/bangkok-clock';
import { count, eq, type SQL, sql } from 'drizzle-orm';

import type { Feature } from '../core/feature';
import type { Database } from '../database/database';
import { providers } from '../providers/tables';
import { ADMIN_PATH } from './guard';

export const provinceName = (onFile: string): string => findProvince(onFile)?.nameEn ?? onFile;

export function hasFact(now: number): Record<CoveredFact, SQL> {
  const checkedSince = dateOfDay(bangkokDay(now) - RECENT_CHECK_DAYS);
  return {
    hours: sql`(${providers.is24h} or ${providers.hours} <> '[]')`,
    phone: sql`(${providers.phone} is not null)`,
    check: sql`coalesce(${providers.checkedOn} >= ${checkedSince}, false)`,
  };
}

const noPlaces = (): Tally => ({ places: 0, hours: 0, phone: 0, check: 0 });

async function measureCoverage(database: Database, now: number): Promise<Coverage> {
  const has = hasFact(now);
  const countWith = (fact: CoveredFact): SQL<number> =>
    sql`count(*) filter (where ${has[fact]})`.mapWith(Number);
  const { province, categories, is24h, sample } = providers;
  // One pass over the table gives a few thousand groups, which are then summed both ways.
  const groups = await database
    .select({
      province,
      categories,
      is24h,
      sample,
      places: count(),
      hours: countWith('hours'),
      phone: countWith('phone'),
      check: countWith('check'),
    })
    .from(providers)
    .where(eq(providers.active, true))
    .groupBy(province, categories, is24h, sample);

  const all = noPlaces();
  const byProvince = new Map<string, Tally>();
  const byCategory = new Map<string, Tally>();
  const tallyIn = (tallies: Map<string, Tally>, name: string): Tally =>
    tallies.get(name) ?? tallies.set(name, noPlaces()).get(name)!;
  for (const group of groups) {
    // As in the app, the 24-hour category follows a place's hours.
    const chips = new Set([
      ...group.categories.filter((category) => category !== 'h24'),
      ...(group.is24h ? ['h24'] : []),
    ]);
    const tallies = [
      all,
      tallyIn(byProvince, provinceName(group.province)),
      ...[...chips].map((chip) => tallyIn(byCategory, chip)),
    ];
    for (const tally of tallies)
      for (const measure of ['places', ...COVERED_FACTS] as const) tally[measure] += group[measure];
  }
  return {
    all,
    hasSamples: groups.some((group) => group.sample),
    categories: Object.fromEntries(byCategory),
    provinces: Object.fromEntries(byProvince),
  };
}

export const coverageRoutes: Feature = async (server, { database, now }) => {
  const schema = { summary: 'How many places have hours, a phone and a recent check' };
  server.get(`${ADMIN_PATH}/coverage`, { schema }, async () => measureCoverage(database, now()));
};
