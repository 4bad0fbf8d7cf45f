import { setImmediate } from 'node:timers/promises';

import { type Pin, type PinFacts, toPin } from '@petcare/domain/directory/pin';
import { type Holiday, holidayCalendar } from '@petcare/domain/hours/holidays';
import { and, eq, sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';

import type { Database } from '../database/database';
import { PlaceIndex } from './place-index/place-index';
import { holidays, providerChanges, providers } from './tables';

// Requests are answered between batches.
const BATCH_ROWS = 250;
// Past this, the whole table is read again.
const MOST_CHANGES = 20_000;
const UUID_LENGTH = 36;
const EACH_UUID = new RegExp(`.{${UUID_LENGTH}}`, 'g');

const PIN_COLUMNS = {
  id: providers.id,
  nameTh: providers.nameTh,
  nameEn: providers.nameEn,
  categories: providers.categories,
  lat: providers.lat,
  lng: providers.lng,
  district: providers.district,
  province: providers.province,
  districtGuessed: providers.districtGuessed,
  phone: providers.phone,
  sample: providers.sample,
  hours: providers.hours,
  is24h: providers.is24h,
  closedOnHolidays: providers.closedOnHolidays,
  specialHours: providers.specialHours,
};

type Checkpoint = Record<'snapshot' | 'era' | 'holidays', string>;

// The snapshot says which transactions have committed, so a slow one is never skipped and writers share no lock.
// The era changes with what no trigger reports: a truncate, a restored backup, a failover.
const CHECKPOINT = sql`
  select pg_current_snapshot()::text as snapshot,
    concat(pg_relation_filenode('providers'), ' ', pg_postmaster_start_time()) as era,
    (select coalesce(json_agg(json_build_object('date', date, 'nameTh', name_th, 'nameEn', name_en) order by date), '[]')::text
      from ${holidays}) as holidays`;

/** This process's copy of the directory, which follows the database one changed row at a time. */
export class LiveDirectory {
  readonly places = new PlaceIndex();
  holidays: Holiday[] = [];
  private seen: Checkpoint | undefined;
  private reading: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly database: Database,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** Takes in all that was committed before the call. After a failure, the next call makes up for it. */
  catchUp(): Promise<void> {
    const read = this.reading.then(() => this.readChanges());
    this.reading = read.catch(() => undefined);
    return read;
  }

  private async readChanges(): Promise<void> {
    const { seen } = this;
    const now = (await this.database.execute<Checkpoint>(CHECKPOINT)).rows[0]!;
    if (now.holidays !== seen?.holidays) {
      this.holidays = JSON.parse(now.holidays);
      this.places.holidayOn = holidayCalendar(this.holidays);
    }
    const ids = now.era === seen?.era ? await this.changedIds(seen.snapshot, now.snapshot) : undefined;
    if (ids && ids.length <= MOST_CHANGES) await this.reload(ids);
    else await this.places.replaceAll(this.allPins());
    this.seen = now;
  }

  private async changedIds(since: string, until: string): Promise<string[]> {
    if (since === until) return [];
    const { providerId, changedIn } = providerChanges;
    const rows = await this.database
      .select({ providerId })
      .from(providerChanges)
      .where(
        sql`${changedIn} >= pg_snapshot_xmin(${since}) and ${changedIn} < pg_snapshot_xmax(${until})
          and not pg_visible_in_snapshot(${changedIn}, ${since})`,
      )
      .limit(MOST_CHANGES + 1);
    return rows.map((row) => row.providerId);
  }

  private async reload(ids: string[]): Promise<void> {
    for (let start = 0; start < ids.length; start += BATCH_ROWS) {
      const batch = ids.slice(start, start + BATCH_ROWS);
      const pins = await this.readPins(batch);
      for (const id of batch) this.places.remove(id);
      for (const pin of pins) this.places.put(pin);
    }
  }

  /** Reads neighbours together, so that they lie together in memory, where a search meets them together. */
  private async *allPins(): AsyncGenerator<Pin[]> {
    const { id, lat, lng, active } = providers;
    // One string takes a fraction of the memory that a row for each id would.
    const [all] = await this.database
      .select({ ids: sql<string | null>`string_agg(${id}::text, '' order by floor(${lat} * 50), ${lng})` })
      .from(providers)
      .where(eq(active, true));
    const ids = all?.ids ?? '';
    for (let start = 0; start < ids.length; start += BATCH_ROWS * UUID_LENGTH)
      yield await this.readPins(ids.slice(start, start + BATCH_ROWS * UUID_LENGTH).match(EACH_UUID)!);
  }

  private async readPins(ids: string[]): Promise<Pin[]> {
    // The embedded database answers without giving the event loop a turn.
    await setImmediate();
    const rows = await this.database
      .select(PIN_COLUMNS)
      .from(providers)
      .where(and(eq(providers.active, true), sql`${providers.id} = any (${sql.param(ids)}::uuid[])`));
    return this.toPins(rows);
  }

  /** The table's checks should stop any bad row. One that gets past them must not take the map down. */
  private toPins(rows: PinFacts[]): Pin[] {
    return rows.flatMap((row) => {
      try {
        return toPin(row);
      } catch {
        this.log.error({ providerId: row.id }, 'a malformed provider is left off the map');
        return [];
      }
    });
  }
}
