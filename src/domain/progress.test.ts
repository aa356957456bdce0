import { buildGame, createCompleteRows } from '../../test/games';
import { getRowCells } from './game';
import {
  countCompleteRows,
  getCurrentRow,
  getRowStatus,
  isOnlyBonusRowEmpty,
  listPositionsMissingScores,
} from './progress';

describe('getRowStatus', () => {
  it.each([
    ['_ _ _', 'empty'],
    ['25 * _', 'incomplete'],
    ['25 0 40', 'incomplete'],
    ['25 * 40', 'complete'],
    ['0 * 40', 'complete'],
  ])('reports %s as %s', (rowText, expectedStatus) => {
    expect(getRowStatus(getRowCells(buildGame({ rows: [rowText] }), 1))).toBe(expectedStatus);
  });
});

describe('getCurrentRow', () => {
  it.each([
    ['row 1 in a new game', [], 1],
    ['the row after the last complete one', ['', '5 _ _', '* 5 5'], 4],
    ['a partly filled next row', ['* 5 5', '5 _ _'], 2],
    [
      'the first incomplete row once the bonus row is complete',
      ['* 5 5', '', ...createCompleteRows(6)],
      2,
    ],
    ['null when every row is complete', createCompleteRows(8), null],
  ])('returns %s', (_case, rows, expectedRow) => {
    expect(getCurrentRow(buildGame({ rows }))).toBe(expectedRow);
  });
});

it('counts only complete rows', () => {
  expect(countCompleteRows(buildGame({ rows: ['* 5 5', '5 5 5', '', '5 * 5'] }))).toBe(2);
});

describe('isOnlyBonusRowEmpty', () => {
  it.each([
    ['rows 1 to 7 are complete', createCompleteRows(7), true],
    ['the bonus row is started', [...createCompleteRows(7), '* _ _'], false],
    ['row 7 is empty too', createCompleteRows(6), false],
  ])('when %s', (_case, rows, expected) => {
    expect(isOnlyBonusRowEmpty(buildGame({ rows }))).toBe(expected);
  });
});

it('lists the seats without a score in a started row', () => {
  expect(listPositionsMissingScores(buildGame({ rows: ['* 5 _', '', '_ * 5'] }))).toEqual([0, 2]);
});
