import { createRange, getItem, replaceItem } from './arrays';
import type { CardRank } from './cards';
import type { VariationId } from './variation';

export const MIN_SEAT_COUNT = 2;
export const MAX_SEAT_COUNT = 7;
export const ROW_COUNT = 8;
export const BONUS_ROW = 8;
export const BONUS_POINTS = -50;
export const MAX_POINTS = 999;

/** Row numbers are 1-based. Seat positions are 0-based. */
export const ROWS: readonly number[] = createRange(ROW_COUNT, 1);

export interface Seat {
  id: string;
  position: number;
  name: string;
  /** Includes extra buys, so it can exceed the variation's limit. */
  buyCount: number;
}

export interface Cell {
  points: number | null;
  isWinner: boolean;
}

export type KeypadMode = 'digits' | 'cards';

/** The cell that Round entry is editing. */
export interface Focus {
  row: number;
  position: number;
  /** False until the first key after the focus arrives; that key replaces the value. */
  isAppending: boolean;
  keypadMode: KeypadMode;
  /** The cards that make up the focused cell's points in card mode. Not stored. */
  countedCards: readonly CardRank[];
}

/** The focused row as it was before one edit. */
export interface UndoStep {
  cells: readonly Cell[];
  focus: Focus;
}

/** Immutable. An edit returns a new Game and keeps the identity of every unchanged part. */
export interface Game {
  id: string;
  variationId: VariationId;
  createdAt: string;
  /** Null while the game is active. */
  finishedAt: string | null;
  firstDealerPosition: number;
  seats: readonly Seat[];
  /** Indexed by `row - 1`, then by seat position. */
  rows: readonly (readonly Cell[])[];
  /** Null while Round entry is closed. */
  focus: Focus | null;
  /** Oldest first. Not stored. */
  undoSteps: readonly UndoStep[];
}

export interface FinishedGame extends Game {
  finishedAt: string;
}

/** What the New game form collects. */
export interface GameSetup {
  variationId: VariationId;
  names: readonly string[];
}

export type GameEdit = (game: Game) => Game;

export const EMPTY_CELL: Cell = { points: null, isWinner: false };

export function createGame(setup: GameSetup, createdAt: string, createId: () => string): Game {
  return {
    id: createId(),
    variationId: setup.variationId,
    createdAt,
    finishedAt: null,
    firstDealerPosition: 0,
    seats: setup.names.map((name, position) => ({ id: createId(), position, name, buyCount: 0 })),
    rows: ROWS.map(() => setup.names.map(() => EMPTY_CELL)),
    focus: null,
    undoSteps: [],
  };
}

export function getGameSetup(game: Game): GameSetup {
  return { variationId: game.variationId, names: game.seats.map((seat) => seat.name) };
}

export function getRowCells(game: Game, row: number): readonly Cell[] {
  return getItem(game.rows, row - 1);
}

export function getCell(game: Game, row: number, position: number): Cell {
  return getItem(getRowCells(game, row), position);
}

export function areCellsEqual(first: Cell, second: Cell): boolean {
  return first.points === second.points && first.isWinner === second.isWinner;
}

export function setRowCells(game: Game, row: number, cells: readonly Cell[]): Game {
  return { ...game, rows: replaceItem(game.rows, row - 1, cells) };
}

export function updateSeat(
  game: Game,
  position: number,
  values: Partial<Pick<Seat, 'name' | 'buyCount'>>,
): Game {
  const seat = { ...getItem(game.seats, position), ...values };
  return { ...game, seats: replaceItem(game.seats, position, seat) };
}
