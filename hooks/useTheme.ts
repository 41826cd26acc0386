import { createContext, useContext } from 'react';

import {
  PALETTES,
  THEMES,
  TINT_ALPHA,
  type ColorScheme,
  type Palette,
  type ThemeColors,
  type ThemeName,
} from '@/constants/colors';
import { READER_PALETTES, type ReaderBackground } from '@/constants/reader';
import type { BrowsingMode } from '@/lib/records/preferences';

export interface Theme {
  colorScheme: ColorScheme;
  /** `accent` is the hue of the current screen. */
  colors: Palette & ThemeColors;
}

export function createTheme(
  colorScheme: ColorScheme,
  themeName: ThemeName,
  browsingMode: BrowsingMode = 'standard'
): Theme {
  const colors = { ...PALETTES[colorScheme], ...THEMES[themeName][colorScheme] };
  if (browsingMode === 'incognito') colors.accent = colors.incognito;
  return { colorScheme, colors };
}

/** Returns the theme of the controls over a Reader page. */
export function createReaderTheme(
  background: ReaderBackground,
  themeName: ThemeName,
  browsingMode: BrowsingMode
): Theme {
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
}

/** Returns the translucent tint of a six-digit hexadecimal colour. */
export function getTint(color: string): string {
  return color + TINT_ALPHA;
}

export const ThemeContext = createContext(createTheme('light', 'sky'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
