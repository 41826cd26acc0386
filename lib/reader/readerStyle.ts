import type { ColorScheme } from '@/constants/colors';
import { READER_FONT_STACKS, READER_PALETTES, type ReaderBackground } from '@/constants/reader';
import { fontFaceCss } from '@/generated/fontFaceCss';
import type { ReaderSettings } from '@/lib/records/preferences';

import type { ReaderStyle } from './readerProtocol';

export function resolveBackground(
  settings: ReaderSettings,
  colorScheme: ColorScheme
): ReaderBackground {
  return settings.background ?? (colorScheme === 'dark' ? 'black' : 'white');
}

/** Returns the values that ARTICLE_STYLESHEET refers to. `fontScale` is the system's text size. */
export function createReaderStyle(
  settings: ReaderSettings,
  colorScheme: ColorScheme,
  fontScale = 1
): ReaderStyle {
  const palette = READER_PALETTES[resolveBackground(settings, colorScheme)];
  const variables = `
    color-scheme: ${palette.colorScheme};
    --page-color: ${palette.page};
    --text-color: ${palette.text};
    --secondary-color: ${palette.secondaryText};
    --link-color: ${palette.link};
    --highlight-color: ${palette.highlight};
    --surface-color: ${palette.surface};
    --muted-color: ${palette.mutedSurface};
    --border-color: ${palette.border};
    --font-family: ${READER_FONT_STACKS[settings.font]};
    --text-size: ${settings.textSize * fontScale}px;
    --line-spacing: ${settings.lineSpacing};
    --line-width: ${settings.lineWidth};`;

  // Nunito sets the site name, byline and captions, whichever font the text has.
  const { font } = settings;
  const textFaces = font === 'system' || font === 'nunito' ? '' : fontFaceCss[font];
  return { variables, fontFaces: fontFaceCss.nunito + textFaces };
}
