import styled from 'styled-components/native';

import type { ColorName } from '../../theme/colors';
import { getColor } from '../../theme/theme';
import { GridCell } from './GridCell';

/** One seat's cell in the header, a score row or the totals. */
export const SeatColumnCell = styled(GridCell)<{ $position: number; $fill?: ColorName }>`
  flex: 1;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  border-left-width: ${({ $position }) => ($position === 0 ? 0 : 1)}px;
  border-left-color: ${getColor('border')};
  background-color: ${({ $fill, theme }) => ($fill ? theme.colors[$fill] : 'transparent')};
`;
