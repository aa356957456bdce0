// Usage: npm run screenshots -- [--device REGEX] [--scene REGEX]
// Writes screenshots/<device>-<language>-<theme>/<scene>.png. --device matches that directory name.
import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { transpile } from 'typescript';

import { startPreview, VIEWPORTS } from '../../e2e/support/preview.mjs';
import { emulateFontScale } from '../../e2e/support/fontScale.mjs';
import { createScenes, runSteps } from './scenes.mjs';

const PORTRAIT_INSETS = { top: 47, bottom: 34 };
const LANDSCAPE_INSETS = { left: 47, right: 47, bottom: 21 };
const STATUS_BAR_INSETS = { top: 20 };

const DEVICES = {
  phone: { viewport: VIEWPORTS.phone, insets: PORTRAIT_INSETS },
  narrow: { viewport: VIEWPORTS.narrowPhone, insets: { top: 24, bottom: 16 } },
  small: { viewport: VIEWPORTS.smallPhone, insets: STATUS_BAR_INSETS },
  landscape: { viewport: VIEWPORTS.landscape, insets: LANDSCAPE_INSETS },
  tablet: { viewport: VIEWPORTS.tablet, insets: { top: 24, bottom: 20 } },
  largeTextLandscape: { viewport: VIEWPORTS.landscape, insets: LANDSCAPE_INSETS, fontScale: 2 },
  largeText: { viewport: VIEWPORTS.narrowPhone, insets: STATUS_BAR_INSETS, fontScale: 2 },
};

const SETTLE_DURATION_MS = 400;

async function loadCatalog(language) {
  const source = await readFile(new URL(`../../src/i18n/${language}.ts`, import.meta.url), 'utf8');
  const code = transpile(source, { module: 'esnext', target: 'esnext' });
  return (await import(`data:text/javascript,${encodeURIComponent(code)}`))[language];
}

/** Returns one entry per language, device and scene, with the output path of each selected theme. */
async function listCaptures({ device: directoryPattern, scene: scenePattern }) {
  const captures = [];
  for (const language of ['en', 'es']) {
    const scenes = Object.entries(createScenes(await loadCatalog(language)));
    for (const [deviceName, device] of Object.entries(DEVICES)) {
      const getDirectoryName = (theme) => `${deviceName}-${language}-${theme}`;
      const themes = ['light', 'dark'].filter((theme) =>
        getDirectoryName(theme).match(directoryPattern),
      );
      for (const [sceneName, scene] of scenes) {
        if (themes.length === 0 || !sceneName.match(scenePattern)) continue;
        const outputs = themes.map((theme) => ({
          theme,
          path: `screenshots/${getDirectoryName(theme)}/${sceneName}.png`,
        }));
        captures.push({ language, device, scene, outputs });
      }
    }
  }
  return captures;
}

async function captureScene(preview, { language, device, scene, outputs }) {
  const { viewport, insets, fontScale = 1 } = device;
  const page = await preview.createPage({
    viewport,
    locale: language,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  const client = await page.context().newCDPSession(page);
  await client.send('Emulation.setSafeAreaInsetsOverride', { insets });
  if (fontScale !== 1) await emulateFontScale(page, fontScale);

  await page.goto(preview.server.getUrl({ ...scene.options, fontScale }));
  await page.getByRole('heading').first().waitFor();
  await runSteps(page, scene.steps);
  for (const { theme, path } of outputs) {
    await page.emulateMedia({ colorScheme: theme });
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({ path });
  }
  await page.close();
}

const { values } = parseArgs({
  options: { device: { type: 'string', default: '' }, scene: { type: 'string', default: '' } },
});
const pendingCaptures = await listCaptures(values);
console.log(`Capturing ${pendingCaptures.length} scenes`);

const preview = await startPreview();
await Promise.all(
  Array.from({ length: availableParallelism() }, async () => {
    while (pendingCaptures.length > 0) {
      const capture = pendingCaptures.shift();
      await captureScene(preview, capture).catch((error) => {
        console.error(`${capture.outputs[0].path}: ${error.message}`);
        process.exitCode = 1;
      });
    }
  }),
);
await preview.close();
