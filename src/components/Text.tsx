import {
  StyleSheet,
  Text as NativeText,
  type TextStyle,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useTheme } from 'styled-components/native';

import { DARK_COLORS, LIGHT_COLORS, type ColorName, type Colors } from '../theme/colors';
import {
  MAX_FONT_SCALE,
  MAX_KEY_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Limits the system font scale to MAX_KEY_FONT_SCALE. For keys and grid digits. */
  isScaleCapped?: boolean;
}

function createColorStyles(colors: Colors) {
  const entries = Object.entries(colors).map(([colorName, color]) => [colorName, { color }]);
  return StyleSheet.create<Record<string, TextStyle>>(Object.fromEntries(entries));
}

// Created once, because several texts render on every key.
const LIGHT_COLOR_STYLES = createColorStyles(LIGHT_COLORS);
const DARK_COLOR_STYLES = createColorStyles(DARK_COLORS);

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // Not "auto", which aligns a right-to-left name to the far edge.
  leading: { textAlign: 'left' },
});

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isScaleCapped,
  style,
  ...props
}: TextProps) {
  const colorStyles = useTheme().isDark ? DARK_COLOR_STYLES : LIGHT_COLOR_STYLES;
  return (
    <NativeText
      maxFontSizeMultiplier={isScaleCapped ? MAX_KEY_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        colorStyles[color],
        isCentered ? styles.centered : styles.leading,
        style,
      ]}
      {...props}
    />
  );
}

export function Heading(props: TextProps) {
  return <Text role="heading" variant="title" {...props} />;
}

export function SectionLabel(props: TextProps) {
  return <Heading variant="overline" color="textMuted" {...props} />;
}
