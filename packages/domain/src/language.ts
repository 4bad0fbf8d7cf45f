export const LANGUAGES = ['th', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** The text in the reader's language, or in the other one where that is all there is. */
export function inLanguage(
  language: Language,
  thai: string | undefined,
  english: string | undefined,
): string {
  return (language === 'th' ? thai || english : english || thai) ?? '';
}
