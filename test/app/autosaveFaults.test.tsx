import { act, screen } from '@testing-library/react-native';

import { finishWithGaps, pressButtons, pressKeys, selectOption, waitForIdle } from '../actions';
import { createDevice } from '../device';
import { createFakeGameRepository } from '../fakeGameRepository';
import { formatRow } from '../games';
import { getButton, getFocusedField, SAVE_ERROR } from '../queries';
import { launchWithSheet } from '../renderApp';

let repository;
let device;

async function getStoredRow(row = 1) {
  return formatRow(await repository.getActiveGame(), row);
}

/** Enters 25 for Ana and closes the entry, while all three writes fail. */
async function enterUnsavedValue() {
  repository.failNextWrites(3);
  await pressKeys('25');
  await pressButtons('Done');
}

beforeEach(async () => {
  repository = createFakeGameRepository();
  device = createDevice({ repository });
  await launchWithSheet({}, device);
  await pressButtons('Score round 1');
});

describe('a failed write', () => {
  it('shows the toast above the open entry', async () => {
    repository.failNextWrites(1);

    await pressKeys('5');

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_ERROR);
  });

  it('keeps the value on screen and in the total', async () => {
    repository.failNextWrites(1);

    await pressKeys('5');

    expect(getFocusedField()).toBe('Ana, 5 points, total 5');
  });

  it('is stored by the next edit of another seat', async () => {
    repository.failNextWrites(3);

    await pressKeys('25>4');

    expect(await getStoredRow()).toBe('25 4 _');
  });

  it('is stored by the next edit of another row', async () => {
    await enterUnsavedValue();

    await pressButtons('Round 3, José, empty', '7');

    expect([await getStoredRow(1), await getStoredRow(3)]).toEqual(['25 _ _', '_ 7 _']);
  });

  it('is stored by Done', async () => {
    repository.failNextWrites(2);
    await pressKeys('25');

    await pressButtons('Done');

    expect(await getStoredRow()).toBe('25 _ _');
  });

  it('never comes back after Clear row', async () => {
    repository.failNextWrites(2);
    await pressKeys('25');

    await pressButtons('Clear row', 'Clear row', 'Next player', '7', 'Done');

    expect(await getStoredRow()).toBe('_ 7 _');
  });

  it('shows the save error instead of the zero warning', async () => {
    await pressKeys('*');
    repository.failNextWrites(1);

    await pressKeys('0');

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_ERROR);
  });

  it('is included in a successful Finish', async () => {
    await enterUnsavedValue();

    await finishWithGaps();

    expect(formatRow((await device.listFinishedGames())[0])).toBe('25 _ _');
  });

  it('is included when a new game replaces this one', async () => {
    await enterUnsavedValue();
    repository.failNextWrites(1);

    await pressButtons('Back', 'New game', 'Start', 'Finish and start');

    expect(formatRow((await device.listFinishedGames())[0])).toBe('25 _ _');
  });
});

describe('when the last write fails', () => {
  beforeEach(enterUnsavedValue);

  it('keeps "Not saved" on the sheet after the toast has gone', async () => {
    await waitForIdle(10_000);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it.each([
    ['Retry', () => pressButtons('Retry')],
    ['leaving the sheet', () => pressButtons('Back')],
    ['a change of app state', () => act(async () => device.appStateListeners[0]())],
  ])('stores the value on %s', async (_trigger, triggerRetry) => {
    await triggerRetry();
    await waitForIdle();

    expect(await getStoredRow()).toBe('25 _ _');
    expect(screen.queryByText('Not saved')).toBeNull();
  });

  it('keeps the value through Home, a language switch and Resume', async () => {
    repository.failNextWrites(Infinity);

    await pressButtons('Back', 'Settings');
    await selectOption('Español');
    await pressButtons('Atrás', 'Continuar partida');

    expect(getButton('Ronda 1, Ana, 25 puntos')).toBeOnTheScreen();
  });
});

describe('20 failures in a row', () => {
  const TWENTY_KEYS = '1>2>3>11>22>33>125>*';
  let initialWriteCount;

  beforeEach(async () => {
    initialWriteCount = repository.writeCount;
    repository.failNextWrites(20);
    await pressKeys(TWENTY_KEYS);
  });

  it('show one toast', () => {
    expect(screen.getAllByRole('alert')).toHaveLength(1);
  });

  it('start no retry loop', async () => {
    await waitForIdle(60_000);

    expect(repository.writeCount - initialWriteCount).toBe(20);
  });

  it('are all stored by the first success', async () => {
    await pressButtons('Done');

    expect(await getStoredRow()).toBe('125 *0 33');
  });
});

describe('slow writes', () => {
  it('do not delay the keys, and end with the database equal to the screen', async () => {
    const unblockWrites = repository.blockWrites();

    await pressKeys('125>*40');
    expect(getFocusedField()).toBe('Lucía, 40 points, total 40');

    unblockWrites();
    await waitForIdle();
    expect(await getStoredRow()).toBe('125 *0 40');
  });

  it('leave no game and no toast when Abandon follows them, even if one fails', async () => {
    const unblockWrites = repository.blockWrites();
    repository.failNextWrites(1);
    await pressKeys('125');
    await pressButtons('Done', 'Menu', 'Abandon game', 'Abandon game');

    unblockWrites();
    await waitForIdle();

    expect(await repository.getActiveGame()).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('are stored when the Finish behind them fails', async () => {
    const unblockWrites = repository.blockWrites();
    repository.failNextWrites(2);
    await pressKeys('125');
    await pressButtons('Done');
    await finishWithGaps();

    unblockWrites();
    await waitForIdle();

    expect(await getStoredRow()).toBe('125 _ _');
  });
});
