// Usage: npm run test:kill -- [--rounds N] [--seed N]
// Kills its own Chromium with SIGKILL while keys are being typed, relaunches it on the same profile,
// and checks that the resumed game is a prefix of the keys that includes every logged commit.
import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual, parseArgs } from 'node:util';
import fc from 'fast-check';
import { chromium } from 'playwright-core';

import { getButton, getCenter, getKeyLabel, listLabels, pressButtons } from './support/actions.mjs';
import { getLaunchOptions, startPreviewServer, VIEWPORTS } from './support/preview.mjs';
import { applyCommit, applyKey, parseFields } from './support/rowModel.mjs';

const KEYS = [...'0123456789>>><**⌫'];
const MAX_KEY_COUNT = 400;

const { values } = parseArgs({
  options: { rounds: { type: 'string', default: '100' }, seed: { type: 'string', default: '1' } },
});
const rounds = fc.sample(
  fc.record({
    keys: fc.array(fc.constantFrom(...KEYS), {
      minLength: MAX_KEY_COUNT,
      maxLength: MAX_KEY_COUNT,
    }),
    killDelayMs: fc.integer({ min: 20, max: 1200 }),
  }),
  { numRuns: Number(values.rounds), seed: Number(values.seed), unbiased: true },
);

const server = await startPreviewServer();
const profileDirectory = await mkdtemp(join(tmpdir(), 'bajada-kill-'));

async function launchApp() {
  const context = await chromium.launchPersistentContext(profileDirectory, {
    ...getLaunchOptions(),
    viewport: VIEWPORTS.phone,
    locale: 'en-US',
    reducedMotion: 'reduce',
  });
  const [page] = context.pages();
  await page.goto(server.getUrl({ logCommits: '' }));
  return { context, page };
}

async function getBrowserProcessId(context) {
  const client = await context.browser().newBrowserCDPSession();
  const { processInfo } = await client.send('SystemInfo.getProcessInfo');
  return processInfo.find(({ type }) => type === 'browser').id;
}

/** Reads the open row from the screen. */
async function readState(page) {
  const fields = page.getByRole('button', { name: /^Player \d, .*, total / });
  await fields.first().waitFor();
  const position = await fields.evaluateAll((elements) =>
    elements.findIndex((element) => element.ariaSelected === 'true'),
  );
  const cells = parseFields(await listLabels(fields));
  // Of a filled field's children, the value line is transparent unless the value is selected.
  const isSelected = await fields
    .nth(position)
    .evaluate(
      (field) => getComputedStyle(field.children[1]).backgroundColor !== 'rgba(0, 0, 0, 0)',
    );
  return { cells, position, isAppending: cells[position] !== null && !isSelected };
}

/** Types `keys` until the kill. Returns how many were sent, and the commits that the page logged. */
async function typeUntilKilled({ context, page }, { keys, killDelayMs }) {
  const commits = [];
  page.on('console', (message) => {
    if (message.text().startsWith('commit ')) commits.push(JSON.parse(message.text().slice(7)));
  });
  const centers = new Map();
  for (const key of new Set(KEYS))
    centers.set(key, await getCenter(getButton(page, getKeyLabel(key))));
  const processId = await getBrowserProcessId(context);

  let isKilled = false;
  const closeEvent = context.waitForEvent('close');
  const kill = sleep(killDelayMs).then(() => {
    isKilled = true;
    // Playwright starts the browser as a process group leader, so this kills the renderer too.
    process.kill(-processId, 'SIGKILL');
  });

  let sentCount = 0;
  while (!isKilled && sentCount < keys.length) {
    const { x, y } = centers.get(keys[sentCount]);
    sentCount += 1;
    await page.mouse.click(x, y).catch((error) => assert.ok(isKilled, error));
  }
  await Promise.all([kill, closeEvent]);
  return { sentCount, commits };
}

/** Returns the first index from `startIndex` at which `states` holds `state`, or -1. */
function findStateIndex(states, state, startIndex) {
  return states.findIndex(
    (candidate, index) => index >= startIndex && isDeepStrictEqual(candidate, state),
  );
}

let app = await launchApp();
await pressButtons(app.page, 'New game', 'Add a player', 'Add a player', 'Add a player', 'Start');
await Promise.all([
  app.page.waitForEvent('console', (message) => message.text().startsWith('commit ')),
  pressButtons(app.page, 'Score round 1'),
]);
const seatIds = await readSeatIds(app.page);
let state = await readState(app.page);
const totals = { keyCount: 0, commitCount: 0, unloggedCommitCount: 0, maxPendingKeyCount: 0 };

/** Types a digit for each seat, because a commit names its cells by seat id. */
async function readSeatIds(page) {
  const ids = [];
  for (let position = 0; position < 7; position += 1) {
    const [message] = await Promise.all([
      page.waitForEvent('console', (event) => event.text().includes('seatId')),
      pressButtons(page, '1'),
    ]);
    ids.push(JSON.parse(message.text().slice(7)).cells[0].seatId);
    await Promise.all([page.waitForEvent('console'), pressButtons(page, 'Next player')]);
  }
  return ids;
}

try {
  for (const [roundIndex, round] of rounds.entries()) {
    const { sentCount, commits } = await typeUntilKilled(app, round);
    // states[n] is the row after n keys.
    const states = [state];
    for (const key of round.keys.slice(0, sentCount)) states.push(applyKey(states.at(-1), key));

    let committedIndex = 0;
    for (const commit of commits) {
      committedIndex = findStateIndex(
        states,
        applyCommit(states[committedIndex], commit, seatIds),
        committedIndex,
      );
      assert.notEqual(
        committedIndex,
        -1,
        `round ${roundIndex}: a commit matches no prefix of the keys`,
      );
    }

    app = await launchApp();
    await pressButtons(app.page, 'Resume game');
    state = await readState(app.page);
    const resumedIndex = findStateIndex(states, state, committedIndex);
    assert.notEqual(
      resumedIndex,
      -1,
      `round ${roundIndex}: ${JSON.stringify(state)} matches no prefix of ${committedIndex} to ${sentCount} keys`,
    );

    totals.keyCount += sentCount;
    totals.commitCount += commits.length;
    totals.unloggedCommitCount += resumedIndex > committedIndex ? 1 : 0;
    totals.maxPendingKeyCount = Math.max(totals.maxPendingKeyCount, sentCount - resumedIndex);
  }
  console.log(`${rounds.length} kills, no committed write lost`, totals);
} finally {
  await app.context.close();
  server.close();
  await rm(profileDirectory, { recursive: true });
}
