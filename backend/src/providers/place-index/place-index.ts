import { areaTextOf, chipBits, nameTextOf } from '@petcare/domain/directory/facets';
import type { Found, Hit, PlaceSource, Search } from '@petcare/domain/directory/find-places';
import type { Pin } from '@petcare/domain/directory/pin';
import { bangkokMinute } from '@petcare/domain/hours/bangkok-clock';
import { type HolidayCalendar, holidayCalendar } from '@petcare/domain/hours/holidays';
import { type OpenState, statusAt } from '@petcare/domain/hours/status';
import type { Timetable } from '@petcare/domain/hours/timetable';
import FlatQueue from 'flatqueue';

import { ByteStore } from './byte-store';
import { Quadtree } from './quadtree';
import { type SharedPart, SharedParts } from './shared-parts';
import { gapOfMetres, metresOfGap, type Point, pointOf } from './sphere';
import { fewSlots, hasBit, TextSignatures } from './text-signatures';

// With more matches than one place in this many, walking outwards meets enough of them sooner than measuring all.
const RARE_TEXT = 48;

/** A timetable and its last worked-out state, which the next requests are likely to ask for again. */
interface Schedule {
  timetable: Timetable;
  state: OpenState;
  minute?: number;
  holidayOn?: HolidayCalendar;
}

/** The active places, held in columns. A place is known by its slot, its position in each column. */
export class PlaceIndex implements PlaceSource<number> {
  holidayOn = holidayCalendar([]);

  private readonly slotOfId = new Map<string, number>();
  private readonly freeSlots: number[] = [];
  private readonly sampleSlots = new Set<number>();

  private readonly ids: string[] = [];
  private readonly points: number[] = [];
  private readonly chips: number[] = [];
  private readonly names: string[] = [];
  private readonly areaTexts: string[] = [];
  /** A pin's JSON is kept ready in three parts: its own, its area and its timetable. */
  private readonly ownParts: number[] = [];
  private readonly areas: SharedPart<undefined>[] = [];
  private readonly schedules: SharedPart<Schedule>[] = [];

  private readonly bytes = new ByteStore();
  private readonly sharedAreas = new SharedParts<undefined>(this.bytes);
  private readonly sharedSchedules = new SharedParts<Schedule>(this.bytes);
  private readonly signatures = new TextSignatures();
  private readonly queue = new FlatQueue<number>();
  private readonly tree = new Quadtree(
    (slot) => this.points.slice(slot * 3, slot * 3 + 3) as Point,
    (slot) => this.chipsOf(slot),
  );

  /** Adds a place, or replaces the one with its id. Returns its slot. */
  put(pin: Pin): number {
    const { district, province, districtGuessed, sample, timetable, ...own } = pin;
    const [name, areaText, chips] = [nameTextOf(pin), areaTextOf(pin), chipBits(pin)];
    this.remove(pin.id);
    const slot = this.freeSlots.pop() ?? this.ids.length;
    this.slotOfId.set(pin.id, slot);
    if (sample) this.sampleSlots.add(slot);
    this.ids[slot] = pin.id;
    pointOf(pin).forEach((value, axis) => (this.points[slot * 3 + axis] = value));
    this.chips[slot] = chips;
    this.names[slot] = name;
    this.areaTexts[slot] = areaText;
    this.ownParts[slot] = this.bytes.store(`{${members(own)}`);
    this.areas[slot] = this.sharedAreas.take(
      members({ district, province, districtGuessed, sample }),
      undefined,
    );
    this.schedules[slot] = this.sharedSchedules.take(`${members({ timetable })}"distanceM":`, {
      timetable,
      state: 'unknown',
      minute: undefined,
      holidayOn: undefined,
    });
    this.signatures.mark(slot, `${name}|${areaText}`, true);
    this.tree.add(slot);
    return slot;
  }

  remove(id: string): void {
    const slot = this.slotOfId.get(id);
    if (slot === undefined) return;
    this.tree.remove(slot);
    this.signatures.mark(slot, `${this.names[slot]}|${this.areaTexts[slot]}`, false);
    this.sharedSchedules.release(this.schedules[slot]!);
    this.sharedAreas.release(this.areas[slot]!);
    this.bytes.free(this.ownParts[slot]!);
    this.sampleSlots.delete(slot);
    this.slotOfId.delete(id);
    this.freeSlots.push(slot);
  }

  /** Takes these places and then drops all others. Searches go on meanwhile, and no second copy is made. */
  async replaceAll(batches: AsyncIterable<Pin[]>): Promise<void> {
    const stale = new Uint8Array(this.ids.length).fill(1);
    for await (const pins of batches) for (const pin of pins) stale[this.put(pin)] = 0;
    for (const [id, slot] of this.slotOfId) if (stale[slot]) this.remove(id);
  }

