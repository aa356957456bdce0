import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import { ListSheet } from '../../components/overlay/ListSheet';
import { RankingList } from '../../components/RankingList';
import { countCompleteRows } from '../../domain/progress';
import type { Variation } from '../../domain/variation';
import { useGame } from '../../stores/GameContext';
import { BuysSheet } from './BuysSheet';
import { DealerSheet } from './DealerSheet';
import { FinishDialog } from './FinishDialog';
import { MenuSheet } from './MenuSheet';
import { RenameDialog } from './RenameDialog';
import type { SheetActions, SheetOverlayState } from './useSheetActions';

interface SheetOverlayProps {
  variation: Variation;
  overlay: SheetOverlayState;
  actions: SheetActions;
}

export function SheetOverlay({ variation: { buyRules }, overlay, actions }: SheetOverlayProps) {
  const { t } = useTranslation();
  const game = useGame((currentGame) => currentGame);
  const onClose = actions.closeOverlay;

  switch (overlay.type) {
    case 'menu':
      return <MenuSheet game={game} actions={actions} />;
    case 'rename':
      return <RenameDialog game={game} position={overlay.position} onClose={onClose} />;
    case 'dealer':
      return <DealerSheet game={game} onClose={onClose} />;
    case 'buys':
      return buyRules && <BuysSheet seats={game.seats} buyRules={buyRules} onClose={onClose} />;
    case 'finish':
      return <FinishDialog game={game} onConfirm={actions.finishGame} onClose={onClose} />;
    case 'standings':
      return (
        <ListSheet
          title={t('sheet.standings')}
          subtitle={t('game.progress', { count: countCompleteRows(game) })}
          onClose={onClose}
        >
          <RankingList game={game} isOutlined />
        </ListSheet>
      );
    case 'abandon':
      return (
        <ConfirmDialog
          title={t('sheet.abandonTitle')}
          message={t('sheet.abandonMessage')}
          confirmLabel={t('sheet.abandon')}
          isDestructive
          onConfirm={actions.abandonGame}
          onClose={onClose}
        />
      );
  }
}
