import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import styled from 'styled-components/native';

import { Touchable } from '../../../components/Touchable';
import type { ColorName } from '../../../theme/colors';
import { RADIUS, useWindowLayout } from '../../../theme/layout';
import { getColor } from '../../../theme/theme';

const KEYPAD_ROW_COUNT = 4;

/** A key's rectangle in its keypad. `column` and `row` are 0-based. */
export interface KeyArea {
  columnCount: number;
  column: number;
  row: number;
  columnSpan?: number;
  rowSpan?: number;
}

interface KeyProps {
  area: KeyArea;
  label: string;
  hint?: string;
  fill?: ColorName;
  onPress(): void;
  children: ReactNode;
}

/** The touch area includes the gap around the face, so no tap falls between two keys. */
export function Key({ area, label, hint, fill = 'surfaceRaised', onPress, children }: KeyProps) {
  const { columnCount, column, row, columnSpan = 1, rowSpan = 1 } = area;
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      style={{
        position: 'absolute',
        left: toPercentage(column / columnCount),
        top: toPercentage(row / KEYPAD_ROW_COUNT),
        width: toPercentage(columnSpan / columnCount),
        height: toPercentage(rowSpan / KEYPAD_ROW_COUNT),
        padding: 3,
      }}
      onPress={onPress}
    >
      <Face $fill={fill}>{children}</Face>
    </Touchable>
  );
}

/** The container that positions Key elements. */
export function Keypad({ children }: { children: ReactNode }) {
  const { height } = useWindowLayout();
  return <View style={{ height: KEYPAD_ROW_COUNT * getKeyHeight(height) }}>{children}</View>;
}

function getKeyHeight(windowHeight: number): number {
  if (windowHeight >= 760) return 66;
  return windowHeight >= 640 ? 58 : 54;
}

function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

const Face = styled.View<{ $fill: ColorName }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  border-width: ${({ $fill }) => ($fill === 'surfaceRaised' ? 1 : 0)}px;
  border-color: ${getColor('border')};
  border-radius: ${RADIUS.key}px;
  background-color: ${({ $fill, theme }) => theme.colors[$fill]};
`;
