import { createRange, getItem } from '../../domain/arrays';
import type { Game } from '../../domain/game';
import { listStartedRows } from '../../domain/progress';
import { getTotal, listRanking } from '../../domain/standings';

export interface Point {
  x: number;
  y: number;
}

export interface ChartSeries {
  position: number;
  /** The origin, then the running total after each started row. */
  points: Point[];
  /** The vertical center of the name label. */
  labelY: number;
}

export interface ChartLayout {
  rowTicks: { row: number; x: number }[];
  totalTicks: { total: number; y: number }[];
  /** In ranking order. */
  series: ChartSeries[];
}

interface PlotSize {
  width: number;
  height: number;
  labelHeight: number;
}

const MAX_TICK_INTERVAL_COUNT = 4;
const TICK_STEPS = [5, 10, 25, 50, 100, 150, 200, 250, 500, 1000, 2000];
const LARGEST_TICK_STEP = 4000;
/** The distance between the lines of tied seats, which would otherwise hide each other. */
const TIE_OFFSET = 2.5;

/** Lays out the running totals with the lowest total at the top. Empty rows are left out. */
export function getChartLayout(game: Game, { width, height, labelHeight }: PlotSize): ChartLayout {
  const rows = listStartedRows(game);
  const totalsByRow = rows.map((row) =>
    game.seats.map(({ position }) => getTotal(game, position, row)),
  );
  const minTotal = Math.min(0, ...totalsByRow.flat());
  const maxTotal = Math.max(minTotal + 10, 0, ...totalsByRow.flat());

  const getX = (rowIndex: number) => (width * (rowIndex + 1)) / rows.length;
  const getY = (total: number) => (height * (total - minTotal)) / (maxTotal - minTotal);

  const lines = listRanking(game).map(({ position }) => ({
    position,
    points: [
      { x: 0, y: getY(0) },
      ...totalsByRow.map((totals, rowIndex) => ({
        x: getX(rowIndex),
        y: getY(getItem(totals, position)) + getTieOffset(totals, position),
      })),
    ],
  }));
  const endYs = lines.map(({ points }) => getItem(points, rows.length).y);
  const labelYs = separateLabels(endYs, labelHeight, height);

  return {
    rowTicks: rows.map((row, rowIndex) => ({ row, x: getX(rowIndex) })),
    totalTicks: listTickTotals(minTotal, maxTotal).map((total) => ({ total, y: getY(total) })),
    series: lines.map((line, index) => ({ ...line, labelY: getItem(labelYs, index) })),
  };
}

function getTieOffset(totals: readonly number[], position: number): number {
  const tiedPositions = createRange(totals.length).filter(
    (otherPosition) => totals[otherPosition] === totals[position],
  );
  return (tiedPositions.indexOf(position) - (tiedPositions.length - 1) / 2) * TIE_OFFSET;
}

/** Returns the multiples of a round step between `minTotal` and `maxTotal`. */
function listTickTotals(minTotal: number, maxTotal: number): number[] {
  const step =
    TICK_STEPS.find((candidate) => (maxTotal - minTotal) / candidate < MAX_TICK_INTERVAL_COUNT) ??
    LARGEST_TICK_STEP;
  const firstMultiple = Math.ceil(minTotal / step);
  const tickCount = Math.floor(maxTotal / step) - firstMultiple + 1;
  return createRange(tickCount, firstMultiple).map((multiple) => multiple * step);
}

/** Moves the ordered `targetYs` until they are `spacing` apart and between 0 and `maxY`. */
function separateLabels(targetYs: readonly number[], spacing: number, maxY: number): number[] {
  let minY = 0;
  return targetYs.map((targetY, index) => {
    const remainingCount = targetYs.length - 1 - index;
    const y = Math.min(Math.max(targetY, minY), maxY - remainingCount * spacing);
    minY = y + spacing;
    return y;
  });
}
