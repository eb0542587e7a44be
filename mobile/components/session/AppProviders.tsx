import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useColorScheme } from 'nativewind';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { THEME_COLORS } from '../../constants/colors';
import { useAppEnvironment } from '../../hooks/useAdapters';
import { ApiContext } from '../../hooks/useApi';
import { ColorSchemeContext } from '../../hooks/useTheme';
import { createApiClient } from '../../services/apiClient';
import { createQueryClient } from '../../services/queryCache';
import { OverlayHost } from '../ui/Overlay';

// Navigators paint their own background during transitions.
const NAVIGATION_THEMES = {
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: THEME_COLORS.dark.background } },
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: THEME_COLORS.light.background } },
};

/** Provides what every screen needs, signed in or not. `SessionProvider` overrides the clients. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const { apiUrl } = useAppEnvironment();
  const { colorScheme = 'dark' } = useColorScheme();
  const [api] = useState(() => createApiClient(apiUrl));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    void setBackgroundColorAsync(THEME_COLORS[colorScheme].background);
  }, [colorScheme]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ColorSchemeContext value={colorScheme}>
          <ThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
            <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
            <ApiContext value={api}>
              <QueryClientProvider client={queryClient}>
                <OverlayHost>{children}</OverlayHost>
              </QueryClientProvider>
            </ApiContext>
          </ThemeProvider>
        </ColorSchemeContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
