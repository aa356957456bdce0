import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';
import sirv from 'sirv';
import which from 'which';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  narrowPhone: { width: 360, height: 740 },
  smallPhone: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  smallLandscape: { width: 568, height: 320 },
  smallTablet: { width: 600, height: 960 },
  tablet: { width: 1024, height: 768 },
};

const DEFAULT_CONTEXT_OPTIONS = { viewport: VIEWPORTS.phone, locale: 'en-US' };

function getLaunchOptions() {
  return { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') };
}

/** Serves the output of `npm run export:preview` on a free loopback port. */
export async function startPreviewServer() {
  const server = createServer(sirv(PREVIEW_DIRECTORY, { etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  return {
    origin,
    /** `options` are the dev entry's options, such as `{ sample: 'sevenSeats' }`. */
    getUrl: (options = {}) => `${origin}/?${new URLSearchParams(options)}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

/** Returns the page of a new browser whose storage is on disk, in `profileDirectory`. */
export async function launchWithProfile(profileDirectory, contextOptions = {}) {
  const options = { ...getLaunchOptions(), ...DEFAULT_CONTEXT_OPTIONS, ...contextOptions };
  const context = await chromium.launchPersistentContext(profileDirectory, options);
  return context.pages()[0];
}

/** Starts the server and one browser. Each page has its own empty storage. */
export async function startPreview() {
  const server = await startPreviewServer();
  const browser = await chromium.launch(getLaunchOptions());
  return {
    server,
    async createPage(contextOptions = {}) {
      return browser.newPage({ ...DEFAULT_CONTEXT_OPTIONS, ...contextOptions });
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}
