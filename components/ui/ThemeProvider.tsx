import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAppStore } from '@/hooks/useStores';
import { createTheme, ThemeContext } from '@/hooks/useTheme';
import { useServices } from '@/services/ServicesContext';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useAppStore('preferences', (state) => state.appearance);
  const themeName = useAppStore('preferences', (state) => state.theme);
  const browsingMode = useAppStore('preferences', (state) => state.browsingMode);
  const colorScheme = appearance === 'auto' ? systemScheme : appearance;

  const theme = useMemo(
    () => createTheme(colorScheme, themeName, browsingMode),
    [colorScheme, themeName, browsingMode]
  );

  const { appWindow } = useServices();
  useEffect(() => appWindow.setAppearance(appearance), [appWindow, appearance]);

  const windowColor = theme.colors.backdrop[0];
  useEffect(() => void setBackgroundColorAsync(windowColor), [windowColor]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
