import ChartLine from 'lucide-react-native/icons/chart-line';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore } from 'zustand/vanilla';

import { AppBarSubtitle } from '../../components/AppBar';
import { IconButton } from '../../components/Button';
import { FlexibleButton } from '../../components/ButtonRow';
import { DeleteGameDialog } from '../../components/DeleteGameDialog';
import { ListSheet } from '../../components/overlay/ListSheet';
import { RankingList } from '../../components/RankingList';
import { RoundChart } from '../../components/RoundChart/RoundChart';
import { ScoreGrid } from '../../components/ScoreGrid/ScoreGrid';
import { Screen } from '../../components/Screen';
import { SheetLayout } from '../../components/SheetLayout';
import { getGameSetup } from '../../domain/game';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useShareGame } from '../../hooks/useShareGame';
import { useDateFormatter } from '../../i18n/dateFormatter';
import { joinDetails } from '../../i18n/format';
import { useLanguage } from '../../i18n/i18n';
import { getResultsHeadline } from '../../i18n/resultsText';
import type { ScreenProps } from '../../navigation/routes';
import { usePastGamesStore } from '../../stores/appStores';
import { GameContext } from '../../stores/GameContext';
import { getVariation } from '../../variations';

export function PastGameScreen({ navigation, route }: ScreenProps<'PastGame'>) {
  const { game } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const dateFormatter = useDateFormatter();
  const { formatDate, formatTime } = dateFormatter;
  const runCommand = useCommandRunner();
  const deleteGame = usePastGamesStore((state) => state.deleteGame);
  const shareGame = useShareGame(game, dateFormatter);
  const gameStore = useMemo(() => createStore(() => ({ game })), [game]);
  const [overlayType, setOverlayType] = useState<'results' | 'delete' | null>(null);

  function closeOverlay() {
    setOverlayType(null);
  }

  function deleteAndLeave() {
    void runCommand(async () => {
      await deleteGame(game.id);
      navigation.popTo('PastGames');
    });
  }

  const overlays = {
    results: (
      <ListSheet
        title={t('results.title')}
        subtitle={getResultsHeadline(t, game, language)}
        onClose={closeOverlay}
      >
        <RankingList game={game} isOutlined />
        <RoundChart game={game} isOutlined />
      </ListSheet>
    ),
    delete: <DeleteGameDialog game={game} onConfirm={deleteAndLeave} onClose={closeOverlay} />,
  };

  return (
    <Screen color="background" overlay={overlayType && overlays[overlayType]}>
      <SheetLayout
        title={getVariation(game.variationId).name[language]}
        subtitle={
          <AppBarSubtitle>
            {joinDetails(formatDate(game.finishedAt), formatTime(game.finishedAt))}
          </AppBarSubtitle>
        }
        barActions={
          <>
            <IconButton
              label={t('results.share')}
              icon={Share}
              variant="plainOnBackground"
              onPress={shareGame}
            />
            <IconButton
              label={t('pastGames.deleteGame')}
              icon={Trash}
              variant="plainOnBackground"
              onPress={() => setOverlayType('delete')}
            />
          </>
        }
        buttons={
          <>
            <FlexibleButton
              label={t('results.title')}
              icon={ChartLine}
              variant="secondaryOnBackground"
              onPress={() => setOverlayType('results')}
            />
            <FlexibleButton
              label={t('results.playAgain')}
              icon={Repeat}
              variant="primaryOnBackground"
              onPress={() => navigation.navigate('NewGame', { setup: getGameSetup(game) })}
            />
          </>
        }
      >
        <GameContext value={gameStore}>
          <ScoreGrid />
        </GameContext>
      </SheetLayout>
    </Screen>
  );
}
