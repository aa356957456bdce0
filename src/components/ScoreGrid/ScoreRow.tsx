import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { BONUS_ROW, getRowCells, type Cell, type Game, type Seat } from '../../domain/game';
import { getCurrentRow, getRowStatus } from '../../domain/progress';
import { getDisplayName } from '../../domain/seatNames';
import type { Variation } from '../../domain/variation';
import { joinLabelParts } from '../../i18n/format';
import { describeCell, getRowName } from '../../i18n/gameText';
import { useGame } from '../../stores/GameContext';
import type { ColorName } from '../../theme/colors';
import { getColor } from '../../theme/theme';
import { useScrollIntoView } from '../FocusScrollView';
import { MissingScore, Score } from '../Score';
import { useGrid } from './GridContext';
import { RowLabel } from './RowLabel';
import { SeatColumnCell } from './SeatColumnCell';

/** The tint marks the open row during entry, so a digit never changes another row. */
function getRowFill(game: Game, row: number): ColorName {
  const isTinted = game.finishedAt === null && row === (game.focus?.row ?? getCurrentRow(game));
  if (isTinted) return 'accentTint';
  return row === BONUS_ROW ? 'surfaceSunken' : 'surface';
}

interface ScoreRowProps {
  variation: Variation;
  seats: readonly Seat[];
  row: number;
}

export function ScoreRow({ variation, seats, row }: ScoreRowProps) {
  const cells = useGame((game) => getRowCells(game, row));
  const { fill, isNextToScore } = useGame((game) => {
    const rowFill = getRowFill(game, row);
    return { fill: rowFill, isNextToScore: rowFill === 'accentTint' && game.focus === null };
  });
  const containerRef = useScrollIntoView(isNextToScore);
  const isIncomplete = getRowStatus(cells) === 'incomplete';

  return (
    <Container ref={containerRef} collapsable={false} $fill={fill} $hasDivider={row > 1}>
      <RowLabel variation={variation} row={row} fill={fill} isIncomplete={isIncomplete} />
      {cells.map((cell, position) => (
        <ScoreCell
          key={position}
          seats={seats}
          row={row}
          position={position}
          cell={cell}
          isMissing={isIncomplete && cell.points === null}
        />
      ))}
    </Container>
  );
}

interface ScoreCellProps {
  seats: readonly Seat[];
  row: number;
  position: number;
  cell: Cell;
  isMissing: boolean;
}

const ScoreCell = memo(function ScoreCell({
  seats,
  row,
  position,
  cell,
  isMissing,
}: ScoreCellProps) {
  const { t } = useTranslation();
  const { hasLargeCells, actions } = useGrid();
  const name = getDisplayName(seats, position);

  return (
    <SeatColumnCell
      $position={position}
      label={joinLabelParts(getRowName(t, row), describeCell(t, name, cell))}
      onPress={actions && (() => actions.openRow(row, position))}
    >
      {cell.points !== null && (
        <Score points={cell.points} isWinner={cell.isWinner} isLarge={hasLargeCells} />
      )}
      {isMissing && <MissingScore />}
    </SeatColumnCell>
  );
});

const Container = styled.View<{ $fill: ColorName; $hasDivider: boolean }>`
  flex-grow: 1;
  flex-direction: row;
  border-top-width: ${({ $hasDivider }) => ($hasDivider ? 1 : 0)}px;
  border-top-color: ${getColor('border')};
  background-color: ${({ $fill, theme }) => theme.colors[$fill]};
`;
