import { DAY_MINUTES } from './bangkok-clock';
import { EVERY_DAY, HOLIDAY, UnclearHours, type Word } from './hours-words';
import type { Span } from './timetable';
import { readRange } from './written-range';

/** Some days and their hours. No spans means closed. */
export interface HoursRule {
  days: number[];
  spans: Span[];
  afterComma: boolean;
}

/** Words gathered up: `D` is one item of days and `L` a list of them, `T` is times. */
interface Phrase {
  kind: string;
  days: number[];
  spans: Span[];
}

const kindsOf = (items: { kind: string }[]): string => items.map(({ kind }) => kind).join('');

function readDays(words: Word[]): Phrase {
  const items = [...kindsOf(words).matchAll(/d(-d)?/g)].map(({ index, 1: isRange }) => {
    const days = words[index]?.days ?? [];
    if (!isRange) return days;
    const [first = 0, last = 0, ...more] = [...days, ...(words[index + 2]?.days ?? [])];
    if (more.length > 0 || first === last || Math.max(first, last) === HOLIDAY)
      throw new UnclearHours('a range of days is unclear');
    return EVERY_DAY.slice(0, ((last - first + 7) % 7) + 1).map((step) => (first + step) % 7);
  });
  const days = items.flat();
  const [first = 0, second = 0] = days;
  if (kindsOf(words) === 'dd' && days.length === 2 && second !== HOLIDAY && (first + 1) % 7 !== second) {
    throw new UnclearHours('two days have no dash or comma between them');
  }
  // "ทุกวัน จันทร์-ศุกร์" means every one of those days, not all seven.
  const named = items.filter((item) => item !== EVERY_DAY).flat();
  const narrowed = named.some((day) => day !== HOLIDAY);
  return { kind: items.length > 1 ? 'L' : 'D', days: [...new Set(narrowed ? named : days)], spans: [] };
}

function readTimes(words: Word[], exact: boolean): Phrase {
  const spans = [...kindsOf(words).matchAll(/t-t|a/g)].map(({ index }): Span => {
    const [from, to] = [words[index]?.time, words[index + 2]?.time];
    return from && to ? readRange(from, to, exact) : [0, DAY_MINUTES];
  });
  if (!exact && spans.some((span, index) => overlaps([span], spans.slice(index + 1))))
    throw new UnclearHours('two ranges of one day overlap');
  return { kind: 'T', days: [], spans };
}

export const overlaps = (some: Span[], others: Span[]): boolean =>
  some.some(([opens, closes]) => others.some((other) => opens < other[1] && other[0] < closes));

function gather(words: Word[], exact: boolean): Phrase[] {
  const pattern = /(d(?:-d)?(?:,*d(?:-d)?)*)|((?:t-t|a)(?:[,o]*(?:t-t|a))*)|(,?lt(?!-))|./g;
  return [...kindsOf(words).matchAll(pattern)].flatMap(
    ({ index, 0: run, 1: days, 2: times, 3: lastAdmission }) => {
      const slice = words.slice(index, index + run.length);
      if (days) return readDays(slice);
      if (times) return readTimes(slice, exact);
      return lastAdmission ? [] : { kind: run, days: [], spans: [] };
    },
  );
}

function withoutBreak(spans: Span[], [pause, ...more]: Span[]): Span[] {
  const around =
    pause && more.length === 0 && spans.find(([opens, closes]) => opens < pause[0] && pause[1] < closes);
  if (!around) throw new UnclearHours('the break is not inside the opening hours');
  return spans.flatMap((span): Span[] =>
    span === around
      ? [
          [span[0], pause[0]],
          [pause[1], span[1]],
        ]
      : [span],
  );
}

const CLOSURE = '[xe][DL]|[DL]-?x';
// "9:00-18:00 Mo-Fr, 10:00-14:00 Sa"
const TIMES_FIRST = new RegExp(`^o*(?:To*[DL][,;o]*)+(?:(?:${CLOSURE})[,;o]*)*$`);
const TIMES_FIRST_RULE = new RegExp(`To*[DL]|${CLOSURE}|[^,;o]`, 'g');
// Times with no days may only come first, and not just before a list, which they might share.
const DAYS_FIRST_RULE = new RegExp(`(?:[DL](?:e[DL])?-?o*T|^o*T(?!L))(?:[,o]*bT)?|${CLOSURE}|[^,;o]`, 'g');

export function readRules(words: Word[], exact: boolean): HoursRule[] {
  const phrases = gather(words, exact);
  const kinds = kindsOf(phrases);
  const runs = [...kinds.matchAll(TIMES_FIRST.test(kinds) ? TIMES_FIRST_RULE : DAYS_FIRST_RULE)];
  return runs.map(({ index, 0: run }) => {
    if (run.length === 1 && !(run === 'T' && index === 0 && kinds[1] !== 'L'))
      throw new UnclearHours('it is unclear which days have which hours');
    const parts = phrases.slice(index, index + run.length);
    const [named, excepted] = parts.filter(({ days }) => days.length > 0);
    const [times, pause] = parts.filter(({ kind }) => kind === 'T');
    // After several rules, a break might belong to the last or to them all.
    if (pause && kinds.slice(0, index).includes('T'))
      throw new UnclearHours('it is unclear which days have the break');
    if (excepted?.days.includes(HOLIDAY)) throw new UnclearHours('write a holiday closure after the hours');
    return {
      days: (named?.days ?? EVERY_DAY).filter((day) => !excepted?.days.includes(day)),
      spans: times && pause ? withoutBreak(times.spans, pause.spans) : (times?.spans ?? []),
      afterComma: kinds[index - 1] === ',',
    };
  });
}
