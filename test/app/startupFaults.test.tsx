import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { pressButtons, waitForIdle } from '../actions';
import { createDevice } from '../device';
import { createFakeGameRepository } from '../fakeGameRepository';
import { buildGame } from '../games';
import { getButton, getFocusedField, getHeading, listButtonLabels } from '../queries';
import { launchApp, launchWithSheet } from '../renderApp';
import { createTestDatabase } from '../sqlDatabase';

const DATABASE_ERROR = 'Could not open your games';

it('hides the splash screen once Home is ready', async () => {
  const { services } = await launchApp();

  expect(services.hideSplashScreen).toHaveBeenCalledTimes(1);
});

it('starts when a font fails to load', async () => {
  await launchApp(createDevice(), { loadFonts: () => Promise.reject(new Error('Font not found')) });

  expect(getButton('New game')).toBeOnTheScreen();
});

it('keeps an unsaved value when Android remounts the app in the same process', async () => {
  const { device, services } = await launchWithSheet();
  device.database.failWhen(() => true);
  await pressButtons('Score round 1', '7');

  screen.unmount();
  render(<App services={services} />);
  await waitForIdle();
  await pressButtons('Resume game');

  expect(getFocusedField()).toBe('Ana, 7 points, total 7');
});

describe('a database that cannot be read', () => {
  async function launchWithFailure(failingSqlPattern, deviceOptions = {}) {
    const device = createDevice(deviceOptions);
    await device.storeGame({ rows: ['25 * 40'] }, false);
    device.database.failWhen((sql) => failingSqlPattern.test(sql));
    return launchApp(device);
  }

  it.each([/PRAGMA/, /SELECT/])(
    'shows the error screen, not Home, when %s fails',
    async (pattern) => {
      await launchWithFailure(pattern);

      expect(getHeading(DATABASE_ERROR)).toBeOnTheScreen();
      expect(listButtonLabels()).toEqual(['Retry', 'Erase all games']);
    },
  );

  it.each([/PRAGMA/, /SELECT/])(
    'is closed when %s fails, so that it can be erased',
    async (pattern) => {
      const { device } = await launchWithFailure(pattern);

      expect(device.database.closeAsync).toHaveBeenCalledTimes(1);
    },
  );

  it('is reported in Spanish', async () => {
    await launchWithFailure(/PRAGMA/, { languageTags: ['es'] });

    expect(getHeading('No se pudieron abrir tus partidas')).toBeOnTheScreen();
  });

  it('opens with its game on Retry', async () => {
    const { device } = await launchWithFailure(/PRAGMA/);
    device.database.stopFailing();

    await pressButtons('Retry');

    expect(getButton('Resume game')).toBeOnTheScreen();
  });

  it('is not erased by a failed Retry or a cancelled Erase', async () => {
    const { services } = await launchWithFailure(/PRAGMA/);

    await pressButtons('Retry', 'Erase all games', 'Cancel');

    expect(services.eraseDatabase).not.toHaveBeenCalled();
  });

  it('is replaced by an empty one after a confirmed Erase', async () => {
    await launchWithFailure(/PRAGMA/);

    await pressButtons('Erase all games', 'Erase all games');

    expect(listButtonLabels()).toEqual(['New game', 'Rules', 'Past games', 'Settings']);
  });

  it('is left untouched when the file is corrupt', async () => {
    const directory = mkdtempSync(join(tmpdir(), 'bajada-'));
    const filePath = join(directory, 'corrupt.db');
    const content = 'not a database '.repeat(500);
    writeFileSync(filePath, content);
    const device = Object.assign(createDevice(), { database: createTestDatabase(filePath) });

    await launchApp(device);

    expect(getHeading(DATABASE_ERROR)).toBeOnTheScreen();
    expect(readFileSync(filePath, 'utf8')).toBe(content);
    rmSync(directory, { recursive: true });
  });
});

it('asks for an update, and offers no erase, when the database is newer', async () => {
  const device = createDevice();
  await device.storeGame({ rows: ['25 * 40'] }, false);
  device.database.sqlite.exec('PRAGMA user_version = 99');
  const expectedTables = device.database.dumpTables();

  await launchApp(device);

  expect(getHeading('Update the app')).toBeOnTheScreen();
  expect(listButtonLabels()).toEqual([]);
  expect(device.database.dumpTables()).toEqual(expectedTables);
});

describe('a render error', () => {
  beforeEach(async () => {
    // React logs the error that the boundary catches.
    console.error.mockImplementation(() => undefined);
    const unrenderableGame = { ...buildGame({ variationId: 'unknown' }), finishedAt: '2027' };
    const repository = {
      ...createFakeGameRepository(),
      listFinishedGames: async () => [unrenderableGame],
    };
    await launchWithSheet({ rows: ['25 * 40'] }, createDevice({ repository }));
    await pressButtons('Back', 'Past games');
  });

  it('shows the recovery screen', () => {
    expect(getHeading('Something went wrong')).toBeOnTheScreen();
  });

  it('leaves the game intact', async () => {
    await pressButtons('Back to start', 'Resume game');

    expect(getButton('Round 1, Lucía, 40 points')).toBeOnTheScreen();
  });
});
