import { capFontScale } from '../../theme/typography';

export interface GridLayout {
  labelWidth: number;
  columnWidth: number;
  /** The label column and every seat column together. */
  contentWidth: number;
  /** Selects the tablet type sizes. */
  hasLargeCells: boolean;
}

interface GridConstraints {
  availableWidth: number;
  windowHeight: number;
  seatCount: number;
  fontScale: number;
}

/** Fits a total of 7992 and a starred −50 at font scale 1. */
const MIN_COLUMN_WIDTH = 57;
const MIN_LARGE_COLUMN_WIDTH = 84;
/** How much of the next column shows when the columns scroll. */
const PARTIAL_COLUMN_FRACTION = 0.3;
/** The label column grows by this fraction of the font scale increase; labels wrap for the rest. */
const LABEL_GROWTH_RATE = 0.6;

export function getGridLayout({
  availableWidth,
  windowHeight,
  seatCount,
  fontScale,
}: GridConstraints): GridLayout {
  const textScale = Math.max(fontScale, 1);
  const digitScale = capFontScale(textScale);
  const labelWidth = Math.round(
    getBaseLabelWidth(availableWidth) * (1 + (textScale - 1) * LABEL_GROWTH_RATE),
  );

  const seatAreaWidth = availableWidth - labelWidth;
  const maxColumnCount = seatAreaWidth / (MIN_COLUMN_WIDTH * digitScale);
  const visibleColumnCount =
    seatCount <= maxColumnCount
      ? seatCount
      : Math.max(Math.floor(maxColumnCount - PARTIAL_COLUMN_FRACTION), 1) + PARTIAL_COLUMN_FRACTION;
  const columnWidth = seatAreaWidth / visibleColumnCount;

  return {
    labelWidth,
    columnWidth,
    contentWidth: labelWidth + columnWidth * seatCount,
    hasLargeCells:
      availableWidth >= 580 &&
      windowHeight >= 600 &&
      columnWidth >= MIN_LARGE_COLUMN_WIDTH * digitScale,
  };
}

function getBaseLabelWidth(availableWidth: number): number {
  if (availableWidth >= 900) return 188;
  if (availableWidth >= 580) return 140;
  return availableWidth >= 370 ? 106 : 98;
}

const MIN_NAME_FONT_SIZE = 11;
/** The mean advance width of a Figtree Bold letter, in em. */
const MEAN_LETTER_WIDTH = 0.56;

interface NameConstraints {
  width: number;
  maxFontSize: number;
  fontScale: number;
}

/** Returns the unscaled size at which the longest word of `name` fits in `width`, within limits. */
export function getNameFontSize(
  name: string,
  { width, maxFontSize, fontScale }: NameConstraints,
): number {
  const longestWordLength = Math.max(...name.split(' ').map((word) => word.length));
  const fittingFontSize = width / (longestWordLength * MEAN_LETTER_WIDTH * fontScale);
  const minFontSize = MIN_NAME_FONT_SIZE / capFontScale(fontScale);
  return Math.floor(Math.min(Math.max(fittingFontSize, minFontSize), maxFontSize));
}
