import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Game, Seat } from '../domain/game';
import { getDisplayName } from '../domain/seatNames';
import { listRanking, type Placement, type Standing } from '../domain/standings';
import { formatPoints, joinLabelParts } from '../i18n/format';
import { describeStanding } from '../i18n/gameText';
import type { ColorName } from '../theme/colors';
import { RADIUS, useWindowLayout } from '../theme/layout';
import { getColor } from '../theme/theme';
import { Fill, Row } from './containers';
import { NumberBadge } from './NumberBadge';
import { SeatName } from './SeatName';
import { Text } from './Text';

const BADGE_COLORS: Record<Placement, { fillColor?: ColorName; textColor?: ColorName }> = {
  leader: { fillColor: 'onGold', textColor: 'gold' },
  middle: {},
  last: { fillColor: 'red', textColor: 'onRed' },
};

interface RankingListProps {
  game: Game;
  /** For use on `surface`, where the list needs its own edge. */
  isOutlined?: boolean;
}

export function RankingList({ game, isOutlined = false }: RankingListProps) {
  return (
    <List role="list" $isOutlined={isOutlined}>
      {listRanking(game).map((standing, index) => (
        <RankingItem
          key={standing.position}
          seats={game.seats}
          standing={standing}
          hasDivider={index > 0}
        />
      ))}
    </List>
  );
}

interface RankingItemProps {
  seats: readonly Seat[];
  standing: Standing;
  hasDivider: boolean;
}

function RankingItem({ seats, standing, hasDivider }: RankingItemProps) {
  const { t } = useTranslation();
  const { hasLargeText } = useWindowLayout();
  const { position, rank, total, gap, placement } = standing;
  const isLeader = placement === 'leader';
  const textColor = isLeader ? 'onGold' : 'text';
  const label = joinLabelParts(
    describeStanding(t, getDisplayName(seats, position), standing),
    !isLeader && t('game.gap', { gap }),
  );

  return (
    <Item
      accessible
      role="listitem"
      aria-label={label}
      $gap={12}
      $isLeader={isLeader}
      $hasDivider={hasDivider}
    >
      <NumberBadge value={rank} {...BADGE_COLORS[placement]} />
      <Fill>
        <SeatName seats={seats} position={position} variant="strong" color={textColor} canWrap />
      </Fill>
      <Totals $isStacked={hasLargeText}>
        {!isLeader && (
          <Text variant="secondary" color="textMuted">
            +{gap}
          </Text>
        )}
        <Text variant="total" color={textColor}>
          {formatPoints(total)}
        </Text>
      </Totals>
    </Item>
  );
}

const List = styled.View<{ $isOutlined: boolean }>`
  overflow: hidden;
  border-width: ${({ $isOutlined }) => ($isOutlined ? 1 : 0)}px;
  border-color: ${getColor('border')};
  border-radius: ${RADIUS.card}px;
  background-color: ${({ $isOutlined, theme }) =>
    theme.colors[$isOutlined ? 'surfaceRaised' : 'surface']};
`;

const Item = styled(Row)<{ $isLeader: boolean; $hasDivider: boolean }>`
  min-height: 52px;
  padding: 4px 16px;
  border-top-width: ${({ $hasDivider }) => ($hasDivider ? 1 : 0)}px;
  border-top-color: ${({ $isLeader, theme }) =>
    $isLeader ? `${theme.colors.onGold}26` : theme.colors.border};
  background-color: ${({ $isLeader, theme }) => ($isLeader ? theme.colors.gold : 'transparent')};
`;

const Totals = styled.View<{ $isStacked: boolean }>`
  flex-direction: ${({ $isStacked }) => ($isStacked ? 'column-reverse' : 'row')};
  align-items: ${({ $isStacked }) => ($isStacked ? 'flex-end' : 'center')};
  column-gap: 12px;
`;
