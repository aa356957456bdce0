import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { TRANSITION_DURATION_MS } from '../../theme/layout';
import { DoubleTapGuard } from '../DoubleTapGuard';

interface OverlayHostProps {
  overlay: ReactNode;
  children: ReactNode;
}

/**
 * Fills its parent with `children`, and dims and hides them from screen readers while `overlay` is
 * present. React Native's Modal is not used: it covers the toast, and iOS refuses a second one.
 */
export function OverlayHost({ overlay, children }: OverlayHostProps) {
  const isOpen = Boolean(overlay);
  const [hasOpened, setHasOpened] = useState(false);
  if (isOpen && !hasOpened) setHasOpened(true);

  return (
    <>
      <View aria-hidden={isOpen} collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
      <Scrim isVisible={isOpen} />
      {isOpen ? overlay : hasOpened && <DoubleTapGuard />}
    </>
  );
}

function Scrim({ isVisible }: { isVisible: boolean }) {
  const { colors } = useTheme();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: TRANSITION_DURATION_MS }),
  }));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.scrim, pointerEvents: 'none' },
        opacityStyle,
      ]}
    />
  );
}
