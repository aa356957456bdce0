import { screen } from '@testing-library/react-native';

import {
  doublePressButton,
  finishWithGaps,
  getNameField,
  pressButtons,
  swipePastGame,
  typeName,
  waitForIdle,
} from '../actions';
import { createCompleteRows, formatRow } from '../games';
import { getButton, getHeading, SAVE_ERROR } from '../queries';
import { launchApp, launchWithHistory, launchWithSheet } from '../renderApp';

function failNextCommit({ database }) {
  database.failWhen((sql) => {
    if (sql === 'COMMIT') database.stopFailing();
    return sql === 'COMMIT';
  });
}

function countTransactions({ database }) {
  return database.statements.filter((sql) => sql === 'BEGIN').length;
}

describe('a failed command', () => {
  it('keeps the form after Start', async () => {
    const { device } = await launchApp();
    await pressButtons('New game');
    typeName(1, 'Rosa');
    failNextCommit(device);

    await pressButtons('Start');

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_ERROR);
    expect(getNameField(1)).toHaveDisplayValue('Rosa');
  });

  it('keeps the old game active after a Start that would replace it', async () => {
    const { device } = await launchWithSheet({ rows: ['25 * 40'] });
    failNextCommit(device);

    await pressButtons('Back', 'New game', 'Start', 'Finish and start');
    await pressButtons('Back', 'Resume game', 'Score round 2', '7');

    expect(formatRow(await device.getActiveGame(), 2)).toBe('7 _ _');
  });

  it.each([
    ['Finish game', 'finishes'],
    ['Abandon game', 'deletes'],
  ])('keeps the sheet after %s, and no later edit %s it', async (label) => {
    const { device } = await launchWithSheet({ rows: ['25 * 40'] });
    failNextCommit(device);

    await pressButtons('Menu', label, label);
    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_ERROR);

    await pressButtons('Score round 2', '7', 'Done');
    const game = await device.getActiveGame();
    expect([formatRow(game, 1), formatRow(game, 2)]).toEqual(['25 *0 40', '7 _ _']);
  });

  it('keeps the past game after Delete, and does not retry', async () => {
    const { device } = await launchWithHistory([{ rows: ['25 * 40'] }]);
    await pressButtons('Past games');
    swipePastGame(0);
    failNextCommit(device);

    await pressButtons('Delete', 'Delete');
    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_ERROR);

    await waitForIdle(60_000);
    expect(getButton(/^José wins/)).toBeOnTheScreen();
    expect(await device.listFinishedGames()).toHaveLength(1);
  });

  it('stays on Results after Fix a score', async () => {
    const { device } = await launchWithSheet({ rows: ['25 * 40'] });
    await finishWithGaps();
    failNextCommit(device);

    await pressButtons('Fix a score');

    expect(screen.getByRole('alert')).toHaveTextContent(SAVE_ERROR);
    expect(getHeading('José wins')).toBeOnTheScreen();
  });
});

describe('a double tap', () => {
  it.each([
    ['Start', () => launchApp(), ['New game']],
    ['Finish game', () => launchWithSheet({ rows: createCompleteRows(8) }), []],
    ['Abandon game', () => launchWithSheet(), ['Menu', 'Abandon game']],
    ['Delete', () => launchWithHistory([{}]), ['Past games', /^Everyone ties/, 'Delete game']],
    ['Done', () => launchWithSheet(), ['Score round 1']],
  ])('on %s writes once', async (label, launch, precedingLabels) => {
    const { device } = await launch();
    await pressButtons(...precedingLabels);
    const initialCount = countTransactions(device);

    await doublePressButton(label);

    expect(countTransactions(device) - initialCount).toBe(1);
  });

  it('on Resume opens one sheet', async () => {
    await launchWithSheet();
    await pressButtons('Back');

    await doublePressButton('Resume game');
    await pressButtons('Back');

    expect(getHeading('Bajada')).toBeOnTheScreen();
  });

  it('on the Done of Results goes Home', async () => {
    await launchWithSheet();
    await finishWithGaps();

    await doublePressButton('Done');

    expect(getHeading('Bajada')).toBeOnTheScreen();
  });
});
