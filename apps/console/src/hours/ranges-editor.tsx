import AddIcon from '@mui/icons-material/Add';
import CloseIcon from '@mui/icons-material/Close';
import { FormHelperText, IconButton, Stack, TextField, Tooltip, Typography } from '@mui/material';
import { MAX_RANGES_PER_DAY, type TimeRange, timeRangeSchema } from '@petcare/domain/hours/opening-hours';
import { type ReactElement, useState } from 'react';

import { tidyTime } from './typed-time';

interface RangeProps {
  name: string;
  range: TimeRange;
  onChange: (range: TimeRange) => void;
  onRemove: () => void;
}

function RangeFields({ name, range, onChange, onRemove }: RangeProps): ReactElement {
  const [typing, setTyping] = useState(false);
  const problem = typing ? undefined : timeRangeSchema.safeParse(range).error?.issues[0]?.message;
  const overnight = !typing && !problem && range.close < range.open && range.close !== '00:00';
  const timeField = (end: keyof TimeRange): ReactElement => (
    <TextField
      value={range[end]}
      placeholder="HH:mm"
      autoFocus={end === 'open' && !range.open}
      error={Boolean(problem)}
      onFocus={() => setTyping(true)}
      onChange={({ target }) => onChange({ ...range, [end]: target.value })}
      onBlur={() => {
        setTyping(false);
        onChange({ ...range, [end]: tidyTime(range[end]) });
      }}
      slotProps={{ htmlInput: { 'aria-label': `${name} ${end}s`, inputMode: 'decimal', maxLength: 5 } }}
      sx={{ width: 80, '& input': { px: 1, textAlign: 'center' } }}
    />
  );
  return (
    <div>
      <Stack direction="row" alignItems="center" gap={0.5}>
        {timeField('open')}–{timeField('close')}
        <IconButton aria-label={`Remove ${name}`} onClick={onRemove}>
          <CloseIcon fontSize="small" />
        </IconButton>
      </Stack>
      {(problem || overnight) && (
        <FormHelperText error={Boolean(problem)}>{problem ?? 'Closes the next day'}</FormHelperText>
      )}
    </div>
  );
}

interface RangesEditorProps {
  /** Names the day for screen readers. */
  day: string;
  ranges: TimeRange[];
  /** What no ranges mean. */
  whenEmpty: string;
  onChange: (ranges: TimeRange[]) => void;
}

/** One day's opening times. A new range starts blank, so that no time is saved that nobody gave. */
export function RangesEditor({ day, ranges, whenEmpty, onChange }: RangesEditorProps): ReactElement {
  return (
    <Stack direction="row" flex={1} alignItems="flex-start" justifyContent="space-between">
      <Stack direction="row" flexWrap="wrap" gap={1}>
        {ranges.length === 0 && (
          <Typography color="textSecondary" py={1}>
            {whenEmpty}
          </Typography>
        )}
        {ranges.map((range, index) => (
          <RangeFields
            key={index}
            name={index === 0 ? day : `${day}, range ${index + 1},`}
            range={range}
            onChange={(changed) => onChange(ranges.with(index, changed))}
            onRemove={() => onChange(ranges.toSpliced(index, 1))}
          />
        ))}
      </Stack>
      <Tooltip title={`Add hours on ${day}`}>
        <IconButton
          color="primary"
          disabled={ranges.length >= MAX_RANGES_PER_DAY}
          onClick={() => onChange([...ranges, { open: '', close: '' }])}
        >
          <AddIcon />
        </IconButton>
      </Tooltip>
    </Stack>
  );
}
