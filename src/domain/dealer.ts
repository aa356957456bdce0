import { wrapIndex } from './arrays';
import type { Game } from './game';

/** The deal moves one seat per row. */
export function getDealerPosition(game: Game, row: number): number {
  return wrapIndex(game.firstDealerPosition + row - 1, game.seats.length);
}

/** Shifts the rotation so that the seat at `position` deals `row`. */
export function setDealer(game: Game, row: number, position: number): Game {
  return { ...game, firstDealerPosition: wrapIndex(position - (row - 1), game.seats.length) };
}
