import { useTranslation } from 'react-i18next';

import { AppBarSubtitle } from '../../components/AppBar';
import { getDealerPosition } from '../../domain/dealer';
import { getCurrentRow } from '../../domain/progress';
import { getDisplayName } from '../../domain/seatNames';
import type { Variation } from '../../domain/variation';
import { joinDetails } from '../../i18n/format';
import { getRowName } from '../../i18n/gameText';
import { useGame } from '../../stores/GameContext';

/** Names the current round, its dealer and the number of cards to deal. */
export function SheetSubtitle({ variation }: { variation: Variation }) {
  const { t } = useTranslation();
  const deal = useGame((game) => {
    const row = getCurrentRow(game);
    if (row === null) return null;
    return { row, name: getDisplayName(game.seats, getDealerPosition(game, row)) };
  });

  return (
    <AppBarSubtitle>
      {deal
        ? joinDetails(
            getRowName(t, deal.row),
            t('sheet.dealer', { name: deal.name, count: variation.dealtCardCount }),
          )
        : t('sheet.allRowsComplete')}
    </AppBarSubtitle>
  );
}
