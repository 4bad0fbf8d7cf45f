import { gt, sql } from 'drizzle-orm';

import type { Database } from '../../database/database';
import { providers } from '../../providers/tables';
import { BadInput } from '../bad-input';
import { PAGE_ROWS, pagesOf } from '../bulk-rows';
import { listings } from '../tables';
import { comparePlaces, type Likeness, type Spot } from './compare-places';
import type { PlaceFacts, StatedFacts } from './listing';

export type PlacedSpot = Spot & { id: string };

// Wider than the review range everywhere in Thailand, so the nine cells around a place hold all its neighbours.
const CELL_DEGREES = 0.003;
const CELLS_PER_ROW = 120_000;
const AROUND = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * CELLS_PER_ROW + column));

// Each place is compared with all its neighbours, so a pile of them would take quadratic time.
const MAX_PER_CELL = 1000;

const cellOf = ({ lat, lng }: Spot): number =>
  Math.floor(lat / CELL_DEGREES) * CELLS_PER_ROW + Math.floor(lng / CELL_DEGREES);

export const spotOf = (
  id: string,
  { nameTh, nameEn, categories, lat, lng, phone }: PlaceFacts,
): PlacedSpot => ({
  id,
  nameTh,
  nameEn,
  categories,
  lat,
  lng,
  phone,
});

interface ListingKey {
  ref: string;
  origin: string;
  id: string;
  /** The facts of a listing that shares its place, whose name the place may no longer show. */
  shared: StatedFacts | null;
}

function listingPages(database: Database): AsyncGenerator<ListingKey[]> {
  const { ref, origin, providerId: id } = listings;
  const shared = sql<StatedFacts | null>`case when (
    select count(*) from listings as other where other.provider_id = listings.provider_id
  ) > 1 then facts end`;
  return pagesOf<ListingKey>((last) =>
    database
      .select({ ref, origin, id, shared })
      .from(listings)
      .where(last && sql`(${ref}, ${origin}) > (${last.ref}, ${last.origin})`)
      .orderBy(ref, origin)
      .limit(PAGE_ROWS),
  );
}

/** Finds stored and newly read places by ref and by neighbourhood, for the length of one import. */
export class PlaceFinder {
  readonly idByRef = new Map<string, string>();
  private readonly cells = new Map<number, PlacedSpot[]>();

  static async load(database: Database): Promise<PlaceFinder> {
    const finder = new PlaceFinder();
    const { id, ref, nameTh, nameEn, categories, lat, lng, phone } = providers;
    const places = pagesOf<PlacedSpot & { ref: string }>((last) =>
      database
        .select({ id, ref, nameTh, nameEn, categories, lat, lng, phone })
        .from(providers)
        .where(last && gt(id, last.id))
        .orderBy(id)
        .limit(PAGE_ROWS),
    );
    for await (const page of places) for (const place of page) finder.add(place.ref, place);
    for await (const page of listingPages(database))
      for (const { ref, id, shared } of page) {
        if (!finder.idByRef.has(ref)) finder.idByRef.set(ref, id);
        if (shared?.categories && shared.lat) finder.addSpot(spotOf(id, shared as PlaceFacts));
      }
    return finder;
  }

  add(ref: string, spot: PlacedSpot): void {
    this.idByRef.set(ref, spot.id);
    this.addSpot(spot);
  }

  private addSpot(spot: PlacedSpot): void {
    const cell = this.cells.get(cellOf(spot));
    if (cell) cell.push(spot);
    else this.cells.set(cellOf(spot), [spot]);
  }

  /** The places that are, or may be, the same as this one. Sure matches come first, then the nearest. */
  alike(spot: Spot, ruledOut?: ReadonlySet<string>): (Likeness & { other: PlacedSpot })[] {
    const cell = cellOf(spot);
    if ((this.cells.get(cell)?.length ?? 0) >= MAX_PER_CELL)
      throw new BadInput(
        `Over ${MAX_PER_CELL} places lie within a few hundred metres of ${spot.lat}, ${spot.lng}. Give each its own position.`,
      );
    const found = [];
    for (const step of AROUND)
      for (const other of this.cells.get(cell + step) ?? []) {
        const likeness = !ruledOut?.has(other.id) && comparePlaces(spot, other);
        if (likeness) found.push({ ...likeness, other });
      }
    return found.sort((a, b) => Number(Boolean(a.doubt)) - Number(Boolean(b.doubt)) || a.metres - b.metres);
  }
}
