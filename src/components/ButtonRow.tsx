import type { ComponentProps } from 'react';
import styled from 'styled-components/native';

import { useWindowLayout } from '../theme/layout';
import { Button } from './Button';

const MIN_FLEXIBLE_WIDTH = 104;

/** Needs a definite width: on a phone, a content-sized row with a growing child fills its parent. */
export const ButtonRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 8px;
`;

/** Shares the free width of a ButtonRow, and takes a line of its own when large text needs it. */
export function FlexibleButton(props: ComponentProps<typeof Button>) {
  const flexBasis = MIN_FLEXIBLE_WIDTH * useWindowLayout().fontScale;
  return <Button style={{ flexGrow: 1, flexBasis }} {...props} />;
}
