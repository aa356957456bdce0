import { useEffect, useState } from 'react';

import { getGameSetup, type GameSetup } from '../../domain/game';
import { useAppStores } from '../../stores/appStores';

const RECENT_GAME_COUNT = 8;

export type RecentSetups = ReturnType<typeof useRecentSetups>;

/** Loads the setups of the active game and the latest finished games, newest first. */
export function useRecentSetups() {
  const { repository, activeGameStore } = useAppStores();
  const [activeSetups] = useState(() => {
    const { session } = activeGameStore.getState();
    return session ? [getGameSetup(session.store.getState().game)] : [];
  });
  const [finishedSetups, setFinishedSetups] = useState<GameSetup[]>([]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    repository.listFinishedGames(RECENT_GAME_COUNT).then(
      (games) => setFinishedSetups(games.map(getGameSetup)),
      () => setHasFailed(true),
    );
  }, [repository, hasFailed]);

  return {
    setups: [...activeSetups, ...finishedSetups],
    hasFailed,
    retry: () => setHasFailed(false),
  };
}
