import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: ViewStyle;
}

const DEFAULT_PRESSED_STYLE = { opacity: 0.6 };
const DISABLED_STYLE = { opacity: 0.35 };

/** The base of every control: it has a role, a label, and pressed and disabled states. */
export function Touchable({
  label,
  style,
  pressedStyle = DEFAULT_PRESSED_STYLE,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [style, pressed && pressedStyle, props.disabled && DISABLED_STYLE]}
      {...props}
    />
  );
}
