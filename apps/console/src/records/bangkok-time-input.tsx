import { bangkokMinute, MINUTE_MS } from '@petcare/domain/hours/bangkok-clock';
import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';

import { inGregorian } from '../hours/bangkok-dates';

/** What the field shows: Bangkok's clock, wherever the admin is. */
function wallClock(instant: string): string {
  const minute = bangkokMinute(Date.parse(instant));
  return Number.isNaN(minute) ? '' : new Date(minute * MINUTE_MS).toISOString().slice(0, 16);
}

interface Props {
  source: string;
  label: string;
  helperText?: string;
  /** For an end, where 23:59 means the very end of the day. */
  isEnd?: boolean;
}

export function BangkokTimeInput({ isEnd, ...input }: Props): ReactElement {
  const seconds = (typed: string): string => (isEnd && typed.endsWith('23:59') ? '59.999' : '00');
  return (
    <TextInput
      {...input}
      type="datetime-local"
      format={wallClock}
      parse={(typed: string) => typed && `${inGregorian(typed)}:${seconds(typed)}+07:00`}
      slotProps={{ inputLabel: { shrink: true }, htmlInput: { max: '9999-12-31T23:59' } }}
    />
  );
}
