import { screen } from '@testing-library/react-native';

import { LIGHT_COLORS } from '../../src/theme/colors';
import {
  finishWithGaps,
  getNameField,
  pressButtons,
  pressKeys,
  selectOption,
  swipePastGame,
  typeName,
} from '../actions';
import { createCompleteRows } from '../games';
import {
  getButton,
  getFocusedField,
  getHeading,
  listButtonLabels,
  listCells,
  listStandings,
} from '../queries';
import { launchApp, launchWithHistory, launchWithSheet, restartApp } from '../renderApp';

const GOLD = { backgroundColor: LIGHT_COLORS.gold };
const RED = { backgroundColor: LIGHT_COLORS.red };

describe('acceptance', () => {
  it('check 1: a first launch offers only New game and has no finished games', async () => {
    await launchApp();

    expect(listButtonLabels()).toEqual(['New game', 'Rules', 'Past games', 'Settings']);
    await pressButtons('Past games');
    expect(screen.getByText('No finished games yet.')).toBeOnTheScreen();
  });

  it('check 2: a new game has 8 rows and one column per player, all at 0 and rank 1', async () => {
    await launchApp();

    await pressButtons('New game', 'Remove a player');
    await selectOption('Peru, Telefunken');
    typeName(2, 'José');
    await pressButtons('Start');

    expect(getHeading('Peru')).toBeOnTheScreen();
    expect(listButtonLabels(/, José, empty$/)).toHaveLength(8);
    expect(listStandings()).toEqual([
      'Player 1, rank 1, total 0, leader',
      'José, rank 1, total 0, leader',
      'Player 3, rank 1, total 0, leader',
    ]);
  });

  it('check 3: the arrow and the star enter a row, and the colors follow', async () => {
    await launchWithSheet({ variationId: 'pe' });

    await pressButtons('Round 1, 2 trios');
    await pressKeys('25>*40');
    await pressButtons('Done');

    expect(listCells('Round 1')).toEqual([
      'Ana, 25 points',
      'José, winner, 0 points',
      'Lucía, 40 points',
    ]);
    expect(getButton('José, rank 1, total 0, leader')).toHaveStyle(GOLD);
    expect(getButton('Lucía, rank 3, total 40, last')).toHaveStyle(RED);
  });

  it('check 4: moving the star empties the previous winner', async () => {
    await launchWithSheet({ rows: ['25 * 40'] });

    await pressButtons('Round 1, Ana, 25 points', 'Winner');

    expect(getFocusedField()).toBe('José, empty, total 0');
    await pressButtons('Done');
    expect(listCells('Round 1')).toEqual([
      'Ana, winner, 0 points',
      'José, empty',
      'Lucía, 40 points',
    ]);
  });

  it('check 5: the star on the bonus row subtracts 50', async () => {
    await launchWithSheet({ rows: ['25 * 40'] });

    await pressButtons('Bonus, Lucía, empty');
    await pressKeys('*10>5');
    await pressButtons('Done');

    expect(listCells('Bonus')).toEqual([
      'Ana, 10 points',
      'José, 5 points',
      'Lucía, winner, −50 points',
    ]);
    expect(listStandings()[2]).toBe('Lucía, rank 1, total −10, leader');
  });

  it('check 6: totals 30, 30 and 45 share rank 1 in gold, and rank 3 is red', async () => {
    await launchWithSheet({ rows: ['* 30 20', '30 * 25'] });

    expect(getButton('Ana, rank 1, total 30, leader')).toHaveStyle(GOLD);
    expect(getButton('José, rank 1, total 30, leader')).toHaveStyle(GOLD);
    expect(getButton('Lucía, rank 3, total 45, last')).toHaveStyle(RED);
  });

  it('check 7: no column is red when every total is 0', async () => {
    await launchWithSheet();

    for (const name of ['Ana', 'José', 'Lucía']) {
      expect(getButton(`${name}, rank 1, total 0, leader`)).toHaveStyle(GOLD);
    }
  });

  it('check 8: a force-close during row 3 resumes with the same values and focus', async () => {
    const { device } = await launchWithSheet({ rows: createCompleteRows(2) });
    await pressButtons('Score round 3');
    await pressKeys('35>12');

    await restartApp(device);
    await pressButtons('Resume game');

    expect(getHeading('Set of 4')).toBeOnTheScreen();
    expect(getButton('Ana, 35 points, total 35')).toBeOnTheScreen();
    expect(getFocusedField()).toBe('José, 12 points, total 32');
  });

  it('check 9: a name stops at 20 characters and keeps its accents', async () => {
    await launchWithSheet();
    await pressButtons(/^Ana, rank/);

    typeName(1, 'María Fernanda de los Ángeles');

    expect(getNameField(1)).toHaveDisplayValue('María Fernanda de lo');
    await pressButtons('Save');
    expect(screen.getByText('María Fernanda de lo')).toBeOnTheScreen();
  });

  it('check 10: switching to Spanish translates labels and menus and keeps the scores', async () => {
    await launchWithSheet({ rows: ['25 * 40'] });

    await pressButtons('Back', 'Settings');
    await selectOption('Español');
    await pressButtons('Atrás', 'Continuar partida');

    expect(listButtonLabels(/^Ronda 1,/)).toEqual([
      'Ronda 1, Trío limpio',
      'Ronda 1, Ana, 25 puntos',
      'Ronda 1, José, ganó, 0 puntos',
      'Ronda 1, Lucía, 40 puntos',
    ]);
    await pressButtons('Menú');
    expect(getButton('Reglas de esta variante')).toBeOnTheScreen();
  });

  it('check 11: finishing after 5 rows ranks the current totals and lists the game', async () => {
    await launchWithSheet({ rows: createCompleteRows(5) });

    await finishWithGaps();

    expect(getHeading('Ana wins')).toBeOnTheScreen();
    expect(listStandings()).toEqual([
      'Ana, rank 1, total 0, leader',
      'José, rank 2, total 50, 50 behind',
      'Lucía, rank 3, total 100, last, 100 behind',
    ]);
    await pressButtons('Done', 'Past games');
    expect(getButton(/^Ana wins, Ecuador, 5 of 8 rounds/)).toBeOnTheScreen();
  });

  it('check 12: swiping and confirming deletes the only past game', async () => {
    const { device } = await launchWithHistory([{ rows: createCompleteRows(7) }]);
    await pressButtons('Past games');

    swipePastGame(0);
    await pressButtons('Delete', 'Delete');

    expect(screen.getByText('No finished games yet.')).toBeOnTheScreen();
    expect(await device.listFinishedGames()).toEqual([]);
  });
});
