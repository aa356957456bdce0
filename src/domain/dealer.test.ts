import { buildGame } from '../../test/games';
import { getDealerPosition, setDealer } from './dealer';

function listDealers(game, rows) {
  return rows.map((row) => getDealerPosition(game, row));
}

it('starts at the first seat and moves one seat per row', () => {
  expect(listDealers(buildGame(), [1, 2, 3, 4])).toEqual([0, 1, 2, 0]);
});

it('continues the rotation from a corrected dealer', () => {
  expect(listDealers(setDealer(buildGame(), 6, 0), [6, 7, 8])).toEqual([0, 1, 2]);
});
