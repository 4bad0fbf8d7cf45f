import { PROVIDER_TEXT_LIMITS } from '@petcare/domain/directory/provider';
import type { Position } from '@petcare/domain/geo/position';
import { IMPORT_LIMITS } from '@petcare/domain/imports/report';
import { z } from 'zod';

import { normalisePhone } from '../../providers/phone';
import { BadInput, causeOf, quoted, TOO_MANY_ROWS } from '../bad-input';
import type { InputFile } from '../decode-text';
import type { ImportRun, Located } from '../import-run';
import {
  checkedFacts,
  hoursFacts,
  isPastDate,
  nameByScript,
  type Note,
  positionProblem,
} from '../providers/fact-readers';
import type { IncomingPlace, PlaceFacts } from '../providers/listing';
import { recognisedArea } from '../providers/place-area';
import { readRef } from '../sheets/cell-readers';
import type { DescribedPlace } from './described-place';
import { jsonRecords } from './json-records';
import { describeOsm, osmRef } from './osm-tags';
import { describeOverture, isOverture } from './overture-places';

const fields = z.record(z.string(), z.unknown());

/** A GeoJSON feature or an Overpass element. */
const recordSchema = z
  .object({
    type: z.unknown(),
    id: z.unknown(),
    properties: fields.nullable(),
    geometry: z.unknown(),
    tags: fields,
    lat: z.unknown(),
    lon: z.unknown(),
    center: fields,
  })
  .partial();

type OpenRecord = z.infer<typeof recordSchema>;

function describe({ type, id, tags, properties }: OpenRecord): DescribedPlace {
  if (!properties) return describeOsm(tags ?? {}, osmRef(id, type));
  if (isOverture(properties)) return describeOverture(properties, id);
  return describeOsm(properties, osmRef(properties['@id'] ?? id, properties['@type']));
}

// Seven decimals are a centimetre, which is all that OpenStreetMap stores.
const roundDegrees = (degrees: number): number => Math.round(degrees * 1e7) / 1e7;

/** A point, or the middle of a building's outline. */
function positionOf(record: OpenRecord): Position | undefined {
  const { lon, lat } = record.center ?? record;
  const { coordinates = [lon, lat] } = (record.geometry ?? {}) as { coordinates?: unknown };
  let points: unknown[] = [coordinates];
  while (Array.isArray(points[0]) && Array.isArray(points[0][0])) points = points.flat();
  const middle = (axis: number): number => {
    const values = points.map((point) =>
      Array.isArray(point) && typeof point[axis] === 'number' ? point[axis] : NaN,
    );
    return roundDegrees(
      (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2,
    );
  };
  const position = { lat: middle(1), lng: middle(0) };
  return Number.isNaN(position.lat + position.lng) ? undefined : position;
}

// A long note in one tag is no reason to lose the place.
const cut = (text: string | undefined, max: number): string =>
  [...(text ?? '').slice(0, 2 * max)].slice(0, max).join('').trim();

function factsOf(place: DescribedPlace, position: Position, now: number, note: Note): PlaceFacts {
  const { names, phones, checkedOn = '' } = place;
  const untagged = nameByScript(names.untagged ?? '');
  const phone = phones.map(normalisePhone).find(Boolean);
  if (!phone && phones[0]) note('A phone number was not understood, and was left out', quoted(phones[0]));
  const hours = hoursFacts(place.hours ?? '', note);
  return checkedFacts({
    nameTh: (names.th || untagged.nameTh)?.trim(),
    nameEn: (names.en || untagged.nameEn)?.trim(),
    categories: place.categories,
    ...position,
    address: cut(place.address, PROVIDER_TEXT_LIMITS.address),
    ...recognisedArea(place, position),
    phone,
    ...hours,
    hoursText: cut(hours.hoursText, PROVIDER_TEXT_LIMITS.hoursText),
    checkedOn: isPastDate(checkedOn, now) ? checkedOn : null,
    source: place.source,
    active: true,
  });
}

/** The place that a record describes, or the reason to skip it. */
function readRecord(
  record: OpenRecord,
  place: DescribedPlace,
  now: number,
  note: Note,
): IncomingPlace | string {
  const { origin, categories, closed, names } = place;
  if (categories.length === 0) return 'no pet category';
  const position = positionOf(record);
  if (!position) return 'no position';
  const problem = positionProblem(position);
  if (problem) return problem;
  if (!closed && !Object.values(names).some((name) => name?.trim())) return 'no name';
  const facts = factsOf(place, position, now, closed ? () => {} : note);
  // A closed business is never added, but it closes the place that an earlier import made of it.
  return { origin, ref: place.ref && readRef(place.ref), facts: { ...facts, active: !closed } };
}

/** Reads OpenStreetMap or Overture places. Records that cannot be used are skipped and counted. */
export async function readOpenData(file: InputFile, run: ImportRun): Promise<Located<IncomingPlace>[]> {
  const rows: Located<IncomingPlace>[] = [];
  const refs = new Set<string | undefined>();
  let number = 0;
  for await (const given of jsonRecords(file, run)) {
    if (rows.length >= IMPORT_LIMITS.rows) throw new BadInput(TOO_MANY_ROWS);
    const where = `Feature ${++number}`;
    try {
      const record = recordSchema.parse(given);
      const place = describe(record);
      // osmium writes a building twice: as a line and as an area.
      const value =
        place.ref && refs.has(place.ref)
          ? 'listed twice'
          : readRecord(record, place, run.now, (reason, detail) => run.note(reason, `${where}: ${detail}`));
      if (typeof value === 'string')
        run.skip(value, place.names.untagged ? `${where}: ${quoted(place.names.untagged)}` : where);
      else {
        rows.push({ where, value });
        refs.add(place.ref);
      }
    } catch (error) {
      run.skip('not readable', `${where}: ${causeOf(error)}`);
    }
  }
  return rows;
}
