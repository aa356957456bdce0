import { fireEvent, screen } from '@testing-library/react-native';

import { finishWithGaps, getNameField, pressButtons, swipePastGame, waitForIdle } from '../actions';
import { createDevice } from '../device';
import { createFakeGameRepository } from '../fakeGameRepository';
import { createCompleteRows } from '../games';
import { getButton, listButtonLabels, listCells, queryButtons } from '../queries';
import { launchApp, launchWithHistory } from '../renderApp';

const EMPTY_TEXT = 'No finished games yet.';

async function openPastGames(history = [{ rows: ['25 * 40'] }]) {
  const app = await launchWithHistory(history);
  await pressButtons('Past games');
  return app;
}

describe('the list', () => {
  it('shows the newest first, with every winner and the size of the game', async () => {
    await openPastGames([
      { variationId: 'pe', rows: createCompleteRows(7) },
      { variationId: 'cl', rows: ['* 30 20', '30 * 25'] },
    ]);

    expect(listButtonLabels(/ wins?,/)).toEqual([
      expect.stringMatching(/^Ana and José win, Chile, 2 of 8 rounds, Jan 1[01], \d+:\d\d/),
      expect.stringMatching(/^Ana wins, Peru, 3 players, Jan 1[01], \d+:\d\d/),
    ]);
  });

  it('includes a game that finished after the last visit', async () => {
    await openPastGames([]);

    await pressButtons('Back', 'New game', 'Start');
    await finishWithGaps();
    await pressButtons('Done', 'Past games');

    expect(getButton(/^Everyone ties, Ecuador/)).toBeOnTheScreen();
  });

  it('shows progress, not the empty state, while it loads', async () => {
    const repository = {
      ...createFakeGameRepository(),
      listFinishedGames: () => new Promise(() => {}),
    };
    await launchApp(createDevice({ repository }));

    await pressButtons('Past games');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
  });

  it('shows an error after a failed read, and the games after Retry', async () => {
    const { device } = await launchWithHistory([{ rows: ['25 * 40'] }]);
    device.database.failStatement(0);
    await pressButtons('Past games');
    expect(screen.getByText('Could not load your games')).toBeOnTheScreen();

    await pressButtons('Retry');

    expect(getButton(/^José wins/)).toBeOnTheScreen();
  });

  it('keeps the game when its delete is cancelled', async () => {
    await openPastGames();

    swipePastGame(0);
    await pressButtons('Delete', 'Cancel');

    expect(getButton(/^José wins/)).toBeOnTheScreen();
  });

  it('deletes through the screen-reader action', async () => {
    await openPastGames();

    fireEvent(getButton(/^José wins/), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await waitForIdle();
    await pressButtons('Delete');

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });
});

describe("a past game's sheet", () => {
  beforeEach(async () => {
    await openPastGames();
    await pressButtons(/^José wins/);
  });

  it('shows the scores', () => {
    expect(listCells('Round 1')).toEqual([
      'Ana, 25 points',
      'José, winner, 0 points',
      'Lucía, 40 points',
    ]);
  });

  it('has no control that edits the game', () => {
    expect(listButtonLabels()).toEqual(['Back', 'Share', 'Delete game', 'Results', 'Play again']);
  });

  it('shows the chart under Results', async () => {
    await pressButtons('Results');

    expect(screen.getByRole('img')).toHaveAccessibleName(/José: 0\. Ana: 25\. Lucía: 40\./);
  });

  it('fills in New game for Play again', async () => {
    await pressButtons('Play again');

    expect(getNameField(3)).toHaveDisplayValue('Lucía');
  });

  it('returns to the updated list after a delete', async () => {
    await pressButtons('Delete game', 'Delete');

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
    expect(queryButtons('Delete game')).toEqual([]);
  });
});
