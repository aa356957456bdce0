import { useStore } from 'zustand';
import type { StoreApi } from 'zustand/vanilla';

import type { AppServices } from '../services/AppServices';
import { createRequiredContext } from '../services/createRequiredContext';
import type { GameRepository } from '../storage/GameRepository';
import { createActiveGameStore, type ActiveGameState } from './activeGameStore';
import { createPastGamesStore, type PastGamesState } from './pastGamesStore';

export interface AppStores {
  repository: GameRepository;
  activeGameStore: StoreApi<ActiveGameState>;
  pastGamesStore: StoreApi<PastGamesState>;
}

/** Opens the database and reads the active game. On failure, closes the database and rejects. */
export async function openAppStores(
  { openGameRepository, createId, getTimestamp }: AppServices,
  onSaveError: () => void,
): Promise<AppStores> {
  const repository = await openGameRepository();
  try {
    const storedGame = await repository.getActiveGame();
    const dependencies = { repository, createId, getTimestamp, onSaveError };
    return {
      repository,
      activeGameStore: createActiveGameStore(storedGame, dependencies),
      pastGamesStore: createPastGamesStore(repository),
    };
  } catch (error) {
    await repository.close();
    throw error;
  }
}

export const [AppStoresContext, useAppStores] =
  createRequiredContext<AppStores>('AppStoresContext');

export function useActiveGameStore<Value>(selector: (state: ActiveGameState) => Value): Value {
  return useStore(useAppStores().activeGameStore, selector);
}

export function usePastGamesStore<Value>(selector: (state: PastGamesState) => Value): Value {
  return useStore(useAppStores().pastGamesStore, selector);
}
