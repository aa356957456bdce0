import { NATURAL_RANKS, type Card, type NaturalRank, type Suit } from '../../domain/cards';

function createSet(rank: NaturalRank, ...suits: Suit[]): Card[] {
  return suits.map((suit) => ({ rank, suit }));
}

function createRun(suit: Suit, firstRank: NaturalRank, lastRank: NaturalRank): Card[] {
  return NATURAL_RANKS.slice(
    NATURAL_RANKS.indexOf(firstRank),
    NATURAL_RANKS.indexOf(lastRank) + 1,
  ).map((rank) => ({ rank, suit }));
}

export const PURE_TRIO = createSet('7', 'clubs', 'hearts', 'spades');

export const TRIOS = [
  createSet('4', 'clubs', 'diamonds', 'spades'),
  createSet('K', 'hearts', 'spades', 'hearts'),
  createSet('2', 'clubs', 'hearts', 'spades'),
  createSet('9', 'diamonds', 'clubs', 'diamonds'),
] as const;

export const SETS_OF_FOUR = [
  createSet('5', 'clubs', 'hearts', 'spades', 'diamonds'),
  createSet('J', 'diamonds', 'spades', 'clubs', 'spades'),
] as const;

export const SETS_OF_FIVE = [
  createSet('Q', 'clubs', 'hearts', 'spades', 'diamonds', 'clubs'),
  createSet('8', 'hearts', 'spades', 'diamonds', 'clubs', 'hearts'),
] as const;

export const RUNS_OF_FOUR = [
  createRun('diamonds', '5', '8'),
  createRun('clubs', 'J', 'A'),
  createRun('hearts', '7', '10'),
] as const;

export const RUN_OF_SEVEN = createRun('spades', '3', '9');
