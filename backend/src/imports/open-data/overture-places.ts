import type { Category } from '@petcare/domain/directory/provider';
import { z } from 'zod';

import type { DescribedPlace } from './described-place';

const CATEGORIES_OF = new Map<string, Category[]>([
  ['veterinarian', ['hospital']],
  ['veterinary_care', ['hospital']],
  ['animal_hospital', ['hospital']],
  ['emergency_pet_hospital', ['hospital', 'emergency']],
  ['holistic_animal_care', ['specialist']],
  ['animal_physical_therapy', ['specialist']],
  ['pet_groomer', ['grooming']],
  ['pet_boarding', ['boarding']],
  ['pet_sitting', ['boarding']],
  ['pet_store', ['shop']],
  ['animal_and_pet_store', ['shop']],
  // These say only that the place is for pets, and leave the rest to its alternates.
  ['pets', []],
  ['pet_services', []],
  ['pet_care_service', []],
  ['animal_or_pet_service', []],
]);

const text = z.string().nullish();
const texts = z.array(z.string()).nullish();

const placeSchema = z.object({
  id: text,
  names: z
    .object({
      primary: text,
      // Tools that read Parquet write a map either as an object or as a list of pairs.
      common: z
        .union([
          z.record(z.string(), text),
          z.array(z.tuple([z.string(), text])).transform(Object.fromEntries),
        ])
        .nullish(),
    })
    .nullish(),
  taxonomy: z.object({ primary: text, hierarchy: texts, alternates: texts }).nullish(),
  categories: z.object({ primary: text, alternate: texts }).nullish(),
  phones: texts,
  addresses: z.array(z.object({ freeform: text, locality: text, region: text })).nullish(),
  operating_status: text,
  confidence: z.number().nullish(),
  sources: z.array(z.object({ dataset: text })).nullish(),
});

export const isOverture = (properties: Record<string, unknown>): boolean =>
  'names' in properties || 'taxonomy' in properties;

function categoriesOf({ taxonomy, categories }: z.infer<typeof placeSchema>): Category[] {
  const mostSpecificFirst = [
    taxonomy?.primary,
    ...(taxonomy?.hierarchy ?? []).toReversed(),
    categories?.primary,
  ];
  const main = mostSpecificFirst.map((name) => CATEGORIES_OF.get(name ?? '')).find(Boolean);
  // A restaurant with a pet store among its alternates is not a place for pets.
  if (!main) return [];
  const alternates = taxonomy?.alternates ?? categories?.alternate ?? [];
  return [...new Set([...main, ...alternates.flatMap((name) => CATEGORIES_OF.get(name) ?? [])])];
}

export function describeOverture(properties: Record<string, unknown>, featureId: unknown): DescribedPlace {
  const place = placeSchema.parse({ id: typeof featureId === 'string' ? featureId : null, ...properties });
  const { id, names, phones, addresses, operating_status: status, confidence, sources } = place;
  const [address] = addresses ?? [];
  const fromFoursquare = sources?.some(({ dataset }) => /foursquare/i.test(dataset ?? ''));
  return {
    origin: 'overture',
    ref: id ? `overture/${id}` : undefined,
    categories: categoriesOf(place),
    closed: (status ?? 'open') !== 'open' || confidence === 0,
    names: { th: names?.common?.th ?? '', en: names?.common?.en ?? '', untagged: names?.primary ?? '' },
    phones: phones ?? [],
    address: address?.freeform ?? '',
    district: address?.locality ?? '',
    province: address?.region ?? '',
    source: `Overture Maps Foundation (CDLA Permissive 2.0)${fromFoursquare ? ', with Foursquare data (Apache 2.0)' : ''}`,
  };
}
