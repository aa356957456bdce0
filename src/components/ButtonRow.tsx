import type { ComponentProps } from 'react';
import styled from 'styled-components/native';

import { useWindowLayout } from '../theme/layout';
import { Button } from './Button';

const MIN_FLEXIBLE_WIDTH = 116;

export const ButtonRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 8px;
`;

/** Shares the free width of a ButtonRow, and takes a line of its own when large text needs it. */
export function FlexibleButton(props: ComponentProps<typeof Button>) {
  const { fontScale, isShortLandscape } = useWindowLayout();
  const flexBasis = isShortLandscape ? 'auto' : MIN_FLEXIBLE_WIDTH * fontScale;
  return <Button style={{ flexGrow: 1, flexBasis }} {...props} />;
}
