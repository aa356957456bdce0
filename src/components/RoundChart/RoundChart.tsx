import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Game } from '../../domain/game';
import { listStartedRows } from '../../domain/progress';
import { getDisplayName } from '../../domain/seatNames';
import { getTotal, listRanking } from '../../domain/standings';
import { formatPoints } from '../../i18n/format';
import { OutlinedCard, SurfaceCard } from '../containers';
import { SectionLabel } from '../Text';
import { ChartPlot, useChartSize } from './ChartPlot';

interface RoundChartProps {
  game: Game;
  /** For use on `surface`, where the card needs its own edge. */
  isOutlined?: boolean;
}

/** The running totals of `game`. Renders nothing when no row has a score. */
export function RoundChart({ game, isOutlined }: RoundChartProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const size = useChartSize(game.seats.length, width);
  if (listStartedRows(game).length === 0) return null;

  const Card = isOutlined ? OutlinedCard : SurfaceCard;
  return (
    <Card>
      <SectionLabel>{t('results.chart')}</SectionLabel>
      <View
        accessible
        role="img"
        aria-label={describeChart(t, game)}
        style={{ height: size.height }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && <ChartPlot game={game} size={size} />}
      </View>
    </Card>
  );
}

function describeChart(t: TFunction, game: Game): string {
  const rows = listStartedRows(game);
  const seatDescriptions = listRanking(game).map(({ position }) => {
    const totals = rows.map((row) => formatPoints(getTotal(game, position, row)));
    return `${getDisplayName(game.seats, position)}: ${totals.join(', ')}.`;
  });
  return [t('results.chartDescription'), ...seatDescriptions].join(' ');
}
