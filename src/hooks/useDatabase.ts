import { useEffect, useState } from 'react';

import type { AppServices } from '../services/AppServices';
import { NewerSchemaError } from '../storage/migrations';
import { openAppStores, type AppStores } from '../stores/appStores';
import { showToast } from '../services/showToast';

export type DatabaseFailure = 'unreadable' | 'newerSchema';

type DatabaseState =
  { status: 'opening' } | { status: 'open'; stores: AppStores } | { status: DatabaseFailure };

/** Opens the database on mount. While it is open, a change of app state retries the autosave. */
export function useDatabase(services: AppServices) {
  const [database, setDatabase] = useState<DatabaseState>({ status: 'opening' });

  useEffect(() => {
    void openDatabase(services).then(setDatabase);
  }, [services]);

  useEffect(() => {
    if (database.status !== 'open') return;
    const { activeGameStore } = database.stores;
    return services.addAppStateListener(() => void activeGameStore.getState().session?.saveGame());
  }, [database, services]);

  async function retryOpen() {
    setDatabase(await openDatabase(services));
  }

  async function eraseAndOpen() {
    // Erasing also rejects when there is no file, and opening may then succeed.
    await services.eraseDatabase().finally(retryOpen);
  }

  return { database, retryOpen, eraseAndOpen };
}

// Android can recreate the activity, which remounts the app in the same JavaScript runtime. Reusing
// the stores keeps unsaved scores, and expo-sqlite breaks a connection that is opened twice when
// the first handle is garbage-collected.
const storesByServices = new WeakMap<AppServices, AppStores>();

async function openDatabase(services: AppServices): Promise<DatabaseState> {
  try {
    const stores =
      storesByServices.get(services) ??
      (await openAppStores(services, () => showToast('saveFailed')));
    storesByServices.set(services, stores);
    return { status: 'open', stores };
  } catch (error) {
    return { status: error instanceof NewerSchemaError ? 'newerSchema' : 'unreadable' };
  }
}
