import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { applyKeys, formatRow, TIMESTAMP } from '../../test/games';
import { createTestDatabase } from '../../test/sqlDatabase';
import { createRange } from '../domain/arrays';
import { ROWS } from '../domain/game';
import { getGameChanges } from '../domain/gameChanges';
import { MIGRATIONS } from './migrations';
import { openSqliteGameRepository } from './sqliteGameRepository';

const UUID = expect.stringMatching(/^[\da-f-]{36}$/);
const ISO_TIMESTAMP = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);

function formatRows(game) {
  return { ...game, rows: ROWS.map((row) => formatRow(game, row)) };
}

// Each schema version has a fixture, written by scripts/writeSchemaFixture.mjs.
describe.each(createRange(MIGRATIONS.length, 1))('a database of schema version %i', (version) => {
  let directory;
  let database;
  let repository;

  beforeEach(async () => {
    directory = mkdtempSync(join(tmpdir(), 'bajada-'));
    const filePath = join(directory, 'bajada.db');
    copyFileSync(join(__dirname, `../../test/fixtures/schema-v${version}.db`), filePath);
    database = createTestDatabase(filePath);
    repository = await openSqliteGameRepository(database, randomUUID);
  });

  afterEach(() => {
    database.sqlite.close();
    rmSync(directory, { recursive: true });
  });

  it('has its active game whole', async () => {
    expect(formatRows(await repository.getActiveGame())).toEqual({
      id: UUID,
      variationId: 'ec',
      createdAt: ISO_TIMESTAMP,
      finishedAt: null,
      firstDealerPosition: 2,
      seats: [
        { id: UUID, position: 0, name: 'Ana', buyCount: 2 },
        { id: UUID, position: 1, name: 'José', buyCount: 0 },
        { id: UUID, position: 2, name: 'josé', buyCount: 0 },
      ],
      rows: ['25 *0 40', '_ 25 _', ...Array(6).fill('_ _ _')],
      focus: { row: 2, position: 1, isAppending: true, keypadMode: 'cards', countedCards: [] },
      undoSteps: [],
    });
  });

  it('has its finished game whole', async () => {
    expect((await repository.listFinishedGames(10)).map(formatRows)).toEqual([
      {
        id: UUID,
        variationId: 'pe',
        createdAt: ISO_TIMESTAMP,
        finishedAt: ISO_TIMESTAMP,
        firstDealerPosition: 0,
        seats: [
          { id: UUID, position: 0, name: 'María Fernanda de lo', buyCount: 0 },
          { id: UUID, position: 1, name: '🇵🇪 O’Brien', buyCount: 0 },
        ],
        rows: ['999 *0', ...Array(6).fill('_ _'), '*-50 0'],
        focus: null,
        undoSteps: [],
      },
    ]);
  });

  it('accepts a new score', async () => {
    const game = await repository.getActiveGame();

    await repository.saveChanges(getGameChanges(game, applyKeys(game, '>*')), TIMESTAMP);

    expect(formatRow(await repository.getActiveGame(), 2)).toBe('_ 25 *0');
  });
});
