import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Game, GameEdit } from '../domain/game';
import { getGameChanges, type GameChanges } from '../domain/gameChanges';
import { createTaskQueue } from '../storage/taskQueue';

export interface SessionState {
  game: Game;
  /** True from a failed write until the next successful one. */
  hasSaveError: boolean;
}

/** One active game in memory, with its autosave. */
export interface GameSession {
  store: StoreApi<SessionState>;
  /** Updates `store` at once, then saves. Resolves to true when the game is stored. */
  applyEdit(edit: GameEdit): Promise<boolean>;
  /** Stores every unsaved change. Resolves to true when the game is stored; never rejects. */
  saveGame(): Promise<boolean>;
  /**
   * Stops edits and autosave, then calls `commit` with the unsaved changes. When `commit` rejects,
   * the session continues and the rejection is passed on.
   */
  close(commit: (unsavedChanges: GameChanges) => Promise<void>): Promise<void>;
}

interface SessionDependencies {
  saveChanges(changes: GameChanges): Promise<void>;
  onSaveError(): void;
}

export function createGameSession(
  storedGame: Game,
  { saveChanges, onSaveError }: SessionDependencies,
): GameSession {
  const store = createStore<SessionState>(() => ({ game: storedGame, hasSaveError: false }));
  // Each task computes its changes when it starts, against the result of the task before it.
  const enqueueTask = createTaskQueue();
  // Advances only after a commit, so the next write includes the changes of a failed one.
  let savedGame = storedGame;
  let isClosed = false;

  async function writeUnsavedChanges(): Promise<boolean> {
    if (isClosed) return false;
    const { game } = store.getState();
    if (game === savedGame) return true;

    try {
      await saveChanges(getGameChanges(savedGame, game));
    } catch {
      store.setState({ hasSaveError: true });
      if (!isClosed) onSaveError();
      return false;
    }
    savedGame = game;
    if (store.getState().hasSaveError) store.setState({ hasSaveError: false });
    return true;
  }

  function saveGame(): Promise<boolean> {
    return enqueueTask(writeUnsavedChanges);
  }

  function applyEdit(edit: GameEdit): Promise<boolean> {
    if (!isClosed) store.setState(({ game }) => ({ game: edit(game) }));
    return saveGame();
  }

  async function close(commit: (unsavedChanges: GameChanges) => Promise<void>): Promise<void> {
    isClosed = true;
    try {
      await enqueueTask(() => commit(getGameChanges(savedGame, store.getState().game)));
    } catch (error) {
      isClosed = false;
      // Writes that were queued before `commit` have been skipped.
      void saveGame();
      throw error;
    }
  }

  return { store, applyEdit, saveGame, close };
}
