import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { useScrollIntoView } from '../../../components/FocusScrollView';
import { MissingScore, Score } from '../../../components/Score';
import { SeatName } from '../../../components/SeatName';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getCell, type Cell, type Seat } from '../../../domain/game';
import { focusSeat, isValueSelected } from '../../../domain/roundEntry';
import { getDisplayName } from '../../../domain/seatNames';
import { getTotal } from '../../../domain/standings';
import { formatPoints, joinLabelParts } from '../../../i18n/format';
import { describeCell, describeTotal } from '../../../i18n/gameText';
import { useGame } from '../../../stores/GameContext';
import type { ColorName } from '../../../theme/colors';
import { RADIUS, useWindowLayout } from '../../../theme/layout';
import { getColor } from '../../../theme/theme';
import { useKeyActions } from './useKeyActions';

export function SeatFields({ row }: { row: number }) {
  const seats = useGame((game) => game.seats);
  const { hasLargeText } = useWindowLayout();
  const fieldsPerLine = Math.min(seats.length, hasLargeText ? 2 : 4);
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap' }}>
      {seats.map(({ position }) => (
        <SeatField
          key={position}
          seats={seats}
          row={row}
          position={position}
          fieldsPerLine={fieldsPerLine}
        />
      ))}
    </View>
  );
}

interface SeatFieldProps {
  seats: readonly Seat[];
  row: number;
  position: number;
  fieldsPerLine: number;
}

function SeatField({ seats, row, position, fieldsPerLine }: SeatFieldProps) {
  const { t } = useTranslation();
  const { pressKey } = useKeyActions();
  const { cell, total, isFocused, isSelected } = useGame((game) => {
    const focus = game.focus?.position === position ? game.focus : null;
    return {
      cell: getCell(game, row, position),
      total: getTotal(game, position),
      isFocused: focus !== null,
      isSelected: focus !== null && isValueSelected(focus),
    };
  });
  const containerRef = useScrollIntoView(isFocused);

  return (
    <View
      ref={containerRef}
      collapsable={false}
      style={{ width: `${Math.floor(100 / fieldsPerLine)}%`, padding: 3 }}
    >
      <Field
        label={joinLabelParts(
          describeCell(t, getDisplayName(seats, position), cell),
          describeTotal(t, total),
        )}
        aria-selected={isFocused}
        $isFocused={isFocused}
        $isWinner={cell.isWinner}
        onPress={() => pressKey((game) => focusSeat(game, position))}
      >
        <SeatName seats={seats} position={position} />
        <FieldValue cell={cell} isFocused={isFocused} isSelected={isSelected} />
        <Text variant="caption" color="textMuted" isCentered>
          {t('entry.fieldTotal', { total: formatPoints(total) })}
        </Text>
      </Field>
    </View>
  );
}

interface FieldValueProps {
  cell: Cell;
  isFocused: boolean;
  isSelected: boolean;
}

/** A selected value is inverted, as in a text field; otherwise the focused field has a caret. */
function FieldValue({ cell: { points, isWinner }, isFocused, isSelected }: FieldValueProps) {
  if (points === null) return <ValueLine>{isFocused ? <Caret /> : <MissingScore />}</ValueLine>;
  return (
    <ValueLine $isSelected={isSelected}>
      <Score points={points} isWinner={isWinner} color={isSelected ? 'surfaceRaised' : undefined} />
      {isFocused && !isSelected && <Caret />}
    </ValueLine>
  );
}

interface FieldState {
  $isFocused: boolean;
  $isWinner: boolean;
}

function getFillColor({ $isFocused, $isWinner }: FieldState): ColorName {
  if ($isWinner) return 'goldTint';
  return $isFocused ? 'accentTint' : 'surfaceRaised';
}

function getBorderColor({ $isFocused, $isWinner }: FieldState): ColorName {
  if ($isFocused) return 'accent';
  return $isWinner ? 'gold' : 'border';
}

const Field = styled(Touchable)<FieldState>`
  flex-grow: 1;
  align-items: center;
  justify-content: space-between;
  padding: ${({ $isFocused }) => ($isFocused ? '4px 2px' : '5px 3px')};
  border-width: ${({ $isFocused }) => ($isFocused ? 2 : 1)}px;
  border-color: ${(props) => props.theme.colors[getBorderColor(props)]};
  border-radius: ${RADIUS.key}px;
  background-color: ${(props) => props.theme.colors[getFillColor(props)]};
`;

const ValueLine = styled.View<{ $isSelected?: boolean }>`
  min-height: 31px;
  flex-direction: row;
  align-items: center;
  padding: 0px 2px;
  border-radius: 6px;
  background-color: ${({ $isSelected, theme }) => ($isSelected ? theme.colors.accent : 'transparent')};
`;

const Caret = styled.View`
  width: 2px;
  height: 24px;
  margin-left: 1px;
  background-color: ${getColor('accent')};
`;
