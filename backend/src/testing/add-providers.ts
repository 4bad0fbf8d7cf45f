import { BANGKOK } from '@petcare/domain/geo/position';
import { readHours } from '@petcare/domain/hours/read-hours';

import { providers } from '../providers/tables';
import type { StandIn } from './stand-in';

/** Any of a provider's columns. `open` is a short way to give its hours, as in "Mo-Fr 09:00-18:00". */
export type TestProvider = Partial<typeof providers.$inferInsert> & { open?: string };

function toRow({ open, ...columns }: TestProvider, number: number): typeof providers.$inferInsert {
  const hours = open === undefined ? undefined : readHours(open);
  if (hours && !hours.understood) throw new Error(`Cannot read "${open}": ${hours.reason}`);
  const nameEn = columns.nameTh ? '' : `Place ${number + 1}`;
  return { nameEn, categories: ['hospital'], ...BANGKOK, ...hours, ...columns };
}

/** Stores places, by default hospitals in the centre of Bangkok with unknown hours, and waits until the map has them. */
export async function addProviders(
  { database, server }: StandIn,
  places: TestProvider[],
): Promise<(typeof providers.$inferSelect)[]> {
  const rows = await database.insert(providers).values(places.map(toRow)).returning();
  await server.catchUpDirectory();
  return rows;
}

/** Empties the directory first. */
export async function setProviders(
  standIn: StandIn,
  places: TestProvider[],
): ReturnType<typeof addProviders> {
  await standIn.database.delete(providers);
  return addProviders(standIn, places);
}
