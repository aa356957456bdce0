import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { AppServices } from '../../src/services/AppServices';
import type { GameRepository } from '../../src/storage/GameRepository';
import { openSqliteGameRepository } from '../../src/storage/sqliteGameRepository';
import { storeGame } from './gameBuilder';
import { ACTIVE_SAMPLES, FINISHED_SAMPLES } from './sampleGames';

// A separate file, so that a sample never touches games played without one.
const DATABASE_NAME = 'sample.db';
const LOADED_SAMPLE_KEY = 'loadedSample';
const SAMPLE_INTERVAL_MS = 29 * 60 * 60 * 1000;

/**
 * Returns `services` on a database that holds the active game `sampleName` and `pastGameCount`
 * finished games. It is filled once, so edits survive a reload until either argument changes.
 */
export function addSampleDatabase(
  services: AppServices,
  sampleName: string,
  pastGameCount: number,
): AppServices {
  const activeGame = ACTIVE_SAMPLES[sampleName];
  if (activeGame === undefined) {
    throw new Error(
      `sample "${sampleName}" is not one of ${Object.keys(ACTIVE_SAMPLES).join(', ')}`,
    );
  }
  const { createId, getTimestamp, settingsStorage } = services;
  const sampleKey = `${sampleName}:${pastGameCount}`;

  async function openGameRepository(): Promise<GameRepository> {
    const database = await openDatabaseAsync(DATABASE_NAME);
    const repository = await openSqliteGameRepository(database, createId);
    if ((await settingsStorage.getItem(LOADED_SAMPLE_KEY)) === sampleKey) return repository;

    await database.execAsync('DELETE FROM Game');
    for (const [index, game] of FINISHED_SAMPLES.slice(0, pastGameCount).entries()) {
      const timestamp = new Date(Date.now() - (index + 1) * SAMPLE_INTERVAL_MS).toISOString();
      await storeGame(repository, game, { timestamp, isFinished: true, createId });
    }
    await copyFinishedGames(database, pastGameCount - FINISHED_SAMPLES.length);
    if (activeGame) {
      await storeGame(repository, activeGame, {
        timestamp: getTimestamp(),
        isFinished: false,
        createId,
      });
    }
    await settingsStorage.setItem(LOADED_SAMPLE_KEY, sampleKey);
    return repository;
  }

  return {
    ...services,
    openGameRepository,
    eraseDatabase: () => deleteDatabaseAsync(DATABASE_NAME),
  };
}

/** Adds `copyCount` older copies of the stored games. The repository would take minutes for 50,000. */
async function copyFinishedGames(database: SQLiteDatabase, copyCount: number): Promise<void> {
  if (copyCount <= 0) return;
  const templateCount = FINISHED_SAMPLES.length;

  // Replacing the first 8 hex digits of each UUID with a hash spreads the copies over the indexes.
  await database.execAsync(`
    PRAGMA temp_store = MEMORY;
    BEGIN;
    CREATE TEMP TABLE Copy AS
      WITH RECURSIVE
        Number(n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM Number WHERE n + 1 < ${copyCount}),
        Template AS (SELECT id, row_number() OVER (ORDER BY finishedAt DESC) - 1 AS templateIndex FROM Game)
      SELECT
        id AS templateId,
        printf('%08x', n * 2654435761 % 4294967296) AS prefix,
        printf('-%d days', 7 * (n / ${templateCount} + 1)) AS age
      FROM Number JOIN Template ON templateIndex = n % ${templateCount}
      ORDER BY prefix;

    INSERT INTO Game (id, variationId, status, createdAt, updatedAt, finishedAt, firstDealerPosition)
      SELECT id, variationId, 'finished', timestamp, timestamp, timestamp, 0
      FROM (
        SELECT
          prefix || substr(id, 9) AS id,
          variationId,
          strftime('%Y-%m-%dT%H:%M:%fZ', finishedAt, age) AS timestamp
        FROM Copy CROSS JOIN Game ON id = templateId
      );

    INSERT INTO Seat (id, gameId, position, name, buyCount)
      SELECT prefix || substr(id, 9), prefix || substr(gameId, 9), position, name, buyCount
      FROM Copy CROSS JOIN Seat ON gameId = templateId;

    INSERT INTO Cell (id, gameId, seatId, row, points, isWinner)
      SELECT
        prefix || substr(id, 9), prefix || substr(gameId, 9), prefix || substr(seatId, 9),
        row, points, isWinner
      FROM Copy CROSS JOIN Cell ON gameId = templateId;

    DROP TABLE Copy;
    COMMIT;
  `);
}
