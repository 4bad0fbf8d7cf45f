/** Thrown while reading hours. Its message says what stopped the reading. */
export class UnclearHours extends Error {}

export interface WrittenTime {
  hour: number;
  /** Absent for a bare hour. */
  minute: number | undefined;
  /** `a` for a.m. and `p` for p.m. */
  half: 'a' | 'p' | undefined;
  /** Written with two digits, as only a 24-hour clock writes a small hour. */
  padded: boolean;
}

export const HOLIDAY = 7;
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/**
 * One letter for each kind of word, so that a pattern can match a run of them: `d` days, `t` time, `a` all day,
 * `x` closed, `e` except, `b` a break, `l` last admission, `o` "open" or a new line, and three marks.
 */
export interface Word {
  kind: 'd' | 't' | 'a' | 'x' | 'e' | 'b' | 'l' | 'o' | '-' | ',' | ';';
  days?: number[];
  time?: WrittenTime;
}

const english = (words: string): string => `(?:${words})(?![a-z])\\.?`;
const thaiShort = (letters: string): string => `${letters}(?:\\.|(?![ก-๎])|(?=ถึง|เวลา))`;

const DAY_NAMES = [
  ['อาทิตย์', 'อา', 'sundays?|sun|su'],
  ['จันทร์', 'จ', 'mondays?|mon|mo'],
  ['อังคาร', 'อ', 'tuesdays?|tues|tue|tu'],
  ['พุธ', 'พ', 'wednesdays?|weds|wed|we'],
  ['พฤหัส(?:บดี|ฯ)?', 'พฤ', 'thursdays?|thurs|thur|thu|th'],
  ['ศุกร์', 'ศ', 'fridays?|fri|fr'],
  ['เสาร์', 'ส', 'saturdays?|sat|sa'],
] as const;

const TIME = /(\d\d?)(?:[:.](\d\d)(?::00)?)?(?![:.]?\d)(?: ?([ap])\.?m(?![a-z])\.?)?/y;

// In order: the first that matches wins. A word with no meaning is passed over.
const VOCABULARY = (
  [
    [
      `24 ?/ ?7|(?:ตลอด ?)?24 ?(?:ชั่วโมง|ชม\\.?|ช\\.ม\\.?|${english('hours?|hrs?|h')})|ตลอดเวลา`,
      { kind: 'a' },
    ],
    [`(?:วันหยุด)?นักขัตฤกษ์|${english('ph|public holidays?')}`, { kind: 'd', days: [HOLIDAY] }],
    ...DAY_NAMES.map(([name, short, words], day) => [
      `(?:ทุก ?)?(?:วัน ?)?${name}|${thaiShort(short)}|${english(words)}`,
      { kind: 'd', days: [day] },
    ]),
    [`(?:ทุก)?วันธรรมดา|${english('weekdays?')}`, { kind: 'd', days: [1, 2, 3, 4, 5] }],
    [english('weekends?'), { kind: 'd', days: [6, 0] }],
    [`ทุกวัน|${english('daily|every ?day|7 days(?: a week)?')}`, { kind: 'd', days: EVERY_DAY }],
    [
      `เที่ยงคืน|${english('midnight')}`,
      { kind: 't', time: { hour: 0, minute: 0, half: undefined, padded: true } },
    ],
    [`พัก(?:เที่ยง|กลางวัน)?|${english('lunch break|break')}`, { kind: 'b' }],
    [`ปิดรับ(?:บัตร|คิว|เคส)|${english('last (?:admission|entry|order)')}`, { kind: 'l' }],
    [`เปิด(?:ทำการ|ให้บริการ|บริการ)?|\n|${english('open(?:ing hours)?')}`, { kind: 'o' }],
    [`(?:ปิด|หยุด)(?:ทำการ|ให้บริการ|บริการ)?|${english('closed|off')}`, { kind: 'x' }],
    [`(?:ยก)?เว้น|${english('except')}`, { kind: 'e' }],
    [`[-‐-―−~～]|ถึง|${english('to|till|until|through|thru')}`, { kind: '-' }],
    [`[,&、]|และ|${english('and')}`, { kind: ',' }],
    ['[;|]', { kind: ';' }],
    [
      `[\\s:.()/\u200b]|เวลา(?:ทำการ)?|วัน|ตั้งแต่|ไม่มีวันหยุด|นาฬิกา|${thaiShort('น')}|${english('from|on|every|at|hrs')}`,
    ],
  ] as [string, Word?][]
).map(([pattern, word]) => ({ pattern: new RegExp(pattern, 'y'), word }));

function wordAt(text: string, start: number): { word: Word | undefined; end: number } {
  for (const { pattern, word } of VOCABULARY) {
    pattern.lastIndex = start;
    if (pattern.test(text)) return { word, end: pattern.lastIndex };
  }
  TIME.lastIndex = start;
  const [, hour, minute, half] = TIME.exec(text) ?? [];
  if (hour === undefined)
    throw new UnclearHours(`"${text.slice(start, start + 20).trim()}" is not a weekday or a time`);
  const time: WrittenTime = {
    hour: Number(hour),
    minute: minute === undefined ? undefined : Number(minute),
    half: half as WrittenTime['half'],
    padded: hour.length === 2,
  };
  return { word: { kind: 't', time }, end: TIME.lastIndex };
}

/** Splits folded text into words. One unknown word stops the reading, since it may change what the rest means. */
export function splitWords(text: string): Word[] {
  const words: Word[] = [];
  for (let start = 0; start < text.length;) {
    const { word, end } = wordAt(text, start);
    if (word) words.push(word);
    start = end;
  }
  return words;
}
