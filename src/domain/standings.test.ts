import { buildGame } from '../../test/games';
import { getTotal, listRanking, listStandings } from './standings';

function listValues(rowText, field) {
  const names = rowText.split(' ').map((_, position) => `Seat ${position}`);
  return listStandings(buildGame({ names, rows: [rowText] })).map((standing) => standing[field]);
}

it('sums filled cells only, with −50 for the bonus winner', () => {
  const game = buildGame({ rows: ['25 * 40', '_ 5 _', '', '', '', '', '', '* 10 _'] });

  expect([0, 1, 2].map((position) => getTotal(game, position))).toEqual([-25, 15, 40]);
});

it('sums up to a given row', () => {
  expect(getTotal(buildGame({ rows: ['1 * 1', '2 * 2', '4 * 4'] }), 0, 2)).toBe(3);
});

it('skips a rank after a tie', () => {
  expect(listValues('10 25 10 30', 'rank')).toEqual([1, 3, 1, 4]);
});

it('marks every lowest total as leader and every highest as last', () => {
  expect(listValues('5 9 7 9 5', 'placement')).toEqual([
    'leader',
    'last',
    'middle',
    'last',
    'leader',
  ]);
});

it('marks nobody as last when all totals are equal', () => {
  expect(listValues('5 5', 'placement')).toEqual(['leader', 'leader']);
});

it('measures the gap to the leader', () => {
  expect(listValues('30 10 45', 'gap')).toEqual([20, 0, 35]);
});

it('orders the ranking by rank, then by seat', () => {
  const ranking = listRanking(buildGame({ rows: ['40 5 5'] }));

  expect(ranking.map((standing) => standing.position)).toEqual([1, 2, 0]);
});
