import type { ErrorBoundaryProps } from 'expo-router';
import { useColorScheme } from 'react-native';

import { commonStrings } from '@/constants/strings/common';
import { createTheme, ThemeContext } from '@/hooks/useTheme';

import { Button } from './Button';
import { FullScreenMessage } from './FullScreenMessage';

/** Shown by the root error boundary, outside ThemeProvider. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const theme = createTheme(useColorScheme() === 'dark' ? 'dark' : 'light', 'sky');
  return (
    <ThemeContext value={theme}>
      <FullScreenMessage icon="alert-circle-outline" {...commonStrings.crash}>
        <Button label={commonStrings.tryAgain} onPress={retry} />
      </FullScreenMessage>
    </ThemeContext>
  );
}
