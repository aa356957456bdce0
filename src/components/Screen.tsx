import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { useBackSwipeLock } from '../hooks/useBackSwipeLock';
import { MAX_CONTENT_WIDTH } from '../theme/layout';
import { Fill } from './containers';
import { OverlayHost } from './overlay/OverlayHost';

export type ScreenColor = 'background' | 'surface';

interface ScreenProps {
  color: ScreenColor;
  /** The open BottomSheet or Dialog, if any. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** Applies the top and side safe-area insets. The content applies the bottom one. */
export function Screen({ color, overlay, children }: ScreenProps) {
  const { colors, isDark } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const hasOverlay = Boolean(overlay);
  const isTopDark = isDark || color === 'background' || hasOverlay;
  useBackSwipeLock(hasOverlay);

  return (
    <Fill style={{ backgroundColor: colors[color] }}>
      <StatusBar style={isTopDark ? 'light' : 'dark'} />
      <OverlayHost overlay={overlay}>
        <Fill style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>{children}</Fill>
      </OverlayHost>
    </Fill>
  );
}

/** Returns the bottom safe-area inset, or `minimumPadding` when that is larger. */
export function useBottomPadding(minimumPadding: number): number {
  return Math.max(useSafeAreaInsets().bottom, minimumPadding);
}

/** Returns the `contentContainerStyle` of a screen's scrolling content. */
export function useScrollContentStyle(gap: number): ViewStyle {
  return {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap,
    paddingHorizontal: 16,
    paddingTop: 4,
    paddingBottom: useBottomPadding(16),
  };
}

export function ScrollContent({
  gap = 12,
  contentContainerStyle,
  ...props
}: ScrollViewProps & { gap?: number }) {
  const contentStyle = useScrollContentStyle(gap);
  return <ScrollView contentContainerStyle={[contentStyle, contentContainerStyle]} {...props} />;
}
