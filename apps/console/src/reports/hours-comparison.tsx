import { Alert, Table, TableBody, TableCell, TableHead, TableRow } from '@mui/material';
import { readHours, type WeeklyHours } from '@petcare/domain/hours/read-hours';
import { toTimetable, usualSpans } from '@petcare/domain/hours/timetable';
import { writeSpans } from '@petcare/domain/hours/write-hours';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

const FROM_MONDAY = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

function dayHours(weekly: WeeklyHours, daysFromMonday: number): string {
  const spans = usualSpans(toTimetable({ ...weekly, specialHours: [] }), (daysFromMonday + 1) % 7);
  return spans ? writeSpans(spans) || 'Closed' : 'Unknown';
}

/** Shows what the form's hours would mean on each day, since a day that they leave out becomes closed. */
export function HoursComparison({ onFile }: { onFile?: WeeklyHours }): ReactElement | null {
  const text: string | undefined = useWatch({ name: 'hours' });
  if (!text) return null;
  const reading = readHours(text);
  if (!reading.understood)
    return (
      <Alert severity="warning">Not understood: {reading.reason}. Rewrite the hours to accept them.</Alert>
    );
  return (
    <Table size="small" aria-label="Hours by day">
      <TableHead>
        <TableRow>
          <TableCell>Day</TableCell>
          {onFile && <TableCell>On file</TableCell>}
          <TableCell>Once accepted</TableCell>
        </TableRow>
      </TableHead>
      <TableBody>
        {FROM_MONDAY.map((day, index) => {
          const [before, after] = [onFile && dayHours(onFile, index), dayHours(reading, index)];
          return (
            <TableRow key={day}>
              <TableCell>{day}</TableCell>
              {before && <TableCell>{before}</TableCell>}
              <TableCell sx={{ fontWeight: before && before !== after ? 700 : undefined }}>{after}</TableCell>
            </TableRow>
          );
        })}
      </TableBody>
    </Table>
  );
}
