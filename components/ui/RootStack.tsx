import { DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';

import { useTheme } from '@/hooks/useTheme';

/** Lets the tab layout's backdrop show through its screens. */
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: 'transparent' },
};

export function RootStack() {
  const { colors } = useTheme();
  return (
    <NavigationThemeProvider value={NAVIGATION_THEME}>
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: colors.backdrop[0] },
        }}
      >
        <Stack.Screen name="(tabs)" />
      </Stack>
    </NavigationThemeProvider>
  );
}
