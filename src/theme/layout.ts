import { useWindowDimensions } from 'react-native';

export const RADIUS = { key: 14, button: 16, card: 20, sheet: 26 };
export const MIN_TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 560;
export const TRANSITION_DURATION_MS = 200;

const SHORT_WINDOW_HEIGHT = 480;
const LARGE_FONT_SCALE = 1.4;

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    /** A phone in landscape. */
    isShortLandscape: height < SHORT_WINDOW_HEIGHT && width > height,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
