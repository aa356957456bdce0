import { BONUS_ROW, getCell, getRowCells, ROW_COUNT, ROWS, type Cell, type Game } from './game';

/** `complete` means that every seat has points and one seat is the winner. */
export type RowStatus = 'empty' | 'incomplete' | 'complete';

export function getRowStatus(cells: readonly Cell[]): RowStatus {
  if (cells.every((cell) => cell.points === null)) return 'empty';
  const isFilled = cells.every((cell) => cell.points !== null);
  return isFilled && cells.some((cell) => cell.isWinner) ? 'complete' : 'incomplete';
}

export function isRowComplete(game: Game, row: number): boolean {
  return getRowStatus(getRowCells(game, row)) === 'complete';
}

export function listStartedRows(game: Game): number[] {
  return ROWS.filter((row) => getRowStatus(getRowCells(game, row)) !== 'empty');
}

export function countCompleteRows(game: Game): number {
  return ROWS.filter((row) => isRowComplete(game, row)).length;
}

/** Returns the row after the last complete one, else the first incomplete row, else null. */
export function getCurrentRow(game: Game): number | null {
  const lastCompleteRow = ROWS.findLast((row) => isRowComplete(game, row)) ?? 0;
  if (lastCompleteRow < ROW_COUNT) return lastCompleteRow + 1;
  return ROWS.find((row) => !isRowComplete(game, row)) ?? null;
}

/** True when rows 1 to 7 are complete, whatever the bonus row holds. */
export function areContractRowsComplete(game: Game): boolean {
  return ROWS.every((row) => row === BONUS_ROW || isRowComplete(game, row));
}

export function isOnlyBonusRowEmpty(game: Game): boolean {
  return areContractRowsComplete(game) && getRowStatus(getRowCells(game, BONUS_ROW)) === 'empty';
}

/** Returns the positions of the seats that have no points in at least one started row. */
export function listPositionsMissingScores(game: Game): number[] {
  const startedRows = listStartedRows(game);
  return game.seats
    .map((seat) => seat.position)
    .filter((position) => startedRows.some((row) => getCell(game, row, position).points === null));
}
