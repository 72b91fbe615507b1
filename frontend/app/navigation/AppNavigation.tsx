import { DefaultTheme, type InitialState } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { navigationRef } from '../../services/navigation';
import { useTheme } from '../../theme/ThemeProvider';
import { RootNavigation } from './RootNavigation';

export type AppNavigationProps = { initialState?: InitialState };

void preventAutoHideAsync();

export function AppNavigation({ initialState }: AppNavigationProps): ReactElement {
  const { colors, isDark, isRtl } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <RootNavigation
        ref={navigationRef}
        initialState={initialState}
        direction={isRtl ? 'rtl' : 'ltr'}
        theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } }}
        // A link opened from a cold start has the tabs under it, so that Back works.
        linking={{ enabled: true, prefixes: [createURL('/'), 'zameel://'], config: { initialRouteName: 'Tabs' } }}
        onReady={() => void hideAsync()}
      />
    </>
  );
}
