import { ConversionError } from '@/lib/article/ConversionError';
import type { ExtractedArticle } from '@/lib/article/extractionProtocol';
import { MAX_CHAPTER_LINK_COUNT } from '@/constants/limits';

import { assertPageWithinLimits } from './assertPageWithinLimits';
import { readChapterLinks } from './chapters/readChapterLinks';
import { convertPrunedPage } from './convertPrunedPage';
import { convertWholePage } from './convertWholePage';

/** Pages can redefine DOM and built-in methods, so any step may throw on some page. */
function runOptionalStep<Result>(step: () => Result): Result | null {
  try {
    return step();
  } catch (error) {
    if (error instanceof ConversionError) throw error;
    return null;
  }
}

/**
 * Returns the article of `document` without altering it, or `null` when it has too little text.
 * Throws a ConversionError when the page is past a size limit.
 */
export function extractArticle(document: Document): ExtractedArticle | null {
  assertPageWithinLimits(document);
  const chapterLinks = runOptionalStep(() => readChapterLinks(document)) ?? [];
  if (chapterLinks.length > MAX_CHAPTER_LINK_COUNT) throw new ConversionError('tooManyChapters');

  const page =
    runOptionalStep(() => convertPrunedPage(document)) ??
    runOptionalStep(() => convertWholePage(document));
  return page && { ...page, chapterLinks };
}
