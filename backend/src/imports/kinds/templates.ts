import { templateStepSchema } from '@petcare/domain/care/templates';
import { eq } from 'drizzle-orm';

import { templateSteps } from '../../care/tables';
import { choiceOf, readWholeNumber } from '../sheets/cell-readers';
import { defineSheet } from '../sheets/sheet-kind';

const readSpecies = choiceOf({ dog: ['dogs', 'สุนัข', 'หมา'], cat: ['cats', 'แมว'] });

const readType = choiceOf({
  vaccine: ['vaccination', 'วัคซีน'],
  deworming: ['ถ่ายพยาธิ'],
  flea_tick: ['flea and tick', 'เห็บหมัด'],
  grooming: ['อาบน้ำตัดขน'],
  checkup: ['ตรวจสุขภาพ'],
  other: ['อื่น ๆ'],
});

const keyOfStep = (step: { species: string; stepId: string }): string => `${step.species} ${step.stepId}`;

export const templateSheet = defineSheet({
  columns: {
    species: ['animal', 'ชนิดสัตว์'],
    step_id: ['step', 'ref', 'key', 'รหัส'],
    type: ['care type', 'ประเภท'],
    title_th: ['Thai title', 'ชื่อ', 'ชื่อไทย', 'ชื่อภาษาไทย'],
    title_en: ['English title', 'title', 'ชื่ออังกฤษ', 'ชื่อภาษาอังกฤษ'],
    age_weeks: ['weeks', 'age in weeks', 'อายุ (สัปดาห์)'],
    repeat_months: ['repeat every months', 'ซ้ำทุก (เดือน)'],
  },
  requiredColumns: ['species', 'step_id', 'age_weeks'],

  readRow(row) {
    const [titleTh, titleEn, type] = [
      row.text('title_th'),
      row.text('title_en'),
      row.optional('type', readType),
    ];
    const filled = templateStepSchema.parse({
      species: row.required('species', readSpecies),
      stepId: row.required('step_id', (text) => text.toLowerCase()),
      type: type ?? 'vaccine',
      titleTh: titleTh || titleEn,
      titleEn: titleEn || titleTh,
      ageWeeks: row.required('age_weeks', readWholeNumber),
      repeatMonths: row.optional('repeat_months', readWholeNumber) ?? null,
    });
    // What the sheet leaves out stays as it is in a step that exists.
    const given = {
      ageWeeks: filled.ageWeeks,
      ...(type && { type }),
      ...(titleTh && { titleTh: filled.titleTh }),
      ...(titleEn && { titleEn: filled.titleEn }),
      ...(row.has('repeat_months') && { repeatMonths: filled.repeatMonths }),
    };
    return { filled, given };
  },

  keyOf: ({ filled }) => keyOfStep(filled),

  async apply(transaction, rows, run) {
    const known = new Map(
      (await transaction.select().from(templateSteps)).map((step) => [keyOfStep(step), step]),
    );
    for await (const slice of run.slices('saving', rows))
      for (const { filled, given } of slice.map(({ value }) => value)) {
        const step = known.get(keyOfStep(filled));
        if (!step) {
          await transaction.insert(templateSteps).values(filled);
          run.count('added');
        } else if (
          Object.entries(given).some(([name, value]) => step[name as keyof typeof given] !== value)
        ) {
          await transaction.update(templateSteps).set(given).where(eq(templateSteps.id, step.id));
          run.count('updated');
        } else run.count('unchanged');
      }
  },

  async exportRows(database) {
    const { species, ageWeeks, stepId } = templateSteps;
    const steps = await database.select().from(templateSteps).orderBy(species, ageWeeks, stepId);
    return steps.map((step) => ({
      species: step.species,
      step_id: step.stepId,
      type: step.type,
      title_th: step.titleTh,
      title_en: step.titleEn,
      age_weeks: step.ageWeeks,
      repeat_months: step.repeatMonths,
    }));
  },
});
