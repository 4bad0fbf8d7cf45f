import { z } from 'zod';

import { textSchema } from '../text-schema';

export const SPECIES = ['dog', 'cat', 'other'] as const;
export const SEXES = ['m', 'f', 'unknown'] as const;
export const CARE_TYPES = ['vaccine', 'deworming', 'flea_tick', 'grooming', 'checkup', 'other'] as const;
export const REPEAT_UNITS = ['none', 'day', 'week', 'month', 'year'] as const;
export const REMIND_OFFSETS = [0, 60, 1440, 4320, 10_080] as const;
/** `withdrawn` is a repeat that an undo took back. It is never shown. */
export const ITEM_STATUSES = ['open', 'done', 'skipped', 'withdrawn'] as const;

export const TEXT_LIMITS = { homeName: 40, petName: 30, breed: 40, notes: 500, title: 60, stepId: 40 };
export const WEIGHT_KG = { min: 0.1, max: 150 };
export const MAX_REPEAT_EVERY = 99;
/** Later years are read as Buddhist ones. */
export const YEARS = { first: 1950, last: 2399 };

export type Species = (typeof SPECIES)[number];
export type CareType = (typeof CARE_TYPES)[number];

// One spelling for each id, since PostgreSQL answers in lower case.
export const recordIdSchema = z.uuid().lowercase();

const instant = z
  .int()
  .min(Date.UTC(YEARS.first, 0, 0))
  .max(Date.UTC(YEARS.last + 1, 0, 2));
export const plainDateSchema = z.iso
  .date()
  .refine((date) => date >= `${YEARS.first}` && date < `${YEARS.last + 1}`);
const stamp = z.int().min(0);
export const kgSchema = z.number().min(WEIGHT_KG.min).max(WEIGHT_KG.max);

/** An account has one home, so the record needs no id of its own. An empty name means the app's default. */
export const homeSchema = z.object({
  kind: z.literal('home'),
  id: z.literal('home'),
  name: textSchema(TEXT_LIMITS.homeName),
  stamp,
});

export const petSchema = z.object({
  kind: z.literal('pet'),
  id: recordIdSchema,
  name: textSchema(TEXT_LIMITS.petName, 1),
  species: z.enum(SPECIES),
  breed: textSchema(TEXT_LIMITS.breed),
  sex: z.enum(SEXES),
  birthDate: plainDateSchema,
  birthEstimated: z.boolean(),
  photoId: recordIdSchema.nullable(),
  weightKg: kgSchema.nullable(),
  notes: textSchema(TEXT_LIMITS.notes),
  createdAt: instant,
  /** Also hides the pet's items and weights, so that one write deletes or restores them all. */
  deletedAt: instant.nullable(),
  stamp,
});

const weightSchema = z.object({
  kind: z.literal('weight'),
  id: recordIdSchema,
  petId: recordIdSchema,
  date: plainDateSchema,
  kg: kgSchema,
  stamp,
});

export const itemSchema = z
  .object({
    kind: z.literal('item'),
    id: recordIdSchema,
    petId: recordIdSchema,
    type: z.enum(CARE_TYPES),
    title: textSchema(TEXT_LIMITS.title, 1),
    /** Set while the item keeps its template's wording, of which `title` is then the Thai. */
    titleEn: textSchema(TEXT_LIMITS.title),
    dueAt: instant,
    repeatUnit: z.enum(REPEAT_UNITS),
    repeatEvery: z.int().min(1).max(MAX_REPEAT_EVERY),
    remindOffsetMin: z.literal(REMIND_OFFSETS),
    providerId: recordIdSchema.nullable(),
    source: z.enum(['user', 'template']),
    templateStepId: textSchema(TEXT_LIMITS.stepId, 1).nullable(),
    /** The id of the first item of the series, and this one's place in it from 0. */
    seriesId: recordIdSchema,
    occurrence: z.int32().min(0),
    /** The date that repeats are counted from. */
    firstDueAt: instant,
    deletedAt: instant.nullable(),
    stamp,
    status: z.enum(ITEM_STATUSES),
    doneAt: instant.nullable(),
    doneNotes: textSchema(TEXT_LIMITS.notes),
    /** When it was marked done or skipped, which may be later than the day it was done. */
    closedAt: instant.nullable(),
    /** The stamp of the four fields above. */
    statusStamp: stamp,
  })
  .refine((item) => (item.status === 'done') === (item.doneAt !== null), { path: ['doneAt'] })
  .refine((item) => (item.source === 'template') === (item.templateStepId !== null), { path: ['source'] });

export const recordSchema = z.discriminatedUnion('kind', [homeSchema, petSchema, weightSchema, itemSchema]);

export type Home = z.infer<typeof homeSchema>;
export type Pet = z.infer<typeof petSchema>;
export type WeightEntry = z.infer<typeof weightSchema>;
export type CareItem = z.infer<typeof itemSchema>;
export type CareRecord = z.infer<typeof recordSchema>;

export const keyOf = ({ kind, id }: Pick<CareRecord, 'kind' | 'id'>): string => `${kind}/${id}`;
