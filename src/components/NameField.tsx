import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { isNameAtLimit, MAX_NAME_GRAPHEMES, sanitizeNameInput } from '../domain/seatNames';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { getDefaultName } from '../i18n/gameText';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/layout';
import { getColor } from '../theme/theme';
import { FONTS, MAX_FONT_SCALE } from '../theme/typography';
import { Column } from './containers';
import { useScrollIntoView } from './FocusScrollView';
import { NumberBadge } from './NumberBadge';
import { Text } from './Text';

export interface NameFieldHandle {
  focus(): void;
}

interface NameFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'returnKeyType' | 'onSubmitEditing'
> {
  ref?: Ref<NameFieldHandle>;
  position: number;
  value: string;
  /** Receives the text after `sanitizeNameInput`. */
  onChangeText(text: string): void;
  onFocusChange?(isFocused: boolean): void;
}

/** Must be inside a FocusScrollView, which keeps the focused field above the keyboard. */
export function NameField({
  ref,
  position,
  value,
  onChangeText,
  onFocusChange,
  ...inputProps
}: NameFieldProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useScrollIntoView(isFocused);
  const limitMessage =
    isFocused && isNameAtLimit(value) ? t('game.nameLimit', { count: MAX_NAME_GRAPHEMES }) : null;
  useAnnouncement(limitMessage);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  function changeFocus(hasFocus: boolean) {
    // On iOS, selectTextOnFocus applies only to a focus() call, not to autoFocus or every tap.
    if (hasFocus && Platform.OS === 'ios') inputRef.current?.setSelection(0, value.length);
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <Column ref={containerRef} collapsable={false} $gap={4}>
      <Outline $isFocused={isFocused}>
        <Input
          ref={inputRef}
          aria-label={t('game.nameField', { number: position + 1 })}
          value={value}
          placeholder={getDefaultName(t, position)}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          disableFullscreenUI
          selectTextOnFocus
          submitBehavior="submit"
          onChangeText={(text) => onChangeText(sanitizeNameInput(text))}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          {...inputProps}
        />
        <BadgePosition aria-hidden>
          <NumberBadge value={position + 1} />
        </BadgePosition>
      </Outline>
      {limitMessage && (
        <Text variant="caption" color="textMuted">
          {limitMessage}
        </Text>
      )}
    </Column>
  );
}

const Outline = styled.View<{ $isFocused: boolean }>`
  justify-content: center;
  padding: ${({ $isFocused }) => ($isFocused ? 0 : 1)}px;
  border-width: ${({ $isFocused }) => ($isFocused ? 2 : 1)}px;
  border-color: ${({ $isFocused, theme }) => theme.colors[$isFocused ? 'accent' : 'border']};
  border-radius: ${RADIUS.key}px;
  background-color: ${getColor('surfaceRaised')};
`;

// The input extends under the badge, so a tap anywhere in the outline focuses it.
const Input = styled.TextInput`
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 8px 12px 8px 48px;
  outline-style: solid;
  outline-width: 0px;
  color: ${getColor('text')};
  font-family: ${FONTS.regular};
  font-size: 16px;
`;

const BadgePosition = styled.View`
  position: absolute;
  left: 12px;
  pointer-events: none;
`;
