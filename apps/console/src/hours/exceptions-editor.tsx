import DeleteIcon from '@mui/icons-material/DeleteOutline';
import { Button, FormHelperText, IconButton, Stack, TextField, Tooltip } from '@mui/material';
import { dateOfDay, dayOfDate } from '@petcare/domain/hours/bangkok-clock';
import {
  MAX_SPECIAL_DAYS,
  type OpeningHours,
  type SpecialDay,
  specialDaySchema,
} from '@petcare/domain/hours/opening-hours';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Section } from '../design/section';
import { bangkokToday, dateText, inGregorian } from './bangkok-dates';
import { RangesEditor } from './ranges-editor';

const isDate = (date: string): boolean => specialDaySchema.shape.date.safeParse(date).success;

/** Closures tend to run for several days, so a new exception follows the last. */
function nextDate(days: SpecialDay[]): string {
  const last = days.at(-1)?.date ?? '';
  return isDate(last) && last >= bangkokToday() ? dateOfDay(dayOfDate(last) + 1) : bangkokToday();
}

export function ExceptionsEditor(): ReactElement {
  const { field, fieldState } = useController<OpeningHours, 'specialHours'>({ name: 'specialHours' });
  const days = field.value;
  const change = (index: number, part: Partial<SpecialDay>): void =>
    field.onChange(days.with(index, { ...days[index]!, ...part }));
  const add = (
    <Button
      disabled={days.length >= MAX_SPECIAL_DAYS}
      onClick={() => field.onChange([...days, { date: nextDate(days), ranges: [] }])}
      sx={{ flexShrink: 0 }}
    >
      Add a date
    </Button>
  );
  return (
    <Section
      title="Dated exceptions"
      note="A closure or other hours on one date. It also applies to a 24-hour place."
      action={add}
    >
      {days.length > 0 && (
        <Stack gap={1}>
          {days.map(({ date, ranges }, index) => (
            <Stack key={index} direction="row" alignItems="flex-start">
              <TextField
                type="date"
                value={date}
                error={!isDate(date)}
                // The browser decides whether the day or the month comes first.
                helperText={isDate(date) ? dateText(date) : 'Choose a date'}
                onChange={({ target }) => change(index, { date: inGregorian(target.value) })}
                slotProps={{
                  htmlInput: { 'aria-label': `Date of exception ${index + 1}`, max: '9999-12-31' },
                }}
                sx={{ width: 168, mr: 2, flexShrink: 0 }}
              />
              <RangesEditor
                day={`exception ${index + 1}`}
                ranges={ranges}
                whenEmpty="Closed all day"
                onChange={(changed) => change(index, { ranges: changed })}
              />
              <Tooltip title={`Delete exception ${index + 1}`}>
                <IconButton onClick={() => field.onChange(days.toSpliced(index, 1))}>
                  <DeleteIcon />
                </IconButton>
              </Tooltip>
            </Stack>
          ))}
          {fieldState.error?.message && <FormHelperText error>{fieldState.error.message}</FormHelperText>}
        </Stack>
      )}
    </Section>
  );
}
