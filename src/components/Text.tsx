import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '../theme/colors';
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

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isScaleCapped,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={isScaleCapped ? MAX_KEY_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: isCentered ? 'center' : 'left' },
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
