import type { Animated } from 'react-native';

import { createRequiredContext } from '../../services/createRequiredContext';
import type { GridLayout } from './gridLayout';

export interface GridActions {
  /** `position` is undefined for a tap on the row label. */
  openRow(row: number, position?: number): void;
  renameSeat(position: number): void;
}

interface GridContextValue extends GridLayout {
  /** The horizontal scroll offset. */
  scrollX: Animated.Value;
  /** Undefined for a read-only grid. */
  actions?: GridActions;
}

export const [GridContext, useGrid] = createRequiredContext<GridContextValue>('GridContext');
