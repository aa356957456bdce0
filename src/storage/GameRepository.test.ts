import { randomUUID } from 'node:crypto';

import { createFakeGameRepository } from '../../test/fakeGameRepository';
import {
  applyKeys,
  enterRows,
  buildGame,
  formatRow,
  getStoredState,
  LITERAL_NAMES,
  TIMESTAMP,
} from '../../test/games';
import { createTestDatabase } from '../../test/sqlDatabase';
import { addBuy } from '../domain/buys';
import { setDealer } from '../domain/dealer';
import { updateSeat } from '../domain/game';
import { getGameChanges } from '../domain/gameChanges';
import { clearRow, openRow, toggleKeypadMode } from '../domain/roundEntry';
import { openSqliteGameRepository } from './sqliteGameRepository';

describe.each([
  ['SQLite', () => openSqliteGameRepository(createTestDatabase(), randomUUID)],
  ['fake', async () => createFakeGameRepository()],
])('the %s GameRepository', (_name, openRepository) => {
  let repository;

  beforeEach(async () => {
    repository = await openRepository();
  });

  async function createActiveGame(description = {}) {
    const game = buildGame(description);
    await repository.createGame(game);
    return game;
  }

  async function saveEdit(savedGame, edit) {
    const game = edit(savedGame);
    await repository.saveChanges(getGameChanges(savedGame, game), TIMESTAMP);
    return game;
  }

  async function createFinishedGame(finishedAt = TIMESTAMP) {
    const game = await createActiveGame();
    await repository.finishGame(getGameChanges(game, game), finishedAt);
    return { ...game, finishedAt };
  }

  it('has no active game at first', async () => {
    expect(await repository.getActiveGame()).toBeNull();
  });

  it('reads back a new game', async () => {
    const game = await createActiveGame();

    expect(await repository.getActiveGame()).toEqual(game);
  });

  it.each([...LITERAL_NAMES, "'); DROP TABLE Game;", '"\\', '👨‍👩‍👧‍👦'])(
    'stores the name %s literally',
    async (name) => {
      await createActiveGame({ names: [name, 'Ana'] });

      expect((await repository.getActiveGame()).seats[0].name).toBe(name);
    },
  );

  it.each([
    ['cells with the focus', (game) => applyKeys(openRow(game, 8), '25>*12')],
    ['the keypad mode', (game) => toggleKeypadMode(openRow(game, 2))],
    ['a name', (game) => updateSeat(game, 1, { name: 'Pepe' })],
    ['a buy', (game) => addBuy(game, 2)],
    ['the dealer', (game) => setDealer(game, 1, 2)],
  ])('saves %s', async (_part, edit) => {
    const game = await saveEdit(await createActiveGame(), edit);

    expect(await repository.getActiveGame()).toEqual(getStoredState(game));
  });

  it.each([
    ['left', 0, '*0 _ 40'],
    ['right', 2, '25 _ *0'],
  ])('moves the star to the %s', async (_direction, position, expectedRow) => {
    const savedGame = await saveEdit(await createActiveGame(), (game) =>
      enterRows(game, ['25 * 40']),
    );

    await saveEdit(savedGame, (game) => applyKeys(openRow(game, 1, position), '*'));

    expect(formatRow(await repository.getActiveGame())).toBe(expectedRow);
  });

  it('clears a row', async () => {
    const savedGame = await saveEdit(await createActiveGame(), (game) =>
      enterRows(game, ['25 * 40']),
    );

    await saveEdit(savedGame, (game) => clearRow(openRow(game, 1)));

    expect(formatRow(await repository.getActiveGame())).toBe('_ _ _');
  });

  it('rejects a second active game', async () => {
    await createActiveGame();

    await expect(createActiveGame()).rejects.toThrow();
  });

  it('rejects changes to a finished game', async () => {
    const finishedGame = await createFinishedGame();

    await expect(saveEdit(finishedGame, (game) => addBuy(game, 0))).rejects.toThrow();
  });

  it('finishes a game with its unsaved changes and without its focus', async () => {
    const savedGame = await createActiveGame();
    const game = applyKeys(openRow(savedGame, 1), '25');

    await repository.finishGame(getGameChanges(savedGame, game), TIMESTAMP);

    expect(await repository.listFinishedGames(10)).toEqual([
      { ...game, finishedAt: TIMESTAMP, focus: null, undoSteps: [] },
    ]);
  });

  it('finishes the active game when a new one replaces it', async () => {
    const oldGame = await createActiveGame();
    const newGame = buildGame();

    await repository.createGame(newGame, getGameChanges(oldGame, enterRows(oldGame, ['25 * 40'])));

    expect(await repository.getActiveGame()).toEqual(newGame);
    expect((await repository.listFinishedGames(10)).map((game) => formatRow(game))).toEqual([
      '25 *0 40',
    ]);
  });

  it('reopens a finished game', async () => {
    const game = await createFinishedGame();

    await repository.reopenGame(game.id, TIMESTAMP);

    expect(await repository.getActiveGame()).toEqual({ ...game, finishedAt: null });
  });

  it('rejects reopening while another game is active', async () => {
    const game = await createFinishedGame();
    await createActiveGame();

    await expect(repository.reopenGame(game.id, TIMESTAMP)).rejects.toThrow();
  });

  it('deletes only the given game', async () => {
    const [deletedGame, keptGame] = [await createFinishedGame(), await createFinishedGame()];

    await repository.deleteGame(deletedGame.id);

    expect(await repository.listFinishedGames(10)).toEqual([keptGame]);
  });

  it('lists the newest game first', async () => {
    for (const year of [2025, 2027, 2026]) await createFinishedGame(`${year}-01-01T00:00:00.000Z`);

    const games = await repository.listFinishedGames(10);

    expect(games.map((game) => game.finishedAt.slice(0, 4))).toEqual(['2027', '2026', '2025']);
  });

  it('pages through games that finished at the same time', async () => {
    for (let index = 0; index < 5; index += 1) await createFinishedGame();

    const firstPage = await repository.listFinishedGames(3);
    const secondPage = await repository.listFinishedGames(3, firstPage.at(-1));

    expect([...firstPage, ...secondPage]).toEqual(await repository.listFinishedGames(10));
  });
});
