import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getCurrentRow } from '../../domain/progress';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { createResetAction, type ScreenProps } from '../../navigation/routes';
import { useAppStores } from '../../stores/appStores';
import { useSession } from '../../stores/SessionContext';

/** Round entry is not one of these: it is open whenever the game has a focus. */
export type SheetOverlayState =
  | { type: 'menu' | 'standings' | 'buys' | 'dealer' | 'finish' | 'abandon' }
  | { type: 'rename'; position: number };

export type SheetActions = ReturnType<typeof useSheetActions>;

/** The open overlay of the score sheet, and the actions that leave the sheet. */
export function useSheetActions() {
  const navigation = useNavigation<ScreenProps<'ScoreSheet'>['navigation']>();
  const { activeGameStore } = useAppStores();
  const { store } = useSession();
  const runCommand = useCommandRunner();
  const [overlay, setOverlay] = useState<SheetOverlayState | null>(null);

  function closeOverlay() {
    setOverlay(null);
  }

  function finishGame() {
    closeOverlay();
    void runCommand(async () => {
      const game = await activeGameStore.getState().finishGame();
      navigation.dispatch(createResetAction({ name: 'Results', params: { game } }));
    });
  }

  /** Asks for confirmation unless every row is complete. */
  function requestFinish() {
    if (getCurrentRow(store.getState().game) === null) finishGame();
    else setOverlay({ type: 'finish' });
  }

  function abandonGame() {
    void runCommand(async () => {
      await activeGameStore.getState().abandonGame();
      navigation.popTo('Home');
    });
  }

  function openRules() {
    closeOverlay();
    navigation.navigate('RulesDetail', { variationId: store.getState().game.variationId });
  }

  return {
    overlay,
    openOverlay: setOverlay,
    closeOverlay,
    finishGame,
    requestFinish,
    abandonGame,
    openRules,
  };
}
