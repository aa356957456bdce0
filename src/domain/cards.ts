export const NATURAL_RANKS = [
  '2',
  '3',
  '4',
  '5',
  '6',
  '7',
  '8',
  '9',
  '10',
  'J',
  'Q',
  'K',
  'A',
] as const;
export const CARD_RANKS = [...NATURAL_RANKS, 'joker'] as const;

export type NaturalRank = (typeof NATURAL_RANKS)[number];
export type CardRank = (typeof CARD_RANKS)[number];
export type Suit = 'clubs' | 'diamonds' | 'hearts' | 'spades';

export interface Card {
  rank: NaturalRank;
  suit: Suit;
}

/** Penalty points for the cards left in a hand. */
export interface CardValues {
  /** Points for ranks 2 to 9; `'face'` means the rank's own number. */
  twoToNine: number | 'face';
  tenToKing: number;
  ace: number;
  joker: number;
}

export function getCardValue(rank: CardRank, cardValues: CardValues): number {
  switch (rank) {
    case 'joker':
      return cardValues.joker;
    case 'A':
      return cardValues.ace;
    case '10':
    case 'J':
    case 'Q':
    case 'K':
      return cardValues.tenToKing;
    default:
      return cardValues.twoToNine === 'face' ? Number(rank) : cardValues.twoToNine;
  }
}

export function sumCardValues(ranks: readonly CardRank[], cardValues: CardValues): number {
  return ranks.reduce((sum, rank) => sum + getCardValue(rank, cardValues), 0);
}
