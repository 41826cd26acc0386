import { Readability } from '@mozilla/readability';

import { MIN_ARTICLE_TEXT_LENGTH } from '@/constants/limits';
import type { ExtractedArticle } from '@/lib/article/extractionProtocol';

import { assertPageWithinLimits } from './assertPageWithinLimits';
import { readChapterLinks } from './chapters/readChapterLinks';

/**
 * Returns the article of `document` without altering it, or `null` when it has too little text.
 * Throws a ConversionError when the page is past a size limit.
 */
export function extractArticle(document: Document): ExtractedArticle | null {
  assertPageWithinLimits(document);
  const article = new Readability(document.cloneNode(true) as Document).parse();
  const textLength = article?.textContent?.trim().length ?? 0;
  if (!article?.content || textLength < MIN_ARTICLE_TEXT_LENGTH) return null;

  return {
    title: article.title ?? '',
    byline: article.byline ?? null,
    siteName: article.siteName ?? null,
    language: article.lang ?? null,
    textDirection: article.dir === 'rtl' ? 'rtl' : 'ltr',
    publishedAt: article.publishedTime ?? null,
    leadImageUrl:
      document.querySelector<HTMLMetaElement>('meta[property="og:image"]')?.content ?? null,
    contentHtml: article.content,
    chapterLinks: readChapterLinks(document),
  };
}
