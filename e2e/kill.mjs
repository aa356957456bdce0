// Usage: npm run test:kill -- [--rounds N] [--seed N]
// Kills its own Chromium with SIGKILL while keys are being typed, relaunches it on the same profile,
// and checks that the resumed game is a prefix of the keys that includes every logged commit.
import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual, parseArgs } from 'node:util';
import * as fc from 'fast-check';

import { getButton, getCenter, getKeyLabel, pressButtons } from './support/actions.mjs';
import { parseCommit, waitForCommit } from './support/commitLog.mjs';
import { launchWithProfile, startPreviewServer } from './support/preview.mjs';
import { applyCommit, applyKey, readRowState } from './support/rowModel.mjs';

const KEYS = [...'0123456789>>><**⌫'];
const SEAT_COUNT = 7;
/** More than a round can send before its kill. */
const KEYS_PER_ROUND = 300;

function createRounds(roundCount, seed) {
  // Pauses of 0 let keys outrun the writes; longer ones let the writes catch up.
  const keystroke = fc.record({
    key: fc.constantFrom(...KEYS),
    pauseMs: fc.constantFrom(0, 0, 20, 60),
  });
  const round = fc.record({
    keystrokes: fc.array(keystroke, { minLength: KEYS_PER_ROUND, maxLength: KEYS_PER_ROUND }),
    killDelayMs: fc.integer({ min: 20, max: 2000 }),
  });
  return fc.sample(round, { numRuns: roundCount, seed, unbiased: true });
}

/** Starts a game, fills round 1, and returns the seat ids by which a commit names its cells. */
async function startGame(page) {
  await pressButtons(
    page,
    'New game',
    'Add a player',
    'Add a player',
    'Add a player',
    'Start',
    'Score round 1',
  );
  const seatIds = [];
  while (seatIds.length < SEAT_COUNT) {
    const [commit] = await Promise.all([
      waitForCommit(page, ({ cells }) => cells.length > 0),
      pressButtons(page, '1'),
    ]);
    seatIds.push(commit.cells[0].seatId);
    await Promise.all([waitForCommit(page), pressButtons(page, 'Next player')]);
  }
  return seatIds;
}

async function getBrowserProcessId(page) {
  const client = await page.context().browser().newBrowserCDPSession();
  const { processInfo } = await client.send('SystemInfo.getProcessInfo');
  return processInfo.find(({ type }) => type === 'browser').id;
}

/** Returns the keys that were sent before the kill, and the commits that the page logged. */
async function typeUntilKilled(page, { keystrokes, killDelayMs }) {
  const messages = [];
  page.on('console', (message) => messages.push(message));
  const centers = new Map();
  for (const key of new Set(KEYS))
    centers.set(key, await getCenter(getButton(page, getKeyLabel(key))));
  const processId = await getBrowserProcessId(page);

  let isKilled = false;
  const closeEvent = page.context().waitForEvent('close');
  setTimeout(() => {
    isKilled = true;
    // Playwright starts the browser as a process group leader, so this kills the renderer too.
    process.kill(-processId, 'SIGKILL');
  }, killDelayMs);

  const sentKeys = [];
  for (const { key, pauseMs } of keystrokes) {
    if (isKilled) break;
    sentKeys.push(key);
    const { x, y } = centers.get(key);
    await page.mouse.click(x, y).catch((error) => assert.ok(isKilled, error));
    await sleep(pauseMs);
  }
  await closeEvent;
  return { sentKeys, commits: messages.map(parseCommit).filter(Boolean) };
}

/** Asserts that `resumedState` follows from a prefix of `sentKeys` that includes all `commits`. */
function assertPrefix({ initialState, sentKeys, commits, resumedState, seatIds }) {
  // states[n] is the row after n keys.
  const states = [initialState];
  for (const key of sentKeys) states.push(applyKey(states.at(-1), key));

  function findPrefixLength(state, minLength) {
    const length = states.findIndex(
      (candidate, index) => index >= minLength && isDeepStrictEqual(candidate, state),
    );
    assert.notEqual(
      length,
      -1,
      `${JSON.stringify(state)} is no prefix of "${sentKeys.join('')}" with at least ${minLength} keys`,
    );
    return length;
  }

  const committedLength = commits.reduce(
    (length, commit) => findPrefixLength(applyCommit(states[length], commit, seatIds), length),
    0,
  );
  findPrefixLength(resumedState, committedLength);
}

const { values } = parseArgs({
  options: { rounds: { type: 'string', default: '100' }, seed: { type: 'string', default: '1' } },
});
const server = await startPreviewServer();
const profileDirectory = await mkdtemp(join(tmpdir(), 'bajada-kill-'));

async function launchApp() {
  const newPage = await launchWithProfile(profileDirectory, { reducedMotion: 'reduce' });
  await newPage.goto(server.getUrl({ logCommits: '' }));
  return newPage;
}

let page = await launchApp();
try {
  const seatIds = await startGame(page);
  let keyCount = 0;
  let commitCount = 0;

  for (const round of createRounds(Number(values.rounds), Number(values.seed))) {
    const initialState = await readRowState(page);
    const { sentKeys, commits } = await typeUntilKilled(page, round);
    page = await launchApp();
    await pressButtons(page, 'Resume game');
    assertPrefix({
      initialState,
      sentKeys,
      commits,
      resumedState: await readRowState(page),
      seatIds,
    });
    keyCount += sentKeys.length;
    commitCount += commits.length;
  }
  assert.ok(commitCount > 0, 'no commit was logged');
  console.log(`${values.rounds} kills, ${keyCount} keys, ${commitCount} logged commits, none lost`);
} finally {
  await page.context().close();
  server.close();
  await rm(profileDirectory, { recursive: true });
}
