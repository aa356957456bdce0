export const LIGHT_COLORS = {
  background: '#0F4032',
  backgroundRaised: '#1B5644',
  onBackground: '#FBF6EA',
  onBackgroundMuted: '#B5D0C3',
  surface: '#FBF6EA',
  surfaceRaised: '#FFFFFF',
  surfaceSunken: '#F0E8D4',
  border: '#DDD3BC',
  rowLabelBorder: '#E0A39B',
  text: '#1E2A26',
  textMuted: '#5A645C',
  accent: '#1F3F94',
  accentTint: '#E3EAFB',
  primary: '#0F4032',
  onPrimary: '#FBF6EA',
  gold: '#F2C14E',
  onGold: '#3D2B00',
  goldTint: '#FBEDC4',
  winnerIcon: '#A86F00',
  red: '#B8322A',
  onRed: '#FFFFFF',
  redTint: '#F8DFD9',
  dangerText: '#B8322A',
  scrim: 'rgba(4, 20, 15, 0.6)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#08201A',
  backgroundRaised: '#14362C',
  surface: '#1A2521',
  surfaceRaised: '#27342F',
  surfaceSunken: '#131C19',
  border: '#37453E',
  rowLabelBorder: '#7A4741',
  text: '#F1EBDC',
  textMuted: '#A9B4AA',
  accent: '#AFC6FF',
  accentTint: '#26344F',
  primary: '#CFE8DA',
  onPrimary: '#08201A',
  goldTint: '#3B3319',
  winnerIcon: '#F2C14E',
  redTint: '#43221F',
  dangerText: '#FF9C92',
};

// One chart color per seat position.
export const LIGHT_CHART_SERIES = [
  '#1F3F94',
  '#1B7A5A',
  '#7A3E9D',
  '#0E7490',
  '#A23B72',
  '#6B5B3E',
  '#475569',
];
export const DARK_CHART_SERIES = [
  '#AFC6FF',
  '#7FD6B2',
  '#D3A9F0',
  '#79D3E8',
  '#F2A3CB',
  '#D2C09B',
  '#B8C2D0',
];
