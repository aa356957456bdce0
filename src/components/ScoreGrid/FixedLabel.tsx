import type { ReactNode } from 'react';
import { Animated } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '../../theme/colors';
import { useGrid } from './GridContext';

interface FixedLabelProps {
  fill?: ColorName;
  children: ReactNode;
}

/** A row's first cell. It is translated by the scroll offset, so it stays at the left edge. */
export function FixedLabel({ fill = 'surface', children }: FixedLabelProps) {
  const { colors } = useTheme();
  const { labelWidth, scrollX } = useGrid();
  return (
    <Animated.View
      style={{
        zIndex: 1,
        width: labelWidth,
        justifyContent: 'center',
        borderRightWidth: 2,
        borderRightColor: colors.rowLabelBorder,
        backgroundColor: colors[fill],
        transform: [{ translateX: scrollX }],
      }}
    >
      {children}
    </Animated.View>
  );
}

export function getLabelPadding(hasLargeCells: boolean) {
  return { paddingLeft: hasLargeCells ? 18 : 10, paddingRight: 2 };
}
