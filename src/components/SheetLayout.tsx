import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useWindowLayout } from '../theme/layout';
import { AppBar } from './AppBar';
import { ButtonRow } from './ButtonRow';
import { useBottomPadding } from './Screen';

const MIN_WIDTH_FOR_BAR_BUTTONS = 640;
/** The height of the app bar and the buttons at a font scale of 2. */
const LARGE_TEXT_CHROME_HEIGHT = 170;

interface SheetLayoutProps {
  title: string;
  subtitle: ReactNode;
  barActions: ReactNode;
  /** Shown below the grid; in landscape, in the app bar, which leaves the height to the rows. */
  buttons: ReactNode;
  children: ReactNode;
}

/** The frame around a ScoreGrid, for the active game and for a past game. */
export function SheetLayout({ title, subtitle, barActions, buttons, children }: SheetLayoutProps) {
  const { width, height, isShortLandscape, hasLargeText } = useWindowLayout();
  const paddingBottom = useBottomPadding(8);
  const hasButtonsInBar = isShortLandscape && width >= MIN_WIDTH_FOR_BAR_BUTTONS && !hasLargeText;

  const content = (
    <View style={{ flex: 1, paddingBottom }}>
      <AppBar title={title} subtitle={subtitle} screenColor="background">
        {hasButtonsInBar && <ButtonRow style={{ width: '48%' }}>{buttons}</ButtonRow>}
        {barActions}
      </AppBar>
      {children}
      {!hasButtonsInBar && (
        <ButtonRow style={{ marginTop: 10, marginHorizontal: 8 }}>{buttons}</ButtonRow>
      )}
    </View>
  );

  if (!(isShortLandscape && hasLargeText)) return content;
  // Large text in landscape would leave no height to the rows, so the bar and buttons scroll away.
  return (
    <ScrollView contentContainerStyle={{ height: height + LARGE_TEXT_CHROME_HEIGHT }}>
      {content}
    </ScrollView>
  );
}
