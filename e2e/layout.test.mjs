import assert from 'node:assert/strict';
import { it } from 'node:test';

import { getButton, pressButtons, pressKeys } from './support/actions.mjs';
import { VIEWPORTS } from './support/preview.mjs';
import { setUpPreviewSuite } from './support/suite.mjs';

const { openSheet } = setUpPreviewSuite();

/** Returns the labels of the matched elements that the window or an ancestor clips. */
function listClippedLabels(locator) {
  return locator.evaluateAll(
    (elements) =>
      new Promise((resolve) => {
        const observer = new IntersectionObserver((entries) => {
          const clippedEntries = entries.filter((entry) => entry.intersectionRatio < 0.98);
          resolve(clippedEntries.map((entry) => entry.target.ariaLabel));
        });
        elements.forEach((element) => observer.observe(element));
      }),
  );
}

for (const [sample, seatCount, viewport] of [
  ['fourSeats', 4, VIEWPORTS.narrowPhone],
  ['sevenSeats', 7, VIEWPORTS.smallTablet],
]) {
  it(`fits ${seatCount} columns at ${viewport.width} wide`, async () => {
    const page = await openSheet({ sample }, { viewport });
    const headers = page.getByRole('button', { name: /, rank \d/ });

    assert.equal(await headers.count(), seatCount);
    assert.deepEqual(await listClippedLabels(headers), []);
  });
}

it("keeps the row labels fixed while a phone's header, cells and totals scroll as one", async () => {
  const page = await openSheet({ sample: 'sevenSeats' });
  const label = getButton(page, 'Round 1, Pure trio');
  const column = [/^Tito, rank/, /^Round 1, Tito/, /^Tito, total/].map((name) =>
    page.getByLabel(name).last(),
  );
  const getLeft = async (locator) => Math.round((await locator.boundingBox()).x);
  const [initialLabelLeft, initialColumnLeft] = [await getLeft(label), await getLeft(column[0])];

  await label.hover();
  await page.mouse.wheel(100, 0);
  await page.waitForTimeout(500);

  assert.equal(await getLeft(label), initialLabelLeft);
  assert.deepEqual(await Promise.all(column.map(getLeft)), Array(3).fill(initialColumnLeft - 100));
});

it('shows the header, the totals and the current row in a short window', async () => {
  const page = await openSheet({ sample: 'bonusLeft' }, { viewport: VIEWPORTS.landscape });
  await page.waitForTimeout(500);

  const elements = page.getByLabel(/^(Ana, (rank|total)|Bonus, Ana)/).filter({ visible: true });

  assert.equal(await elements.count(), 3);
  assert.deepEqual(await listClippedLabels(elements), []);
});

for (const fontScale of [1, 2]) {
  it(`keeps 999, a starred −50 and 7992 inside their cells at 320 wide and font scale ${fontScale}`, async () => {
    const page = await openSheet(
      { sample: 'limits', fontScale },
      { viewport: VIEWPORTS.smallPhone },
    );
    const cells = page.getByLabel(/^Bonus, (María|Wences)|lo, total 7992$/);

    const overflows = await cells.evaluateAll((elements) =>
      elements.map((cell) => {
        const widths = [...cell.children].map((child) => child.getBoundingClientRect().width);
        const isWrapped = cell.lastElementChild.scrollWidth > cell.lastElementChild.clientWidth;
        return isWrapped || widths.reduce((sum, width) => sum + width) > cell.clientWidth;
      }),
    );

    assert.deepEqual(overflows, [false, false, false]);
  });
}

const KEY_LABEL_PATTERN = /^(\d+|[JQKA]|Joker|Backspace|Winner|(Previous|Next) player|Done)$/;

for (const viewportName of ['smallPhone', 'smallLandscape']) {
  for (const fontScale of [1, 2]) {
    for (const [keypadMode, keyCount] of [
      ['digits', 15],
      ['cards', 19],
    ]) {
      it(`shows every key and the focused seventh field: ${viewportName}, font scale ${fontScale}, ${keypadMode}`, async () => {
        const page = await openSheet(
          { sample: 'sevenSeats', fontScale },
          { viewport: VIEWPORTS[viewportName] },
        );
        await pressButtons(
          page,
          'Score round 6',
          ...(keypadMode === 'cards' ? ['Count cards'] : []),
        );

        await pressKeys(page, '<');
        await page.waitForTimeout(800);

        const keys = page.getByRole('button', { name: KEY_LABEL_PATTERN });
        assert.equal(await keys.count(), keyCount);
        assert.deepEqual(
          await listClippedLabels(keys.or(getButton(page, 'Tito, empty, total 245'))),
          [],
        );
      });
    }
  }
}

it('has no control smaller than 48 points on the sheet or in Round entry at 320 wide', async () => {
  const page = await openSheet({ sample: 'sevenSeats' }, { viewport: VIEWPORTS.smallPhone });
  const listSmallControls = () =>
    page
      .getByRole('button')
      .evaluateAll((buttons) =>
        buttons
          .filter((button) => Math.min(button.offsetWidth, button.offsetHeight) < 48)
          .map((button) => button.ariaLabel),
      );

  assert.deepEqual(await listSmallControls(), []);
  await pressButtons(page, 'Score round 6');
  assert.deepEqual(await listSmallControls(), []);
});
