import type { ExtractedArticle } from '@/lib/article/extractionProtocol';

const SAMPLE_LENGTH = 500;
/** Hebrew, Arabic, Syriac, Thaana and N'Ko. */
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u07ff]/g;
const MIN_RIGHT_TO_LEFT_SHARE = 0.4;

/** Reads the language and direction that apply to `root`, whose converted text is `text`. */
export function readLanguage(
  root: Element,
  text: string
): Pick<ExtractedArticle, 'language' | 'textDirection'> {
  const sample = text.slice(0, SAMPLE_LENGTH);
  // Many sites set the direction only in a style sheet.
  const isRightToLeft =
    root.closest('[dir]')?.getAttribute('dir')?.toLowerCase() === 'rtl' ||
    (sample.match(RIGHT_TO_LEFT_LETTER)?.length ?? 0) > sample.length * MIN_RIGHT_TO_LEFT_SHARE;
  return {
    language: root.closest('[lang]')?.getAttribute('lang') ?? null,
    textDirection: isRightToLeft ? 'rtl' : 'ltr',
  };
}
