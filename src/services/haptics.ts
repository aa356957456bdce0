import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticKind } from './AppServices';

// On Android, only performAndroidHapticsAsync works without the VIBRATE permission, and these two
// constants exist on every supported API level.
const ANDROID_HAPTICS: Record<HapticKind, () => Promise<void>> = {
  key: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Keyboard_Tap),
  winner: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Long_Press),
};

const IOS_HAPTICS: Record<HapticKind, () => Promise<void>> = {
  key: () => Haptics.selectionAsync(),
  winner: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
};

/** A failure is ignored, because the key has already taken effect on screen. */
export function playHaptic(kind: HapticKind): void {
  const haptics = Platform.OS === 'android' ? ANDROID_HAPTICS : IOS_HAPTICS;
  haptics[kind]().catch(() => undefined);
}
