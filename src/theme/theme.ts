import type { DefaultTheme } from 'styled-components/native';

import {
  DARK_CHART_SERIES,
  DARK_COLORS,
  LIGHT_CHART_SERIES,
  LIGHT_COLORS,
  type ColorName,
  type Colors,
} from './colors';

declare module 'styled-components/native' {
  export interface DefaultTheme {
    isDark: boolean;
    colors: Colors;
    chartSeries: readonly string[];
  }
}

export const LIGHT_THEME: DefaultTheme = {
  isDark: false,
  colors: LIGHT_COLORS,
  chartSeries: LIGHT_CHART_SERIES,
};

export const DARK_THEME: DefaultTheme = {
  isDark: true,
  colors: DARK_COLORS,
  chartSeries: DARK_CHART_SERIES,
};

/** Returns a styled-components interpolation for the theme color `colorName`. */
export function getColor(colorName: ColorName) {
  return ({ theme }: { theme: DefaultTheme }) => theme.colors[colorName];
}
