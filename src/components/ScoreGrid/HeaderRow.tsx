import styled from 'styled-components/native';

import type { Seat } from '../../domain/game';
import type { Variation } from '../../domain/variation';
import { getColor } from '../../theme/theme';
import { Text } from '../Text';
import { FixedLabel, getLabelPadding } from './FixedLabel';
import { useGrid } from './GridContext';
import { HeaderCell } from './HeaderCell';

export function HeaderRow({ variation, seats }: { variation: Variation; seats: readonly Seat[] }) {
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

const Container = styled.View`
  flex-direction: row;
  border-bottom-width: 2px;
  border-bottom-color: ${getColor('text')};
`;
