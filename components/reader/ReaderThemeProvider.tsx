import { useMemo, type ReactNode } from 'react';

import { READER_PALETTES } from '@/constants/reader';
import { useAppStore } from '@/hooks/useStores';
import { createTheme, ThemeContext, useTheme, type Theme } from '@/hooks/useTheme';
import { resolveBackground } from '@/lib/reader/readerStyle';

/** Gives the controls inside the colours of the Reader's page. */
export function ReaderThemeProvider({ children }: { children: ReactNode }) {
  const { colorScheme } = useTheme();
  const background = useAppStore('preferences', (state) =>
    resolveBackground(state.reader, colorScheme)
  );
  const themeName = useAppStore('preferences', (state) => state.theme);
  const browsingMode = useAppStore('preferences', (state) => state.browsingMode);

  const theme = useMemo((): Theme => {
    const palette = READER_PALETTES[background];
    return {
      colorScheme: palette.colorScheme,
      colors: {
        ...createTheme(palette.colorScheme, themeName, browsingMode).colors,
        backdrop: [palette.page, palette.page],
        text: palette.text,
        secondaryText: palette.secondaryText,
        surface: palette.surface,
        cardStart: palette.surface,
        cardEnd: palette.surface,
        mutedSurface: palette.mutedSurface,
        selectedSurface: palette.selectedSurface,
        cardBorder: palette.border,
        divider: palette.mutedSurface,
      },
    };
  }, [background, themeName, browsingMode]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
