import { randomUUID } from 'node:crypto';

import { openSqliteGameRepository } from '../src/storage/sqliteGameRepository';
import { describeGame, storeGame, TIMESTAMP } from './games';
import { createTestDatabase } from './sqlDatabase';

function addListener(listeners, listener) {
  listeners.push(listener);
  return () => listeners.splice(listeners.indexOf(listener), 1);
}

/**
 * A phone whose storage outlives the app: real SQL, or `repository` when a test passes the fake.
 * Its clock advances one minute per reading.
 */
export function createDevice({ repository = null, languageTags = ['en-US'] } = {}) {
  const settings = new Map();
  let currentTime = Date.parse(TIMESTAMP);

  function getTimestamp() {
    currentTime += 60_000;
    return new Date(currentTime).toISOString();
  }

  const device = {
    database: createTestDatabase(),
    settings,
    backListeners: [],
    appStateListeners: [],

    openRepository: async () => repository ?? openSqliteGameRepository(device.database, randomUUID),

    async storeGame(overrides, isFinished) {
      const options = { timestamp: getTimestamp(), isFinished, createId: randomUUID };
      await storeGame(await device.openRepository(), describeGame(overrides), options);
    },
    getActiveGame: async () => (await device.openRepository()).getActiveGame(),
    listFinishedGames: async () => (await device.openRepository()).listFinishedGames(100),

    /** Returns the AppServices of one launch. */
    createServices: () => ({
      appVersion: '1.2.3',
      openGameRepository: device.openRepository,
      eraseDatabase: jest.fn(async () => {
        device.database = createTestDatabase();
      }),
      settingsStorage: {
        getItem: async (key) => settings.get(key) ?? null,
        setItem: async (key, value) => void settings.set(key, value),
      },
      getLanguageTags: () => languageTags,
      createId: randomUUID,
      getTimestamp,
      loadFonts: async () => undefined,
      hideSplashScreen: jest.fn(),
      playHaptic: jest.fn(),
      setKeepAwake: jest.fn(),
      shareText: jest.fn(async () => undefined),
      addBackListener: (listener) => addListener(device.backListeners, listener),
      addAppStateListener: (listener) => addListener(device.appStateListeners, listener),
    }),
  };
  return device;
}
