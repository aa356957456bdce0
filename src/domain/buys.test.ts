import { buildGame } from '../../test/games';
import { addBuy, countExtraBuys, countRemainingBuys, removeBuy } from './buys';

it('counts a buy for one seat only', () => {
  expect(addBuy(buildGame(), 1).seats.map((seat) => seat.buyCount)).toEqual([0, 1, 0]);
});

it('takes one buy back', () => {
  expect(removeBuy(addBuy(addBuy(buildGame(), 0), 0), 0).seats[0].buyCount).toBe(1);
});

it('takes nothing back from a seat that has not bought', () => {
  const game = buildGame();

  expect(removeBuy(game, 0)).toBe(game);
});

it.each([
  [3, 4, 0],
  [7, 0, 0],
  [9, 0, 2],
])('splits %i of 7 buys into %i remaining and %i extra', (buyCount, remainingCount, extraCount) => {
  const seat = { buyCount };

  expect([countRemainingBuys(seat, 7), countExtraBuys(seat, 7)]).toEqual([
    remainingCount,
    extraCount,
  ]);
});
