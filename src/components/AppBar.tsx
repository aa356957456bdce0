import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { MAX_CONTENT_WIDTH, useWindowLayout } from '../theme/layout';
import { IconButton } from './Button';
import { Fill } from './containers';
import type { ScreenColor } from './Screen';
import { Heading, Text } from './Text';

interface AppBarProps {
  title: string;
  subtitle?: ReactNode;
  /** On `surface` the bar is as wide as the centered content; on `background` it is full width. */
  screenColor?: ScreenColor;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function AppBar({ title, subtitle, screenColor = 'surface', children }: AppBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasLargeText, isShortLandscape } = useWindowLayout();
  const isOnBackground = screenColor === 'background';
  // Large text leaves too little width between the buttons.
  const isSubtitleBelow = hasLargeText && !isShortLandscape;

  return (
    <>
      <Bar style={!isOnBackground && { maxWidth: MAX_CONTENT_WIDTH }}>
        <IconButton
          label={t('common.back')}
          icon={ChevronLeft}
          variant={isOnBackground ? 'plainOnBackground' : 'plain'}
          onPress={() => navigation.goBack()}
        />
        <Fill>
          <Heading
            variant={hasLargeText ? 'titleSmall' : 'title'}
            color={isOnBackground ? 'onBackground' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {title}
          </Heading>
          {!isSubtitleBelow && subtitle}
        </Fill>
        {children}
      </Bar>
      {isSubtitleBelow && subtitle && <SubtitleLine>{subtitle}</SubtitleLine>}
    </>
  );
}

const MIN_WIDTH_FOR_SECONDARY_SUBTITLE = 380;

/** The `subtitle` of an AppBar on `background`. It is smaller on a narrow phone, to fit one line. */
export function AppBarSubtitle({ children }: { children: string }) {
  const isNarrow = useWindowLayout().width < MIN_WIDTH_FOR_SECONDARY_SUBTITLE;
  return (
    <Text variant={isNarrow ? 'caption' : 'secondary'} color="onBackgroundMuted">
      {children}
    </Text>
  );
}

const SubtitleLine = styled.View`
  padding: 0px 16px 6px;
`;

const Bar = styled.View`
  width: 100%;
  min-height: 60px;
  align-self: center;
  flex-direction: row;
  align-items: center;
  gap: 2px;
  padding: 4px 6px;
`;
