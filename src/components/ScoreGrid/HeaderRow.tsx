import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { getItem } from '../../domain/arrays';
import type { Seat } from '../../domain/game';
import { getDisplayName } from '../../domain/seatNames';
import { getStanding, type Placement } from '../../domain/standings';
import type { Variation } from '../../domain/variation';
import { describeStanding } from '../../i18n/gameText';
import { useGame } from '../../stores/GameContext';
import type { ColorName } from '../../theme/colors';
import { useWindowLayout } from '../../theme/layout';
import { getColor } from '../../theme/theme';
import { NumberBadge } from '../NumberBadge';
import { SeatName } from '../SeatName';
import { Text } from '../Text';
import { FixedLabel, getLabelPadding } from './FixedLabel';
import { useGrid } from './GridContext';
import { getNameFontSize } from './gridLayout';
import { SeatColumnCell } from './SeatColumnCell';

interface HeaderColors {
  fill: ColorName;
  text: ColorName;
  badgeFill: ColorName;
  badgeText: ColorName;
}

const HEADER_COLORS: Record<Placement, HeaderColors> = {
  leader: { fill: 'gold', text: 'onGold', badgeFill: 'onGold', badgeText: 'gold' },
  middle: { fill: 'surface', text: 'text', badgeFill: 'surfaceSunken', badgeText: 'text' },
  last: { fill: 'red', text: 'onRed', badgeFill: 'onRed', badgeText: 'red' },
};

interface HeaderRowProps {
  variation: Variation;
  seats: readonly Seat[];
}

export function HeaderRow({ variation, seats }: HeaderRowProps) {
  const { hasLargeCells } = useGrid();
  return (
    <Container>
      <FixedLabel>
        <Text
          variant="titleSmall"
          isScaleCapped
          numberOfLines={1}
          style={[getLabelPadding(hasLargeCells), !hasLargeCells && { fontSize: 14 }]}
        >
          {variation.gameName}
        </Text>
      </FixedLabel>
      {seats.map(({ position }) => (
        <HeaderCell key={position} seats={seats} position={position} />
      ))}
    </Container>
  );
}

interface HeaderCellProps {
  seats: readonly Seat[];
  position: number;
}

function HeaderCell({ seats, position }: HeaderCellProps) {
  const { t } = useTranslation();
  const { actions } = useGrid();
  const standing = useGame((game) => {
    const { rank, total, placement } = getStanding(game, position);
    return { rank, total, placement };
  });

  return (
    <SeatColumnCell
      $position={position}
      $fill={HEADER_COLORS[standing.placement].fill}
      label={describeStanding(t, getDisplayName(seats, position), standing)}
      hint={t('sheet.renameHint')}
      onPress={actions && (() => actions.renameSeat(position))}
    >
      <HeaderContent
        seats={seats}
        position={position}
        rank={standing.rank}
        placement={standing.placement}
      />
    </SeatColumnCell>
  );
}

const MIN_INLINE_COLUMN_WIDTH = 96;
const INLINE_BADGE_WIDTH = 32;

const HeaderContent = memo(function HeaderContent({
  seats,
  position,
  rank,
  placement,
}: HeaderCellProps & { rank: number; placement: Placement }) {
  const { columnWidth, hasLargeCells } = useGrid();
  const { fontScale, isShortLandscape } = useWindowLayout();
  const { text, badgeFill, badgeText } = HEADER_COLORS[placement];
  const { name } = getItem(seats, position);

  // The badge moves beside the name where height is scarce.
  const isInline = isShortLandscape && columnWidth >= MIN_INLINE_COLUMN_WIDTH * fontScale;
  const fontSize = getNameFontSize(name, {
    width: columnWidth - 4 - (isInline ? INLINE_BADGE_WIDTH : 0),
    maxFontSize: hasLargeCells ? 19 : 14,
    fontScale,
  });

  return (
    <Content $isInline={isInline}>
      <NumberBadge value={rank} fillColor={badgeFill} textColor={badgeText} />
      <SeatName
        seats={seats}
        position={position}
        color={text}
        isCentered
        canWrap
        style={{ fontSize, lineHeight: fontSize + 3 }}
      />
    </Content>
  );
});

const Container = styled.View`
  flex-direction: row;
  border-bottom-width: 2px;
  border-bottom-color: ${getColor('text')};
`;

const Content = styled.View<{ $isInline: boolean }>`
  flex: 1;
  min-height: 48px;
  align-self: stretch;
  flex-direction: ${({ $isInline }) => ($isInline ? 'row' : 'column')};
  align-items: center;
  justify-content: ${({ $isInline }) => ($isInline ? 'center' : 'flex-start')};
  gap: 4px;
  padding: ${({ $isInline }) => ($isInline ? 2 : 9)}px 1px;
`;
