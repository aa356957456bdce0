import { memo } from 'react';
import styled from 'styled-components/native';

import { getItem } from '../domain/arrays';
import type { Seat } from '../domain/game';
import { getNameSuffix } from '../domain/seatNames';
import { Text, type TextProps } from './Text';

interface SeatNameProps extends TextProps {
  seats: readonly Seat[];
  position: number;
  /** Lets a name of several words take two lines, and the seat number a line of its own. */
  canWrap?: boolean;
}

/** The name can end in an ellipsis; the seat number of a duplicate name is never cut. */
export const SeatName = memo(function SeatName({
  seats,
  position,
  canWrap,
  ...textProps
}: SeatNameProps) {
  const { name } = getItem(seats, position);
  const suffix = getNameSuffix(seats, position);
  return (
    <Container
      style={[
        canWrap && { flexWrap: 'wrap' },
        textProps.isCentered && { justifyContent: 'center' },
      ]}
    >
      <Name variant="name" numberOfLines={canWrap && name.includes(' ') ? 2 : 1} {...textProps}>
        {name}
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
