import type { Game } from '../domain/game';
import type { GameChanges } from '../domain/gameChanges';
import type { SqlDatabase, SqlParameters } from './SqlDatabase';

// The caller runs each of these functions inside a transaction.

export async function insertGame(database: SqlDatabase, game: Game): Promise<void> {
  await database.runAsync(
    `INSERT INTO Game (id, variationId, status, createdAt, updatedAt, firstDealerPosition)
     VALUES (?, ?, 'active', ?, ?, ?)`,
    [game.id, game.variationId, game.createdAt, game.createdAt, game.firstDealerPosition],
  );
  for (const seat of game.seats) {
    await database.runAsync(
      'INSERT INTO Seat (id, gameId, position, name, buyCount) VALUES (?, ?, ?, ?, ?)',
      [seat.id, game.id, seat.position, seat.name, seat.buyCount],
    );
  }
}

export async function writeChanges(
  database: SqlDatabase,
  { gameId, focus, firstDealerPosition, seats, cells }: GameChanges,
  updatedAt: string,
  createId: () => string,
): Promise<void> {
  await updateGame(
    database,
    gameId,
    'active',
    `updatedAt = ?, firstDealerPosition = ?,
     focusRow = ?, focusSeat = ?, isAppending = ?, keypadMode = ?`,
    [
      updatedAt,
      firstDealerPosition,
      focus?.row ?? null,
      focus?.position ?? null,
      focus?.isAppending ? 1 : 0,
      focus?.keypadMode ?? 'digits',
    ],
  );

  for (const seat of seats) {
    await database.runAsync('UPDATE Seat SET name = ?, buyCount = ? WHERE gameId = ? AND id = ?', [
      seat.name,
      seat.buyCount,
      gameId,
      seat.id,
    ]);
  }

  // OneWinnerPerRow is checked per statement, so the previous winner must be cleared first.
  const orderedCells = [
    ...cells.filter((cell) => !cell.isWinner),
    ...cells.filter((cell) => cell.isWinner),
  ];
  for (const cell of orderedCells) {
    await database.runAsync(
      `INSERT INTO Cell (id, gameId, seatId, row, points, isWinner) VALUES (?, ?, ?, ?, ?, ?)
       ON CONFLICT (gameId, seatId, row)
       DO UPDATE SET points = excluded.points, isWinner = excluded.isWinner`,
      [createId(), gameId, cell.seatId, cell.row, cell.points, cell.isWinner ? 1 : 0],
    );
  }
}

export function markGameFinished(
  database: SqlDatabase,
  gameId: string,
  finishedAt: string,
): Promise<void> {
  return updateGame(database, gameId, 'active', `status = 'finished', finishedAt = ?`, [
    finishedAt,
  ]);
}

export function markGameActive(
  database: SqlDatabase,
  gameId: string,
  updatedAt: string,
): Promise<void> {
  return updateGame(
    database,
    gameId,
    'finished',
    `status = 'active', finishedAt = NULL, updatedAt = ?`,
    [updatedAt],
  );
}

/** The game's seats and cells are deleted by ON DELETE CASCADE. */
export async function deleteGameRecord(database: SqlDatabase, gameId: string): Promise<void> {
  await database.runAsync('DELETE FROM Game WHERE id = ?', [gameId]);
}

/** Throws when no game matches, so that a write that stored nothing never reports success. */
async function updateGame(
  database: SqlDatabase,
  gameId: string,
  expectedStatus: 'active' | 'finished',
  assignments: string,
  parameters: SqlParameters,
): Promise<void> {
  const result = await database.runAsync(
    `UPDATE Game SET ${assignments} WHERE id = ? AND status = ?`,
    [...parameters, gameId, expectedStatus],
  );
  if (result.changes !== 1) {
    throw new Error(`No game has id ${gameId} and status ${expectedStatus}`);
  }
}
