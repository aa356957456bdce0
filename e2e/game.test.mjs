import assert from 'node:assert/strict';
import { it } from 'node:test';

import {
  getButton,
  getCenter,
  listLabels,
  pressButtons,
  pressKeys,
  scoreRow,
  swipeLeft,
} from './support/actions.mjs';
import { waitForCommit } from './support/commitLog.mjs';
import { setUpPreviewSuite } from './support/suite.mjs';

const { openApp, openSheet } = setUpPreviewSuite();

const NAMES = ['Ana', 'José', 'Lucía', 'Mateo', 'Rosa', 'Inés', 'Tito'];

/** Two clicks 50 ms apart at one point, whatever is under it the second time. */
async function doubleTap(page, label) {
  const { x, y } = await getCenter(getButton(page, label));
  await page.mouse.click(x, y);
  await page.waitForTimeout(50);
  await page.mouse.click(x, y);
}

it('plays a seven-seat game, and resumes at the same digit after a reload', async () => {
  const page = await openApp({ logCommits: '' });
  await pressButtons(page, 'New game', 'Add a player', 'Add a player', 'Add a player');
  for (const [index, name] of NAMES.entries()) {
    await page.getByLabel(`Name of player ${index + 1}`).fill(name);
  }
  await pressButtons(page, 'Start');
  await scoreRow(page, 'Score round 1', '25>*40>30>15>70>10');
  await scoreRow(page, 'Score round 2', '15>20>115>*60>5>35');

  await pressButtons(page, 'Score round 3');
  await Promise.all([
    waitForCommit(page, ({ cells }) => cells.some((cell) => cell.points === 12)),
    pressKeys(page, '*10>12'),
  ]);
  await page.reload();
  await pressButtons(page, 'Resume game');
  await pressKeys(page, '5>55>25>45>80');
  await pressButtons(page, 'Done');

  await scoreRow(page, 'Score round 4', '40>35>90>20>*30>105');
  await scoreRow(page, 'Score round 5', '65>5>120>45>80>*15');
  await scoreRow(page, 'Score round 6', '25>*40>115>5>60>20');
  await scoreRow(page, 'Score round 7', '50>85>*10>35>25>45');
  await scoreRow(page, 'Score bonus', '20>55>15>30>45>*10');
  await pressButtons(page, 'Finish game');

  await page.getByRole('heading', { name: 'Inés wins' }).waitFor();
  assert.deepEqual(await listLabels(page.getByRole('listitem')), [
    'Inés, rank 1, total 185, leader',
    'José, rank 2, total 210, 25 behind',
    'Ana, rank 3, total 240, 55 behind',
    'Rosa, rank 4, total 265, 80 behind',
    'Mateo, rank 5, total 305, 120 behind',
    'Tito, rank 6, total 320, 135 behind',
    'Lucía, rank 7, total 545, last, 360 behind',
  ]);
});

it('takes a key while Round entry is still sliding up', async () => {
  const page = await openSheet({ sample: 'fourSeats' });

  const isKeyOnTop = await getButton(page, 'Score round 4').evaluate(async (button) => {
    button.click();
    // Polls each frame until the key has entered the viewport.
    for (;;) {
      await new Promise(requestAnimationFrame);
      const key = document.querySelector('[aria-label="1"]');
      const { x, y } = key.getBoundingClientRect();
      if (y + 10 < innerHeight) return key.contains(document.elementFromPoint(x + 10, y + 10));
    }
  });

  assert.ok(isKeyOnTop);
});

it('does not finish the game with the second tap on Done', async () => {
  const page = await openSheet({ sample: 'tie' });
  await pressButtons(page, 'Round 1, Pure trio');

  await doubleTap(page, 'Done');

  await pressButtons(page, 'Back');
  assert.ok(await getButton(page, 'Resume game').isVisible());
});

it('does not type a digit with the second tap on Resume', async () => {
  const page = await openSheet({ sample: 'fourSeats', logCommits: '' });
  await Promise.all([waitForCommit(page), pressButtons(page, 'Score round 4')]);
  await page.reload();

  await doubleTap(page, 'Resume game');

  assert.ok(await getButton(page, 'Ana, empty, total 40').isVisible());
});

it('does not answer a confirmation with the second tap of the double tap that opened it', async () => {
  const page = await openSheet({ sample: 'fourSeats' });
  await pressButtons(page, 'Menu');

  await doubleTap(page, 'Abandon game');

  assert.ok(await page.getByRole('dialog', { name: 'Abandon this game?' }).isVisible());
});

it('shows the save error above Round entry', async () => {
  const page = await openSheet({ sample: 'fourSeats', fault: 'write' });

  await pressButtons(page, 'Score round 4', '5');

  // Hovering fails when another element covers the toast.
  await page.getByRole('alert').hover({ timeout: 3000 });
  assert.equal(await page.getByRole('alert').textContent(), 'Could not save — try again');
});

it('deletes a past game with a swipe', async () => {
  const page = await openApp({ sample: 'none', pastGames: 2 });
  await pressButtons(page, 'Past games');

  await swipeLeft(page, page.getByRole('button', { name: /Chile/ }));
  await pressButtons(page, 'Delete', 'Delete');

  await page.getByText(/^Chile/).waitFor({ state: 'detached' });
  assert.equal(await page.getByRole('button', { name: / wins?, / }).count(), 1);
});

it('loads further pages of past games and unmounts the games far above', async () => {
  const page = await openApp({ sample: 'none', pastGames: 200 });
  await pressButtons(page, 'Past games');
  const games = page.getByRole('button', { name: / wins?, / });
  await games.first().hover();

  const seenLabels = new Set();
  for (let stepCount = 0; stepCount < 300 && seenLabels.size < 200; stepCount += 1) {
    await page.mouse.wheel(0, 600);
    await page.waitForTimeout(100);
    for (const label of await listLabels(games)) seenLabels.add(label);
  }

  assert.equal(seenLabels.size, 200);
  assert.ok((await games.count()) < 120);
});

it('requests nothing but its own files', async () => {
  const urls = [];
  const page = await openApp({ sample: 'tie' }, {}, (newPage) =>
    newPage.context().on('request', (request) => urls.push(request.url())),
  );

  await pressButtons(page, 'Resume game', 'Menu', 'Rules of this variation', 'Back', 'Finish game');
  await pressButtons(page, 'Done', 'Past games', 'Back', 'Rules', 'Back', 'Settings', 'Back');
  await pressButtons(page, 'New game', 'Start', 'Score round 1', '5');

  const origins = new Set(urls.map((url) => new URL(url).origin));
  assert.deepEqual([...origins], [new URL(page.url()).origin]);
  assert.ok(urls.some((url) => url.endsWith('.ttf')));
});
