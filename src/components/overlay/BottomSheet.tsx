import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import {
  MAX_CONTENT_WIDTH,
  RADIUS,
  TRANSITION_DURATION_MS,
  useWindowLayout,
} from '../../theme/layout';
import { useBottomPadding } from '../Screen';
import { Overlay, type OverlayProps } from './Overlay';

interface BottomSheetProps extends OverlayProps {
  label: string;
  maxWidth?: number;
}

export function BottomSheet({
  label,
  maxWidth = MAX_CONTENT_WIDTH,
  onClose,
  children,
}: BottomSheetProps) {
  const { colors } = useTheme();
  const { height } = useWindowLayout();
  const paddingBottom = useBottomPadding(10);
  const progress = useEntranceProgress(TRANSITION_DURATION_MS);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height * 0.6 }],
  }));

  return (
    <Overlay onClose={onClose}>
      <Animated.View
        role="dialog"
        aria-label={label}
        style={[
          {
            width: '100%',
            maxWidth,
            flexShrink: 1,
            alignSelf: 'center',
            marginTop: 'auto',
            paddingTop: 12,
            paddingBottom,
            borderTopLeftRadius: RADIUS.sheet,
            borderTopRightRadius: RADIUS.sheet,
            backgroundColor: colors.surface,
          },
          slideStyle,
        ]}
      >
        {children}
      </Animated.View>
    </Overlay>
  );
}
