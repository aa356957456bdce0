import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';
import styled from 'styled-components/native';

import type { Seat } from '../../domain/game';
import { getDisplayName } from '../../domain/seatNames';
import { getStanding, type Placement } from '../../domain/standings';
import type { Variation } from '../../domain/variation';
import { describeStanding } from '../../i18n/gameText';
import { useGame } from '../../stores/GameContext';
import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE, useWindowLayout } from '../../theme/layout';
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

const MIN_INLINE_COLUMN_WIDTH = 96;
const INLINE_BADGE_WIDTH = 32;

interface HeaderRowProps {
  variation: Variation;
  seats: readonly Seat[];
}

export function HeaderRow({ variation, seats }: HeaderRowProps) {
  const { t } = useTranslation();
  const { columnWidth, hasLargeCells } = useGrid();
  const { fontScale, isShortLandscape } = useWindowLayout();
  // The badge moves beside the name where height is scarce.
  const isInline = isShortLandscape && columnWidth >= MIN_INLINE_COLUMN_WIDTH * fontScale;

  function getNameStyle(name: string): TextStyle {
    const fontSize = getNameFontSize(name, {
      width: columnWidth - 4 - (isInline ? INLINE_BADGE_WIDTH : 0),
      maxFontSize: hasLargeCells ? 19 : 14,
      fontScale,
    });
    return { fontSize, lineHeight: fontSize + 3 };
  }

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
      {seats.map(({ position, name }) => (
        <HeaderCell
          key={position}
          seats={seats}
          position={position}
          hint={t('sheet.renameHint')}
          isInline={isInline}
          nameStyle={getNameStyle(name)}
        />
      ))}
    </Container>
  );
}

interface HeaderCellProps {
  seats: readonly Seat[];
  position: number;
  hint: string;
  isInline: boolean;
  nameStyle: TextStyle;
}

/** One digit can change every rank, so whatever does not depend on the score comes in as props. */
function HeaderCell({ seats, position, hint, isInline, nameStyle }: HeaderCellProps) {
  const { t } = useTranslation();
  const { actions } = useGrid();
  const standing = useGame((game) => {
    const { rank, total, placement } = getStanding(game, position);
    return { rank, total, placement };
  });
  const { fill, text, badgeFill, badgeText } = HEADER_COLORS[standing.placement];

  return (
    <Cell
      $position={position}
      $fill={fill}
      $isInline={isInline}
      label={describeStanding(t, getDisplayName(seats, position), standing)}
      hint={hint}
      onPress={actions && (() => actions.renameSeat(position))}
    >
      <NumberBadge value={standing.rank} fillColor={badgeFill} textColor={badgeText} />
      <SeatName
        seats={seats}
        position={position}
        color={text}
        isCentered
        canWrap
        style={nameStyle}
      />
    </Cell>
  );
}

const Container = styled.View`
  flex-direction: row;
  border-bottom-width: 2px;
  border-bottom-color: ${getColor('text')};
`;

const Cell = styled(SeatColumnCell)<{ $isInline: boolean }>`
  min-height: ${MIN_TOUCH_SIZE}px;
  flex-direction: ${({ $isInline }) => ($isInline ? 'row' : 'column')};
  justify-content: ${({ $isInline }) => ($isInline ? 'center' : 'flex-start')};
  gap: 4px;
  padding: ${({ $isInline }) => ($isInline ? 2 : 9)}px 1px;
`;
