import '../theme/global.css';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useSelector } from '@legendapp/state/react';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/overlays/ErrorBoundary';
import { i18n } from '../locales/i18n';
import { queryClient } from '../services/queryClient';
import { loadStoredState, startServices } from '../services/startServices';
import { settings$ } from '../stores/settings';
import { ThemeProvider } from '../theme/ThemeProvider';
import { fontAssets } from '../theme/typography';
import { AppNavigation, type AppNavigationProps } from './navigation/AppNavigation';

/** The root component. An entry point calls `installDevice` before it renders. */
export function App(navigationProps: AppNavigationProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const systemScheme = useColorScheme();
  const appearance = useSelector(settings$.appearance);
  const isRtl = useSelector(settings$.language) === 'ar';

  useEffect(() => {
    // Unreadable storage starts the app as a guest, instead of holding the splash screen.
    void loadStoredState().finally(() => setIsStateLoaded(true));
  }, []);
  const isReady = isStateLoaded && (areFontsLoaded || fontError !== null);
  useEffect(() => (isReady ? startServices() : undefined), [isReady]);

  if (!isReady) return null;
  const isDark = appearance === 'system' ? systemScheme !== 'light' : appearance === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <ThemeProvider isDark={isDark} isRtl={isRtl}>
                <ErrorBoundary>
                  <AppNavigation {...navigationProps} />
                </ErrorBoundary>
              </ThemeProvider>
            </QueryClientProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
