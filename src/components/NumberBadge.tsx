import { memo } from 'react';
import styled from 'styled-components/native';

import type { ColorName } from '../theme/colors';
import { useWindowLayout } from '../theme/layout';
import { MAX_KEY_FONT_SCALE } from '../theme/typography';
import { Text } from './Text';

const BASE_SIZE = 24;

interface NumberBadgeProps {
  value: number;
  fillColor?: ColorName;
  textColor?: ColorName;
}

/** A rank, seat number or round number in a circle. */
export const NumberBadge = memo(function NumberBadge({
  value,
  fillColor = 'surfaceSunken',
  textColor = 'text',
}: NumberBadgeProps) {
  const size = BASE_SIZE * Math.min(useWindowLayout().fontScale, MAX_KEY_FONT_SCALE);
  return (
    <Circle $size={size} $fillColor={fillColor}>
      <Text variant="name" color={textColor} isScaleCapped>
        {value}
      </Text>
    </Circle>
  );
});

const Circle = styled.View<{ $size: number; $fillColor: ColorName }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${BASE_SIZE}px;
  background-color: ${({ $fillColor, theme }) => theme.colors[$fillColor]};
`;
