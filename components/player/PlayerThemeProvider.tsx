import { useMemo, type ReactNode } from 'react';

import { useAppStore } from '@/hooks/useStores';
import { createTheme, ThemeContext } from '@/hooks/useTheme';

/** The Player is dark in every appearance. */
export function PlayerThemeProvider({ children }: { children: ReactNode }) {
  const { theme: themeName, browsingMode } = useAppStore('preferences', (state) => state);
  const theme = useMemo(
    () => createTheme('dark', themeName, browsingMode),
    [themeName, browsingMode]
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
