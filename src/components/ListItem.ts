import styled from 'styled-components/native';

import { RADIUS } from '../theme/layout';
import { getColor } from '../theme/theme';
import { Touchable } from './Touchable';

/** A pressable outlined row. `aria-checked` gives it the selected outline. */
export const ListItem = styled(Touchable)`
  min-height: 56px;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: ${(props) => (props['aria-checked'] ? '9px 12px' : '10px 13px')};
  border-width: ${(props) => (props['aria-checked'] ? 2 : 1)}px;
  border-color: ${(props) => props.theme.colors[props['aria-checked'] ? 'primary' : 'border']};
  border-radius: ${RADIUS.button}px;
  background-color: ${getColor('surfaceRaised')};
`;
