import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Button } from '../../components/Button';
import { ButtonRow, FlexibleButton } from '../../components/ButtonRow';
import { CenteredColumn, Column, Fill } from '../../components/containers';
import { RankingList } from '../../components/RankingList';
import { RoundChart } from '../../components/RoundChart/RoundChart';
import { Screen, ScrollContent, useBottomPadding } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getGameSetup } from '../../domain/game';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { useShareGame } from '../../hooks/useShareGame';
import { useDateFormatter } from '../../i18n/dateFormatter';
import { createResetAction, type ScreenProps } from '../../navigation/routes';
import { useActiveGameStore } from '../../stores/appStores';
import { MIN_TOUCH_SIZE, useWindowLayout } from '../../theme/layout';
import { ResultsHeader } from './ResultsHeader';

const ENTRANCE_DURATION_MS = 400;
const MIN_HEIGHT_FOR_FIXED_ACTIONS = 640;

export function ResultsScreen({ navigation, route }: ScreenProps<'Results'>) {
  const { game } = route.params;
  const { t } = useTranslation();
  const { height, hasLargeText } = useWindowLayout();
  const paddingBottom = useBottomPadding(12);
  const runCommand = useCommandRunner();
  const reopenGame = useActiveGameStore((state) => state.reopenGame);
  const dateFormatter = useDateFormatter();
  const shareGame = useShareGame(game, dateFormatter);
  const progress = useEntranceProgress(ENTRANCE_DURATION_MS);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * 24 }],
  }));
  // Where height is scarce, only Done stays fixed and the other actions scroll.
  const areActionsFixed = height >= MIN_HEIGHT_FOR_FIXED_ACTIONS && !hasLargeText;

  function fixScore() {
    void runCommand(async () => {
      await reopenGame(game);
      navigation.dispatch(createResetAction({ name: 'ScoreSheet' }));
    });
  }

  const secondaryActions = (
    <Column $gap={0}>
      <Touchable
        label={t('results.fixScore')}
        style={{ minHeight: MIN_TOUCH_SIZE, alignSelf: 'center', justifyContent: 'center' }}
        onPress={fixScore}
      >
        <Text color="onBackground" isCentered style={{ textDecorationLine: 'underline' }}>
          {t('results.fixScore')}
        </Text>
      </Touchable>
      <ButtonRow>
        <FlexibleButton
          label={t('results.playAgain')}
          icon={Repeat}
          variant="secondaryOnBackground"
          onPress={() => navigation.navigate('NewGame', { setup: getGameSetup(game) })}
        />
        <FlexibleButton
          label={t('results.share')}
          icon={Share}
          variant="secondaryOnBackground"
          onPress={shareGame}
        />
      </ButtonRow>
    </Column>
  );

  return (
    <Screen color="background">
      <Fill>
        <ScrollContent contentContainerStyle={{ paddingBottom: 8 }}>
          <Animated.View style={[{ gap: 10 }, entranceStyle]}>
            <ResultsHeader game={game} dateFormatter={dateFormatter} />
            <RankingList game={game} />
            <RoundChart game={game} />
          </Animated.View>
          {!areActionsFixed && secondaryActions}
        </ScrollContent>
      </Fill>
      <CenteredColumn
        style={{ paddingHorizontal: 16, paddingTop: areActionsFixed ? 0 : 8, paddingBottom }}
      >
        {areActionsFixed && secondaryActions}
        <Button
          label={t('common.done')}
          variant="primaryOnBackground"
          onPress={() => navigation.popTo('Home')}
        />
      </CenteredColumn>
    </Screen>
  );
}
