import { randomUUID } from 'node:crypto';

import {
  applyKeys,
  storeGame,
  buildGame,
  describeGame,
  formatRow,
  TIMESTAMP,
} from '../../test/games';
import { createTestDatabase } from '../../test/sqlDatabase';
import { getGameChanges } from '../domain/gameChanges';
import { openRow } from '../domain/roundEntry';
import { openSqliteGameRepository } from './sqliteGameRepository';

let database;
let repository;
let savedGame;

async function openDatabaseWithGame() {
  database = createTestDatabase();
  repository = await openSqliteGameRepository(database, randomUUID);
  const options = { timestamp: TIMESTAMP, isFinished: false, createId: randomUUID };
  await storeGame(repository, describeGame({ rows: ['25 * 40'] }), options);
  savedGame = await repository.getActiveGame();
  database.statements.length = 0;
}

function getChanges(keys) {
  return getGameChanges(savedGame, applyKeys(openRow(savedGame, 1, 0), keys));
}

beforeEach(openDatabaseWithGame);

it.each([
  ['a star move', () => repository.saveChanges(getChanges('*'), TIMESTAMP)],
  [
    'a create that finishes the active game',
    () => repository.createGame(buildGame(), getChanges('7')),
  ],
  ['a finish', () => repository.finishGame(getChanges('7'), TIMESTAMP)],
  ['a delete', () => repository.deleteGame(savedGame.id)],
])('keeps the whole old state when any statement of %s fails', async (_name, write) => {
  await write();
  const statementCount = database.statements.length;
  await openDatabaseWithGame();
  const expectedTables = database.dumpTables();

  for (let offset = 0; offset < statementCount; offset += 1) {
    database.failStatement(offset);
    await expect(write()).rejects.toThrow();
    expect(database.dumpTables()).toEqual(expectedTables);
  }
});

it('leaves no seat or cell behind after a delete', async () => {
  await repository.deleteGame(savedGame.id);

  expect(database.dumpTables()).toEqual([[], [], []]);
});

it('serializes overlapping calls', async () => {
  const [, , game] = await Promise.all([
    repository.saveChanges(getChanges('1'), TIMESTAMP),
    repository.saveChanges(getChanges('12'), TIMESTAMP),
    repository.getActiveGame(),
  ]);

  expect(formatRow(game)).toBe('12 *0 40');
});

it('reads a page of games with one query', async () => {
  await repository.finishGame(getChanges(''), TIMESTAMP);
  database.statements.length = 0;

  await repository.listFinishedGames(20);

  expect(database.statements).toHaveLength(1);
});

it.each([
  ['the active game', () => repository.getActiveGame(), []],
  ['the first page', () => repository.listFinishedGames(20), [20]],
  [
    'a later page',
    () => repository.listFinishedGames(20, { finishedAt: TIMESTAMP, id: 'a' }),
    [TIMESTAMP, 'a', 20],
  ],
])('reads %s through indexes, without sorting', async (_name, read, parameters) => {
  await read();

  const plan = database.sqlite.all(`EXPLAIN QUERY PLAN ${database.statements[0]}`, parameters);

  const details = plan.map((step) => step.detail);
  expect(details.filter((detail) => /^SCAN (?!.*USING)|TEMP B-TREE/.test(detail))).toEqual([]);
});

it('rejects a stored game that lacks a seat', async () => {
  database.sqlite.run('DELETE FROM Seat WHERE position = 1');

  await expect(repository.getActiveGame()).rejects.toThrow('invalid seat positions [0, 2]');
});

it.each([
  ['a second winner in a row', 'UPDATE Cell SET isWinner = 1, points = 0'],
  ['points above 999', 'UPDATE Cell SET points = 1000 WHERE isWinner = 0'],
  ['negative points without a star', 'UPDATE Cell SET points = -50 WHERE isWinner = 0'],
  ['a winner with points', 'UPDATE Cell SET points = 5 WHERE isWinner = 1'],
  ['a winner without points', 'UPDATE Cell SET points = NULL WHERE isWinner = 1'],
  ['a cell of an unknown seat', "UPDATE Cell SET seatId = 'unknown' WHERE isWinner = 1"],
  ['an empty name', "UPDATE Seat SET name = ''"],
  ['a finished game without a date', "UPDATE Game SET status = 'finished'"],
])('has a schema that rejects %s', (_name, sql) => {
  expect(() => database.sqlite.run(sql)).toThrow('constraint failed');
});
