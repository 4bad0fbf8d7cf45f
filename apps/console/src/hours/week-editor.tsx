import CopyIcon from '@mui/icons-material/CopyAll';
import { IconButton, Stack, Tooltip, Typography } from '@mui/material';
import type { OpeningHours, TimeRange } from '@petcare/domain/hours/opening-hours';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { RangesEditor } from './ranges-editor';

const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

export function WeekEditor(): ReactElement {
  const { value: hours, onChange } = useController<OpeningHours, 'hours'>({ name: 'hours' }).field;
  const rangesOn = (day: number): TimeRange[] => hours.filter(({ weekday }) => weekday === day);
  const setWeek = (rangesOf: (day: number) => TimeRange[]): void =>
    onChange(
      DAY_NAMES.flatMap((_name, weekday) =>
        rangesOf(weekday).map(({ open, close }) => ({ weekday, open, close })),
      ),
    );

  return (
    <Stack gap={1}>
      {FROM_MONDAY.map((day) => (
        <Stack key={day} direction="row" alignItems="flex-start">
          <Typography fontWeight={600} width={104} flexShrink={0} py={1}>
            {DAY_NAMES[day]}
          </Typography>
          <RangesEditor
            day={DAY_NAMES[day]!}
            ranges={rangesOn(day)}
            whenEmpty={hours.length > 0 ? 'Closed' : 'Unknown'}
            onChange={(ranges) => setWeek((other) => (other === day ? ranges : rangesOn(other)))}
          />
          <Tooltip title={`Copy ${DAY_NAMES[day]} to every day`}>
            <IconButton
              onClick={() => setWeek(() => rangesOn(day))}
              sx={{ visibility: rangesOn(day).length > 0 ? 'visible' : 'hidden' }}
            >
              <CopyIcon />
            </IconButton>
          </Tooltip>
        </Stack>
      ))}
    </Stack>
  );
}
