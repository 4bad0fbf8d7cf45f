import { foldText } from './fold';

export const MAX_SEARCH_LENGTH = 200;

const AREA_PREFIX = /(^|\s)(เขต|อำเภอ|อําเภอ|อ\.|จังหวัด|จ\.)(?=\s*\S)/g;

/** The text in which a search looks. Folding removes `|`, so no match runs from one name into the next. */
export const searchableText = (names: readonly string[]): string => names.map(foldText).join('|');

/** The folded words of a search, without "เขต" and its like. Joined, they are the whole phrase. */
export function searchWords(typed: string): string[] {
  return typed.replace(AREA_PREFIX, ' ').split(/\s+/).map(foldText).filter(Boolean);
}
