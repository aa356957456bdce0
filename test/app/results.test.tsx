import { screen } from '@testing-library/react-native';

import { finishWithGaps, pressButtons, pressKeys, typeName } from '../actions';
import { createDevice } from '../device';
import { formatRow, SEVEN_NAMES } from '../games';
import { getHeading, listStandings } from '../queries';
import { launchWithSheet } from '../renderApp';

async function openResults(description = { rows: ['25 * 40'] }, serviceOverrides = {}) {
  const app = await launchWithSheet(description, createDevice(), serviceOverrides);
  await finishWithGaps();
  return app;
}

it.each([
  [['* 30 20', '30 * 25'], 'Ana and José win'],
  [[], 'Everyone ties'],
])('announces the rows %j as "%s"', async (rows, expectedHeadline) => {
  await openResults({ rows });

  expect(getHeading(expectedHeadline)).toBeOnTheScreen();
});

it('describes the chart in text', async () => {
  await openResults({ rows: ['25 * 40', '', '* 5 10'] });

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Running totals after each scored round. José: 0, 5. Ana: 25, 25. Lucía: 40, 50.',
  );
});

describe('Play again', () => {
  it('starts a game with the same seven players in 2 taps', async () => {
    const { device } = await openResults({ variationId: 'bo', names: SEVEN_NAMES });

    await pressButtons('Play again', 'Start');

    const { variationId, seats } = await device.getActiveGame();
    expect([variationId, seats.map((seat) => seat.name)]).toEqual(['bo', SEVEN_NAMES]);
  });

  it("leaves the finished game's names alone when a seat is renamed", async () => {
    const { device } = await openResults();
    await pressButtons('Play again', 'Start', /^Ana, rank/);

    typeName(1, 'Anita');
    await pressButtons('Save');

    const games = [await device.getActiveGame(), ...(await device.listFinishedGames())];
    expect(games.map((game) => game.seats[0].name)).toEqual(['Anita', 'Ana']);
  });
});

describe('Fix a score', () => {
  it('makes the game active again', async () => {
    const { device } = await openResults();

    await pressButtons('Fix a score');

    expect(formatRow(await device.getActiveGame())).toBe('25 *0 40');
    expect(await device.listFinishedGames()).toEqual([]);
  });

  it('ranks the corrected score after the next finish', async () => {
    await openResults();
    await pressButtons('Fix a score', 'Round 1, Lucía, 40 points');
    await pressKeys('4');
    await pressButtons('Done');

    await finishWithGaps();

    expect(listStandings()[1]).toBe('Lucía, rank 2, total 4, 4 behind');
  });
});

describe('Share', () => {
  it('sends the ranking as plain text', async () => {
    const { services } = await openResults({ rows: ['1 * 40'] });

    await pressButtons('Share');

    expect(services.shareText.mock.calls[0][0].split('\n')).toEqual([
      'José wins',
      expect.stringMatching(/^Ecuador · Telefunken · Jan 1[01], 2027$/),
      '',
      '1. José: 0 points',
      '2. Ana: 1 point',
      '3. Lucía: 40 points',
    ]);
  });

  it('reports a failure', async () => {
    await openResults(undefined, { shareText: () => Promise.reject(new Error('No share target')) });

    await pressButtons('Share');

    expect(screen.getByRole('alert')).toHaveTextContent('Could not share — try again');
  });
});
