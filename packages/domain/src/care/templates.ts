import { z } from 'zod';

import { textSchema } from '../text-schema';
import { CARE_TYPES, type CareType, MAX_REPEAT_EVERY, TEXT_LIMITS } from './records';

export const TEMPLATE_SPECIES = ['dog', 'cat'] as const;
export const MAX_AGE_WEEKS = 1560;
export const STEP_ID_PATTERN = '^[a-z0-9][a-z0-9_-]*$';

/** One step of a species' template. Items are tied to `stepId`, so a step keeps it for life. */
export const templateStepSchema = z.object({
  species: z.enum(TEMPLATE_SPECIES),
  stepId: z
    .string()
    .max(TEXT_LIMITS.stepId)
    .regex(new RegExp(STEP_ID_PATTERN), 'Use small letters, digits and hyphens, as in rabies-12w'),
  type: z.enum(CARE_TYPES),
  titleTh: textSchema(TEXT_LIMITS.title, 1),
  titleEn: textSchema(TEXT_LIMITS.title, 1),
  ageWeeks: z.int().min(0).max(MAX_AGE_WEEKS),
  repeatMonths: z.int().min(1).max(MAX_REPEAT_EVERY).nullable(),
});

export type TemplateStep = z.infer<typeof templateStepSchema>;

type Row = [stepId: string, CareType, ageWeeks: number, titleTh: string, titleEn: string, months?: number];

function doses(name: string, weeks: number[], titleTh: string, titleEn: string): Row[] {
  return weeks.map((age, index) => [
    `${name}-${age}w`,
    'vaccine',
    age,
    `${titleTh} เข็มที่ ${index + 1}`,
    `${titleEn}, dose ${index + 1}`,
  ]);
}

const CORE_WEEKS = [8, 12, 16, 26];

const BOTH_SPECIES: Row[] = [
  ...doses('rabies', [12, 16], 'วัคซีนพิษสุนัขบ้า', 'Rabies vaccine'),
  ['rabies-yearly', 'vaccine', 52, 'วัคซีนพิษสุนัขบ้าประจำปี', 'Yearly rabies vaccine', 12],
  ['booster-yearly', 'vaccine', 52, 'วัคซีนกระตุ้นและตรวจสุขภาพประจำปี', 'Yearly booster and check-up', 12],
  ['deworming', 'deworming', 8, 'ถ่ายพยาธิ', 'Deworming', 1],
  ['flea-tick', 'flea_tick', 8, 'ป้องกันเห็บหมัด', 'Flea and tick prevention', 1],
];

const ROWS: Record<TemplateStep['species'], Row[]> = {
  dog: [...doses('core', CORE_WEEKS, 'วัคซีนรวมและโรคฉี่หนู', 'Core vaccine with leptospirosis'), ...BOTH_SPECIES],
  cat: [
    ...doses('core', CORE_WEEKS, 'วัคซีนรวม', 'Core vaccine'),
    ...doses('leukaemia', [8, 12], 'วัคซีนลิวคีเมียแมว', 'Feline leukaemia vaccine'),
    ...BOTH_SPECIES,
  ],
};

/** What a new database starts with, and what the app uses until it has the server's. No vet has reviewed it. */
export const BUILT_IN_STEPS: TemplateStep[] = TEMPLATE_SPECIES.flatMap((species) =>
  ROWS[species].map(([stepId, type, ageWeeks, titleTh, titleEn, repeatMonths = null]) => ({
    species,
    stepId,
    type,
    titleTh,
    titleEn,
    ageWeeks,
    repeatMonths,
  })),
);
