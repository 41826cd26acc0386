import { useMemo, type ReactNode } from 'react';

import { useAppStore } from '@/hooks/useStores';
import { createReaderTheme, ThemeContext, useTheme } from '@/hooks/useTheme';
import { resolveBackground } from '@/lib/reader/readerStyle';

/** Gives the controls inside the colours of the Reader's page. */
export function ReaderThemeProvider({ children }: { children: ReactNode }) {
  const { colorScheme } = useTheme();
  const background = useAppStore('preferences', (state) =>
    resolveBackground(state.reader, colorScheme)
  );
  const themeName = useAppStore('preferences', (state) => state.theme);
  const browsingMode = useAppStore('preferences', (state) => state.browsingMode);

  const theme = useMemo(
    () => createReaderTheme(background, themeName, browsingMode),
    [background, themeName, browsingMode]
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
