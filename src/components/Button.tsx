import type { LucideIcon } from 'lucide-react-native';
import styled from 'styled-components/native';

import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonColors {
  /** Null for a transparent button. */
  fill: ColorName | null;
  content: ColorName;
}

const BUTTON_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surfaceSunken', content: 'text' },
  destructive: { fill: 'red', content: 'onRed' },
  plain: { fill: null, content: 'text' },
  plainDestructive: { fill: null, content: 'dangerText' },
  primaryOnBackground: { fill: 'onBackground', content: 'background' },
  secondaryOnBackground: { fill: 'backgroundRaised', content: 'onBackground' },
  plainOnBackground: { fill: null, content: 'onBackground' },
} satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof BUTTON_COLORS;

interface ButtonProps extends TouchableProps {
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  /** The visible text, when it is shorter than `label`. */
  text?: string;
}

export function Button({ variant = 'primary', icon, isIconFilled, text, ...props }: ButtonProps) {
  const { fill, content } = BUTTON_COLORS[variant];
  return (
    <TextButtonContainer $fill={fill} {...props}>
      {icon && <Icon icon={icon} color={content} size={20} isFilled={isIconFilled} />}
      <ButtonText variant="strong" color={content} isCentered>
        {text ?? props.label}
      </ButtonText>
    </TextButtonContainer>
  );
}

interface IconButtonProps extends TouchableProps {
  variant?: ButtonVariant;
  icon: LucideIcon;
}

export function IconButton({ variant = 'secondary', icon, ...props }: IconButtonProps) {
  const { fill, content } = BUTTON_COLORS[variant];
  return (
    <Container $fill={fill} {...props}>
      <Icon icon={icon} color={content} />
    </Container>
  );
}

const Container = styled(Touchable)<{ $fill: ColorName | null }>`
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: ${MIN_TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.button}px;
  background-color: ${({ $fill, theme }) => ($fill ? theme.colors[$fill] : 'transparent')};
`;

const TextButtonContainer = styled(Container)`
  min-height: 56px;
  flex-direction: row;
  gap: 8px;
  padding: 4px 14px;
`;

const ButtonText = styled(Text)`
  flex-shrink: 1;
`;
