import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Touchable } from '../Touchable';

interface GridCellProps {
  label: string;
  hint?: string;
  /** Without it the cell is plain text to a screen reader, not a button. */
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function GridCell({ label, hint, onPress, ...viewProps }: GridCellProps) {
  const { colors } = useTheme();
  if (!onPress) return <View accessible aria-label={label} {...viewProps} />;
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      pressedStyle={{ backgroundColor: colors.border }}
      onPress={onPress}
      {...viewProps}
    />
  );
}
