import { fireEvent, screen } from '@testing-library/react-native';

import { getNameField, pressButtons, selectOption, typeName, waitForIdle } from '../actions';
import { createDevice } from '../device';
import { formatRow } from '../games';
import { getButton, getHeading, listButtonLabels, listLabels } from '../queries';
import { launchApp, launchWithHistory } from '../renderApp';

function listNames() {
  return screen.getAllByLabelText(/^Name of player/).map((field) => field.props.value);
}

async function openForm(history = []) {
  const app = await launchWithHistory(history);
  await pressButtons('New game');
  return app;
}

describe('the form', () => {
  it('starts with four default names', async () => {
    await openForm();

    expect(listNames()).toEqual(['Player 1', 'Player 2', 'Player 3', 'Player 4']);
  });

  it.each([
    ['Remove a player', 2, '2 players'],
    ['Add a player', 3, '7 players'],
  ])('disables "%s" at the limit', async (label, pressCount, expectedCount) => {
    await openForm();

    await pressButtons(...Array(pressCount).fill(label));

    expect(listLabels(/^\d players/)).toEqual([expectedCount]);
    expect(getButton(label)).toBeDisabled();
  });

  it('keeps the seventh name when the count steps down and up', async () => {
    await openForm();
    await pressButtons('Add a player', 'Add a player', 'Add a player');
    typeName(7, 'Tito');

    await pressButtons('Remove a player', 'Add a player');

    expect(getNameField(7)).toHaveDisplayValue('Tito');
  });

  it('stores trimmed names, and the default for a blank one', async () => {
    const { device } = await openForm();
    typeName(1, '  Ana ');
    typeName(2, ' ');

    await pressButtons('Remove a player', 'Remove a player', 'Start');

    expect((await device.getActiveGame()).seats.map((seat) => seat.name)).toEqual([
      'Ana',
      'Player 2',
    ]);
  });

  it('has fields that select on focus and do not autocorrect', async () => {
    await openForm();

    expect(getNameField(1).props).toMatchObject({ selectTextOnFocus: true, autoCorrect: false });
  });

  it('has a Next key on every field but the last', async () => {
    await openForm();

    expect([1, 2, 3, 4].map((number) => getNameField(number).props.returnKeyType)).toEqual([
      'next',
      'next',
      'next',
      'done',
    ]);
  });

  it('says when a name has reached the limit', async () => {
    await openForm();
    fireEvent(getNameField(1), 'focus');

    typeName(1, 'x'.repeat(100_000));

    expect(screen.getByText('20 characters at most')).toBeOnTheScreen();
  });

  it('asks before Back discards typed names', async () => {
    await openForm();
    typeName(1, 'Ana');

    await pressButtons('Back', 'Cancel');

    expect(getNameField(1)).toHaveDisplayValue('Ana');
  });

  it('leaves when the discard is confirmed', async () => {
    await openForm();
    typeName(1, 'Ana');

    await pressButtons('Back', 'Discard');

    expect(getHeading('Bajada')).toBeOnTheScreen();
  });

  it('goes Home, not to the form, on Back from the new sheet', async () => {
    await openForm();
    typeName(1, 'Ana');

    await pressButtons('Start', 'Back');

    expect(getButton('Resume game')).toBeOnTheScreen();
  });
});

describe('starting while a game is active', () => {
  async function requestStart() {
    const device = createDevice();
    await device.storeGame({ rows: ['25 * 40'] }, false);
    await launchApp(device);
    await pressButtons('New game');
    await selectOption('Chile, Carioca');
    typeName(1, 'Rosa');
    await pressButtons('Start');
    return device;
  }

  it('moves the old game to Past games when confirmed', async () => {
    const device = await requestStart();

    await pressButtons('Finish and start');

    expect(getHeading('Chile')).toBeOnTheScreen();
    expect((await device.listFinishedGames()).map((game) => formatRow(game))).toEqual(['25 *0 40']);
  });

  it('keeps the game and the form when cancelled', async () => {
    const device = await requestStart();

    await pressButtons('Cancel');

    expect(getNameField(1)).toHaveDisplayValue('Rosa');
    expect(formatRow(await device.getActiveGame())).toBe('25 *0 40');
  });
});

describe('recent games', () => {
  const HISTORY = [
    { variationId: 'pe', names: ['Tito', 'Ana', 'Jugador 3'] },
    { variationId: 'bo', names: ['ana', 'Inés', 'Player 3'] },
  ];

  it('preselects the last variation', async () => {
    await openForm(HISTORY);

    expect(screen.getByRole('radio', { name: 'Bolivia, Telefunken' })).toBeChecked();
  });

  it('offers each name once, newest first, without defaults or seated names', async () => {
    await openForm(HISTORY);

    typeName(1, 'Inés');

    expect(listButtonLabels(/^Add (?!a player)/)).toEqual(['Add ana', 'Add Tito']);
  });

  it('fills the first seats that have their default names', async () => {
    await openForm(HISTORY);
    typeName(1, 'Rosa');

    await pressButtons('Add Tito', 'Add Inés');

    expect(listNames()).toEqual(['Rosa', 'Tito', 'Inés', 'Player 4']);
  });

  it('fills the focused seat', async () => {
    await openForm(HISTORY);
    fireEvent(getNameField(3), 'focus');

    await pressButtons('Add Tito');

    expect(listNames()).toEqual(['Player 1', 'Player 2', 'Tito', 'Player 4']);
  });

  it('reports a failed read and loads on Retry', async () => {
    const { device } = await launchWithHistory(HISTORY);
    device.database.failStatement(0);
    await pressButtons('New game');
    expect(screen.getByText('Could not load recent names.')).toBeOnTheScreen();

    await pressButtons('Retry');
    await waitForIdle();

    expect(getButton('Add Tito')).toBeOnTheScreen();
  });
});
