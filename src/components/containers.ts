import styled from 'styled-components/native';

import { MAX_CONTENT_WIDTH, RADIUS } from '../theme/layout';
import { getColor } from '../theme/theme';

export const Row = styled.View<{ $gap?: number }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap = 8 }) => $gap}px;
`;

export const WrappingRow = styled(Row)`
  flex-wrap: wrap;
`;

export const Column = styled.View<{ $gap?: number }>`
  gap: ${({ $gap = 8 }) => $gap}px;
`;

/** Takes the free space of its parent. */
export const Fill = styled.View`
  flex: 1;
`;

/** Full width on a phone, centered on a tablet. */
export const CenteredColumn = styled(Column)`
  width: 100%;
  max-width: ${MAX_CONTENT_WIDTH}px;
  align-self: center;
`;

/** An outlined item on `surface`. */
export const OutlinedCard = styled(Column)`
  padding: 16px;
  border: 1px solid ${getColor('border')};
  border-radius: ${RADIUS.button}px;
  background-color: ${getColor('surfaceRaised')};
`;

/** A `surface` panel on `background`. */
export const SurfaceCard = styled(Column)`
  padding: 16px;
  border-radius: ${RADIUS.card}px;
  background-color: ${getColor('surface')};
`;

export const Chip = styled.View<{ $isGold?: boolean }>`
  max-width: 100%;
  flex-direction: row;
  align-items: center;
  gap: 4px;
  padding: 5px 9px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ $isGold, theme }) => theme.colors[$isGold ? 'gold' : 'surfaceSunken']};
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${getColor('border')};
`;
