import { holidayCalendar } from '@petcare/domain/hours/holidays';
import type { OpeningHours } from '@petcare/domain/hours/opening-hours';
import { type OpenStatus, statusAt } from '@petcare/domain/hours/status';
import { toTimetable } from '@petcare/domain/hours/timetable';
import { type ReactElement, useMemo } from 'react';

import { Badge } from '../design/badge';
import { useHolidays } from '../holidays/use-holidays';

const STATES = {
  open: { label: 'Open', tone: 'success' },
  closed: { label: 'Closed', tone: 'error' },
  unknown: { label: 'Hours unknown', tone: 'warning' },
} as const;

/** The app's own rule for a place's status, with the holidays on file. */
export function useStatusRule(): (hours: OpeningHours, at: number) => OpenStatus {
  const holidays = useHolidays();
  const calendar = useMemo(() => holidayCalendar(holidays ?? []), [holidays]);
  return (hours, at) => statusAt(toTimetable(hours), at, calendar);
}

export const OpenBadge = ({ status }: { status: OpenStatus }): ReactElement => (
  <Badge {...STATES[status.state]} />
);
