import type { Card } from '../domain/cards';
import { LANGUAGES } from '../domain/language';
import { getVariation, VARIATIONS } from '.';

const RANK_SEQUENCE = ' A 2 3 4 5 6 7 8 9 10 J Q K A ';

// One entry per round: "S3" is a set of 3 cards and "R4" is a run of 4.
const EXPECTED_SHAPES = {
  ec: ['S3', 'S3 S3', 'S4', 'S4 S4', 'S5', 'S3 R4', 'R7'],
  ve: ['S3', 'S3 S3', 'S4', 'S4 S4', 'S5', 'S5 S5', 'S3 R7'],
  bo: ['S3', 'S3 S3', 'S4', 'S4 S4', 'S5', 'S5 S5', 'R7'],
  pe: ['S3 S3', 'S3 R4', 'R4 R4', 'S3 S3 S3', 'S3 S3 R4', 'S3 R4 R4', 'S3 S3 S3 S3'],
  co: ['S3', 'S3 S3', 'S4', 'S4 S4', 'S5', 'S5 S5', 'S3 R7'],
  cl: ['S3 S3', 'S3 R4', 'R4 R4', 'S3 S3 S3', 'S3 S3 R4', 'S3 R4 R4', 'R4 R4 R4'],
};

function countSuits(meld: readonly Card[]) {
  return new Set(meld.map(({ suit }) => suit)).size;
}

function isSet(meld: readonly Card[]) {
  return meld.length >= 3 && new Set(meld.map(({ rank }) => rank)).size === 1;
}

function isRun(meld: readonly Card[]) {
  const ranks = ` ${meld.map(({ rank }) => rank).join(' ')} `;
  return meld.length >= 3 && countSuits(meld) === 1 && RANK_SEQUENCE.includes(ranks);
}

function formatShape(melds: readonly (readonly Card[])[]) {
  return melds.map((meld) => `${isSet(meld) ? 'S' : 'R'}${meld.length}`).join(' ');
}

describe.each(VARIATIONS)('contracts of $id', ({ id, contracts }) => {
  it('are indexed 1 to 7', () => {
    expect(contracts.map(({ index }) => index)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  it('have examples with the required number and sizes of melds', () => {
    expect(contracts.map(({ example }) => formatShape(example))).toEqual(EXPECTED_SHAPES[id]);
  });

  it('have examples made only of legal sets and runs', () => {
    const melds = contracts.flatMap(({ example }) => example);

    expect(melds.filter((meld) => !isSet(meld) && !isRun(meld))).toEqual([]);
  });

  it('have examples that use no card more than twice', () => {
    for (const { example } of contracts) {
      const keys = example.flat().map(({ rank, suit }) => `${rank} ${suit}`);

      expect(keys.filter((key) => keys.filter((other) => other === key).length > 2)).toEqual([]);
    }
  });

  it.each(LANGUAGES)('have %s labels of at most 20 characters and 10 per word', (language) => {
    const labels = contracts.map(({ short }) => short[language]);

    expect(labels.filter((label) => label.length > 20 || /\S{11}/.test(label))).toEqual([]);
  });

  it.each(LANGUAGES)('have %s hints of at most 24 characters', (language) => {
    const hints = contracts.map(({ hint }) => hint[language]);

    expect(hints.filter((hint) => hint.length > 24)).toEqual([]);
  });
});

describe('pure trio examples', () => {
  it.each([
    ['ec', 1],
    ['ec', 2],
    ['ve', 1],
    ['bo', 1],
    ['co', 1],
  ] as const)('have three suits in %s round %i', (id, roundNumber) => {
    expect(getVariation(id).contracts[roundNumber - 1]?.example.map(countSuits)).toContain(3);
  });
});

describe('row labels', () => {
  it.each([
    ['ec', 'en', 'Pure trio|2 trios|Set of 4|2 sets of 4|Set of 5|Trio + run|Run of 7'],
    ['ec', 'es', 'Trío limpio|2 tríos|Cuarteto|2 cuartetos|Quinteto|Chueca|Escalera'],
    ['ve', 'es', 'Trío limpio|2 tríos|Cuarteto|2 cuartetos|Quinteto|2 quintetos|Trío + seguidilla'],
    ['bo', 'es', 'Trica limpia|2 tricas|Cuadra|2 cuadras|Quina|2 quinas|Escalera'],
    ['pe', 'en', '2 trios|Trio + run|2 runs|3 trios|2 trios + run|Trio + 2 runs|Your choice'],
    [
      'cl',
      'es',
      '2 tríos|Trío + escala|2 escalas|3 tríos|2 tríos + escala|Trío + 2 escalas|3 escalas',
    ],
  ] as const)('of %s in %s use the country’s terms', (id, language, expectedLabels) => {
    const labels = getVariation(id).contracts.map(({ short }) => short[language]);

    expect(labels).toEqual(expectedLabels.split('|'));
  });
});
