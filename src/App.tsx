import type { i18n as I18n } from 'i18next';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { findPreferredLanguage } from './domain/language';
import { useDatabase } from './hooks/useDatabase';
import { createI18n } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { DatabaseErrorScreen } from './screens/Recovery/DatabaseErrorScreen';
import { RenderErrorScreen } from './screens/Recovery/RenderErrorScreen';
import type { AppServices } from './services/AppServices';
import { ServicesContext } from './services/ServicesContext';
import { readLanguage } from './storage/languagePreference';
import { AppStoresContext } from './stores/appStores';
import { DARK_THEME, LIGHT_THEME } from './theme/theme';

export function App({ services }: { services: AppServices }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider>
        <ThemeProvider theme={theme}>
          <ServicesContext value={services}>
            <AppContent services={services} />
          </ServicesContext>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Renders nothing, under the splash screen, until the fonts, language and database have loaded. */
function AppContent({ services }: { services: AppServices }) {
  const { database, retryOpen, eraseAndOpen } = useDatabase(services);
  const [i18n, setI18n] = useState<I18n | null>(null);
  const isReady = i18n !== null && database.status !== 'opening';

  useEffect(() => {
    void loadTextResources(services).then(setI18n);
  }, [services]);

  useEffect(() => {
    if (isReady) services.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <I18nextProvider i18n={i18n}>
      {database.status === 'open' ? (
        // The stores are outside the boundary, so unsaved scores outlive a render error.
        <AppStoresContext value={database.stores}>
          <ErrorBoundary renderFallback={(retry) => <RenderErrorScreen onRetry={retry} />}>
            <RootNavigator />
          </ErrorBoundary>
        </AppStoresContext>
      ) : (
        <DatabaseErrorScreen status={database.status} onRetry={retryOpen} onErase={eraseAndOpen} />
      )}
      <ToastHost />
    </I18nextProvider>
  );
}

async function loadTextResources(services: AppServices): Promise<I18n> {
  const [storedLanguage] = await Promise.all([
    readLanguage(services.settingsStorage),
    // Text in a family that failed to load uses the system font.
    services.loadFonts().catch(() => undefined),
  ]);
  return createI18n(storedLanguage ?? findPreferredLanguage(services.getLanguageTags()));
}
