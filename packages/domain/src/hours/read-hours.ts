import { plainDigits } from '../text/plain-digits';
import { DAY_MINUTES, timeOfMinutes } from './bangkok-clock';
import { type HoursRule, overlaps, readRules } from './hours-rules';
import { EVERY_DAY, HOLIDAY, splitWords, UnclearHours } from './hours-words';
import { MAX_RANGES_PER_DAY, type OpeningHours } from './opening-hours';
import type { Span } from './timetable';

export type WeeklyHours = Omit<OpeningHours, 'specialHours'>;
export type HoursReading = ({ understood: true } & WeeklyHours) | { understood: false; reason: string };

const MAX_LENGTH = 1000;

const OSM_DAY = '(?:Mo|Tu|We|Th|Fr|Sa|Su|PH)';
const OSM_RULE = `(?:${OSM_DAY}(?:[-,]${OSM_DAY})* )?(?:off|closed|24/7|\\d\\d:\\d\\d-\\d\\d:\\d\\d)`;
/** Text in this form means what OSM's grammar says. Other text is read only where it can mean one thing. */
const OSM_SYNTAX = new RegExp(`^${OSM_RULE}(?:[;,] ?${OSM_RULE})*$`);

function combine(earlier: HoursRule, spans: Span[], later: HoursRule, exact: boolean): Span[] {
  const clash = overlaps(spans, later.spans);
  if (later.spans.length === 0) {
    // "Mo-Fr 9-18; Mo-Fr off" contradicts itself, while "Mo-Sa 9-18; We off" narrows.
    if (spans.length === 0 || earlier.days.some((day) => !later.days.includes(day))) return [];
  } else if (exact && later.afterComma) {
    if (!clash) return [...spans, ...later.spans];
  } else if (earlier.days.some((day) => !later.days.includes(day))) {
    if (exact || (clash && later.days.every((day) => earlier.days.includes(day)))) return later.spans;
  }
  throw new UnclearHours('a day is given two sets of hours');
}

function weekOf(rules: HoursRule[], exact: boolean): WeeklyHours {
  const byDay = new Map<number, { rule: HoursRule; spans: Span[] }>();
  // A closure written first, as in "Closed Monday; daily 9-18", still narrows what follows.
  const ordered = exact
    ? rules
    : [...rules.filter(({ spans }) => spans.length > 0), ...rules.filter(({ spans }) => spans.length === 0)];
  for (const rule of ordered) {
    for (const day of rule.days) {
      const earlier = byDay.get(day);
      byDay.set(day, {
        rule,
        spans: earlier ? combine(earlier.rule, earlier.spans, rule, exact) : rule.spans,
      });
    }
  }
  const week = EVERY_DAY.map((day) => [...(byDay.get(day)?.spans ?? [])].sort((a, b) => a[0] - b[0]));
  const onHolidays = byDay.get(HOLIDAY)?.spans;
  if (onHolidays?.length && week.some((spans) => String(spans) !== String(onHolidays))) {
    throw new UnclearHours('weekly hours cannot hold other hours for holidays; add them as special hours');
  }
  if (week.some((spans) => spans.length > MAX_RANGES_PER_DAY))
    throw new UnclearHours(`a day has over ${MAX_RANGES_PER_DAY} ranges`);
  const closedOnHolidays = onHolidays?.length === 0;
  if (week.flat().length === 0 && !(closedOnHolidays && byDay.size === 1))
    throw new UnclearHours('no opening time is given');

  const is24h = week.every((spans) => spans.some(([opens, closes]) => opens === 0 && closes === DAY_MINUTES));
  const hours = week.flatMap((spans, weekday) =>
    spans.map(([opens, closes]) => ({ weekday, open: timeOfMinutes(opens), close: timeOfMinutes(closes) })),
  );
  return { hours: is24h ? [] : hours, is24h, closedOnHolidays };
}

/** Reads weekly hours written in Thai, English or OSM syntax. It never guesses: what it cannot be sure of, it refuses. */
export function readHours(text: string): HoursReading {
  if (text.length > MAX_LENGTH)
    return { understood: false, reason: `it is over ${MAX_LENGTH} characters long` };
  const exact = OSM_SYNTAX.test(text.trim());
  try {
    const words = splitWords(plainDigits(text).toLowerCase().replaceAll('เเ', 'แ').replaceAll('ํา', 'ำ'));
    return { understood: true, ...weekOf(readRules(words, exact), exact) };
  } catch (error) {
    if (error instanceof UnclearHours) return { understood: false, reason: error.message };
    throw error;
  }
}
