import { Alert, Box, Button, Stack } from '@mui/material';
import type { ProviderFacts } from '@petcare/domain/directory/provider';
import type { ReactElement } from 'react';
import { BooleanInput, CheckboxGroupInput, TextInput, useRecordContext } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { Link } from 'react-router';

import { FieldRow, Section } from '../design/section';
import { bangkokToday, inGregorian } from '../hours/bangkok-dates';
import { ExceptionsEditor } from '../hours/exceptions-editor';
import { HoursEditor } from '../hours/hours-editor';
import { fieldName } from '../records/describe-change';
import { PositionSection } from './position-section';
import { CATEGORY_NAMES, choicesOf, phoneText, type ProviderRecord } from './provider-words';

function DetailsSection({ saved }: { saved?: ProviderRecord }): ReactElement {
  // The app's 24-hour chip follows the hours, so that category is only offered to be taken off.
  const choices = choicesOf(CATEGORY_NAMES).filter(
    ({ id }) => id !== 'h24' || saved?.categories.includes(id),
  );
  return (
    <Section title="Details">
      <FieldRow>
        <TextInput source="nameTh" label="Name (Thai)" />
        <TextInput source="nameEn" label="Name (English)" />
      </FieldRow>
      <TextInput
        source="phone"
        type="tel"
        parse={(typed) => typed || null}
        format={(phone) => (phone && phone === saved?.phone ? phoneText(phone) : (phone ?? ''))}
        helperText="As it is written, such as 02 123 4567 ต่อ 12"
      />
      <CheckboxGroupInput
        source="categories"
        choices={choices}
        sx={{
          '& .MuiFormGroup-root': {
            display: 'grid',
            gridTemplateColumns: 'repeat(auto-fill, minmax(180px, 1fr))',
          },
          '& .MuiFormControlLabel-root': { mr: 0 },
        }}
      />
    </Section>
  );
}

function UpkeepSection({ saved }: { saved?: ProviderRecord }): ReactElement {
  const { setValue } = useFormContext<ProviderFacts>();
  const history = saved && (
    <Button
      component={Link}
      to={`/changes?${new URLSearchParams({ filter: JSON.stringify({ recordId: saved.id }) })}`}
    >
      History
    </Button>
  );
  const kept = saved?.editedFields.length
    ? `Imports leave these as an admin set them: ${saved.editedFields.map(fieldName).join(', ')}.`
    : undefined;
  return (
    <Section title="Upkeep" note={kept} action={history}>
      <FieldRow>
        <TextInput
          source="checkedOn"
          label="Last check"
          type="date"
          parse={(date) => inGregorian(date) || null}
          slotProps={{ inputLabel: { shrink: true } }}
        />
        <Button
          variant="outlined"
          size="large"
          onClick={() => setValue('checkedOn', bangkokToday(), { shouldDirty: true })}
          sx={{ flexShrink: 0 }}
        >
          Checked today
        </Button>
      </FieldRow>
      <TextInput
        source="source"
        helperText={saved ? `In sheets this place’s ref is ${saved.ref}` : 'Where the facts came from'}
      />
      <BooleanInput
        source="active"
        helperText="An inactive place is hidden from the app, and stays on file."
      />
    </Section>
  );
}

export function ProviderForm(): ReactElement {
  const saved = useRecordContext<ProviderRecord>();
  return (
    <>
      {saved?.sample && (
        <Alert severity="info">This place is a fictional sample. The first real import removes it.</Alert>
      )}
      <Box
        display="grid"
        gap={2}
        alignItems="start"
        gridTemplateColumns={{ xs: 'minmax(0, 1fr)', lg: 'repeat(2, minmax(0, 1fr))' }}
      >
        <Stack gap={2}>
          <DetailsSection saved={saved} />
          <PositionSection />
        </Stack>
        <Stack gap={2}>
          <HoursEditor />
          <ExceptionsEditor />
          <UpkeepSection saved={saved} />
        </Stack>
      </Box>
    </>
  );
}
