/** What the directory should know about each place. */
export const COVERED_FACTS = ['hours', 'phone', 'check'] as const;

export type CoveredFact = (typeof COVERED_FACTS)[number];

export const RECENT_CHECK_DAYS = 180;

/** A number of active places, and how many of them have each fact. */
export type Tally = Record<'places' | CoveredFact, number>;

export interface Coverage {
  all: Tally;
  /** Whether fictional places are among those counted. */
  hasSamples: boolean;
  /** By category. A place counts in each of its own. */
  categories: Record<string, Tally>;
  /** By the province's English name, or by the text on file where it names no known province. */
  provinces: Record<string, Tally>;
}
