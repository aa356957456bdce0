import type { GameChanges } from '../domain/gameChanges';
import { selectActiveGame, selectFinishedGames } from './gameQueries';
import type { GameRepository } from './GameRepository';
import {
  deleteGameRecord,
  insertGame,
  markGameActive,
  markGameFinished,
  writeChanges,
} from './gameStatements';
import { migrateDatabase } from './migrations';
import type { SqlDatabase } from './SqlDatabase';
import { createTaskQueue } from './taskQueue';

/** Takes ownership of `database` and migrates it. Closes it and rejects when that fails. */
export async function openSqliteGameRepository(
  database: SqlDatabase,
  createId: () => string,
): Promise<GameRepository> {
  try {
    // Foreign keys are off on every new connection.
    await database.execAsync('PRAGMA foreign_keys = ON');
    await migrateDatabase(database);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }

  // withTransactionAsync does not isolate: an overlapping call on the connection would read
  // uncommitted rows or roll back the other call's transaction.
  const enqueueTask = createTaskQueue();

  function runTransaction(task: () => Promise<void>): Promise<void> {
    return enqueueTask(() => database.withTransactionAsync(task));
  }

  async function writeFinishedGame(changes: GameChanges, finishedAt: string): Promise<void> {
    await writeChanges(database, { ...changes, focus: null }, finishedAt, createId);
    await markGameFinished(database, changes.gameId, finishedAt);
  }

  return {
    getActiveGame: () => enqueueTask(() => selectActiveGame(database)),
    listFinishedGames: (limit, cursor) =>
      enqueueTask(() => selectFinishedGames(database, limit, cursor)),
    createGame: (game, activeGameChanges) =>
      runTransaction(async () => {
        if (activeGameChanges) await writeFinishedGame(activeGameChanges, game.createdAt);
        await insertGame(database, game);
      }),
    saveChanges: (changes, updatedAt) =>
      runTransaction(() => writeChanges(database, changes, updatedAt, createId)),
    finishGame: (changes, finishedAt) =>
      runTransaction(() => writeFinishedGame(changes, finishedAt)),
    reopenGame: (gameId, updatedAt) =>
      runTransaction(() => markGameActive(database, gameId, updatedAt)),
    deleteGame: (gameId) => runTransaction(() => deleteGameRecord(database, gameId)),
    close: () => enqueueTask(() => database.closeAsync()),
  };
}
