import { useTranslation } from 'react-i18next';

import type { FinishedGame } from '../domain/game';
import type { DateFormatter } from '../i18n/dateFormatter';
import { useLanguage } from '../i18n/i18n';
import { getShareText } from '../i18n/resultsText';
import { useServices } from '../services/ServicesContext';
import { showToast } from '../services/showToast';

/** Returns a function that opens the system share sheet with the ranking of `game`. */
export function useShareGame(
  game: FinishedGame,
  dateFormatter: DateFormatter,
): () => Promise<void> {
  const { t } = useTranslation();
  const language = useLanguage();
  const { shareText } = useServices();

  // No pending state: on iOS the promise can stay unsettled after a cancelled share.
  return () =>
    shareText(getShareText(t, game, language, dateFormatter)).catch(() => showToast('shareFailed'));
}
