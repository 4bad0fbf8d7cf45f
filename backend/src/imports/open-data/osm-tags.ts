import type { Category } from '@petcare/domain/directory/provider';

import type { DescribedPlace } from './described-place';

type Tags = Partial<Record<string, string>>;

// Keep docs/thailand.overpassql in step with these.
const FOR_PETS = new Map<string, Category>([
  ['amenity=veterinary', 'hospital'],
  ['amenity=animal_boarding', 'boarding'],
  ['amenity=veterinary_pharmacy', 'shop'],
  ['shop=pet', 'shop'],
  ['shop=pet_food', 'shop'],
  ['shop=pet_grooming', 'grooming'],
]);

const IF_PETS_ARE_WELCOME = new Map<string, Category>([
  ['amenity=cafe', 'cafe'],
  ['amenity=restaurant', 'restaurant'],
  ['shop=mall', 'mall'],
  ['leisure=swimming_pool', 'pool'],
]);

const KEYS = ['amenity', 'shop', 'leisure'];
const WELCOME_KEYS = ['dog', 'pets', 'pets_allowed'];
const WELCOME = /^(yes|leashed|unleashed|designated)$/;
const FORMER = ['disused', 'abandoned', 'was', 'closed', 'demolished', 'removed'];
const ADDRESS_PARTS = ['housenumber', 'street', 'subdistrict'];

function categoriesOf(tags: Tags, prefix = ''): Category[] {
  const welcome = WELCOME_KEYS.some((key) => WELCOME.test(tags[key] ?? ''));
  const categories = KEYS.flatMap((key) =>
    (tags[prefix + key]?.split(';') ?? []).flatMap((value) => {
      const tag = `${key}=${value.trim()}`;
      return FOR_PETS.get(tag) ?? (welcome ? IF_PETS_ARE_WELCOME.get(tag) : undefined) ?? [];
    }),
  );
  if (categories.includes('hospital') && tags.emergency === 'yes') categories.push('emergency');
  const isStable = tags.animal_boarding === 'horse';
  return [...new Set(categories)].filter((category) => !(isStable && category === 'boarding'));
}

/** `node/1`, however the file spells it. A plain counter is no ref, since the next export renumbers it. */
export function osmRef(id: unknown, type: unknown): string | undefined {
  const [, letter, digits] =
    /^([nwra])(?:ode\/|ay\/|elation\/)?(\d{1,15})$/.exec(
      typeof id === 'string' && !/^\d/.test(id) ? id : `${String(type)}/${String(id)}`,
    ) ?? [];
  const number = Number(digits);
  // osmium numbers an area as twice its way's id, or twice its relation's id plus one.
  if (letter === 'a') return `${number % 2 ? 'relation' : 'way'}/${Math.floor(number / 2)}`;
  return letter && `${{ n: 'node', w: 'way', r: 'relation' }[letter]}/${number}`;
}

export function describeOsm(properties: Record<string, unknown>, ref: string | undefined): DescribedPlace {
  const tags: Tags = Object.fromEntries(
    Object.entries(properties).flatMap(([key, value]) =>
      typeof value === 'string' || typeof value === 'number' ? [[key, String(value).trim()]] : [],
    ),
  );
  const current = categoriesOf(tags);
  const former = current.length > 0 ? [] : FORMER.flatMap((prefix) => categoriesOf(tags, `${prefix}:`));
  return {
    origin: 'osm',
    ref,
    categories: [...new Set([...current, ...former])],
    closed:
      former.length > 0 ||
      FORMER.some((key) => tags[key] === 'yes') ||
      /^(closed|off)$/.test(tags.opening_hours ?? ''),
    names: { th: tags['name:th'], en: tags['name:en'], untagged: tags.name },
    phones: ['phone', 'contact:phone', 'mobile', 'contact:mobile'].flatMap(
      (key) => tags[key]?.split(';') ?? [],
    ),
    hours: tags.opening_hours,
    address: tags['addr:full'] ?? ADDRESS_PARTS.flatMap((part) => tags[`addr:${part}`] ?? []).join(' '),
    district: tags['addr:district'],
    province: tags['addr:province'],
    checkedOn: tags['check_date:opening_hours'] ?? tags.check_date,
    source: 'OpenStreetMap contributors (ODbL)',
  };
}
