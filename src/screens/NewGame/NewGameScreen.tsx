import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView } from 'react-native';

import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { CenteredColumn } from '../../components/containers';
import { FocusScrollView } from '../../components/FocusScrollView';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { Screen, useBottomPadding } from '../../components/Screen';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { createResetAction, type ScreenProps } from '../../navigation/routes';
import { useActiveGameStore } from '../../stores/appStores';
import { MIN_TOUCH_SIZE, useWindowLayout } from '../../theme/layout';
import { SeatCountStepper } from './SeatCountStepper';
import { SeatNameFields } from './SeatNameFields';
import { useNewGameForm } from './useNewGameForm';
import { useRecentSetups } from './useRecentSetups';
import { VariationPicker } from './VariationPicker';

type Confirmation = { type: 'replaceGame' } | { type: 'discardNames'; action: NavigationAction };

export function NewGameScreen({ navigation, route }: ScreenProps<'NewGame'>) {
  const { t } = useTranslation();
  const { isShortLandscape } = useWindowLayout();
  const paddingBottom = useBottomPadding(12);
  const runCommand = useCommandRunner();
  const hasActiveGame = useActiveGameStore((state) => state.session !== null);
  const startGame = useActiveGameStore((state) => state.startGame);
  const recentSetups = useRecentSetups();
  const form = useNewGameForm(route.params?.setup, recentSetups.setups[0]?.variationId);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  function openConfirmation(newConfirmation: Confirmation) {
    Keyboard.dismiss();
    setConfirmation(newConfirmation);
  }

  usePreventRemove(form.hasEditedNames, ({ data: { action } }) => {
    // RESET comes from a successful Start.
    if (action.type === 'RESET') navigation.dispatch(action);
    else openConfirmation({ type: 'discardNames', action });
  });

  function submitForm() {
    void runCommand(async () => {
      await startGame(form.setup);
      Keyboard.dismiss();
      navigation.dispatch(createResetAction({ name: 'ScoreSheet' }));
    });
  }

  function renderConfirmation() {
    if (!confirmation) return null;
    const closeDialog = () => setConfirmation(null);
    return confirmation.type === 'replaceGame' ? (
      <ConfirmDialog
        title={t('newGame.replaceTitle')}
        message={t('newGame.replaceMessage')}
        confirmLabel={t('newGame.replaceConfirm')}
        onConfirm={submitForm}
        onClose={closeDialog}
      />
    ) : (
      <ConfirmDialog
        title={t('newGame.discardTitle')}
        message={t('newGame.discardMessage')}
        confirmLabel={t('newGame.discardConfirm')}
        isDestructive
        onConfirm={() => navigation.dispatch(confirmation.action)}
        onClose={closeDialog}
      />
    );
  }

  const startButton = (
    <Button
      label={t('newGame.start')}
      style={isShortLandscape && { minWidth: 140, minHeight: MIN_TOUCH_SIZE, marginRight: 10 }}
      onPress={() => (hasActiveGame ? openConfirmation({ type: 'replaceGame' }) : submitForm())}
    />
  );

  return (
    <Screen color="surface" overlay={renderConfirmation()}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {/* In landscape the keyboard leaves room for one bar and one field. */}
        <AppBar title={t('newGame.title')}>{isShortLandscape && startButton}</AppBar>
        <FocusScrollView>
          <CenteredColumn
            $gap={12}
            style={{ paddingHorizontal: 16, paddingBottom: isShortLandscape ? paddingBottom : 8 }}
          >
            <VariationPicker selectedId={form.setup.variationId} onSelect={form.setVariationId} />
            <SeatCountStepper seatCount={form.texts.length} onChange={form.setSeatCount} />
            <SeatNameFields form={form} recentSetups={recentSetups} />
          </CenteredColumn>
        </FocusScrollView>
        {!isShortLandscape && (
          <CenteredColumn style={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom }}>
            {startButton}
          </CenteredColumn>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
