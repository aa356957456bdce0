import { createStore, type StoreApi } from 'zustand/vanilla';

import { createGame, type FinishedGame, type Game, type GameSetup } from '../domain/game';
import { closeRow } from '../domain/roundEntry';
import type { AppServices } from '../services/AppServices';
import type { GameRepository } from '../storage/GameRepository';
import { createGameSession, type GameSession } from './gameSession';

/** Each command changes `session` only after its commit, and rejects when the commit fails. */
export interface ActiveGameState {
  /** Null when no game is active. */
  session: GameSession | null;
  /** Finishes the active game, if there is one, in the same transaction. */
  startGame(setup: GameSetup): Promise<void>;
  finishGame(): Promise<FinishedGame>;
  abandonGame(): Promise<void>;
  reopenGame(game: FinishedGame): Promise<void>;
}

interface ActiveGameDependencies extends Pick<AppServices, 'createId' | 'getTimestamp'> {
  repository: GameRepository;
  /** Called for each failed autosave. */
  onSaveError(): void;
}

export function createActiveGameStore(
  storedGame: Game | null,
  { repository, createId, getTimestamp, onSaveError }: ActiveGameDependencies,
): StoreApi<ActiveGameState> {
  function openSession(game: Game): GameSession {
    return createGameSession(game, {
      saveChanges: (changes) => repository.saveChanges(changes, getTimestamp()),
      onSaveError,
    });
  }

  return createStore<ActiveGameState>((setState, getState) => {
    function getSession(): GameSession {
      const { session } = getState();
      if (!session) throw new Error('session is null: no game is active');
      return session;
    }

    return {
      session: storedGame && openSession(storedGame),

      async startGame(setup) {
        const game = createGame(setup, getTimestamp(), createId);
        const { session } = getState();
        if (session) {
          await session.close((unsavedChanges) => repository.createGame(game, unsavedChanges));
        } else {
          await repository.createGame(game);
        }
        setState({ session: openSession(game) });
      },

      async finishGame() {
        const session = getSession();
        const finishedAt = getTimestamp();
        await session.close((unsavedChanges) => repository.finishGame(unsavedChanges, finishedAt));
        setState({ session: null });
        return { ...closeRow(session.store.getState().game), finishedAt };
      },

      async abandonGame() {
        await getSession().close(({ gameId }) => repository.deleteGame(gameId));
        setState({ session: null });
      },

      async reopenGame(game) {
        await repository.reopenGame(game.id, getTimestamp());
        setState({ session: openSession({ ...game, finishedAt: null }) });
      },
    };
  });
}
