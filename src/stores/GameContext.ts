import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { StoreApi } from 'zustand/vanilla';

import type { Game } from '../domain/game';
import { createRequiredContext } from '../services/createRequiredContext';

type GameStore = Pick<StoreApi<{ game: Game }>, 'getState' | 'getInitialState' | 'subscribe'>;

/** The game that a sheet displays: a session's store, or a constant store for a past game. */
export const [GameContext, useGameStore] = createRequiredContext<GameStore>('GameContext');

/** Re-renders only when the result of `selector` changes, by shallow comparison. */
export function useGame<Value>(selector: (game: Game) => Value): Value {
  return useStore(
    useGameStore(),
    useShallow(({ game }) => selector(game)),
  );
}
