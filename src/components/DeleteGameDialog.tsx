import { useTranslation } from 'react-i18next';

import type { FinishedGame } from '../domain/game';
import { useDateFormatter } from '../i18n/dateFormatter';
import { useLanguage } from '../i18n/i18n';
import { getVariation } from '../variations';
import { ConfirmDialog } from './overlay/ConfirmDialog';

interface DeleteGameDialogProps {
  game: FinishedGame;
  onConfirm(): void;
  onClose(): void;
}

export function DeleteGameDialog({ game, ...handlers }: DeleteGameDialogProps) {
  const { t } = useTranslation();
  const country = getVariation(game.variationId).name[useLanguage()];
  const date = useDateFormatter().formatDate(game.finishedAt);
  return (
    <ConfirmDialog
      title={t('pastGames.deleteTitle')}
      message={t('pastGames.deleteMessage', { country, date })}
      confirmLabel={t('common.delete')}
      isDestructive
      {...handlers}
    />
  );
}
