import Undo from 'lucide-react-native/icons/undo-2';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Button, IconButton } from '../../components/Button';
import { Column, Divider, Row, WrappingRow } from '../../components/containers';
import { ListSheet } from '../../components/overlay/ListSheet';
import { SeatName } from '../../components/SeatName';
import { Text } from '../../components/Text';
import { createRange } from '../../domain/arrays';
import { addBuy, countExtraBuys, countRemainingBuys, removeBuy } from '../../domain/buys';
import type { Game, Seat } from '../../domain/game';
import { getDisplayName } from '../../domain/seatNames';
import type { BuyRules } from '../../domain/variation';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { joinDetails, joinLabelParts } from '../../i18n/format';
import { useServices } from '../../services/ServicesContext';
import { useSession } from '../../stores/SessionContext';
import { useWindowLayout } from '../../theme/layout';

interface BuysSheetProps {
  seats: readonly Seat[];
  buyRules: BuyRules;
  onClose(): void;
}

export function BuysSheet({ seats, buyRules, onClose }: BuysSheetProps) {
  const { t } = useTranslation();
  const subtitle = joinDetails(
    t('buys.limit', { count: buyRules.limit }),
    !buyRules.isAllowedInFirstRound && t('buys.noneInFirstRound'),
  );
  return (
    <ListSheet title={t('buys.title')} subtitle={subtitle} onClose={onClose}>
      {seats.map((seat) => (
        <Fragment key={seat.id}>
          {seat.position > 0 && <Divider />}
          <SeatBuys seats={seats} seat={seat} buyLimit={buyRules.limit} />
        </Fragment>
      ))}
    </ListSheet>
  );
}

interface SeatBuysProps {
  seats: readonly Seat[];
  seat: Seat;
  buyLimit: number;
}

function SeatBuys({ seats, seat, buyLimit }: SeatBuysProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowLayout();
  const { applyEdit } = useSession();
  const { playHaptic } = useServices();
  const name = getDisplayName(seats, seat.position);
  const remainingCount = countRemainingBuys(seat, buyLimit);
  const extraCount = countExtraBuys(seat, buyLimit);
  const hasBuys = remainingCount > 0;
  const status = joinLabelParts(
    hasBuys ? t('buys.remaining', { count: remainingCount }) : t('buys.noneRemaining'),
    extraCount > 0 && t('buys.extra', { count: extraCount }),
  );
  const statusLabel = joinLabelParts(name, status);
  useChangeAnnouncement(statusLabel);

  function editBuys(edit: (game: Game, position: number) => Game) {
    playHaptic('key');
    void applyEdit((game) => edit(game, seat.position));
  }

  return (
    <WrappingRow style={{ justifyContent: 'flex-end' }}>
      <Column
        accessible
        aria-label={statusLabel}
        $gap={6}
        style={{ flexGrow: 1, flexBasis: 110 * fontScale }}
      >
        <WrappingRow $gap={4}>
          <SeatName seats={seats} position={seat.position} variant="strong" />
          <Text variant="secondary" color={hasBuys ? 'textMuted' : 'dangerText'}>
            {status}
          </Text>
        </WrappingRow>
        <Row $gap={3}>
          {createRange(buyLimit).map((index) => (
            <BuyToken key={index} $isAvailable={index < remainingCount} />
          ))}
        </Row>
      </Column>
      <Row>
        <IconButton
          label={t('buys.takeBackFor', { name })}
          icon={Undo}
          disabled={seat.buyCount === 0}
          onPress={() => editBuys(removeBuy)}
        />
        <BuyButton
          label={t(hasBuys ? 'buys.buyFor' : 'buys.extraBuyFor', { name })}
          text={t(hasBuys ? 'buys.buy' : 'buys.extraBuy')}
          variant={hasBuys ? 'primary' : 'secondary'}
          style={{ width: 88 * fontScale }}
          onPress={() => editBuys(addBuy)}
        />
      </Row>
    </WrappingRow>
  );
}

const BuyToken = styled.View<{ $isAvailable: boolean }>`
  max-width: 13px;
  flex: 1;
  aspect-ratio: 1;
  border-radius: 7px;
  background-color: ${({ $isAvailable, theme }) => theme.colors[$isAvailable ? 'accent' : 'border']};
`;

const BuyButton = styled(Button)`
  min-height: 48px;
  padding: 2px 6px;
`;
