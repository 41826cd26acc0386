import { useMemo, type ReactNode } from 'react';

import { ThemeContext, useTheme } from '@/hooks/useTheme';

export type Hue = 'accent' | 'library' | 'notebook' | 'savedSites';

/** Makes `hue` the accent of everything inside. */
export function HueProvider({ hue, children }: { hue: Hue; children: ReactNode }) {
  const { colorScheme, colors } = useTheme();
  const theme = useMemo(
    () => ({ colorScheme, colors: { ...colors, accent: colors[hue] } }),
    [colorScheme, colors, hue]
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
