import { getItem, replaceItem, wrapIndex } from './arrays';
import { sumCardValues, type CardRank, type CardValues } from './cards';
import {
  BONUS_POINTS,
  BONUS_ROW,
  EMPTY_CELL,
  getCell,
  getRowCells,
  MAX_POINTS,
  setRowCells,
  type Cell,
  type Focus,
  type Game,
} from './game';

// Every edit returns the same `game` object when it is refused or Round entry is closed.

/** Opens `row` at `position`; without one, at the row's first empty seat, else at seat 0. */
export function openRow(game: Game, row: number, position?: number): Game {
  const firstEmptyPosition = getRowCells(game, row).findIndex((cell) => cell.points === null);
  const focus: Focus = {
    row,
    position: position ?? Math.max(firstEmptyPosition, 0),
    isAppending: false,
    keypadMode: 'digits',
    countedCards: [],
  };
  return { ...game, focus, undoSteps: [] };
}

export function closeRow(game: Game): Game {
  return game.focus ? { ...game, focus: null, undoSteps: [] } : game;
}

/** Focuses the seat at `position` and selects its value. */
export function focusSeat(game: Game, position: number): Game {
  if (!game.focus) return game;
  return { ...game, focus: { ...game.focus, position, isAppending: false, countedCards: [] } };
}

export function moveFocus(game: Game, offset: -1 | 1): Game {
  if (!game.focus) return game;
  return focusSeat(game, wrapIndex(game.focus.position + offset, game.seats.length));
}

export function toggleKeypadMode(game: Game): Game {
  if (!game.focus) return game;
  const keypadMode = game.focus.keypadMode === 'digits' ? 'cards' : 'digits';
  return focusSeat({ ...game, focus: { ...game.focus, keypadMode } }, game.focus.position);
}

/** True when the next digit or card replaces the focused value. */
export function isValueSelected(focus: Focus): boolean {
  return focus.keypadMode === 'cards' ? focus.countedCards.length === 0 : !focus.isAppending;
}

export function typeDigit(game: Game, digit: number): Game {
  const { focus } = game;
  if (!focus) return game;
  const cell = getCell(game, focus.row, focus.position);
  const prefix = focus.isAppending && !cell.isWinner ? (cell.points ?? 0) : 0;
  return setFocusedPoints(game, focus, prefix * 10 + digit);
}

export function deleteDigit(game: Game): Game {
  const { focus } = game;
  if (!focus) return game;
  const { points, isWinner } = getCell(game, focus.row, focus.position);
  if (points === null) return game;
  return setFocusedPoints(game, focus, isWinner || points < 10 ? null : Math.floor(points / 10));
}

export function addCard(game: Game, rank: CardRank, cardValues: CardValues): Game {
  const { focus } = game;
  if (!focus) return game;
  const countedCards = [...focus.countedCards, rank];
  return setFocusedPoints(game, focus, sumCardValues(countedCards, cardValues), countedCards);
}

/** Removes the last counted card; empties the cell when no counted card remains. */
export function deleteCard(game: Game, cardValues: CardValues): Game {
  const { focus } = game;
  if (!focus || getCell(game, focus.row, focus.position).points === null) return game;
  const countedCards = focus.countedCards.slice(0, -1);
  const points = countedCards.length > 0 ? sumCardValues(countedCards, cardValues) : null;
  return setFocusedPoints(game, focus, points, countedCards);
}

/** Makes the focused seat the row's only winner, then moves the focus to the next seat. */
export function markWinner(game: Game): Game {
  const { focus } = game;
  if (!focus) return game;
  if (getCell(game, focus.row, focus.position).isWinner) return moveFocus(game, 1);

  const winnerCell: Cell = { points: focus.row === BONUS_ROW ? BONUS_POINTS : 0, isWinner: true };
  const cells = getRowCells(game, focus.row).map((cell) => (cell.isWinner ? EMPTY_CELL : cell));
  const editedGame = setRowCells(
    pushUndoStep(game, focus),
    focus.row,
    replaceItem(cells, focus.position, winnerCell),
  );
  return moveFocus(editedGame, 1);
}

export function clearRow(game: Game): Game {
  const { focus } = game;
  if (!focus) return game;
  const emptyCells = game.seats.map(() => EMPTY_CELL);
  return focusSeat(setRowCells(pushUndoStep(game, focus), focus.row, emptyCells), 0);
}

export function undoEdit(game: Game): Game {
  const step = game.undoSteps.at(-1);
  if (!step) return game;
  return {
    ...setRowCells(game, step.focus.row, step.cells),
    focus: step.focus,
    undoSteps: game.undoSteps.slice(0, -1),
  };
}

/** True when the edit from `previousGame` to `game` left one more non-winner with 0 beside a winner. */
export function hasNewZeroBesideWinner(previousGame: Game, game: Game): boolean {
  if (!game.focus) return false;
  const previousCells = getRowCells(previousGame, game.focus.row);
  const cells = getRowCells(game, game.focus.row);
  return cells.some(
    (_, position) =>
      isZeroBesideWinner(cells, position) && !isZeroBesideWinner(previousCells, position),
  );
}

function isZeroBesideWinner(cells: readonly Cell[], position: number): boolean {
  const { points, isWinner } = getItem(cells, position);
  return points === 0 && !isWinner && cells.some((cell) => cell.isWinner);
}

function pushUndoStep(game: Game, focus: Focus): Game {
  const step = { cells: getRowCells(game, focus.row), focus };
  return { ...game, undoSteps: [...game.undoSteps, step] };
}

/** Writes `points` to the focused cell. Consecutive keys on one cell share one undo step. */
function setFocusedPoints(
  game: Game,
  focus: Focus,
  points: number | null,
  countedCards: readonly CardRank[] = [],
): Game {
  if (points !== null && points > MAX_POINTS) return game;

  // A resumed game can be appending while its undo history is empty.
  const isSameEdit = focus.isAppending && game.undoSteps.length > 0;
  const cells = replaceItem(getRowCells(game, focus.row), focus.position, {
    points,
    isWinner: false,
  });
  return {
    ...setRowCells(isSameEdit ? game : pushUndoStep(game, focus), focus.row, cells),
    focus: { ...focus, isAppending: true, countedCards },
  };
}
