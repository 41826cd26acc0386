export type ColorScheme = 'light' | 'dark';

const LIGHT_PALETTE = {
  cardStart: '#FFFFFF',
  cardEnd: '#F5F8FD',
  row: '#FCFDFF',
  surface: '#FEFEFF',
  mutedSurface: '#E9EFF7',
  selectedSurface: '#FFFFFF',
  text: '#1B2432',
  secondaryText: '#535D6B',
  inverseText: '#FFFFFF',
  cardBorder: '#BCC8DA',
  fieldBorder: '#7686A0',
  divider: '#DDE4EE',
  library: '#137538',
  notebook: '#915D16',
  savedSites: '#0369A1',
  incognito: '#4F46E5',
  destructive: '#BE3636',
  warning: '#7A4A0C',
  warningSurface: '#FBEBD3',
  scrim: '#10162666',
  shadow: '#1B24321A',
};

export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  cardStart: '#262A40',
  cardEnd: '#191C2D',
  row: '#202337',
  surface: '#1D2133',
  mutedSurface: '#0E101B',
  selectedSurface: '#3C425E',
  text: '#F2F4F9',
  secondaryText: '#B0B4C4',
  inverseText: '#0A0A0A',
  cardBorder: '#3D435E',
  fieldBorder: '#8388A0',
  divider: '#2F3449',
  library: '#3ECB6C',
  notebook: '#FFD700',
  savedSites: '#05D9E8',
  incognito: '#C78EFF',
  destructive: '#FF6B81',
  warning: '#FFD08A',
  warningSurface: '#3A2E1C',
  scrim: '#000000A6',
  shadow: '#00000059',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const THEME_NAMES = ['sky', 'lagoon', 'clay', 'berry', 'slate'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export interface ThemeColors {
  accent: string;
  /** Start and end of the backdrop gradient. */
  backdrop: readonly [string, string];
  /** Top and bottom glow. */
  glows: readonly [string, string];
}

export const THEMES: Record<ThemeName, Record<ColorScheme, ThemeColors>> = {
  sky: {
    light: { accent: '#235EE0', backdrop: ['#F7FAFF', '#E4ECFB'], glows: ['#96BEFF', '#78A5FF'] },
    dark: { accent: '#62AAFF', backdrop: ['#05070D', '#05070D'], glows: ['#1C3A7A', '#1C3A7A'] },
  },
  lagoon: {
    light: { accent: '#0F766E', backdrop: ['#F6FCFB', '#E1F2EF'], glows: ['#7FDCCB', '#62C9BC'] },
    dark: { accent: '#3DD6C4', backdrop: ['#040A0A', '#040A0A'], glows: ['#11564F', '#11564F'] },
  },
  clay: {
    light: { accent: '#B4451F', backdrop: ['#FFFAF6', '#F8EAE0'], glows: ['#FFBE96', '#F5A578'] },
    dark: { accent: '#FF9A70', backdrop: ['#0C0705', '#0C0705'], glows: ['#6B2E17', '#6B2E17'] },
  },
  berry: {
    light: { accent: '#BE2D6B', backdrop: ['#FFF8FB', '#F9E8F0'], glows: ['#FFA6CB', '#F58AB8'] },
    dark: { accent: '#FF85B8', backdrop: ['#0C0509', '#0C0509'], glows: ['#6B1B43', '#6B1B43'] },
  },
  slate: {
    light: { accent: '#3D4757', backdrop: ['#FAFBFC', '#E8EBF0'], glows: ['#B4BFCF', '#9CA9BD'] },
    dark: { accent: '#B9C4D6', backdrop: ['#07080A', '#07080A'], glows: ['#343D4D', '#343D4D'] },
  },
};

export const GLOW_OPACITIES: Record<ColorScheme, readonly [number, number]> = {
  light: [0.28, 0.22],
  dark: [0.33, 0.16],
};

/** Hexadecimal alpha suffix of a tint: 14%. */
export const TINT_ALPHA = '24';
/** Hexadecimal alpha suffix of the layer over a hovered control: 6%. */
export const HOVER_ALPHA = '0F';

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

/** Backgrounds of site tiles; each has a contrast of at least 4.5:1 with white. */
export const SITE_TILE_COLORS = [
  '#1F6F8B',
  '#3F7D4E',
  '#7A4BC2',
  '#B5472F',
  '#2F5FC4',
  '#A8356E',
  '#8A6116',
  '#4A5568',
] as const;
