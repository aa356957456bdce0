import type { TFunction } from 'i18next';

import type { FinishedGame, Game } from '../domain/game';
import type { Language } from '../domain/language';
import { getDisplayName } from '../domain/seatNames';
import { listLeaders, listRanking } from '../domain/standings';
import { getVariation } from '../variations';
import type { DateFormatter } from './dateFormatter';
import { joinDetails } from './format';
import { describePoints, formatWinnerNames } from './gameText';

/** Returns "Ana wins" or "Ana and José win". A tie of all seats, from three up, lists no names. */
export function getResultsHeadline(t: TFunction, game: Game, language: Language): string {
  const leaderCount = listLeaders(game).length;
  if (leaderCount === game.seats.length && leaderCount > 2) return t('results.allTied');
  return t('results.winners', { count: leaderCount, names: formatWinnerNames(game, language) });
}

/** Returns "Ecuador · Telefunken · Jan 10, 2027". */
export function getResultsDetails(
  game: FinishedGame,
  language: Language,
  dateFormatter: DateFormatter,
): string {
  const { name, gameName } = getVariation(game.variationId);
  return joinDetails(name[language], gameName, dateFormatter.formatDate(game.finishedAt));
}

export function getShareText(
  t: TFunction,
  game: FinishedGame,
  language: Language,
  dateFormatter: DateFormatter,
): string {
  const rankingLines = listRanking(game).map(
    ({ rank, position, total }) =>
      `${rank}. ${getDisplayName(game.seats, position)}: ${describePoints(t, total)}`,
  );
  return [
    getResultsHeadline(t, game, language),
    getResultsDetails(game, language, dateFormatter),
    '',
    ...rankingLines,
  ].join('\n');
}
