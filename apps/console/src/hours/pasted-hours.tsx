import { TextField } from '@mui/material';
import type { OpeningHours } from '@petcare/domain/hours/opening-hours';
import { readHours, type WeeklyHours } from '@petcare/domain/hours/read-hours';
import { writeHours } from '@petcare/domain/hours/write-hours';
import { type ReactElement, useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';

const EXAMPLE = 'In Thai, English or OSM form, such as “จ-ศ 9.00-20.00 น.” or “Daily 9am-8pm”';

/** Fills the week from text. While the text is not understood, the week stays as it was before the typing began. */
export function PastedHours(): ReactElement {
  const { getValues, setValue } = useFormContext<OpeningHours>();
  const [text, setText] = useState('');
  const beforeTyping = useRef<WeeklyHours>(undefined);
  const reading = text.trim() ? readHours(text) : undefined;

  function take(typed: string): void {
    setText(typed);
    const read = readHours(typed);
    const week = read.understood ? read : beforeTyping.current;
    if (!week) return;
    for (const field of ['hours', 'is24h', 'closedOnHolidays'] as const)
      setValue(field, week[field], { shouldDirty: true });
  }

  return (
    <TextField
      label="Paste or type the hours"
      multiline
      maxRows={8}
      value={text}
      onFocus={() => (beforeTyping.current = structuredClone(getValues()))}
      onChange={({ target }) => take(target.value)}
      error={reading?.understood === false}
      helperText={
        !reading
          ? EXAMPLE
          : reading.understood
            ? `Read as ${writeHours(reading)}`
            : `Not understood, so not used: ${reading.reason}.`
      }
    />
  );
}
