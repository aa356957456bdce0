import * as fc from 'fast-check';

import { closeRow } from '../../src/domain/roundEntry';
import { openAppStores } from '../../src/stores/appStores';
import { createDevice } from '../device';
import { getStoredState } from '../games';
import { operation, setup } from './arbitraries';

const OPERATION_COUNT = Number(process.env.OPERATION_COUNT ?? 2000);
const OPERATIONS_PER_RUN = 100;

/**
 * The system under test is the app's stores on real SQL. The model is `committedGame`: the game that
 * was on screen at the last successful write, which a restart must bring back.
 */
async function createSystem() {
  const device = createDevice();
  const system = {
    device,
    committedGame: null,
    finishedGames: [],
    getState: () => system.stores.activeGameStore.getState(),
    getGame: () => system.getState().session?.store.getState().game ?? null,
    async launch() {
      system.stores = await openAppStores(device.createServices(), () => undefined);
    },
  };
  await system.launch();
  return system;
}

/** Runs a store command; a rejection must come from an injected failure. */
async function runCommand(system, command, updateModel = () => undefined) {
  const previousGame = system.getGame();
  try {
    await command(system.getState());
  } catch (error) {
    expect(error.message).toMatch(/^Injected failure|no transaction is active/);
    expect(system.getGame()).toBe(previousGame);
    // A failed command starts one autosave.
    return system.getState().session && saveGame(system);
  }
  updateModel(previousGame);
  system.committedGame = system.getGame();
}

async function saveGame(system) {
  if (await system.getState().session.saveGame()) system.committedGame = system.getGame();
}

// The model's finished games are oldest first.
const addFinishedGame = (system) => (game) => game && system.finishedGames.push(closeRow(game));

const OPERATIONS = {
  // The edits of one burst are applied before any of their writes has started.
  async applyEdits(system, edits) {
    const { session } = system.getState();
    if (!session) return;
    const results = await Promise.all(edits.map(session.applyEdit));
    if (results.includes(true)) system.committedGame = system.getGame();
    expect(session.store.getState().hasSaveError).toBe(!results.at(-1));
  },
  startGame: (system, setup) =>
    runCommand(system, (state) => state.startGame(setup), addFinishedGame(system)),
  finishGame: (system) =>
    system.getGame() && runCommand(system, (state) => state.finishGame(), addFinishedGame(system)),
  abandonGame: (system) => system.getGame() && runCommand(system, (state) => state.abandonGame()),
  reopenGame: (system) =>
    !system.getGame() &&
    system.finishedGames.length > 0 &&
    runCommand(
      system,
      (state) => state.reopenGame(system.finishedGames.at(-1)),
      () => system.finishedGames.pop(),
    ),
  async restart(system) {
    system.device.database.stopFailing();
    await system.launch();
    expect(system.getGame()).toEqual(system.committedGame && getStoredState(system.committedGame));
  },
};

async function runOperation(system, { action: [name, argument], failure }) {
  const { database } = system.device;
  if (failure === 'all') database.failWhen(() => true);
  else if (failure !== null) database.failStatement(failure);
  await OPERATIONS[name](system, argument);
  database.stopFailing();
}

async function expectInvariants({
  device,
  stores: { repository },
  committedGame,
  finishedGames,
  getGame,
}) {
  const { sqlite } = device.database;
  const storedFinishedGames = (await repository.listFinishedGames(OPERATIONS_PER_RUN)).toReversed();
  const winnerCounts =
    getGame()?.rows.map((cells) => cells.filter((cell) => cell.isWinner).length) ?? [];

  expect(await repository.getActiveGame()).toEqual(committedGame && getStoredState(committedGame));
  expect(storedFinishedGames.map((game) => ({ ...game, finishedAt: null }))).toEqual(finishedGames);
  expect(Math.max(0, ...winnerCounts)).toBeLessThanOrEqual(1);
  expect(sqlite.all("SELECT id FROM Game WHERE status = 'active'")).toHaveLength(
    committedGame ? 1 : 0,
  );
  expect(sqlite.all('PRAGMA foreign_key_check')).toEqual([]);
}

it(`keeps the database equal to the last saved screen over ${OPERATION_COUNT} operations`, async () => {
  const operations = fc.array(operation, {
    minLength: OPERATIONS_PER_RUN,
    maxLength: OPERATIONS_PER_RUN,
  });

  await fc.assert(
    fc.asyncProperty(setup, operations, async (firstSetup, runOperations) => {
      const system = await createSystem();
      await OPERATIONS.startGame(system, firstSetup);
      for (const nextOperation of runOperations) {
        await runOperation(system, nextOperation);
        await expectInvariants(system);
      }
      system.device.database.sqlite.close();
    }),
    { seed: 1, numRuns: OPERATION_COUNT / OPERATIONS_PER_RUN },
  );
}, 3_600_000);
