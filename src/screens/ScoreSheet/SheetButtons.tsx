import Coins from 'lucide-react-native/icons/coins';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/Button';
import { FlexibleButton } from '../../components/ButtonRow';
import { BONUS_ROW } from '../../domain/game';
import { getCurrentRow, isOnlyBonusRowEmpty } from '../../domain/progress';
import { useGame } from '../../stores/GameContext';
import { useWindowLayout } from '../../theme/layout';

const MIN_WIDTH_FOR_BUYS_TEXT = 360;

interface SheetButtonsProps {
  /** Undefined for a variation without buys. */
  onOpenBuys?(): void;
  onOpenRow(row: number): void;
  onFinish(): void;
}

export function SheetButtons({ onOpenBuys, onOpenRow, onFinish }: SheetButtonsProps) {
  const { t } = useTranslation();
  const { width, hasLargeText } = useWindowLayout();
  const currentRow = useGame(getCurrentRow);
  const canSkipBonus = useGame(isOnlyBonusRowEmpty);
  const isCrowded = canSkipBonus || hasLargeText;
  const BuysButton = isCrowded || width < MIN_WIDTH_FOR_BUYS_TEXT ? IconButton : Button;

  return (
    <>
      {onOpenBuys && (
        <BuysButton
          label={t('buys.title')}
          icon={Coins}
          variant="secondaryOnBackground"
          onPress={onOpenBuys}
        />
      )}
      {canSkipBonus && (
        <FlexibleButton
          label={t('sheet.finish')}
          variant="secondaryOnBackground"
          onPress={onFinish}
        />
      )}
      {currentRow === null ? (
        <FlexibleButton
          label={t('sheet.finish')}
          icon={isCrowded ? undefined : Flag}
          variant="primaryOnBackground"
          onPress={onFinish}
        />
      ) : (
        <FlexibleButton
          label={
            currentRow === BONUS_ROW
              ? t('sheet.scoreBonus')
              : t('sheet.scoreRound', { row: currentRow })
          }
          icon={isCrowded ? undefined : Pencil}
          variant="primaryOnBackground"
          onPress={() => onOpenRow(currentRow)}
        />
      )}
    </>
  );
}
