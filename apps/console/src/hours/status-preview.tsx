import { Stack, TextField, Typography } from '@mui/material';
import { openingHoursSchema } from '@petcare/domain/hours/opening-hours';
import type { OpenStatus } from '@petcare/domain/hours/status';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { usePalette } from '../design/themes';
import { inGregorian, weekdayTimeText } from './bangkok-dates';
import { OpenBadge, useStatusRule } from './open-badge';
import { useNow } from './use-now';

function whatComesNext({ state, changesAt, holiday }: OpenStatus): string {
  const change = changesAt && `${state === 'open' ? 'closes' : 'opens'} ${weekdayTimeText(changesAt)}`;
  return [change, holiday?.nameEn].filter(Boolean).join(' · ');
}

/** What the app would show for the hours in the form, now or at any other Bangkok time. */
export function StatusPreview(): ReactElement {
  const colors = usePalette();
  const now = useNow();
  const statusOf = useStatusRule();
  const [moment, setMoment] = useState('');
  const chosen = Date.parse(`${inGregorian(moment)}+07:00`);
  const hours = openingHoursSchema.safeParse(useWatch()).data;
  const status = hours && statusOf(hours, chosen || now);
  return (
    <Stack
      direction="row"
      flexWrap="wrap"
      alignItems="center"
      gap={2}
      p={2}
      borderRadius={1}
      bgcolor={colors.quiet}
    >
      <Stack role="status" aria-label="Status preview" flex={1} minWidth={200} gap={0.5}>
        <Typography variant="subtitle2" component="p">
          {chosen ? `On ${weekdayTimeText(chosen)} the app shows` : 'Right now the app shows'}
        </Typography>
        <Stack direction="row" flexWrap="wrap" alignItems="center" gap={1}>
          {status && <OpenBadge status={status} />}
          <Typography variant="body2">
            {status ? whatComesNext(status) : 'Finish the times and dates to see the status.'}
          </Typography>
        </Stack>
      </Stack>
      <TextField
        type="datetime-local"
        label="Try a Bangkok time"
        value={moment}
        onChange={({ target }) => setMoment(target.value)}
        fullWidth={false}
        slotProps={{ inputLabel: { shrink: true } }}
      />
    </Stack>
  );
}
