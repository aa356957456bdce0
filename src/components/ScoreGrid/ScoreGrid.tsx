import { memo, useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { ROWS } from '../../domain/game';
import { useGame } from '../../stores/GameContext';
import { RADIUS, useWindowLayout } from '../../theme/layout';
import { getColor } from '../../theme/theme';
import { getVariation } from '../../variations';
import { FocusScrollView } from '../FocusScrollView';
import { GridContext, type GridActions } from './GridContext';
import { getGridLayout } from './gridLayout';
import { HeaderRow } from './HeaderRow';
import { ScoreRow } from './ScoreRow';
import { TotalsRow } from './TotalsRow';

const SIDE_MARGIN = 8;

interface ScoreGridProps {
  /** Omit for a read-only grid. Must keep its identity between renders. */
  actions?: GridActions;
}

/** Shows the game of the enclosing GameContext. Each row and total subscribes to its own values. */
export const ScoreGrid = memo(function ScoreGrid({ actions }: ScoreGridProps) {
  const seats = useGame((game) => game.seats);
  const variation = getVariation(useGame((game) => game.variationId));
  const { width, height: windowHeight, fontScale } = useWindowLayout();
  const { left, right } = useSafeAreaInsets();
  const availableWidth = width - left - right - 2 * SIDE_MARGIN;
  const seatCount = seats.length;

  // The native driver applies the offset in the scroll event's own frame, as for sticky headers.
  const [scrollX] = useState(() => new Animated.Value(0));
  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
      }),
    [scrollX],
  );

  const grid = useMemo(
    () => ({
      ...getGridLayout({ availableWidth, windowHeight, seatCount, fontScale }),
      scrollX,
      actions,
    }),
    [availableWidth, windowHeight, seatCount, fontScale, scrollX, actions],
  );

  return (
    <Card>
      <GridContext value={grid}>
        <Animated.ScrollView
          horizontal
          // Out of the flow, so that a change inside never lays out the screen around it.
          style={StyleSheet.absoluteFill}
          bounces={false}
          overScrollMode="never"
          scrollEventThrottle={1}
          onScroll={onScroll}
        >
          <View style={{ width: grid.contentWidth }}>
            <HeaderRow variation={variation} seats={seats} />
            <FocusScrollView style={{ flex: 1 }} contentStyle={{ flexGrow: 1 }}>
              {ROWS.map((row) => (
                <ScoreRow key={row} variation={variation} seats={seats} row={row} />
              ))}
            </FocusScrollView>
            <TotalsRow seats={seats} />
          </View>
        </Animated.ScrollView>
      </GridContext>
    </Card>
  );
});

const Card = styled.View`
  flex: 1;
  margin: 0px ${SIDE_MARGIN}px;
  overflow: hidden;
  border-radius: ${RADIUS.card}px;
  background-color: ${getColor('surface')};
`;
