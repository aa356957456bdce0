import type { TFunction } from 'i18next';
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
  // useTranslation is costly to mount, so the row calls it once for all of its cells.
  const { t } = useTranslation();
  const rowName = getRowName(t, row);
  const cells = useGame((game) => getRowCells(game, row));
  return cells.map((cell, position) => (
    <ScoreCell
      key={position}
      t={t}
      rowName={rowName}
      name={getDisplayName(seats, position)}
      row={row}
      position={position}
      cell={cell}
      isMissing={isRowIncomplete && cell.points === null}
    />
  ));
}

interface ScoreCellProps {
  t: TFunction;
  rowName: string;
  name: string;
  row: number;
  position: number;
  cell: Cell;
  isMissing: boolean;
}

const ScoreCell = memo(function ScoreCell({
  t,
  rowName,
  name,
  row,
  position,
  cell,
  isMissing,
}: ScoreCellProps) {
  const { hasLargeCells, actions } = useGrid();
  return (
    <SeatColumnCell
      $position={position}
      label={joinLabelParts(rowName, describeCell(t, name, cell))}
      onPress={actions && (() => actions.openRow(row, position))}
    >
      {cell.points !== null && (
        <Score points={cell.points} isWinner={cell.isWinner} isLarge={hasLargeCells} />
      )}
      {isMissing && <MissingScore />}
    </SeatColumnCell>
  );
});
