import { z } from 'zod';

import type { Language } from '../language';
import { plainDigits } from '../text/plain-digits';
import { readDate } from '../text/read-date';
import { ageOf, estimatedBirthDate } from './age';
import { CARE_TIME, localDate, localInstant, localTime } from './dates';
import {
  type CareItem,
  homeSchema,
  itemSchema,
  kgSchema,
  type Pet,
  petSchema,
  plainDateSchema,
} from './records';
import { itemTitle } from './timeline';

const MAX_ESTIMATED_YEARS = 70;

const typedDate = z.string().transform((input, context) => {
  const reading = readDate(input);
  const date = 'date' in reading ? plainDateSchema.safeParse(reading.date).data : undefined;
  if (!date) context.issues.push({ code: 'invalid_format', format: 'date', input });
  return date ?? z.NEVER;
});

/** A typed date that is not after today. */
export function pastDateSchema(now: number): z.ZodType<string, string> {
  return typedDate.refine((date) => date <= localDate(now), { params: { reason: 'futureDate' } });
}

/** Reads a number as a keypad gives it. Anything else stays text, for the schema after it to refuse. */
function typedNumber<Blank>(blank: Blank): z.ZodType<unknown, string> {
  return z.string().transform((typed) => {
    const text = plainDigits(typed.trim()).replace(',', '.');
    if (text === '') return blank;
    return /^-?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : text;
  });
}

export const homeFormSchema = homeSchema.pick({ name: true });

export type PetFields = Omit<Pet, 'kind' | 'id' | 'createdAt' | 'deletedAt' | 'stamp'>;

export interface PetForm extends Omit<PetFields, 'weightKg'> {
  weightKg: string;
  ageYears: string;
  ageMonths: string;
  /** When the age was filled in. Counting back from then keeps an untouched estimate where it is. */
  ageAsOf: number;
}

export function petFormSchema(now: number): z.ZodType<PetFields, PetForm> {
  const shared = petSchema
    .pick({ name: true, species: true, breed: true, sex: true, photoId: true, notes: true })
    .extend({ weightKg: typedNumber(null).pipe(kgSchema.nullable()), ageAsOf: z.number() });
  const known = shared.extend({
    birthEstimated: z.literal(false),
    birthDate: pastDateSchema(now),
    ageYears: z.string().transform(() => null),
    ageMonths: z.string().transform(() => null),
  });
  const estimated = shared
    .extend({
      birthEstimated: z.literal(true),
      birthDate: z.string(),
      ageYears: typedNumber(null).pipe(z.int().min(0).max(MAX_ESTIMATED_YEARS).nullable()),
      ageMonths: typedNumber(null).pipe(z.int().min(0).max(11).nullable()),
    })
    .refine(({ ageYears, ageMonths }) => ageYears !== null || ageMonths !== null, {
      path: ['ageYears'],
      params: { reason: 'ageNeeded' },
    });
  return z
    .discriminatedUnion('birthEstimated', [known, estimated])
    .transform(({ ageYears, ageMonths, ageAsOf, ...fields }) =>
      fields.birthEstimated
        ? { ...fields, birthDate: estimatedBirthDate(ageYears ?? 0, ageMonths ?? 0, ageAsOf) }
        : fields,
    );
}

export function petFormValues(pet: Pet | undefined, now: number): PetForm {
  const age = pet && ageOf(pet.birthDate, now);
  return {
    name: pet?.name ?? '',
    species: pet?.species ?? 'dog',
    breed: pet?.breed ?? '',
    sex: pet?.sex ?? 'unknown',
    birthEstimated: pet?.birthEstimated ?? false,
    birthDate: pet?.birthDate ?? '',
    ageYears: String(age?.years ?? ''),
    ageMonths: String(age?.months ?? ''),
    ageAsOf: now,
    photoId: pet?.photoId ?? null,
    weightKg: String(pet?.weightKg ?? ''),
    notes: pet?.notes ?? '',
  };
}

const { type, title, repeatUnit, repeatEvery, remindOffsetMin, providerId, doneNotes } = itemSchema.shape;

const itemInputs = z.object({
  type,
  title,
  dueDate: typedDate,
  dueTime: z.iso.time({ precision: -1 }),
  remindOffsetMin,
  providerId,
});

export const itemFormSchema = z
  .discriminatedUnion('repeatUnit', [
    // The hidden interval of an item that does not repeat must not block the form.
    itemInputs.extend({ repeatUnit: z.literal('none'), repeatEvery: z.string().transform(() => 1) }),
    itemInputs.extend({
      repeatUnit: repeatUnit.exclude(['none']),
      repeatEvery: typedNumber('').pipe(repeatEvery),
    }),
  ])
  .transform(({ dueDate, dueTime, ...fields }) => ({ ...fields, dueAt: localInstant(dueDate, dueTime) }));

export type ItemForm = z.input<typeof itemFormSchema>;
export type ItemFields = z.output<typeof itemFormSchema>;

export function itemFormValues(item: CareItem | undefined, language: Language, now: number): ItemForm {
  return {
    type: item?.type ?? 'vaccine',
    title: item ? itemTitle(item, language) : '',
    dueDate: localDate(item?.dueAt ?? now),
    dueTime: item ? localTime(item.dueAt) : CARE_TIME,
    repeatUnit: item?.repeatUnit ?? 'none',
    repeatEvery: String(item?.repeatEvery ?? 1),
    remindOffsetMin: item?.remindOffsetMin ?? 0,
    providerId: item?.providerId ?? null,
  };
}

export interface DoneFields {
  date: string;
  notes: string;
}

export function doneFormSchema(now: number): z.ZodType<DoneFields, DoneFields> {
  return z.object({ date: pastDateSchema(now), notes: doneNotes });
}
