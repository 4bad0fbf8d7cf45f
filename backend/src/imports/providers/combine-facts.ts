import { PROVIDER_TEXT_LIMITS } from '@petcare/domain/directory/provider';
import { MAX_SPECIAL_DAYS } from '@petcare/domain/hours/opening-hours';

import { type Listing, ORIGINS, type StatedFacts } from './listing';

const CREDIT_SEPARATOR = ' | ';

/** Every credit once, in an order that does not depend on which came first. */
export function joinCredits(sources: (string | undefined)[]): string {
  const credits = [...new Set(sources.flatMap((source) => source?.split(CREDIT_SEPARATOR) ?? []))].filter(
    Boolean,
  );
  return credits
    .filter((credit) => !credits.some((longer) => longer.startsWith(`${credit},`)))
    .sort()
    .reduce((joined, credit) => {
      const longer = joined ? joined + CREDIT_SEPARATOR + credit : credit;
      return [...longer].length > PROVIDER_TEXT_LIMITS.source ? joined : longer;
    }, '');
}

/** Takes each fact from the first that states it. Categories, dated exceptions and credits add up. */
export function combineFacts(bestFirst: StatedFacts[]): StatedFacts {
  const worstFirst = bestFirst.toReversed();
  const days = new Map(
    worstFirst.flatMap(({ specialHours = [] }) => specialHours).map((day) => [day.date, day]),
  );
  return Object.assign({}, ...worstFirst, {
    categories: [...new Set(bestFirst.flatMap(({ categories = [] }) => categories))],
    specialHours: [...days.values()].sort((a, b) => a.date.localeCompare(b.date)).slice(-MAX_SPECIAL_DAYS),
    source: joinCredits(bestFirst.map(({ source }) => source)),
  });
}

const mostTrustedFirst = (a: Listing, b: Listing): number =>
  ORIGINS.indexOf(a.origin) - ORIGINS.indexOf(b.origin) ||
  (b.facts.checkedOn ?? '').localeCompare(a.facts.checkedOn ?? '') ||
  b.turn - a.turn;

/** What a place's listings say together, whichever kind of file came first. */
export function verdictOf(listings: readonly Listing[]): StatedFacts {
  const ranked = listings.toSorted(mostTrustedFirst);
  return combineFacts(
    ranked.map(({ ref, facts }, rank) => {
      // A sheet that names an open-data record by its ref corrects its categories instead of adding to them.
      const isCorrected = ranked
        .slice(0, rank)
        .some((better) => better.ref === ref && better.facts.categories);
      return isCorrected ? { ...facts, categories: [] } : facts;
    }),
  );
}
