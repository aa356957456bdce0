import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackListener } from '../../hooks/useBackListener';

export interface OverlayProps {
  /** Called for Android Back, the screen reader's escape gesture and a tap outside. */
  onClose(): void;
  /** Replaces `onClose` for a tap outside. */
  onOutsidePress?(): void;
  children: ReactNode;
}

/** The modal behavior of BottomSheet and Dialog. Pass those as a Screen's `overlay`. */
export function Overlay({ onClose, onOutsidePress = onClose, children }: OverlayProps) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  useBackListener(onClose);

  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        style={StyleSheet.absoluteFill}
        onPress={onOutsidePress}
      />
      <View
        style={[
          styles.content,
          { paddingTop: Math.max(top, 8), paddingLeft: left, paddingRight: right },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, pointerEvents: 'box-none' } });
