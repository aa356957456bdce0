import { screen } from '@testing-library/react-native';

import { getNameField, pressButtons, pressKeys, selectOption, typeName } from '../actions';
import { createCompleteRows } from '../games';
import { getButton, getHeading, listButtonLabels, listStandings, queryButtons } from '../queries';
import { launchWithSheet, restartApp } from '../renderApp';

describe('the main buttons', () => {
  it.each([
    [3, ['Score round 4']],
    [7, ['Finish game', 'Score bonus']],
    [8, ['Finish game']],
  ])('after %i complete rows are %j', async (rowCount, expectedLabels) => {
    await launchWithSheet({ rows: createCompleteRows(rowCount) });

    expect(listButtonLabels(/^(Score|Finish)/)).toEqual(expectedLabels);
  });
});

it('marks a filled row without a star as incomplete', async () => {
  await launchWithSheet({ rows: ['25 0 40'] });

  expect(getButton('Round 1, Pure trio, incomplete')).toBeOnTheScreen();
});

it('shows the latest scores on the resume card', async () => {
  await launchWithSheet();
  await pressButtons('Score round 1');
  await pressKeys('25>*40');

  await pressButtons('Done', 'Back');

  expect(screen.getByText('1 of 8 rounds')).toBeOnTheScreen();
  expect(listStandings()[0]).toBe('Ana, rank 2, total 25');
});

it('lists the standings by rank with the gap to the leader', async () => {
  await launchWithSheet({ rows: ['25 * 40'] });

  await pressButtons('Standings');

  expect(listStandings()).toEqual([
    'José, rank 1, total 0, leader',
    'Ana, rank 2, total 25, 25 behind',
    'Lucía, rank 3, total 40, last, 40 behind',
  ]);
});

it('opens the rules of the variation from the menu', async () => {
  await launchWithSheet({ variationId: 'bo' });

  await pressButtons('Menu', 'Rules of this variation');

  expect(getHeading('Bolivia')).toBeOnTheScreen();
  expect(getHeading('Contracts')).toBeOnTheScreen();
});

it('keeps the screen awake only while the sheet is visible', async () => {
  const { services } = await launchWithSheet();

  await pressButtons('Menu', 'Rules of this variation', 'Back', 'Back');

  expect(services.setKeepAwake.mock.calls.flat()).toEqual([true, false, true, false]);
});

describe('Rename', () => {
  it('restores the default for an empty name', async () => {
    await launchWithSheet();
    await pressButtons(/^José, rank/);
    typeName(2, '');

    await pressButtons('Save');

    expect(getButton(/^Player 2, rank/)).toBeOnTheScreen();
  });

  it('keeps the name when cancelled', async () => {
    await launchWithSheet();
    await pressButtons(/^José, rank/);
    typeName(2, 'Pepe');

    await pressButtons('Cancel');

    expect(getButton(/^José, rank/)).toBeOnTheScreen();
  });

  it('keeps edited text after a tap outside', async () => {
    await launchWithSheet();
    await pressButtons(/^José, rank/);
    typeName(2, 'Pepe');

    await pressButtons('Close');

    expect(getNameField(2)).toHaveDisplayValue('Pepe');
  });
});

describe('the dealer', () => {
  it('is named with the round and the cards to deal', async () => {
    await launchWithSheet({ variationId: 'pe', rows: createCompleteRows(4) });

    expect(screen.getByText('Round 5 · José deals 12 cards')).toBeOnTheScreen();
  });

  it('can be changed, and survives a restart', async () => {
    const { device } = await launchWithSheet({ rows: createCompleteRows(1) });
    await pressButtons('Menu', 'Change dealer');
    await selectOption('Ana');

    await restartApp(device);
    await pressButtons('Resume game');

    expect(screen.getByText('Round 2 · Ana deals 11 cards')).toBeOnTheScreen();
  });
});

describe('Buys', () => {
  it.each(['pe', 'cl'])('has no button in %s', async (variationId) => {
    await launchWithSheet({ variationId });

    expect(queryButtons('Buys')).toEqual([]);
  });

  it('survives a restart', async () => {
    const { device } = await launchWithSheet();
    await pressButtons('Buys', 'Buy for José', 'Buy for José');

    await restartApp(device);
    await pressButtons('Resume game', 'Buys');

    expect(screen.getByLabelText('José, 10 left')).toBeOnTheScreen();
  });

  it('takes a buy back', async () => {
    await launchWithSheet({ variationId: 've' });

    await pressButtons('Buys', 'Buy for Ana', 'Take back a buy for Ana');

    expect(screen.getByLabelText('Ana, 7 left')).toBeOnTheScreen();
  });

  it('offers an extra buy when none is left', async () => {
    await launchWithSheet({ variationId: 've' });

    await pressButtons('Buys', ...Array(7).fill('Buy for Ana'), 'Extra buy for Ana');

    expect(screen.getByLabelText('Ana, none left, 1 extra')).toBeOnTheScreen();
  });

  it('never changes a total', async () => {
    await launchWithSheet({ rows: ['25 * 40'] });
    const expectedStandings = listStandings();

    await pressButtons('Buys', 'Buy for Ana', 'Done');

    expect(listStandings()).toEqual(expectedStandings);
  });
});

describe('Finish game', () => {
  it('does not ask when every row is complete', async () => {
    await launchWithSheet({ rows: createCompleteRows(8) });

    await pressButtons('Finish game');

    expect(getHeading('Ana wins')).toBeOnTheScreen();
  });

  it('mentions only the bonus row when that is the only gap', async () => {
    await launchWithSheet({ rows: createCompleteRows(7) });

    await pressButtons('Finish game');

    expect(screen.getByText('The bonus row is empty.')).toBeOnTheScreen();
  });

  it('counts the complete rounds and names the players without a score', async () => {
    await launchWithSheet({ rows: ['25 * 40', '_ * _'] });

    await pressButtons('Menu', 'Finish game');

    expect(
      screen.getByText(/^1 of 8 rounds is complete\..* Ana and Lucía have scores missing/),
    ).toBeOnTheScreen();
  });
});

describe('Abandon game', () => {
  it('deletes the game when confirmed', async () => {
    const { device } = await launchWithSheet({ rows: ['25 * 40'] });

    await pressButtons('Menu', 'Abandon game', 'Abandon game');

    expect(listButtonLabels()).toEqual(['New game', 'Rules', 'Past games', 'Settings']);
    expect(device.database.dumpTables()).toEqual([[], [], []]);
  });

  it('keeps the game when cancelled', async () => {
    const { device } = await launchWithSheet();

    await pressButtons('Menu', 'Abandon game', 'Cancel');

    expect(await device.getActiveGame()).not.toBeNull();
  });
});
