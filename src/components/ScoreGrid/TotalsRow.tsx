import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Seat } from '../../domain/game';
import { getDisplayName } from '../../domain/seatNames';
import { getStanding, type Placement } from '../../domain/standings';
import { formatPoints, joinLabelParts } from '../../i18n/format';
import { describeTotal } from '../../i18n/gameText';
import { useGame } from '../../stores/GameContext';
import type { ColorName } from '../../theme/colors';
import { useWindowLayout } from '../../theme/layout';
import { getColor } from '../../theme/theme';
import type { TextVariant } from '../../theme/typography';
import { Text } from '../Text';
import { FixedLabel, getLabelPadding } from './FixedLabel';
import { useGrid } from './GridContext';
import { SeatColumnCell } from './SeatColumnCell';

const TOTAL_FILLS: Record<Placement, ColorName> = {
  leader: 'goldTint',
  middle: 'surface',
  last: 'redTint',
};

function getTotalVariant(total: number, hasLargeCells: boolean): TextVariant {
  if (hasLargeCells) return 'totalLarge';
  return total >= 1000 ? 'totalSmall' : 'total';
}

export function TotalsRow({ seats }: { seats: readonly Seat[] }) {
  const { t } = useTranslation();
  const { hasLargeCells } = useGrid();
  const { isShortLandscape } = useWindowLayout();
  return (
    <Container style={{ minHeight: isShortLandscape ? 42 : 56 }}>
      <FixedLabel>
        <Text variant="titleSmall" style={getLabelPadding(hasLargeCells)}>
          {t('sheet.total')}
        </Text>
      </FixedLabel>
      {seats.map(({ position }) => (
        <TotalCell key={position} name={getDisplayName(seats, position)} position={position} />
      ))}
    </Container>
  );
}

function TotalCell({ name, position }: { name: string; position: number }) {
  const { t } = useTranslation();
  const { hasLargeCells } = useGrid();
  const { total, placement } = useGame((game) => {
    const standing = getStanding(game, position);
    return { total: standing.total, placement: standing.placement };
  });

  return (
    <SeatColumnCell
      $position={position}
      $fill={TOTAL_FILLS[placement]}
      label={joinLabelParts(name, describeTotal(t, total))}
    >
      <Text variant={getTotalVariant(total, hasLargeCells)} isScaleCapped>
        {formatPoints(total)}
      </Text>
    </SeatColumnCell>
  );
}

const Container = styled.View`
  flex-direction: row;
  border-top-width: 2px;
  border-top-color: ${getColor('text')};
`;
