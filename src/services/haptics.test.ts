import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { playHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
  impactAsync: jest.fn(async () => undefined),
}));

// On Android, selectionAsync and impactAsync would need the VIBRATE permission.
const EXPECTED_CALLS = {
  ios: { key: [Haptics.selectionAsync], winner: [Haptics.impactAsync, 'medium'] },
  android: {
    key: [Haptics.performAndroidHapticsAsync, 'keyboard-tap'],
    winner: [Haptics.performAndroidHapticsAsync, 'long-press'],
  },
};

it.each(['key', 'winner'])('plays the %s haptic with a call that needs no permission', (kind) => {
  const [expectedFunction, ...expectedArguments] = EXPECTED_CALLS[Platform.OS][kind];

  playHaptic(kind);

  expect(expectedFunction).toHaveBeenLastCalledWith(...expectedArguments);
});
