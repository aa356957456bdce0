import * as fc from 'fast-check';

import { buildGame, SEVEN_NAMES } from '../../../test/games';
import { getChartLayout } from './chartLayout';

const SIZE = { width: 200, height: 153, labelHeight: 17 };

function getLayout(description) {
  return getChartLayout(buildGame(description), SIZE);
}

function listEndYs({ series }) {
  return series.map(({ points }) => points.at(-1).y);
}

it('puts the leader at the top and the last seat at the bottom', () => {
  expect(listEndYs(getLayout({ rows: ['100 * 50'] }))).toEqual([0, 76.5, 153]);
});

it('leaves out empty rows', () => {
  const { rowTicks } = getLayout({ rows: ['* 5 5', '', '5 _ _'] });

  expect(rowTicks.map(({ row }) => row)).toEqual([1, 3]);
});

it('extends the axis above zero for a negative total', () => {
  const { totalTicks } = getLayout({ rows: [...Array(7).fill(''), '* 20 100'] });

  expect(totalTicks.map(({ total }) => total)).toEqual([-50, 0, 50, 100]);
});

it('draws tied seats as separate lines', () => {
  expect(new Set(listEndYs(getLayout({ rows: ['30 30 30'] }))).size).toBe(3);
});

it('keeps seven labels apart and inside the plot for any scores', () => {
  const row = fc.array(fc.constantFrom('0', '5', '10', '999', '*'), { minLength: 7, maxLength: 7 });
  fc.assert(
    fc.property(fc.array(row, { minLength: 1, maxLength: 8 }), (rows) => {
      const { series } = getLayout({
        names: SEVEN_NAMES,
        rows: rows.map((tokens) => tokens.join(' ')),
      });
      const labelYs = series.map(({ labelY }) => labelY);
      const spacings = labelYs.slice(1).map((y, index) => y - labelYs[index]);

      expect(Math.min(...spacings)).toBeGreaterThan(SIZE.labelHeight - 0.001);
      expect(labelYs.filter((y) => !(y >= 0 && y <= SIZE.height))).toEqual([]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
