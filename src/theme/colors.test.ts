import { DARK_THEME, LIGHT_THEME } from './theme';

/** Each text color and the fills that it is drawn on. */
const TEXT_FILLS = {
  text: ['surface', 'surfaceRaised', 'surfaceSunken', 'accentTint', 'goldTint', 'redTint'],
  textMuted: ['surface', 'surfaceRaised', 'surfaceSunken', 'accentTint', 'goldTint'],
  accent: ['surface', 'surfaceRaised', 'surfaceSunken', 'accentTint', 'goldTint'],
  dangerText: ['surface', 'surfaceRaised', 'redTint'],
  onBackground: ['background', 'backgroundRaised'],
  onBackgroundMuted: ['background'],
  background: ['onBackground'],
  onPrimary: ['primary'],
  onGold: ['gold'],
  gold: ['onGold', 'background'],
  onRed: ['red'],
  red: ['onRed'],
  surfaceRaised: ['accent'],
};

const ICON_FILLS = {
  winnerIcon: ['surface', 'surfaceRaised', 'surfaceSunken', 'accentTint', 'goldTint'],
  dangerText: ['surfaceSunken', 'accentTint'],
  primary: ['surfaceRaised'],
};

function listPairs(fillsByColor) {
  return Object.entries(fillsByColor).flatMap(([color, fills]) =>
    fills.map((fill) => [color, fill]),
  );
}

/** The WCAG 2 relative luminance of "#RRGGBB". */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors, chartSeries }) => {
  it.each(listPairs(TEXT_FILLS))('has 4.5:1 for %s text on %s', (color, fill) => {
    expect(getContrastRatio(colors[color], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(listPairs(ICON_FILLS))('has 3:1 for a %s icon on %s', (color, fill) => {
    expect(getContrastRatio(colors[color], colors[fill])).toBeGreaterThanOrEqual(3);
  });

  it.each(listPairs({ surface: chartSeries, surfaceRaised: chartSeries }))(
    'has 4.5:1 on %s for the chart label %s',
    (fill, color) => {
      expect(getContrastRatio(color, colors[fill])).toBeGreaterThanOrEqual(4.5);
    },
  );
});
