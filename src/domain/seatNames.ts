import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { getItem } from './arrays';
import type { Seat } from './game';

export const MAX_NAME_GRAPHEMES = 20;
/** In UTF-16 code units. One grapheme can hold any number of combining marks. */
export const MAX_NAME_LENGTH = 400;

const LINE_BREAKS_AND_TABS = /\r\n|[\t-\r\u0085\u2028\u2029]/g;
// Control characters, bidirectional controls, lone surrogates, zero-width space and the BOM.
// The zero-width joiner stays, because emoji sequences contain it.
const DISCARDED_CHARACTERS = /[\p{Cc}\p{Bidi_Control}\p{Cs}\u200B\uFEFF]/gu;
// U+2800 is the blank Braille pattern.
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;

/**
 * Cleans and limits the `text` of a name field. Surrounding spaces stay until `normalizeName`,
 * and leading spaces do not count toward the limit.
 */
export function sanitizeNameInput(text: string): string {
  const cleanText = text
    .replace(LINE_BREAKS_AND_TABS, ' ')
    .replace(DISCARDED_CHARACTERS, '')
    .normalize('NFC');
  const name = cleanText.trimStart();
  return cleanText.slice(0, cleanText.length - name.length) + truncateName(name);
}

/** Returns the name to store for `text`, or `defaultName` when `text` has nothing visible. */
export function normalizeName(text: string, defaultName: string): string {
  const name = sanitizeNameInput(text).trim();
  return VISIBLE_CHARACTER.test(name) ? name : defaultName;
}

export function isNameAtLimit(text: string): boolean {
  return [...splitGraphemes(text.trimStart())].length >= MAX_NAME_GRAPHEMES;
}

function areNamesEqual(firstName: string, secondName: string): boolean {
  return firstName.toLowerCase() === secondName.toLowerCase();
}

/** Returns "(2)" for position 1 when another seat has an equal name, else null. */
export function getNameSuffix(seats: readonly Seat[], position: number): string | null {
  const { name } = getItem(seats, position);
  const hasDuplicate = seats.some(
    (seat) => seat.position !== position && areNamesEqual(seat.name, name),
  );
  return hasDuplicate ? `(${position + 1})` : null;
}

export function getDisplayName(seats: readonly Seat[], position: number): string {
  const { name } = getItem(seats, position);
  const suffix = getNameSuffix(seats, position);
  return suffix ? `${name} ${suffix}` : name;
}

/** Returns the distinct `names`, in order, that equal none of `excludedNames`. */
export function listDistinctNames(
  names: readonly string[],
  excludedNames: readonly string[],
): string[] {
  return names.filter(
    (name, index) =>
      ![...excludedNames, ...names.slice(0, index)].some((other) => areNamesEqual(name, other)),
  );
}

function truncateName(name: string): string {
  let truncatedName = '';
  let graphemeCount = 0;
  for (const grapheme of splitGraphemes(name)) {
    if (graphemeCount === MAX_NAME_GRAPHEMES) break;
    if (truncatedName.length + grapheme.length > MAX_NAME_LENGTH) break;
    truncatedName += grapheme;
    graphemeCount += 1;
  }
  return truncatedName;
}
