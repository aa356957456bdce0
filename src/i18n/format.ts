import type { Language } from '../domain/language';

/** Writes a negative number with a minus sign (U+2212), which screen readers read aloud. */
export function formatPoints(points: number): string {
  return String(points).replace('-', '−');
}

// Spanish "y" becomes "e" before the vowel sound i (Inés, Hilda), but not before "hie" or "hia".
const STARTS_WITH_VOWEL_I = /^h?[ií](?![aeouáéóú])/i;

/** Returns "Ana, José and Inés" or "Ana, José e Inés". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[], language: Language): string {
  const lastItem = items.at(-1) ?? '';
  if (items.length <= 1) return lastItem;
  const conjunctions = { en: 'and', es: STARTS_WITH_VOWEL_I.test(lastItem) ? 'e' : 'y' };
  return `${items.slice(0, -1).join(', ')} ${conjunctions[language]} ${lastItem}`;
}

/** Joins the present `parts` of a subtitle. */
export function joinDetails(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Like `joinDetails`, with no-break spaces so that a line breaks only between `parts`. */
export function joinUnbrokenDetails(parts: readonly string[]): string {
  return joinDetails(...parts.map((part) => part.replaceAll(' ', '\u00A0')));
}

/** Joins the present `parts` of a screen-reader label. */
export function joinLabelParts(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(', ');
}
