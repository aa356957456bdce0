import { getItem } from './arrays';
import { getCell, ROW_COUNT, ROWS, type Game } from './game';

export type Placement = 'leader' | 'middle' | 'last';

export interface Standing {
  position: number;
  total: number;
  /** Standard competition ranking: totals 10, 10, 25 rank 1, 1, 3. */
  rank: number;
  /** Points behind the leader. */
  gap: number;
  /** When all totals are equal, every seat is `leader`. */
  placement: Placement;
}

/** Sums the filled cells of the seat at `position` in rows 1 to `lastRow`. */
export function getTotal(game: Game, position: number, lastRow = ROW_COUNT): number {
  return ROWS.slice(0, lastRow).reduce(
    (total, row) => total + (getCell(game, row, position).points ?? 0),
    0,
  );
}

// Every header, badge and total asks for the standings after each key, and `rows` is immutable.
const standingsByRows = new WeakMap<Game['rows'], readonly Standing[]>();

/** Returns one standing per seat, in seat order. The lowest total leads. */
export function listStandings(game: Game): readonly Standing[] {
  const standings = standingsByRows.get(game.rows) ?? computeStandings(game);
  standingsByRows.set(game.rows, standings);
  return standings;
}

function computeStandings(game: Game): Standing[] {
  const totals = game.seats.map((seat) => getTotal(game, seat.position));
  const lowestTotal = Math.min(...totals);
  const highestTotal = Math.max(...totals);

  function getPlacement(total: number): Placement {
    if (total === lowestTotal) return 'leader';
    return total === highestTotal ? 'last' : 'middle';
  }

  return totals.map((total, position) => ({
    position,
    total,
    rank: 1 + totals.filter((otherTotal) => otherTotal < total).length,
    gap: total - lowestTotal,
    placement: getPlacement(total),
  }));
}

export function getStanding(game: Game, position: number): Standing {
  return getItem(listStandings(game), position);
}

/** Returns the standings by rank; tied seats keep their seat order. */
export function listRanking(game: Game): Standing[] {
  return [...listStandings(game)].sort(
    (first, second) => first.rank - second.rank || first.position - second.position,
  );
}

export function listLeaders(game: Game): Standing[] {
  return listStandings(game).filter((standing) => standing.placement === 'leader');
}
