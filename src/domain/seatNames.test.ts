import * as fc from 'fast-check';

import { buildGame } from '../../test/games';
import {
  getDisplayName,
  listDistinctNames,
  MAX_NAME_LENGTH,
  normalizeName,
  sanitizeNameInput,
} from './seatNames';

const DEFAULT_NAME = 'Player 2';
const LONG_NAME = 'María Fernanda de los Ángeles';
const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

describe('normalizeName', () => {
  it.each([
    ['keeps 20 graphemes', LONG_NAME, 'María Fernanda de lo'],
    ['composes decomposed accents', LONG_NAME.normalize('NFD'), 'María Fernanda de lo'],
    ['does not count leading spaces', `   ${LONG_NAME}`, 'María Fernanda de lo'],
    ['trims', ' \u00A0Ana  ', 'Ana'],
    ['trims a space left by the limit', `${'a'.repeat(19)} b`, 'a'.repeat(19)],
    ['turns a line break into a space', 'Ana\r\nMaría\nPaz', 'Ana María Paz'],
    ['turns a tab into a space', 'Ana\tPaz', 'Ana Paz'],
    ['drops control characters', 'A\u0000n\u0007a\u007F', 'Ana'],
    ['drops bidirectional overrides', '\u202EAna\u202C\u2066', 'Ana'],
    ['drops zero-width spaces', '\uFEFFA\u200Bna', 'Ana'],
    ['drops a lone surrogate', 'Ana\uD83D', 'Ana'],
    [
      'never splits an emoji',
      `${'a'.repeat(19)}${FAMILY_EMOJI}b`,
      `${'a'.repeat(19)}${FAMILY_EMOJI}`,
    ],
    ['never splits a flag', '🇵🇪'.repeat(21), '🇵🇪'.repeat(20)],
  ])('%s', (_behavior, text, expectedName) => {
    expect(normalizeName(text, DEFAULT_NAME)).toBe(expectedName);
  });

  it.each(['', '   ', '\n\t', '\u200B\u200D', '\u3164', '\u2800', '\u202E'])(
    'uses the default for %j, which has nothing visible',
    (text) => {
      expect(normalizeName(text, DEFAULT_NAME)).toBe(DEFAULT_NAME);
    },
  );

  it('caps the length at whole graphemes', () => {
    const grapheme = `x${'\u0301'.repeat(29)}`;

    expect(normalizeName(grapheme.repeat(20), DEFAULT_NAME)).toBe(grapheme.repeat(13));
  });

  it('returns a stable name within the length limit for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 60 }), (text) => {
        const name = normalizeName(text, DEFAULT_NAME);
        return (
          name.length > 0 && name.length <= MAX_NAME_LENGTH && normalizeName(name, '') === name
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('sanitizeNameInput', () => {
  it.each(['Ana ', ' María'])('keeps the space in %j while it is typed', (text) => {
    expect(sanitizeNameInput(text)).toBe(text);
  });
});

describe('getDisplayName', () => {
  it('adds the seat number to names that differ only in case', () => {
    const { seats } = buildGame({ names: ['Ana', 'José', 'Jose', 'Tito', 'josé'] });

    expect(seats.map(({ position }) => getDisplayName(seats, position))).toEqual([
      'Ana',
      'José (2)',
      'Jose',
      'Tito',
      'josé (5)',
    ]);
  });
});

describe('listDistinctNames', () => {
  it('drops repeated and excluded names, ignoring case', () => {
    expect(listDistinctNames(['Ana', 'Tito', 'ana', 'Inés'], ['TITO'])).toEqual(['Ana', 'Inés']);
  });
});
