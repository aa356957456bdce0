import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Column, Fill } from '../../components/containers';
import { Icon } from '../../components/Icon';
import { ListItem } from '../../components/ListItem';
import { NumberBadge } from '../../components/NumberBadge';
import { ListSheet } from '../../components/overlay/ListSheet';
import { SeatName } from '../../components/SeatName';
import { getDealerPosition, setDealer } from '../../domain/dealer';
import { ROW_COUNT, type Game } from '../../domain/game';
import { getCurrentRow } from '../../domain/progress';
import { getDisplayName } from '../../domain/seatNames';
import { getRowName } from '../../i18n/gameText';
import { useSession } from '../../stores/SessionContext';

export function DealerSheet({ game, onClose }: { game: Game; onClose(): void }) {
  const { t } = useTranslation();
  const { applyEdit } = useSession();
  const row = getCurrentRow(game) ?? ROW_COUNT;
  const dealerPosition = getDealerPosition(game, row);

  function selectDealer(position: number) {
    void applyEdit((currentGame) => setDealer(currentGame, row, position));
    onClose();
  }

  return (
    <ListSheet
      title={t('sheet.dealerQuestion')}
      subtitle={getRowName(t, row)}
      closeLabel={t('common.cancel')}
      onClose={onClose}
    >
      <Column role="radiogroup">
        {game.seats.map(({ position }) => (
          <ListItem
            key={position}
            role="radio"
            label={getDisplayName(game.seats, position)}
            aria-checked={position === dealerPosition}
            onPress={() => selectDealer(position)}
          >
            <NumberBadge value={position + 1} />
            <Fill>
              <SeatName seats={game.seats} position={position} variant="strong" />
            </Fill>
            {position === dealerPosition && <Icon icon={Check} color="primary" />}
          </ListItem>
        ))}
      </Column>
    </ListSheet>
  );
}
