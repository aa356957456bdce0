import { areCellsEqual, getCell, ROWS, type Cell, type Focus, type Game, type Seat } from './game';

export interface CellChange extends Cell {
  row: number;
  seatId: string;
}

/** The absolute values that bring a stored game up to date. */
export interface GameChanges {
  gameId: string;
  focus: Focus | null;
  firstDealerPosition: number;
  /** Changed seats only. */
  seats: readonly Seat[];
  /** Changed cells only. */
  cells: readonly CellChange[];
}

export function getGameChanges(savedGame: Game, game: Game): GameChanges {
  return {
    gameId: game.id,
    focus: game.focus,
    firstDealerPosition: game.firstDealerPosition,
    seats: game.seats.filter((seat) => seat !== savedGame.seats[seat.position]),
    cells: ROWS.flatMap((row) =>
      game.seats.flatMap(({ id: seatId, position }) => {
        const cell = getCell(game, row, position);
        const isSaved = areCellsEqual(cell, getCell(savedGame, row, position));
        return isSaved ? [] : [{ ...cell, row, seatId }];
      }),
    ),
  };
}
