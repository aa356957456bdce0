import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/Button';
import { Row, WrappingRow } from '../../components/containers';
import { SectionLabel, Text } from '../../components/Text';
import { MAX_SEAT_COUNT, MIN_SEAT_COUNT } from '../../domain/game';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';

interface SeatCountStepperProps {
  seatCount: number;
  onChange(seatCount: number): void;
}

export function SeatCountStepper({ seatCount, onChange }: SeatCountStepperProps) {
  const { t } = useTranslation();
  const countLabel = t('game.players', { count: seatCount });
  useChangeAnnouncement(countLabel);

  return (
    <WrappingRow style={{ justifyContent: 'space-between' }}>
      <SectionLabel>{t('newGame.players')}</SectionLabel>
      <Row $gap={16}>
        <IconButton
          label={t('newGame.removePlayer')}
          icon={Minus}
          disabled={seatCount === MIN_SEAT_COUNT}
          onPress={() => onChange(seatCount - 1)}
        />
        <Text variant="total" aria-label={countLabel}>
          {seatCount}
        </Text>
        <IconButton
          label={t('newGame.addPlayer')}
          icon={Plus}
          disabled={seatCount === MAX_SEAT_COUNT}
          onPress={() => onChange(seatCount + 1)}
        />
      </Row>
    </WrappingRow>
  );
}
