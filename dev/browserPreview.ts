import { Dimensions } from 'react-native';

import type { AppServices } from '../src/services/AppServices';
import { deviceServices } from '../src/services/deviceServices';

const backListeners: (() => void)[] = [];

/** The device's services, with stand-ins for what a browser lacks. SQLite is the real one. */
export const previewServices: AppServices = {
  ...deviceServices,
  playHaptic: () => undefined,
  setKeepAwake: () => undefined,
  shareText: async (text) => window.alert(text),

  addBackListener(listener) {
    backListeners.push(listener);
    return () => backListeners.splice(backListeners.indexOf(listener), 1);
  },
};

/** Makes browser input behave as on a phone, and reports `fontScale` as the system font scale. */
export function emulatePhone(fontScale: number): void {
  // Escape stands in for Android Back on an overlay.
  document.addEventListener('keyup', (event) => {
    if (event.key === 'Escape') backListeners.at(-1)?.();
  });

  // On a phone, a tap on a button leaves the text field focused.
  document.addEventListener('mousedown', (event) => {
    if (event.target instanceof Element && event.target.closest('button')) event.preventDefault();
  });

  // react-native-web always reports 1. This changes the layout only, not the size of the text.
  Dimensions.get('window').fontScale = fontScale;
}
