import { randomUUID } from 'node:crypto';

import { enterRows, storeGame } from '../dev/samples/gameBuilder';
import { createGame, getRowCells } from '../src/domain/game';
import { deleteDigit, markWinner, moveFocus, typeDigit } from '../src/domain/roundEntry';

export { enterRows, storeGame };

export const TIMESTAMP = '2027-01-10T21:42:00.000Z';
export const THREE_NAMES = ['Ana', 'José', 'Lucía'];
export const SEVEN_NAMES = [...THREE_NAMES, 'Mateo', 'Rosa', 'Inés', 'Tito'];

/** `rows` has one token per seat: points, "*" for the winner, "_" for empty. */
export function describeGame({ variationId = 'ec', names = THREE_NAMES, rows = [] } = {}) {
  return { variationId, names, rows };
}

export function buildGame(overrides = {}) {
  const description = describeGame(overrides);
  return enterRows(createGame(description, TIMESTAMP, randomUUID), description.rows);
}

/** Returns `rowCount` complete rows for three seats. Seat 0 wins each. */
export function createCompleteRows(rowCount) {
  return Array(rowCount).fill('* 10 20');
}

const KEY_EDITS = {
  '>': (game) => moveFocus(game, 1),
  '<': (game) => moveFocus(game, -1),
  '*': markWinner,
  '⌫': deleteDigit,
};

export function getKeyEdit(key) {
  return KEY_EDITS[key] ?? ((game) => typeDigit(game, Number(key)));
}

/** Applies each character of `keys`: a digit, ">" or "<" (arrows), "*" (star) or "⌫". */
export function applyKeys(game, keys) {
  return [...keys].reduce((currentGame, key) => getKeyEdit(key)(currentGame), game);
}

/** Returns a row as "25 *0 _": a star precedes the winner's points. */
export function formatRow(game, row = 1) {
  return getRowCells(game, row)
    .map(({ points, isWinner }) => `${isWinner ? '*' : ''}${points ?? '_'}`)
    .join(' ');
}

/** Returns `game` as a repository reads it back: without the undo steps and counted cards. */
export function getStoredState(game) {
  return { ...game, undoSteps: [], focus: game.focus && { ...game.focus, countedCards: [] } };
}

/** Names that SQL, Markdown, HTML, i18next or a plain object could interpret. */
export const LITERAL_NAMES = [
  "O'Brien",
  '007',
  '**Ana**',
  '{{name}}',
  '$&',
  '$t(home)',
  '<b>',
  '__proto__',
  'محمد',
];
