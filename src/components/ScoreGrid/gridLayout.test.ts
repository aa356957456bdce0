import { getGridLayout } from './gridLayout';

function getLayout(windowWidth, seatCount, fontScale = 1) {
  const availableWidth = windowWidth - 16;
  const layout = getGridLayout({ availableWidth, windowHeight: 800, seatCount, fontScale });
  return {
    ...layout,
    visibleColumnCount: (availableWidth - layout.labelWidth) / layout.columnWidth,
  };
}

it.each([
  [4, 360],
  [7, 600],
])('fits %i seats at %i wide', (seatCount, windowWidth) => {
  expect(getLayout(windowWidth, seatCount).visibleColumnCount).toBeCloseTo(seatCount);
});

it.each([320, 360, 390, 430])('shows part of the next column at %i wide', (windowWidth) => {
  expect(getLayout(windowWidth, 7).visibleColumnCount % 1).toBeCloseTo(0.3);
});

it('keeps a whole column visible at 320 wide and 200% text', () => {
  expect(getLayout(320, 7, 2).visibleColumnCount).toBeGreaterThan(1);
});

it('uses large type on a tablet but not on a phone with two wide columns', () => {
  expect([getLayout(1024, 7).hasLargeCells, getLayout(390, 2).hasLargeCells]).toEqual([
    true,
    false,
  ]);
});
