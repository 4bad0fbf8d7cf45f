import { Alert, Stack } from '@mui/material';
import type { ProviderFacts } from '@petcare/domain/directory/provider';
import type { ReactElement } from 'react';
import { BooleanInput } from 'react-admin';
import { useFormState, useWatch } from 'react-hook-form';

import { Section } from '../design/section';
import { PastedHours } from './pasted-hours';
import { StatusPreview } from './status-preview';
import { WeekEditor } from './week-editor';

/** Edits the form's `hours`, `is24h` and `closedOnHolidays`. */
export function HoursEditor(): ReactElement {
  const [is24h, hoursText] = useWatch<ProviderFacts, ['is24h', 'hoursText']>({
    name: ['is24h', 'hoursText'],
  });
  const { errors } = useFormState({ name: 'hours' });
  return (
    <Section title="Weekly hours" note="In Bangkok time. With no times at all, the app says “Hours unknown”.">
      {hoursText && <Alert severity="warning">The source’s hours were not understood: “{hoursText}”</Alert>}
      <PastedHours />
      <Stack direction="row" flexWrap="wrap" columnGap={2}>
        <BooleanInput source="is24h" label="Open 24 hours" helperText={false} />
        <BooleanInput source="closedOnHolidays" label="Closed on public holidays" helperText={false} />
      </Stack>
      {(!is24h || errors.hours) && <WeekEditor />}
      <StatusPreview />
    </Section>
  );
}
