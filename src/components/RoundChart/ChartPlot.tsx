import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';

import { getItem } from '../../domain/arrays';
import { BONUS_POINTS, BONUS_ROW, type Game } from '../../domain/game';
import { formatPoints } from '../../i18n/format';
import { useWindowLayout } from '../../theme/layout';
import { capFontScale } from '../../theme/typography';
import { SeatName } from '../SeatName';
import { Text } from '../Text';
import { getChartLayout, type ChartSeries } from './chartLayout';

/** The horizontal distance between the end of a line and its name label. */
const CONNECTOR_WIDTH = 14;

type ChartSize = ReturnType<typeof useChartSize>;

/** Divides `width` between the axis, the plot and the names. The height fits one label per seat. */
export function useChartSize(seatCount: number, width: number) {
  const textScale = capFontScale(useWindowLayout().fontScale);
  const labelHeight = 17 * textScale;
  const plotHeight = Math.max(120, (seatCount + 2) * labelHeight);
  const axisWidth = 36 * textScale;
  const nameWidth = Math.max(58, width * 0.2);
  return {
    width,
    height: plotHeight + 2.25 * labelHeight,
    labelHeight,
    axisWidth,
    nameWidth,
    plotWidth: width - axisWidth - CONNECTOR_WIDTH - nameWidth,
    plotHeight,
  };
}

export function ChartPlot({ game, size }: { game: Game; size: ChartSize }) {
  const { colors, chartSeries } = useTheme();
  const { width, height, labelHeight, axisWidth, nameWidth, plotWidth, plotHeight } = size;
  const { rowTicks, totalTicks, series } = getChartLayout(game, {
    width: plotWidth,
    height: plotHeight,
    labelHeight,
  });

  // The plot starts half a label below the top, so a label at plot coordinate y has `top: y`.
  return (
    <>
      <Svg width={width} height={height}>
        <G transform={`translate(${axisWidth} ${labelHeight / 2})`}>
          {totalTicks.map(({ total, y }) => (
            <Line key={total} x1={0} x2={plotWidth} y1={y} y2={y} stroke={colors.border} />
          ))}
          {series.toReversed().map((line) => (
            <SeriesLine
              key={line.position}
              line={line}
              color={getItem(chartSeries, line.position)}
            />
          ))}
        </G>
      </Svg>
      {totalTicks.map(({ total, y }) => (
        <Label key={total} style={{ top: y, width: axisWidth - 6, alignItems: 'flex-end' }}>
          <TickText value={total} />
        </Label>
      ))}
      {rowTicks.map(({ row, x }) => (
        <Label
          key={row}
          style={{ bottom: 0, left: axisWidth + x - 20, width: 40, alignItems: 'center' }}
        >
          <TickText value={row === BONUS_ROW ? BONUS_POINTS : row} />
        </Label>
      ))}
      {series.map(({ position, labelY }) => (
        <Label key={position} style={{ top: labelY, right: 0, width: nameWidth }}>
          <SeatName
            seats={game.seats}
            position={position}
            variant="captionBold"
            isScaleCapped
            style={{ color: getItem(chartSeries, position) }}
          />
        </Label>
      ))}
    </>
  );
}

function SeriesLine({ line: { points, labelY }, color }: { line: ChartSeries; color: string }) {
  const end = getItem(points, points.length - 1);
  return (
    <G stroke={color} strokeLinecap="round" strokeLinejoin="round">
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        strokeWidth={2.25}
      />
      <Line
        x1={end.x}
        y1={end.y}
        x2={end.x + CONNECTOR_WIDTH - 3}
        y2={labelY}
        strokeOpacity={0.6}
      />
      <Circle cx={end.x} cy={end.y} r={2.5} fill={color} />
    </G>
  );
}

function TickText({ value }: { value: number }) {
  return (
    <Text variant="caption" color="textMuted" isScaleCapped>
      {formatPoints(value)}
    </Text>
  );
}

const Label = styled.View`
  position: absolute;
`;
