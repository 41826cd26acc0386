import type { ColorScheme } from './colors';

export const READER_FONTS = ['literata', 'nunito', 'atkinson', 'system'] as const;
export type ReaderFont = (typeof READER_FONTS)[number];

export const READER_FONT_STACKS: Record<ReaderFont, string> = {
  literata: "Literata, Georgia, 'Noto Serif', serif",
  nunito: 'Nunito, system-ui, sans-serif',
  atkinson: "'Atkinson Hyperlegible', system-ui, sans-serif",
  system: 'system-ui, sans-serif',
};

export const READER_BACKGROUNDS = ['white', 'sepia', 'gray', 'black'] as const;
export type ReaderBackground = (typeof READER_BACKGROUNDS)[number];

export interface ReaderPalette {
  colorScheme: ColorScheme;
  page: string;
  text: string;
  secondaryText: string;
  link: string;
  highlight: string;
  surface: string;
  mutedSurface: string;
  selectedSurface: string;
  border: string;
}

export const READER_PALETTES: Record<ReaderBackground, ReaderPalette> = {
  white: {
    colorScheme: 'light',
    page: '#FFFFFF',
    text: '#1B2432',
    secondaryText: '#535D6B',
    link: '#1D52C7',
    highlight: '#FBE7B5',
    surface: '#FEFEFF',
    mutedSurface: '#EEF2F8',
    selectedSurface: '#FFFFFF',
    border: '#CFD8E5',
  },
  sepia: {
    colorScheme: 'light',
    page: '#F6EEDB',
    text: '#3B3022',
    secondaryText: '#665944',
    link: '#85440F',
    highlight: '#F5DB9E',
    surface: '#FDF8EC',
    mutedSurface: '#EADFC6',
    selectedSurface: '#FDF8EC',
    border: '#D5C8A9',
  },
  gray: {
    colorScheme: 'dark',
    page: '#3A3C42',
    text: '#E4E5E9',
    secondaryText: '#B9BCC5',
    link: '#A9CEFF',
    highlight: '#564A1C',
    surface: '#2C2E33',
    mutedSurface: '#2F3136',
    selectedSurface: '#55585F',
    border: '#5A5D66',
  },
  black: {
    colorScheme: 'dark',
    page: '#000000',
    text: '#C9CBD1',
    secondaryText: '#9DA1AE',
    link: '#7DB7FF',
    highlight: '#41360E',
    surface: '#1D2133',
    mutedSurface: '#12141F',
    selectedSurface: '#3C425E',
    border: '#343950',
  },
};

export const TEXT_SIZE_RANGE = { min: 12, max: 32, step: 1 } as const;
/** Cap on the text size after system scaling, which leaves a phone about two words a line. */
export const MAX_SCALED_TEXT_SIZE = 48;
export const LINE_SPACING_RANGE = { min: 1, max: 2, step: 0.1 } as const;
export const LINE_WIDTH_RANGE = { min: 40, max: 100, step: 1 } as const;

export const READER_HEADER_HEIGHT = 62;
