import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '../theme/colors';

interface IconProps {
  /** Import it from `lucide-react-native/icons/<name>`. */
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = 22,
  isFilled,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      size={size}
      style={{ flexShrink: 0 }}
    />
  );
});
