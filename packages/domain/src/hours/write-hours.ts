import { timeOfMinutes } from './bangkok-clock';
import { EVERY_DAY } from './hours-words';
import type { WeeklyHours } from './read-hours';
import { type Span, toTimetable, usualSpans } from './timetable';

const OSM_DAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

export const writeSpans = (spans: Span[]): string =>
  spans.map((span) => span.map(timeOfMinutes).join('-')).join(',');

/** Weekly hours in OSM syntax, which `readHours` reads back unchanged. Unknown hours are empty. */
export function writeHours({ hours, is24h, closedOnHolidays }: WeeklyHours): string {
  const timetable = toTimetable({ hours, is24h, closedOnHolidays, specialHours: [] });
  const fromMonday = EVERY_DAY.map((day) => writeSpans(usualSpans(timetable, (day + 1) % 7) ?? []));
  const rules = [...new Set(fromMonday)].filter(Boolean).map((times) => {
    const marks = fromMonday.map((other) => (other === times ? 'x' : ' ')).join('');
    const runs = [...marks.matchAll(/x+/g)].map(
      ({ index, 0: run }) => OSM_DAYS[index] + (run.length > 1 ? `-${OSM_DAYS[index + run.length - 1]}` : ''),
    );
    return `${runs.join(',')} ${times}`;
  });
  return [...(is24h ? ['24/7'] : rules), ...(closedOnHolidays ? ['PH off'] : [])].join('; ');
}
