import { vars } from 'nativewind';
import { createContext, type PropsWithChildren, type ReactElement, useContext, useMemo } from 'react';
import { View } from 'react-native';
import { type Colors, darkColors, lightColors, toRgbChannels } from './colors';

type Theme = { colors: Colors; isDark: boolean; isRtl: boolean };

const ThemeContext = createContext<Theme>({ colors: darkColors, isDark: true, isRtl: false });

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns the style that sets the CSS variables behind classes such as `bg-surface`. */
export function buildColorVariables(colors: Colors): ReturnType<typeof vars> {
  const variables = Object.entries(colors).map(([token, color]) => [`--${token}`, toRgbChannels(color).join(' ')]);
  return vars(Object.fromEntries(variables));
}

/** Provides the tokens both as values and as CSS variables. */
export function ThemeProvider({ isDark, isRtl, children }: PropsWithChildren<Omit<Theme, 'colors'>>): ReactElement {
  const theme = useMemo(() => ({ colors: isDark ? darkColors : lightColors, isDark, isRtl }), [isDark, isRtl]);
  return (
    <ThemeContext.Provider value={theme}>
      <View style={buildColorVariables(theme.colors)} className="flex-1 bg-background">
        {children}
      </View>
    </ThemeContext.Provider>
  );
}
