import { getItem } from './arrays';
import { updateSeat, type Game, type Seat } from './game';

export function addBuy(game: Game, position: number): Game {
  return updateSeat(game, position, { buyCount: getItem(game.seats, position).buyCount + 1 });
}

export function removeBuy(game: Game, position: number): Game {
  const { buyCount } = getItem(game.seats, position);
  return buyCount === 0 ? game : updateSeat(game, position, { buyCount: buyCount - 1 });
}

export function countRemainingBuys(seat: Seat, buyLimit: number): number {
  return Math.max(buyLimit - seat.buyCount, 0);
}

export function countExtraBuys(seat: Seat, buyLimit: number): number {
  return Math.max(seat.buyCount - buyLimit, 0);
}