  chipsOf(slot: number): number {
    return this.chips[slot]!;
  }

  hasText(slot: number, folded: string): boolean {
    return this.names[slot]!.includes(folded) || this.areaTexts[slot]!.includes(folded);
  }

  /** Every place that has all of these folded texts, in no order. */
  idsWithText(parts: readonly string[]): string[] {
    const mayHave = this.signatures.candidates(parts);
    const ids: string[] = [];
    for (const [id, slot] of this.slotOfId)
      if ((!mayHave || hasBit(mayHave, slot)) && parts.every((part) => this.hasText(slot, part)))
        ids.push(id);
    return ids;
  }

  stateOf(slot: number, at: number): OpenState {
    const schedule = this.schedules[slot]!.value;
    const minute = bangkokMinute(at);
    if (schedule.minute !== minute || schedule.holidayOn !== this.holidayOn) {
      schedule.state = statusAt(schedule.timetable, at, this.holidayOn).state;
      schedule.minute = minute;
      schedule.holidayOn = this.holidayOn;
    }
    return schedule.state;
  }

  nearest({ from, withinM, count, accepts, hasWords, chips, words, among }: Search<number>): Hit<number>[] {
    const { queue, points, ids } = this;
    const point = pointOf(from);
    const [x, y, z] = point;
    const reach = gapOfMetres(withinM);
    const mayHaveWords = this.signatures.candidates(words);
    const hits: Hit<number>[] = [];
    let lastGap = -1;

    const offer = (slot: number): void => {
      if ((mayHaveWords && !hasBit(mayHaveWords, slot)) || !accepts(slot)) return;
      const dx = points[slot * 3]! - x;
      const dy = points[slot * 3 + 1]! - y;
      const dz = points[slot * 3 + 2]! - z;
      const gap = dx * dx + dy * dy + dz * dz;
      if (gap <= reach) queue.push(slot, gap);
    };
    /** Takes the offered places that are nearer than `limit`, and says whether more are needed. */
    const take = (limit: number): boolean => {
      while (queue.length > 0 && queue.peekValue()! < limit) {
        const gap = queue.peekValue()!;
        if (hits.length >= count && gap > lastGap) return false;
        const place = queue.pop()!;
        if (!hasWords(place)) continue;
        const distanceM = metresOfGap(gap);
        let rank = hits.length;
        while (
          rank > 0 &&
          hits[rank - 1]!.distanceM === distanceM &&
          ids[hits[rank - 1]!.place]! > ids[place]!
        ) {
          hits[rank] = hits[--rank]!;
        }
        hits[rank] = { place, distanceM };
        lastGap = gap;
      }
      return hits.length < count;
    };

    queue.clear();
    const few = among
      ? [...among].flatMap((id) => this.slotOfId.get(id) ?? [])
      : mayHaveWords && fewSlots(mayHaveWords, ids.length / RARE_TEXT);
    if (few) few.forEach(offer);
    else {
      this.tree.walk(point, reach, chips, (slots, gap) => {
        if (!take(gap)) return false;
        for (const slot of slots) offer(slot);
        return true;
      });
    }
    if (hits.length < count) take(Infinity);
    return hits.slice(0, count);
  }

  /** The body of a `DirectoryReply`, good until the next call or edit. */
  toJson({ items, truncated, beyond }: Found<number>): Buffer {
    this.appendPins('{"items":', items);
    if (beyond) this.appendPins(',"beyond":', beyond);
    this.bytes.appendAscii(`,"truncated":${truncated}${this.sampleSlots.size > 0 ? ',"samples":true' : ''}}`);
    return this.bytes.takeDraft();
  }

  private appendPins(label: string, hits: Hit<number>[]): void {
    const { bytes } = this;
    bytes.appendAscii(`${label}[`);
    hits.forEach(({ place, distanceM }, number) => {
      bytes.appendStored(this.ownParts[place]!);
      bytes.appendStored(this.areas[place]!.address);
      bytes.appendStored(this.schedules[place]!.address);
      bytes.appendAscii(String(Math.round(distanceM)));
      bytes.appendAscii(number < hits.length - 1 ? '},' : '}');
    });
    bytes.appendAscii(']');
  }
}

/** An object's JSON without the braces, ready for further members to follow. */
function members(fields: object): string {
  const json = JSON.stringify(fields).slice(1, -1);
  return json && `${json},`;
}
