import { TEMPLATE_SPECIES, templateStepSchema } from '@petcare/domain/care/templates';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { editableResource } from '../admin/resource-routes';
import { templateSteps } from './tables';

export const templateResource = editableResource({
  name: 'templates',
  table: templateSteps,
  input: templateStepSchema,
  label: ({ species, titleEn }) => `${titleEn} (${species})`,
  sortable: ['ageWeeks', 'species', 'type', 'titleTh', 'titleEn', 'repeatMonths'],
  search: [templateSteps.stepId, templateSteps.titleTh, templateSteps.titleEn],
  filters: { species: z.enum(TEMPLATE_SPECIES).transform((species) => eq(templateSteps.species, species)) },
  deletable: true,
  constraints: { template_steps_step: ['stepId', 'This species already has a step with this key.'] },
});
