import { sumCardValues } from '../domain/cards';
import { VARIATION_IDS } from '../domain/variation';
import { BONUS_LABEL, getVariation, VARIATIONS } from '.';

describe('variations', () => {
  it('are listed in the order of VARIATION_IDS', () => {
    expect(VARIATIONS.map(({ id }) => id)).toEqual(VARIATION_IDS);
  });

  it('share a bonus label with a U+2212 minus sign', () => {
    expect(BONUS_LABEL).toEqual({ en: 'Bonus \u221250', es: 'Bono \u221250' });
    VARIATIONS.forEach(({ bonusLabel }) => expect(bonusLabel).toBe(BONUS_LABEL));
  });

  it.each([
    ['ec', 'Telefunken', 11],
    ['ve', 'Telefunken', 11],
    ['bo', 'Telefunken', 11],
    ['pe', 'Telefunken', 12],
    ['co', 'Telefunken', 11],
    ['cl', 'Carioca', 12],
  ] as const)('%s plays %s and deals %i cards', (id, gameName, dealtCardCount) => {
    expect(getVariation(id)).toMatchObject({ gameName, dealtCardCount });
  });

  it.each([
    ['ec', 5, 15, 50],
    ['ve', 'face', 11, 15],
    ['bo', 'face', 15, 30],
    ['pe', 'face', 15, 20],
    ['co', 'face', 11, 15],
    ['cl', 'face', 20, 30],
  ] as const)(
    '%s values 2–9 at %s, an ace at %i and a joker at %i',
    (id, twoToNine, ace, joker) => {
      expect(getVariation(id).cardValues).toEqual({ twoToNine, tenToKing: 10, ace, joker });
    },
  );

  it.each([
    ['ec', { limit: 12, extraCardCount: 2, isAllowedInFirstRound: false }],
    ['ve', { limit: 7, extraCardCount: 1, isAllowedInFirstRound: true }],
    ['bo', { limit: 7, extraCardCount: 1, isAllowedInFirstRound: true }],
    ['pe', null],
    ['co', { limit: 7, extraCardCount: 1, isAllowedInFirstRound: true }],
    ['cl', null],
  ] as const)('%s has the buy rules %j', (id, expectedBuyRules) => {
    expect(getVariation(id).buyRules).toEqual(expectedBuyRules);
  });

  it.each([
    ['ec', 85],
    ['ve', 46],
    ['bo', 65],
    ['pe', 55],
    ['co', 46],
    ['cl', 70],
  ] as const)('%s sums K, K, A, Joker to %i', (id, expectedSum) => {
    expect(sumCardValues(['K', 'K', 'A', 'joker'], getVariation(id).cardValues)).toBe(expectedSum);
  });
});
