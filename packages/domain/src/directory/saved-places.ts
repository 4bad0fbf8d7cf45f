import { z } from 'zod';

import type { Position } from '../geo/position';
import { bangkokDay, DAY_MINUTES, instantOfMinute, MINUTE_MS } from '../hours/bangkok-clock';
import { type Holiday, holidayCalendar } from '../hours/holidays';
import { type Pin, pinSchema, toPin } from './pin';
import { type Provider, providerSchema } from './provider';
import { type DirectoryQuery, type DirectoryReply, emergencyQuery } from './query';
import { queryPins, unlistedPins } from './query-pins';

/** Emergency places and all others each have this much room, so that neither can push the other out. */
export const MAX_SAVED_OF_A_KIND = 1000;
export const MAX_SAVED_GIFTS = 20;

const ALWAYS_KEPT = 50;
const DEAD_OF_NIGHT_MINUTE = 3 * 60;
// A place that has not changed is not dated again sooner, which spares the storage a write on each reply.
const REDATE_AFTER_MS = 10 * MINUTE_MS;

const detailsSchema = providerSchema.pick({ address: true, hoursText: true, checkedOn: true, source: true });

export const savedPlaceSchema = z.object({
  pin: pinSchema,
  /** When the server last listed it. */
  seenAt: z.number(),
  /** Known once its page has been opened. */
  details: detailsSchema.optional(),
});

export const savedGiftSchema = z.object({ giftId: z.string(), providerIds: z.array(z.string()) });

export type SavedPlace = z.infer<typeof savedPlaceSchema>;

/** What the phone knows of the directory. Places and gifts are in order of last use, newest first. */
export interface SavedDirectory {
  places: readonly SavedPlace[];
  gifts: readonly z.infer<typeof savedGiftSchema>[];
  holidays: readonly Holiday[];
}

/** Where and when the user is, which decides the emergency places that must stay. */
export interface Circumstances {
  from: Position;
  now: number;
}

export const NOTHING_SAVED: SavedDirectory = { places: [], gifts: [], holidays: [] };

/** What to hold ready for an emergency: the places open tonight, and the nearest whatever their hours. */
export function standbyQueries({ from, now }: Circumstances): [DirectoryQuery, DirectoryQuery] {
  const tonight = instantOfMinute((bangkokDay(now) + 1) * DAY_MINUTES + DEAD_OF_NIGHT_MINUTE);
  const openTonight = emergencyQuery(from, 'open', tonight);
  return [openTonight, { ...openTonight, status: undefined }];
}

const pinsOf = (places: readonly SavedPlace[]): Pin[] => places.map(({ pin }) => pin);

const providersOfGift = ({ gifts }: SavedDirectory, giftId: string | undefined): Set<string> =>
  new Set(gifts.find((gift) => gift.giftId === giftId)?.providerIds);

export function querySaved(saved: SavedDirectory, query: DirectoryQuery): DirectoryReply {
  const holidayOn = holidayCalendar(saved.holidays);
  return queryPins(pinsOf(saved.places), query, holidayOn, providersOfGift(saved, query.giftId));
}

function withinBounds(saved: SavedDirectory, circumstances: Circumstances): SavedDirectory {
  if (saved.places.length <= MAX_SAVED_OF_A_KIND) return saved;
  const openNow = emergencyQuery(circumstances.from, 'open', circumstances.now);
  const kept = new Set(
    [openNow, ...standbyQueries(circumstances)].flatMap((query) =>
      querySaved(saved, query)
        .items.slice(0, ALWAYS_KEPT)
        .map(({ id }) => id),
    ),
  );
  const room = { emergency: MAX_SAVED_OF_A_KIND - kept.size, other: MAX_SAVED_OF_A_KIND };
  const kindOf = ({ categories }: Pin): keyof typeof room =>
    categories.some((category) => openNow.categories?.includes(category)) ? 'emergency' : 'other';
  return { ...saved, places: saved.places.filter(({ pin }) => kept.has(pin.id) || room[kindOf(pin)]-- > 0) };
}

function withListed(saved: SavedDirectory, listed: readonly SavedPlace[]): SavedDirectory {
  const rest = new Map(saved.places.map((place) => [place.pin.id, place]));
  const renewed = listed.map((place) => {
    const known = rest.get(place.pin.id);
    rest.delete(place.pin.id);
    const isUnchanged =
      known &&
      !place.details &&
      Math.abs(place.seenAt - known.seenAt) < REDATE_AFTER_MS &&
      JSON.stringify(known.pin) === JSON.stringify(place.pin);
    return isUnchanged ? known : { ...known, ...place };
  });
  return { ...saved, places: [...renewed, ...rest.values()] };
}

/** Every saved place that the reply should have listed and did not. */
function unlistedIds(saved: SavedDirectory, query: DirectoryQuery, reply: DirectoryReply): Set<string> {
  const holidayOn = holidayCalendar(saved.holidays);
  const among = providersOfGift(saved, query.giftId);
  const unlisted = new Set<string>();
  // Dropping some can bring others within the cap.
  for (;;) {
    const pins = pinsOf(saved.places).filter(({ id }) => !unlisted.has(id));
    const more = unlistedPins(pins, query, reply, holidayOn, among);
    if (more.length === 0) return unlisted;
    for (const { id } of more) unlisted.add(id);
  }
}

function withGift(saved: SavedDirectory, giftId: string, providerIds: Set<string>): SavedDirectory {
  const held = new Set(saved.places.map(({ pin }) => pin.id));
  const gift = { giftId, providerIds: [...providerIds].filter((id) => held.has(id)) };
  const others = saved.gifts.filter((other) => other.giftId !== giftId);
  return { ...saved, gifts: [gift, ...others].slice(0, MAX_SAVED_GIFTS) };
}

export function withoutPlaces(saved: SavedDirectory, isGone: (pin: Pin) => boolean): SavedDirectory {
  return { ...saved, places: saved.places.filter(({ pin }) => !isGone(pin)) };
}

/** Takes in the server's reply, so that `querySaved` gives the same answer and still knows everything else. */
export function mergeReply(
  saved: SavedDirectory,
  query: DirectoryQuery,
  reply: DirectoryReply,
  circumstances: Circumstances,
): SavedDirectory {
  const listed = [...reply.items, ...(reply.beyond ?? [])].map(({ distanceM, ...pin }) => ({
    pin,
    seenAt: circumstances.now,
  }));
  const merged = withListed(reply.samples ? saved : withoutPlaces(saved, (pin) => !!pin.sample), listed);
  if (!query.giftId) {
    const unlisted = unlistedIds(merged, query, reply);
    return withinBounds(
      withoutPlaces(merged, ({ id }) => unlisted.has(id)),
      circumstances,
    );
  }
  // A place missing from a gift's reply may only have stopped accepting the gift.
  const providerIds = providersOfGift(merged, query.giftId);
  for (const { pin } of listed) providerIds.add(pin.id);
  for (const id of unlistedIds(withGift(merged, query.giftId, providerIds), query, reply))
    providerIds.delete(id);
  return withinBounds(withGift(merged, query.giftId, providerIds), circumstances);
}

/** Takes in a whole record, so that its page opens offline. */
export function mergeProvider(
  saved: SavedDirectory,
  provider: Provider,
  circumstances: Circumstances,
): SavedDirectory {
  const place = { pin: toPin(provider), seenAt: circumstances.now, details: detailsSchema.parse(provider) };
  return withinBounds(withListed(saved, [place]), circumstances);
}
