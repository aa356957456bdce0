import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { AppBar } from '../../components/AppBar';
import { DeleteGameDialog } from '../../components/DeleteGameDialog';
import { Screen, useScrollContentStyle } from '../../components/Screen';
import type { FinishedGame } from '../../domain/game';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useDateFormatter } from '../../i18n/dateFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { usePastGamesStore } from '../../stores/appStores';
import { ListStatus } from './ListStatus';
import { PastGameItem } from './PastGameItem';

export function PastGamesScreen({ navigation }: ScreenProps<'PastGames'>) {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const contentStyle = useScrollContentStyle(0);
  const runCommand = useCommandRunner();
  const { games, status, loadNextPage, deleteGame, reset } = usePastGamesStore((state) => state);
  const [gameToDelete, setGameToDelete] = useState<FinishedGame | null>(null);

  useEffect(() => {
    void loadNextPage();
    return reset;
  }, [loadNextPage, reset]);

  const openGame = useCallback(
    (game: FinishedGame) => navigation.navigate('PastGame', { game }),
    [navigation],
  );

  const deleteDialog = gameToDelete && (
    <DeleteGameDialog
      game={gameToDelete}
      onConfirm={() => runCommand(() => deleteGame(gameToDelete.id))}
      onClose={() => setGameToDelete(null)}
    />
  );

  return (
    <Screen color="surface" overlay={deleteDialog}>
      <AppBar title={t('pastGames.title')} />
      <FlatList
        role="list"
        data={games}
        keyExtractor={(game) => game.id}
        // Each item pads itself, so that a swiped one slides to the edge of the screen.
        contentContainerStyle={[contentStyle, { paddingHorizontal: 0 }]}
        renderItem={({ item }) => (
          <PastGameItem
            game={item}
            dateFormatter={dateFormatter}
            onOpen={openGame}
            onDelete={setGameToDelete}
          />
        )}
        ListFooterComponent={
          <ListStatus status={status} isEmpty={games.length === 0} onRetry={loadNextPage} />
        }
        ListFooterComponentStyle={{ flexGrow: 1, paddingHorizontal: 16 }}
        windowSize={7}
        onEndReachedThreshold={0.5}
        // After a failure only Retry loads again.
        onEndReached={status === 'partial' ? loadNextPage : undefined}
      />
    </Screen>
  );
}
