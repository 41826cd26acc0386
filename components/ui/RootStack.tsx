import { DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

/** Lets the tab layout's backdrop show through its screens. */
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: 'transparent' },
};

export function RootStack() {
  const { colors } = useTheme();
  const { requestFocus } = useStores().shortcuts.getState();
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationThemeProvider value={NAVIGATION_THEME}>
      <Stack
        // A web view on the previous screen can still hold the keyboard focus.
        screenListeners={{ focus: requestFocus }}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.backdrop[0] },
        }}
      >
        <Stack.Screen name="(tabs)" />
      </Stack>
    </NavigationThemeProvider>
  );
}
