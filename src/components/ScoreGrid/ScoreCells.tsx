import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { getRowCells, type Cell, type Seat } from '../../domain/game';
import { getDisplayName } from '../../domain/seatNames';
import { joinLabelParts } from '../../i18n/format';
import { describeCell, getRowName } from '../../i18n/gameText';
import { useGame } from '../../stores/GameContext';
import { MissingScore, Score } from '../Score';
import { useGrid } from './GridContext';
import { SeatColumnCell } from './SeatColumnCell';

interface ScoreCellsProps {
  seats: readonly Seat[];
  row: number;
  isRowIncomplete: boolean;
}

export function ScoreCells({ seats, row, isRowIncomplete }: ScoreCellsProps) {
  const cells = useGame((game) => getRowCells(game, row));
  return cells.map((cell, position) => (
    <ScoreCell
      key={position}
      seats={seats}
      row={row}
      position={position}
      cell={cell}
      isMissing={isRowIncomplete && cell.points === null}
    />
  ));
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
