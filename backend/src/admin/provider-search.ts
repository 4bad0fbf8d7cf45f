import { areaTextOf, nameTextOf } from '@petcare/domain/directory/facets';
import { plainDigits } from '@petcare/domain/text/plain-digits';
import { searchWords } from '@petcare/domain/text/search-text';
import { eq, like, or, type SQL, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Database } from '../database/database';
import { providers } from '../providers/tables';

const { id, ref, nameTh, nameEn, district, province, lat, lng, phone, active } = providers;

const PART_OF_A_PHONE = /^(?:0|\+66)?(\d{5,15})$/;

/** The map's index already holds every active place's folded text. The few inactive ones are folded here. */
async function idsWithText(words: string[], database: Database, server: FastifyInstance): Promise<string[]> {
  await server.catchUpDirectory();
  const inactive = await database
    .select({ id, nameTh, nameEn, district, province, lat, lng })
    .from(providers)
    .where(eq(active, false));
  const folded = inactive.map((place) => ({
    id: place.id,
    text: `${nameTextOf(place)}|${areaTextOf(place)}`,
  }));
  const idsWith = (parts: string[]): string[] => [
    ...server.activeIdsWithText(parts),
    ...folded.filter(({ text }) => parts.every((part) => text.includes(part))).map((place) => place.id),
  ];
  // As in the app, the whole phrase comes first.
  const withPhrase = idsWith([words.join('')]);
  return withPhrase.length > 0 ? withPhrase : idsWith(words);
}

/** Places, active or not, by name or area as the app matches them, by phone, or by their whole ref. */
export async function searchProviders(
  typed: string,
  database: Database,
  server: FastifyInstance,
): Promise<SQL> {
  const words = searchWords(typed);
  const ids = words.length > 0 ? await idsWithText(words, database, server) : [];
  const [, digits] = PART_OF_A_PHONE.exec(plainDigits(typed).replace(/[\s-]/g, '')) ?? [];
  // One array, since there can be more ids than a query may have parameters.
  return or(
    sql`${id} = any(${`{${ids.join()}}`}::uuid[])`,
    eq(ref, typed),
    digits ? like(phone, `%${digits}%`) : undefined,
  )!;
}
