export const LANGUAGES = ['en', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;

export function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some((language) => language === value);
}

/** Returns the primary subtag of a BCP 47 `languageTag`: "es" for "es-419". */
export function getLanguageCode(languageTag: string): string {
  return languageTag.replace(/-.*/, '');
}

/** Returns the first supported language in `languageTags`, or English when there is none. */
export function findPreferredLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(getLanguageCode).find(isLanguage) ?? 'en';
}
