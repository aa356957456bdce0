import type { Card, CardValues } from './cards';
import type { LocalizedText } from './language';

export const VARIATION_IDS = ['ec', 've', 'bo', 'pe', 'co', 'cl'] as const;

export type VariationId = (typeof VARIATION_IDS)[number];

export interface Contract {
  /** The round number, 1 to 7. */
  index: number;
  /** The row label on the score sheet. */
  short: LocalizedText;
  /** A one-line summary for the header of Round entry. */
  hint: LocalizedText;
  /** The full requirement, for Rules detail. */
  description: LocalizedText;
  /** One legal way to meet the contract, as a list of melds. */
  example: readonly (readonly Card[])[];
}

export interface BuyRules {
  /** Buys per seat for the whole game. */
  limit: number;
  /** Stock cards drawn together with the bought card. */
  extraCardCount: number;
  isAllowedInFirstRound: boolean;
}

export interface Variation {
  id: VariationId;
  /** The country name. */
  name: LocalizedText;
  gameName: 'Telefunken' | 'Carioca';
  dealtCardCount: number;
  cardValues: CardValues;
  /** Null when the variation has no buying. */
  buyRules: BuyRules | null;
  contracts: readonly Contract[];
  bonusLabel: LocalizedText;
  /** Markdown without links or images. */
  rules: LocalizedText;
  /** Markdown without links or images. */
  history: LocalizedText;
}
