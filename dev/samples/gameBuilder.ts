import { createGame, type Game, type GameSetup } from '../../src/domain/game';
import { getGameChanges } from '../../src/domain/gameChanges';
import { closeRow, markWinner, openRow, typeDigit } from '../../src/domain/roundEntry';
import type { GameRepository } from '../../src/storage/GameRepository';

export interface GameDescription extends GameSetup {
  /** One string per row from row 1, one token per seat: points, "*" for the winner, "_" for empty. */
  rows: readonly string[];
}

/** Enters `rows` with the same edits as the keypad. */
export function enterRows(game: Game, rows: GameDescription['rows']): Game {
  let editedGame = game;
  rows.forEach((rowText, rowIndex) => {
    rowText.split(' ').forEach((token, position) => {
      if (token === '_' || token === '') return;
      const focusedGame = openRow(editedGame, rowIndex + 1, position);
      editedGame =
        token === '*'
          ? markWinner(focusedGame)
          : [...token].map(Number).reduce(typeDigit, focusedGame);
    });
  });
  return closeRow(editedGame);
}

interface StoreOptions {
  timestamp: string;
  isFinished: boolean;
  createId(): string;
}

export async function storeGame(
  repository: GameRepository,
  description: GameDescription,
  { timestamp, isFinished, createId }: StoreOptions,
): Promise<void> {
  const newGame = createGame(description, timestamp, createId);
  await repository.createGame(newGame);
  const changes = getGameChanges(newGame, enterRows(newGame, description.rows));
  if (isFinished) await repository.finishGame(changes, timestamp);
  else await repository.saveChanges(changes, timestamp);
}
