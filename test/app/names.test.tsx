import { screen } from '@testing-library/react-native';

import { finishWithGaps, pressButtons, typeName } from '../actions';
import { LITERAL_NAMES } from '../games';
import { getHeading, listButtonLabels } from '../queries';
import { launchApp, launchWithSheet, restartApp } from '../renderApp';

it.each(LITERAL_NAMES)('keeps the name %s literal from the form to the results', async (name) => {
  const { device } = await launchApp();
  await pressButtons('New game', 'Remove a player', 'Remove a player');
  typeName(1, name);
  await pressButtons('Start');
  const { services } = await restartApp(device);

  await pressButtons('Resume game');
  expect(screen.getByText(`Round 1 · ${name} deals 11 cards`)).toBeOnTheScreen();

  await pressButtons(`Round 1, ${name}, empty`);
  expect(screen.getByText(`Points for ${name}`)).toBeOnTheScreen();

  await pressButtons('Winner', '5', 'Done');
  await finishWithGaps();
  expect(getHeading(`${name} wins`)).toBeOnTheScreen();

  await pressButtons('Share');
  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining(`1. ${name}: 0 points`));
});

describe('names that differ only in case', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await launchWithSheet({ names: ['Ana', 'José', 'josé'], rows: ['25 * 40'] }));
  });

  it.each([
    ['the sheet', []],
    ['Home', ['Back']],
    ['Round entry', ['Score round 2']],
    ['Standings', ['Standings']],
    ['Buys', ['Buys']],
    ['Change dealer', ['Menu', 'Change dealer']],
    ['Results', ['Menu', 'Finish game', 'Finish game']],
  ])('show their seat numbers on %s', async (_screenName, labels) => {
    await pressButtons(...labels);

    expect(screen.getAllByText(/^\(\d\)$/)).toHaveLength(2);
  });

  it('show the seat number in Past games', async () => {
    await finishWithGaps();

    await pressButtons('Done', 'Past games');

    expect(screen.getByText('José (2)')).toBeOnTheScreen();
  });

  it('are read with their seat numbers', () => {
    expect(listButtonLabels(/^Round 2, jos/i)).toEqual([
      'Round 2, José (2), empty',
      'Round 2, josé (3), empty',
    ]);
  });

  it('are stored without seat numbers', async () => {
    expect((await device.getActiveGame()).seats.map((seat) => seat.name)).toEqual([
      'Ana',
      'José',
      'josé',
    ]);
  });
});
