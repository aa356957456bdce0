import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTheme } from 'styled-components/native';

import { DoubleTapGuard } from '../components/DoubleTapGuard';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { NewGameScreen } from '../screens/NewGame/NewGameScreen';
import { PastGameScreen } from '../screens/PastGame/PastGameScreen';
import { PastGamesScreen } from '../screens/PastGames/PastGamesScreen';
import { ResultsScreen } from '../screens/Results/ResultsScreen';
import { RulesDetailScreen } from '../screens/RulesDetail/RulesDetailScreen';
import { RulesListScreen } from '../screens/RulesList/RulesListScreen';
import { ScoreSheetScreen } from '../screens/ScoreSheet/ScoreSheetScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS = {
  // Each screen draws its own app bar, so that an overlay can cover it.
  headerShown: false,
  // The full-screen back swipe of iOS 26 competes with the scrolling columns and swipe to delete.
  fullScreenGestureEnabled: false,
};

export function RootNavigator() {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ children }) => <GuardedScreen>{children}</GuardedScreen>}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="NewGame" component={NewGameScreen} />
        <Stack.Screen name="ScoreSheet" component={ScoreSheetScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="RulesList" component={RulesListScreen} />
        <Stack.Screen name="RulesDetail" component={RulesDetailScreen} />
        <Stack.Screen name="PastGames" component={PastGamesScreen} />
        <Stack.Screen name="PastGame" component={PastGameScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Discards the second tap of the double tap that brought this screen to the top. */
function GuardedScreen({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <>
      {children}
      {isFocused && <DoubleTapGuard />}
    </>
  );
}
