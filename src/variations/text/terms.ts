export interface SpanishNoun {
  singular: string;
  plural: string;
  gender: 'feminine' | 'masculine';
}

export type SetSize = 3 | 4 | 5;

/** A country's Spanish names for its melds. */
export interface MeldTerms {
  setsBySize: Record<SetSize, SpanishNoun>;
  run: SpanishNoun;
}

/** `singular` must end in a vowel, so that its plural adds only "s". */
export function createNoun(singular: string, gender: SpanishNoun['gender']): SpanishNoun {
  return { singular, plural: `${singular}s`, gender };
}

/** Returns "un trío" or "una trica". */
export function formatWithArticle(noun: SpanishNoun): string {
  return `${noun.gender === 'feminine' ? 'una' : 'un'} ${noun.singular}`;
}

/** Returns "trío limpio" or "trica limpia". */
export function formatPureTrio(noun: SpanishNoun): string {
  return `${noun.singular} ${noun.gender === 'feminine' ? 'limpia' : 'limpio'}`;
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export const DEFAULT_TERMS: MeldTerms = {
  setsBySize: {
    3: createNoun('trío', 'masculine'),
    4: createNoun('cuarteto', 'masculine'),
    5: createNoun('quinteto', 'masculine'),
  },
  run: createNoun('escalera', 'feminine'),
};
