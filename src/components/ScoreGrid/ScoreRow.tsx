import styled from 'styled-components/native';

import { BONUS_ROW, getRowCells, type Game, type Seat } from '../../domain/game';
import { getCurrentRow, getRowStatus } from '../../domain/progress';
import type { Variation } from '../../domain/variation';
import { useGame } from '../../stores/GameContext';
import type { ColorName } from '../../theme/colors';
import { getColor } from '../../theme/theme';
import { useScrollIntoView } from '../FocusScrollView';
import { useGrid } from './GridContext';
import { RowLabel } from './RowLabel';
import { ScoreCells } from './ScoreCells';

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
  const { labelWidth } = useGrid();
  const { fill, isNextToScore, isIncomplete } = useGame((game) => {
    const rowFill = getRowFill(game, row);
    return {
      fill: rowFill,
      isNextToScore: rowFill === 'accentTint' && game.focus === null,
      isIncomplete: getRowStatus(getRowCells(game, row)) === 'incomplete',
    };
  });
  const containerRef = useScrollIntoView(isNextToScore);

  return (
    <Container ref={containerRef} collapsable={false} $fill={fill} $hasDivider={row > 1}>
      <RowLabel variation={variation} row={row} fill={fill} isIncomplete={isIncomplete} />
      <CellArea style={{ left: labelWidth }}>
        <ScoreCells seats={seats} row={row} isRowIncomplete={isIncomplete} />
      </CellArea>
    </Container>
  );
}

const Container = styled.View<{ $fill: ColorName; $hasDivider: boolean }>`
  flex-grow: 1;
  flex-direction: row;
  border-top-width: ${({ $hasDivider }) => ($hasDivider ? 1 : 0)}px;
  border-top-color: ${getColor('border')};
  background-color: ${({ $fill, theme }) => theme.colors[$fill]};
`;

// Out of the flow: the label alone sets the row's height, so a digit lays out only these cells.
const CellArea = styled.View`
  position: absolute;
  top: 0px;
  right: 0px;
  bottom: 0px;
  flex-direction: row;
`;
