import {
  BLACK,
  GLOW_OPACITIES,
  SITE_TILE_COLORS,
  THEME_NAMES,
  WHITE,
  type Palette,
} from '@/constants/colors';
import { READER_BACKGROUNDS, READER_PALETTES } from '@/constants/reader';
import { PLAYER_COLORS } from '@/constants/video';
import { blendColors, getContrastRatio } from '@/dev/testing/colorContrast';
import { createReaderTheme, createTheme, getTint, type Theme } from '@/hooks/useTheme';

const MIN_CONTRAST_RATIO = 4.5;
const HUES = ['accent', 'library', 'notebook', 'savedSites'] as const;
const MODES = ['standard', 'incognito'] as const;

type ColorName = keyof Palette | 'accent';
type ColorGroup = [textColors: readonly string[], surfaceColors: readonly string[]];

function listFailures(groups: ColorGroup[]): string[] {
  return groups
    .flatMap(([texts, surfaces]) =>
      texts.flatMap((text) => surfaces.map((surface) => [text, surface]))
    )
    .filter(([text, surface]) => getContrastRatio(text, surface) < MIN_CONTRAST_RATIO)
    .map(
      ([text, surface]) => `${text} on ${surface}: ${getContrastRatio(text, surface).toFixed(2)}`
    );
}

/** The pairs of bars, cards, sheets, buttons, segmented controls and toasts. */
function listControlGroups({ colors }: Theme, hues: readonly ColorName[]): ColorGroup[] {
  const { text, secondaryText, destructive } = colors;
  const hueColors = hues.map((hue) => colors[hue]);
  return [
    [
      [text, secondaryText, destructive, ...hueColors],
      [colors.surface, colors.cardStart, colors.cardEnd],
    ],
    [[text, secondaryText, ...hueColors], colors.backdrop],
    [[text, secondaryText], [colors.mutedSurface]],
    [[text], [colors.selectedSurface]],
    [[colors.inverseText], [text, destructive, ...hueColors]],
  ];
}

/** The pairs of lists, selected rows, warnings and the brightest points of the backdrop. */
function listScreenGroups({ colors, colorScheme }: Theme): ColorGroup[] {
  const { text, secondaryText } = colors;
  const hueColors = HUES.map((hue) => colors[hue]);
  const glowColors = colors.glows.map((glow, index) =>
    blendColors(glow, colors.backdrop[index], GLOW_OPACITIES[colorScheme][index])
  );
  const tintedColors = [colors.row, colors.surface].flatMap((surface) =>
    hueColors.map((hue) => blendColors(getTint(hue), surface))
  );
  return [
    [
      [text, secondaryText],
      [colors.row, ...tintedColors, ...glowColors],
    ],
    // The Clear buttons above the Library and History lists.
    [[colors.library, colors.destructive], [glowColors[0]]],
    [[colors.warning], [colors.warningSurface, colors.mutedSurface]],
  ];
}

it('computes the ratios that WCAG gives as examples', () => {
  expect(getContrastRatio(BLACK, WHITE)).toBeCloseTo(21);
  expect(getContrastRatio('#767676', WHITE)).toBeCloseTo(4.54);
});

describe.each(THEME_NAMES.flatMap((name) => MODES.map((mode) => [name, mode] as const)))(
  'the %s theme in %s mode',
  (themeName, browsingMode) => {
    it.each(['light', 'dark'] as const)('has legible text when %s', (colorScheme) => {
      const theme = createTheme(colorScheme, themeName, browsingMode);

      expect(listFailures([...listControlGroups(theme, HUES), ...listScreenGroups(theme)])).toEqual(
        []
      );
    });

    it.each(READER_BACKGROUNDS)('has legible Reader controls on %s', (background) => {
      const theme = createReaderTheme(background, themeName, browsingMode);

      expect(listFailures(listControlGroups(theme, ['accent']))).toEqual([]);
    });
  }
);

it.each(READER_BACKGROUNDS)('sets an article legibly on %s', (background) => {
  const { text, secondaryText, link, page, surface, mutedSurface, highlight } =
    READER_PALETTES[background];

  expect(
    listFailures([
      [
        [text, secondaryText, link],
        [page, surface, mutedSurface, highlight],
      ],
    ])
  ).toEqual([]);
});

it("keeps the Player's text legible over a white video frame", () => {
  const { text, secondaryText } = createTheme('dark', 'sky').colors;
  const scrimColor = blendColors(PLAYER_COLORS.scrim, WHITE);
  const buttonColor = blendColors(PLAYER_COLORS.button, scrimColor);

  expect(
    listFailures([
      [[text, secondaryText], [scrimColor]],
      [[text], [buttonColor]],
    ])
  ).toEqual([]);
});

it('keeps the initial of each site tile legible', () => {
  expect(listFailures([[[WHITE], SITE_TILE_COLORS]])).toEqual([]);
});
