import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { getItem } from '../../domain/arrays';
import type { Seat } from '../../domain/game';
import { getDisplayName } from '../../domain/seatNames';
import { getStanding, type Placement } from '../../domain/standings';
import { describeStanding } from '../../i18n/gameText';
import { useGame } from '../../stores/GameContext';
import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE, useWindowLayout } from '../../theme/layout';
import { NumberBadge } from '../NumberBadge';
import { SeatName } from '../SeatName';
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

export function HeaderCell({ seats, position }: { seats: readonly Seat[]; position: number }) {
  const { t } = useTranslation();
  const { columnWidth, hasLargeCells, actions } = useGrid();
  const { fontScale, isShortLandscape } = useWindowLayout();
  const name = getDisplayName(seats, position);
  // One digit can change every rank. Round entry hides the grid from screen readers, so the label
  // omits the standing meanwhile, and a new rank renders only its badge.
  const { placement, label } = useGame((game) => {
    const standing = getStanding(game, position);
    return {
      placement: standing.placement,
      label: game.focus ? name : describeStanding(t, name, standing),
    };
  });
  const colors = HEADER_COLORS[placement];

  // The badge moves beside the name where height is scarce.
  const isInline = isShortLandscape && columnWidth >= MIN_INLINE_COLUMN_WIDTH * fontScale;
  const fontSize = getNameFontSize(getItem(seats, position).name, {
    width: columnWidth - 4 - (isInline ? INLINE_BADGE_WIDTH : 0),
    maxFontSize: hasLargeCells ? 19 : 14,
    fontScale,
  });

  return (
    <Cell
      $position={position}
      $fill={colors.fill}
      $isInline={isInline}
      label={label}
      hint={t('sheet.renameHint')}
      onPress={actions && (() => actions.renameSeat(position))}
    >
      <RankBadge position={position} colors={colors} />
      <SeatName
        seats={seats}
        position={position}
        color={colors.text}
        isCentered
        canWrap
        style={{ fontSize, lineHeight: fontSize + 3 }}
      />
    </Cell>
  );
}

function RankBadge({ position, colors }: { position: number; colors: HeaderColors }) {
  const rank = useGame((game) => getStanding(game, position).rank);
  return <NumberBadge value={rank} fillColor={colors.badgeFill} textColor={colors.badgeText} />;
}

const Cell = styled(SeatColumnCell)<{ $isInline: boolean }>`
  min-height: ${MIN_TOUCH_SIZE}px;
  flex-direction: ${({ $isInline }) => ($isInline ? 'row' : 'column')};
  justify-content: ${({ $isInline }) => ($isInline ? 'center' : 'flex-start')};
  gap: 4px;
  padding: ${({ $isInline }) => ($isInline ? 2 : 9)}px 1px;
`;
