// Usage: node scripts/writeSchemaFixture.mjs OUTPUT_PATH
// Plays two games through the preview's UI and saves the database file that the app wrote.
import { writeFile } from 'node:fs/promises';

import { pressButtons, scoreRow } from '../e2e/support/actions.mjs';
import { startPreview } from '../e2e/support/preview.mjs';

const [outputPath] = process.argv.slice(2);
const preview = await startPreview();
const page = await preview.createPage();

async function startGame(country, names) {
  await pressButtons(page, 'New game');
  await page.getByRole('radio', { name: country }).click();
  for (const [index, name] of names.entries()) {
    await page.getByLabel(`Name of player ${index + 1}`).fill(name);
  }
  await pressButtons(page, ...Array(4 - names.length).fill('Remove a player'), 'Start');
}

await page.goto(preview.server.getUrl());
await startGame('Peru', ['María Fernanda de lo', '🇵🇪 O’Brien']);
await scoreRow(page, 'Score round 1', '999>*');
await scoreRow(page, 'Bonus −50', '*0');
await pressButtons(page, 'Menu', 'Finish game', 'Finish game', 'Done');

await startGame('Ecuador', ['Ana', 'José', 'josé']);
await scoreRow(page, 'Score round 1', '25>*40');
await pressButtons(page, 'Buys', 'Buy for Ana', 'Buy for Ana', 'Done', 'Menu', 'Change dealer');
await page.getByRole('radio', { name: 'Ana' }).click();
await pressButtons(page, 'Score round 2', 'Next player', 'Count cards', 'K', 'A');
await page.waitForTimeout(500);

// Leaving the app releases its files. The browser build stores the database after a header.
await page.goto(`${preview.server.origin}/metadata.json`);
const files = await page.evaluate(async () => {
  const root = await navigator.storage.getDirectory();
  const handles = await Array.fromAsync((await root.getDirectoryHandle('expo-sqlite')).values());
  return Promise.all(handles.map(async (handle) => [...(await (await handle.getFile()).bytes())]));
});
const file = files
  .map((bytes) => Buffer.from(bytes))
  .find((buffer) => buffer.includes('SQLite format 3'));
await writeFile(outputPath, file.subarray(file.indexOf('SQLite format 3')));
await preview.close();
