import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import type { ColorName } from '../theme/colors';
import { getColor } from '../theme/theme';
import { Column } from './containers';
import { Icon } from './Icon';
import { Heading, Text } from './Text';

interface StateMessageProps {
  icon: LucideIcon;
  iconColor: ColorName;
  title: string;
  message: string;
  /** Buttons below the message. */
  children?: ReactNode;
}

/** An empty or error state, centered in the free space. */
export function StateMessage({ icon, iconColor, title, message, children }: StateMessageProps) {
  return (
    <Container>
      <IconCircle>
        <Icon icon={icon} color={iconColor} size={44} />
      </IconCircle>
      <Heading isCentered>{title}</Heading>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      {children && <Actions>{children}</Actions>}
    </Container>
  );
}

const Container = styled(Column)`
  flex-grow: 1;
  justify-content: center;
  padding: 24px 8px 48px;
`;

const IconCircle = styled.View`
  width: 96px;
  height: 96px;
  align-self: center;
  align-items: center;
  justify-content: center;
  margin-bottom: 4px;
  border-radius: 48px;
  background-color: ${getColor('surfaceSunken')};
`;

const Actions = styled(Column)`
  margin-top: 16px;
`;
