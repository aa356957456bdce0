import { replaceItem } from '../src/domain/arrays';
import { getRowCells, setRowCells } from '../src/domain/game';

function applyChanges(game, { focus, firstDealerPosition, seats, cells }) {
  const changedGame = {
    ...game,
    firstDealerPosition,
    focus: focus && { ...focus, countedCards: [] },
    seats: game.seats.map((seat) => seats.find(({ id }) => id === seat.id) ?? seat),
  };
  return cells.reduce((currentGame, { row, seatId, ...cell }) => {
    const position = game.seats.findIndex((seat) => seat.id === seatId);
    return setRowCells(
      currentGame,
      row,
      replaceItem(getRowCells(currentGame, row), position, cell),
    );
  }, changedGame);
}

function getSortKey({ finishedAt, id }) {
  return `${finishedAt} ${id}`;
}

/** An in-memory GameRepository that can fail or hold back its next writes. */
export function createFakeGameRepository() {
  let games = [];
  let remainingFailureCount = 0;
  let writeBarrier = Promise.resolve();

  function updateGame(currentGames, gameId, isActive, update) {
    const index = currentGames.findIndex(
      (game) => game.id === gameId && (game.finishedAt === null) === isActive,
    );
    if (index === -1) throw new Error(`No game has id ${gameId} and isActive ${isActive}`);
    return replaceItem(currentGames, index, update(currentGames[index]));
  }

  function finishGame(changes, finishedAt) {
    return updateGame(games, changes.gameId, true, (game) => ({
      ...applyChanges(game, { ...changes, focus: null }),
      finishedAt,
    }));
  }

  async function write(getNextGames) {
    repository.writeCount += 1;
    await writeBarrier;
    if (remainingFailureCount > 0) {
      remainingFailureCount -= 1;
      throw new Error('Injected write failure');
    }
    const nextGames = getNextGames();
    if (nextGames.filter((game) => game.finishedAt === null).length > 1) {
      throw new Error('Only one game can be active');
    }
    games = nextGames;
  }

  const repository = {
    getActiveGame: async () => games.find((game) => game.finishedAt === null) ?? null,
    listFinishedGames: async (limit, cursor?) =>
      games
        .filter((game) => game.finishedAt && (!cursor || getSortKey(game) < getSortKey(cursor)))
        .sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1))
        .slice(0, limit),
    createGame: (game, activeGameChanges?) =>
      write(() => [
        ...(activeGameChanges ? finishGame(activeGameChanges, game.createdAt) : games),
        game,
      ]),
    saveChanges: (changes) =>
      write(() => updateGame(games, changes.gameId, true, (game) => applyChanges(game, changes))),
    finishGame: (changes, finishedAt) => write(() => finishGame(changes, finishedAt)),
    reopenGame: (gameId) =>
      write(() => updateGame(games, gameId, false, (game) => ({ ...game, finishedAt: null }))),
    deleteGame: (gameId) => write(() => games.filter((game) => game.id !== gameId)),
    close: async () => undefined,

    /** Counts attempts, including failed ones. */
    writeCount: 0,
    failNextWrites(failureCount) {
      remainingFailureCount = failureCount;
    },
    /** Keeps every write pending until the returned function is called. */
    blockWrites() {
      let unblockWrites;
      writeBarrier = new Promise((resolve) => {
        unblockWrites = resolve;
      });
      return unblockWrites;
    },
  };
  return repository;
}
