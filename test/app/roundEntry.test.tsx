import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressAndroidBack, pressButtons, pressKeys, waitForIdle } from '../actions';
import { formatRow, THREE_NAMES } from '../games';
import { getButton, getFocusedField, listCells, queryButtons } from '../queries';
import { launchWithSheet, restartApp } from '../renderApp';

const ZERO_WARNING = 'Only the winner usually scores 0. The 0 was kept.';

async function openFirstRound(description = {}) {
  const app = await launchWithSheet(description);
  await pressButtons(/^Round 1, Ana, /);
  return app;
}

it('scores 25, winner, 40, 115 in 12 taps', async () => {
  const { device } = await launchWithSheet({ names: [...THREE_NAMES, 'Mateo'] });
  const taps = [
    'Score round 1',
    '2',
    '5',
    'Next player',
    'Winner',
    '4',
    '0',
    'Next player',
    '1',
    '1',
    '5',
    'Done',
  ];

  await pressButtons(...taps);

  expect(taps).toHaveLength(12);
  expect(formatRow(await device.getActiveGame())).toBe('25 *0 40 115');
});

it('opens a row label at the first empty seat', async () => {
  await launchWithSheet({ rows: ['25 _ 40'] });

  await pressButtons('Round 1, Pure trio, incomplete');

  expect(getFocusedField()).toBe('José, empty, total 0');
});

it('focuses a tapped field', async () => {
  await openFirstRound();

  await pressButtons('Lucía, empty, total 0');

  expect(screen.getByText('Points for Lucía')).toBeOnTheScreen();
});

it('says that the row is complete and stays open', async () => {
  await openFirstRound();

  await pressKeys('25>*4');

  expect(screen.getByText('Row complete')).toBeOnTheScreen();
});

it('says why a fourth digit is refused', async () => {
  await openFirstRound();

  await pressKeys('1250');

  expect(screen.getByRole('alert')).toHaveTextContent('A score can be 999 at most.');
});

it('dismisses a toast on a tap', async () => {
  await openFirstRound();
  await pressKeys('1250');

  fireEvent.press(screen.getByRole('alert'));

  expect(screen.queryByRole('alert')).toBeNull();
});

it.each([
  ['Done', () => pressButtons('Done')],
  ['a tap outside', () => pressButtons('Close')],
  ['Android Back', pressAndroidBack],
])('keeps the values and stores no focus after %s', async (_name, closeEntry) => {
  const { device } = await openFirstRound();
  await pressKeys('25');

  await closeEntry(device);

  expect(listCells('Round 1')[0]).toBe('Ana, 25 points');
  expect((await device.getActiveGame()).focus).toBeNull();
});

it('continues a number after a restart', async () => {
  const { device } = await openFirstRound();
  await pressKeys('12');

  await restartApp(device);
  await pressButtons('Resume game', '5');

  expect(getFocusedField()).toBe('Ana, 125 points, total 125');
});

it.each([
  ['a rotation', { width: 844, height: 390 }],
  ['a font size change', { fontScale: 2 }],
])('continues a number after %s', async (_name, change) => {
  await openFirstRound();
  await pressKeys('>12');

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), ...change } }));
  await pressKeys('5');

  expect(getFocusedField()).toBe('José, 125 points, total 125');
});

it('plays a light haptic for a key and a strong one for the star', async () => {
  const { services } = await openFirstRound();

  await pressKeys('5>*');

  expect(services.playHaptic.mock.calls).toEqual([['key'], ['key'], ['winner']]);
});

describe('a 0 beside the winner', () => {
  it.each([
    ['after the star', '*0', '*0 0 _'],
    ['before the star', '0>*', '0 *0 _'],
  ])('is saved with a warning when typed %s', async (_order, keys, expectedRow) => {
    const { device } = await openFirstRound();

    await pressKeys(keys);

    expect(screen.getByRole('alert')).toHaveTextContent(ZERO_WARNING);
    expect(formatRow(await device.getActiveGame())).toBe(expectedRow);
  });

  it('warns only once', async () => {
    await openFirstRound();
    await pressKeys('*0');
    await waitForIdle(5000);

    await pressKeys('>40');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('Clear row', () => {
  it('empties the row when confirmed', async () => {
    const { device } = await openFirstRound({ rows: ['25 * 40'] });

    await pressButtons('Clear row', 'Clear row');

    expect(formatRow(await device.getActiveGame())).toBe('_ _ _');
  });

  it('keeps the row when cancelled', async () => {
    const { device } = await openFirstRound({ rows: ['25 * 40'] });

    await pressButtons('Clear row', 'Cancel');

    expect(formatRow(await device.getActiveGame())).toBe('25 *0 40');
  });

  it('closes one layer per Android Back: the dialog, then the entry', async () => {
    const { device } = await openFirstRound({ rows: ['25 * 40'] });
    await pressButtons('Clear row');

    await pressAndroidBack(device);
    expect(queryButtons(/^(Cancel|Done)$/)).toEqual([getButton('Done')]);

    await pressAndroidBack(device);
    expect(getButton('Score round 2')).toBeOnTheScreen();
    expect(device.backListeners).toEqual([]);
  });
});

describe('Undo', () => {
  it('is disabled until there is an edit', async () => {
    await openFirstRound({ rows: ['25 * 40'] });

    expect(getButton('Undo')).toBeDisabled();
  });

  it('restores and saves both cells after a star move', async () => {
    const { device } = await openFirstRound({ rows: ['25 * 40'] });

    await pressButtons('Winner', 'Undo');

    expect(getFocusedField()).toBe('Ana, 25 points, total 25');
    expect(formatRow(await device.getActiveGame())).toBe('25 *0 40');
  });
});

describe('Count cards', () => {
  it.each([
    ['ec', 85],
    ['ve', 46],
    ['bo', 65],
    ['pe', 55],
    ['cl', 70],
  ])('counts K, K, A, Joker in %s as %i', async (variationId, expectedPoints) => {
    const { device } = await openFirstRound({ variationId });

    await pressButtons('Count cards', 'K', 'K', 'A', 'Joker');

    expect(formatRow(await device.getActiveGame())).toBe(`${expectedPoints} _ _`);
  });

  it('lists the cards, without one that backspace removed', async () => {
    await openFirstRound();

    await pressButtons('Count cards', 'K', 'Joker', '7', 'Backspace');

    expect(screen.getByText('Ana: K + Joker')).toBeOnTheScreen();
  });

  it('resumes in card mode with the value selected', async () => {
    const { device } = await openFirstRound();
    await pressButtons('Count cards', 'K', 'K');

    await restartApp(device);
    await pressButtons('Resume game');
    expect(getFocusedField()).toBe('Ana, 20 points, total 20');

    await pressButtons('A');
    expect(getFocusedField()).toBe('Ana, 15 points, total 15');
  });
});
