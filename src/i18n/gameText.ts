import type { TFunction } from 'i18next';

import { createRange, getItem } from '../domain/arrays';
import type { CardRank } from '../domain/cards';
import { BONUS_ROW, MAX_SEAT_COUNT, type Cell, type Game } from '../domain/game';
import { LANGUAGES, type Language } from '../domain/language';
import { getDisplayName } from '../domain/seatNames';
import { listLeaders, type Standing } from '../domain/standings';
import type { Variation } from '../domain/variation';
import { formatList, formatPoints, joinLabelParts } from './format';

/** Returns "Round 2", or "Bonus" for the last row. */
export function getRowName(t: TFunction, row: number): string {
  return row === BONUS_ROW ? t('game.bonus') : t('game.round', { row });
}

/** Returns the contract's short label, or the bonus label for the last row. */
export function getRowTitle(variation: Variation, row: number, language: Language): string {
  const title =
    row === BONUS_ROW ? variation.bonusLabel : getItem(variation.contracts, row - 1).short;
  return title[language];
}

export function getCardName(t: TFunction, rank: CardRank): string {
  return rank === 'joker' ? t('entry.jokerKey') : rank;
}

export function getDefaultName(t: TFunction, position: number): string {
  return t('game.defaultName', { number: position + 1 });
}

/** Returns the default name of every seat in every language. */
export function listDefaultNames(t: TFunction): string[] {
  return LANGUAGES.flatMap((lng) =>
    createRange(MAX_SEAT_COUNT, 1).map((number) => t('game.defaultName', { number, lng })),
  );
}

export function formatSeatNames(
  game: Game,
  positions: readonly number[],
  language: Language,
): string {
  const names = positions.map((position) => getDisplayName(game.seats, position));
  return formatList(names, language);
}

export function formatWinnerNames(game: Game, language: Language): string {
  const positions = listLeaders(game).map((standing) => standing.position);
  return formatSeatNames(game, positions, language);
}

export function describePoints(t: TFunction, points: number): string {
  return t('game.points', { count: points, points: formatPoints(points) });
}

/** Returns "José, 45 points", "José, empty" or "José, winner, 0 points". */
export function describeCell(t: TFunction, name: string, { points, isWinner }: Cell): string {
  return joinLabelParts(
    name,
    isWinner && t('game.winner'),
    points === null ? t('game.empty') : describePoints(t, points),
  );
}

export function describeTotal(t: TFunction, total: number): string {
  return t('game.total', { total: formatPoints(total) });
}

/** Returns "José, rank 1, total 30, leader". */
export function describeStanding(
  t: TFunction,
  name: string,
  { rank, total, placement }: Pick<Standing, 'rank' | 'total' | 'placement'>,
): string {
  return joinLabelParts(
    name,
    t('game.rank', { rank }),
    describeTotal(t, total),
    placement !== 'middle' && t(`game.${placement}`),
  );
}
