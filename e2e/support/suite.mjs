import { after, afterEach, before } from 'node:test';
import assert from 'node:assert/strict';

import { pressButtons, waitForTapGuard } from './actions.mjs';
import { emulateFontScale } from './fontScale.mjs';
import { startPreview } from './preview.mjs';

/** Registers the hooks of a test file. A page error or `console.error` fails the current test. */
export function setUpPreviewSuite() {
  let preview;
  const pages = [];
  const errors = [];

  before(async () => {
    preview = await startPreview();
  });
  after(() => preview.close());
  afterEach(async () => {
    for (const page of pages.splice(0)) await page.close();
    assert.deepEqual(errors.splice(0), []);
  });

  /** `options` go to the dev entry, and `contextOptions` to Playwright. */
  async function openApp(options = {}, contextOptions = {}, preparePage = () => undefined) {
    const page = await preview.createPage(contextOptions);
    pages.push(page);
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    if (options.fontScale) await emulateFontScale(page, options.fontScale);
    preparePage(page);
    await page.goto(preview.server.getUrl(options));
    return page;
  }

  async function openSheet(options, contextOptions) {
    const page = await openApp(options, contextOptions);
    await pressButtons(page, 'Resume game');
    await waitForTapGuard(page);
    return page;
  }

  return { openApp, openSheet };
}
