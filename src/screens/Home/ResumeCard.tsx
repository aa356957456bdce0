import { useIsFocused } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Flag } from '../../components/artwork/Flag';
import { Button } from '../../components/Button';
import { Chip, Row, SurfaceCard, WrappingRow } from '../../components/containers';
import { SeatName } from '../../components/SeatName';
import { Heading, Text } from '../../components/Text';
import { ROWS } from '../../domain/game';
import { countCompleteRows } from '../../domain/progress';
import { getDisplayName } from '../../domain/seatNames';
import { listStandings } from '../../domain/standings';
import { formatPoints } from '../../i18n/format';
import { describeStanding } from '../../i18n/gameText';
import { useLanguage } from '../../i18n/i18n';
import type { GameSession } from '../../stores/gameSession';
import { getVariation } from '../../variations';

interface ResumeCardProps {
  session: GameSession;
  onResume(): void;
}

export function ResumeCard({ session, onResume }: ResumeCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  // Home stays mounted under the sheet. It reads the game when its focus changes, because a
  // subscription would render this card on every key.
  useIsFocused();
  const { game } = session.store.getState();
  const completeRowCount = countCompleteRows(game);

  return (
    <SurfaceCard $gap={12}>
      <WrappingRow>
        <Flag variationId={game.variationId} />
        <Heading style={{ flexGrow: 1 }}>{getVariation(game.variationId).name[language]}</Heading>
        <Text variant="secondary" color="textMuted">
          {t('game.progress', { count: completeRowCount })}
        </Text>
      </WrappingRow>
      <Row $gap={4}>
        {ROWS.map((row) => (
          <ProgressSegment key={row} $isFilled={row <= completeRowCount} />
        ))}
      </Row>
      <WrappingRow $gap={5}>
        {listStandings(game).map((standing) => {
          const { position, total, placement } = standing;
          const color = placement === 'leader' ? 'onGold' : 'text';
          return (
            <Chip
              key={position}
              accessible
              aria-label={describeStanding(t, getDisplayName(game.seats, position), standing)}
              $isGold={placement === 'leader'}
            >
              <SeatName seats={game.seats} position={position} variant="secondary" color={color} />
              <Text variant="name" color={color}>
                {formatPoints(total)}
              </Text>
            </Chip>
          );
        })}
      </WrappingRow>
      <Button label={t('home.resume')} icon={Play} isIconFilled onPress={onResume} />
    </SurfaceCard>
  );
}

const ProgressSegment = styled.View<{ $isFilled: boolean }>`
  height: 6px;
  flex: 1;
  border-radius: 3px;
  background-color: ${({ $isFilled, theme }) => theme.colors[$isFilled ? 'primary' : 'border']};
`;
