import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FinishedGame } from '../domain/game';
import type { GameRepository } from '../storage/GameRepository';

export const PAGE_SIZE = 20;

interface LoadedPages {
  /** Newest first. */
  games: readonly FinishedGame[];
  /** `partial`: more pages may exist. `failed`: the last page request rejected. */
  status: 'partial' | 'loading' | 'failed' | 'complete';
}

export interface PastGamesState extends LoadedPages {
  /** Does nothing while a page is loading or after the last page. Never rejects. */
  loadNextPage(): Promise<void>;
  /** Rejects, and keeps the game in `games`, when the delete fails. */
  deleteGame(gameId: string): Promise<void>;
  /** Discards the loaded pages and the result of any pending request. */
  reset(): void;
}

const NO_PAGES: LoadedPages = { games: [], status: 'partial' };

export function createPastGamesStore(repository: GameRepository): StoreApi<PastGamesState> {
  let resetCount = 0;

  return createStore<PastGamesState>((setState, getState) => ({
    ...NO_PAGES,

    async loadNextPage() {
      const { games, status } = getState();
      if (status === 'loading' || status === 'complete') return;

      const initialResetCount = resetCount;
      setState({ status: 'loading' });
      const page = await repository.listFinishedGames(PAGE_SIZE, games.at(-1)).catch(() => null);
      if (resetCount !== initialResetCount) return;

      if (page === null) {
        setState({ status: 'failed' });
      } else {
        setState((state) => ({
          games: [...state.games, ...page],
          status: page.length < PAGE_SIZE ? 'complete' : 'partial',
        }));
      }
    },

    async deleteGame(gameId) {
      await repository.deleteGame(gameId);
      setState(({ games }) => ({ games: games.filter((game) => game.id !== gameId) }));
    },

    reset() {
      resetCount += 1;
      setState(NO_PAGES);
    },
  }));
}
