import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { loadAsync } from 'expo-font';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { AppState, BackHandler, Share } from 'react-native';

import { openSqliteGameRepository } from '../storage/sqliteGameRepository';
import { FONT_ASSETS } from '../theme/fontAssets';
import type { AppServices } from './AppServices';
import { playHaptic } from './haptics';

const DATABASE_NAME = 'bajada.db';
const KEEP_AWAKE_TAG = 'score-sheet';

export const deviceServices: AppServices = {
  appVersion: Constants.expoConfig?.version ?? '',
  openGameRepository: async () =>
    openSqliteGameRepository(await openDatabaseAsync(DATABASE_NAME), randomUUID),
  eraseDatabase: () => deleteDatabaseAsync(DATABASE_NAME),
  settingsStorage: AsyncStorage,
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  createId: randomUUID,
  getTimestamp: () => new Date().toISOString(),
  loadFonts: () => loadAsync(FONT_ASSETS),
  hideSplashScreen: SplashScreen.hide,
  playHaptic,

  setKeepAwake(isEnabled) {
    // Android rejects while the activity is destroyed and then keeps the tag, which makes the next
    // activation do nothing. Deactivating first clears such a tag.
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
    if (isEnabled) activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  addBackListener(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },

  addAppStateListener(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
