import { memo } from 'react';
import styled from 'styled-components/native';

import { getItem } from '../domain/arrays';
import type { Seat } from '../domain/game';
import { getNameSuffix } from '../domain/seatNames';
import { Text, type TextProps } from './Text';

interface SeatNameProps extends TextProps {
  seats: readonly Seat[];
  position: number;
  /** Moves the seat number to its own line, instead of shortening the name, when space is short. */
  canWrapSuffix?: boolean;
}

/** The name can end in an ellipsis; the seat number of a duplicate name is never cut. */
export const SeatName = memo(function SeatName({
  seats,
  position,
  canWrapSuffix,
  numberOfLines = 1,
  ...textProps
}: SeatNameProps) {
  const suffix = getNameSuffix(seats, position);
  return (
    <Container style={canWrapSuffix && { flexWrap: 'wrap', justifyContent: 'center' }}>
      <Name variant="name" numberOfLines={numberOfLines} {...textProps}>
        {getItem(seats, position).name}
      </Name>
      {suffix && (
        <Suffix variant="name" {...textProps}>
          {suffix}
        </Suffix>
      )}
    </Container>
  );
});

const Container = styled.View`
  max-width: 100%;
  flex-shrink: 1;
  flex-direction: row;
  align-items: center;
  column-gap: 3px;
`;

const Name = styled(Text)`
  max-width: 100%;
  flex-shrink: 1;
`;

const Suffix = styled(Text)`
  flex-shrink: 0;
`;
