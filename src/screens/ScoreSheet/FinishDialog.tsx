import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/overlay/ConfirmDialog';
import type { Game } from '../../domain/game';
import {
  countCompleteRows,
  isOnlyBonusRowEmpty,
  listPositionsMissingScores,
} from '../../domain/progress';
import { formatSeatNames } from '../../i18n/gameText';
import { useLanguage } from '../../i18n/i18n';

interface FinishDialogProps {
  game: Game;
  onConfirm(): void;
  onClose(): void;
}

/** Confirms finishing a game that has an empty or incomplete row. */
export function FinishDialog({ game, ...handlers }: FinishDialogProps) {
  const { t } = useTranslation();
  const language = useLanguage();

  function describeGaps(): string {
    const summary = t('sheet.finishGapsMessage', { count: countCompleteRows(game) });
    const positions = listPositionsMissingScores(game);
    if (positions.length === 0) return summary;
    const names = formatSeatNames(game, positions, language);
    return `${summary}\n\n${t('sheet.finishMissingScores', { count: positions.length, names })}`;
  }

  const text = isOnlyBonusRowEmpty(game)
    ? { title: t('sheet.finishBonusTitle'), message: t('sheet.finishBonusMessage') }
    : { title: t('sheet.finishGapsTitle'), message: describeGaps() };

  return <ConfirmDialog {...text} confirmLabel={t('sheet.finish')} {...handlers} />;
}
