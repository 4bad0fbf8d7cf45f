import VaccinesIcon from '@mui/icons-material/Vaccines';
import type { CareType } from '@petcare/domain/care/records';
import { type TemplateStep, templateStepSchema } from '@petcare/domain/care/templates';
import { DataTable, NumberInput, type ResourceProps, SelectInput, TextInput } from 'react-admin';

import { FieldRow, Section } from '../design/section';
import { RecordList, RecordTable, searchFilter } from '../records/record-list';
import { recordPages } from '../records/record-pages';

const SPECIES_NAMES: Record<TemplateStep['species'], string> = { dog: 'Dog', cat: 'Cat' };

const TYPE_NAMES: Record<CareType, string> = {
  vaccine: 'Vaccine',
  deworming: 'Deworming',
  flea_tick: 'Flea and tick',
  grooming: 'Grooming',
  checkup: 'Check-up',
  other: 'Other',
};

const choicesOf = (names: Record<string, string>): { id: string; name: string }[] =>
  Object.entries(names).map(([id, name]) => ({ id, name }));

export const templateResource: ResourceProps = {
  name: 'templates',
  icon: VaccinesIcon,
  options: { label: 'Vaccine templates' },
  recordRepresentation: ({ titleEn, species }: TemplateStep) => `${titleEn} (${species})`,
  list: (
    <RecordList
      sort={{ field: 'ageWeeks', order: 'ASC' }}
      filters={[
        searchFilter('Title or key'),
        <SelectInput key="species" source="species" choices={choicesOf(SPECIES_NAMES)} alwaysOn />,
      ]}
    >
      <RecordTable whenEmpty="Add the steps from which the app makes a dog’s or a cat’s schedule.">
        <DataTable.Col<TemplateStep> source="species" render={({ species }) => SPECIES_NAMES[species]} />
        <DataTable.Col source="ageWeeks" label="Age (weeks)" />
        <DataTable.Col source="titleEn" label="Title (English)" />
        <DataTable.Col source="titleTh" label="Title (Thai)" />
        <DataTable.Col<TemplateStep> source="type" render={({ type }) => TYPE_NAMES[type]} />
        <DataTable.Col source="repeatMonths" label="Repeat (months)" />
      </RecordTable>
    </RecordList>
  ),
  ...recordPages({
    noun: 'step',
    schema: templateStepSchema,
    blank: {
      species: 'dog',
      stepId: '',
      type: 'vaccine',
      titleTh: '',
      titleEn: '',
      ageWeeks: 8,
      repeatMonths: null,
    },
    deletable: true,
    children: (
      <Section
        title="Template step"
        note="A change reaches a pet when its owner makes or regenerates the schedule. Name no drugs or doses."
      >
        <FieldRow>
          <SelectInput source="species" choices={choicesOf(SPECIES_NAMES)} isRequired />
          <SelectInput source="type" choices={choicesOf(TYPE_NAMES)} isRequired />
        </FieldRow>
        <TextInput
          source="stepId"
          label="Key"
          helperText="Such as rabies-12w. Keep it: under a new key the step is due again for pets that have had it."
        />
        <FieldRow>
          <TextInput source="titleTh" label="Title (Thai)" />
          <TextInput source="titleEn" label="Title (English)" />
        </FieldRow>
        <FieldRow>
          <NumberInput source="ageWeeks" label="Due at age (weeks)" />
          <NumberInput source="repeatMonths" label="Repeat every (months)" helperText="Blank for once" />
        </FieldRow>
      </Section>
    ),
  }),
};
