import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '../theme/colors';
import { useWindowLayout } from '../theme/layout';
import { capFontScale } from '../theme/typography';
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
  const { colors } = useTheme();
  // The system scales lineHeight by the same factor.
  const size = BASE_SIZE * capFontScale(useWindowLayout().fontScale);
  return (
    <Text
      variant="name"
      color={textColor}
      isCentered
      isScaleCapped
      style={[
        styles.circle,
        { width: size, borderRadius: size / 2, backgroundColor: colors[fillColor] },
      ]}
    >
      {value}
    </Text>
  );
});

const styles = StyleSheet.create({
  circle: { flexShrink: 0, overflow: 'hidden', lineHeight: BASE_SIZE },
});
