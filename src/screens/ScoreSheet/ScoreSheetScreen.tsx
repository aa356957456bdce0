import { useFocusEffect } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/Button';
import type { GridActions } from '../../components/ScoreGrid/GridContext';
import { ScoreGrid } from '../../components/ScoreGrid/ScoreGrid';
import { Screen } from '../../components/Screen';
import { SheetLayout } from '../../components/SheetLayout';
import { openRow } from '../../domain/roundEntry';
import { useLanguage } from '../../i18n/i18n';
import { useServices } from '../../services/ServicesContext';
import { useAppStores } from '../../stores/appStores';
import { GameContext, useGame } from '../../stores/GameContext';
import { SessionContext, useSession } from '../../stores/SessionContext';
import { getVariation } from '../../variations';
import { NotSavedBanner } from './NotSavedBanner';
import { RoundEntry } from './RoundEntry/RoundEntry';
import { SheetButtons } from './SheetButtons';
import { SheetOverlay } from './SheetOverlay';
import { SheetSubtitle } from './SheetSubtitle';
import { useSheetActions } from './useSheetActions';

export function ScoreSheetScreen() {
  const { activeGameStore } = useAppStores();
  // Read once: after Finish or Abandon the screen still shows this game while it animates out.
  const [session] = useState(() => activeGameStore.getState().session);
  if (!session) throw new Error('ScoreSheet was opened while session is null');

  return (
    <SessionContext value={session}>
      <GameContext value={session.store}>
        <ScoreSheet />
      </GameContext>
    </SessionContext>
  );
}

function ScoreSheet() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { setKeepAwake } = useServices();
  const session = useSession();
  const variation = getVariation(useGame((game) => game.variationId));
  const focusRow = useGame((game) => game.focus?.row);
  const actions = useSheetActions();
  const { overlay, openOverlay } = actions;

  useFocusEffect(
    useCallback(() => {
      setKeepAwake(true);
      return () => {
        setKeepAwake(false);
        void session.saveGame();
      };
    }, [session, setKeepAwake]),
  );

  const gridActions = useMemo<GridActions>(
    () => ({
      openRow: (row, position) => session.applyEdit((game) => openRow(game, row, position)),
      renameSeat: (position) => openOverlay({ type: 'rename', position }),
    }),
    [session, openOverlay],
  );

  function renderOverlay() {
    if (focusRow !== undefined) return <RoundEntry variation={variation} row={focusRow} />;
    return overlay && <SheetOverlay variation={variation} overlay={overlay} actions={actions} />;
  }

  return (
    <Screen color="background" overlay={renderOverlay()}>
      <SheetLayout
        title={variation.name[language]}
        subtitle={<SheetSubtitle variation={variation} />}
        barActions={
          <>
            <IconButton
              label={t('sheet.standings')}
              icon={ListOrdered}
              variant="plainOnBackground"
              onPress={() => openOverlay({ type: 'standings' })}
            />
            <IconButton
              label={t('sheet.menu')}
              icon={EllipsisVertical}
              variant="plainOnBackground"
              onPress={() => openOverlay({ type: 'menu' })}
            />
          </>
        }
        buttons={
          <SheetButtons
            onOpenBuys={variation.buyRules ? () => openOverlay({ type: 'buys' }) : undefined}
            onOpenRow={gridActions.openRow}
            onFinish={actions.requestFinish}
          />
        }
      >
        <NotSavedBanner />
        <ScoreGrid actions={gridActions} />
      </SheetLayout>
    </Screen>
  );
}
