import { Readability } from '@mozilla/readability';

import { MIN_ARTICLE_TEXT_LENGTH } from '@/constants/limits';

import type { ConvertedPage } from './ConvertedPage';
import { collapseWhitespace } from './text';

/** Converts with Readability alone, for the pages on which the other steps fail or prune too much. */
export function convertWholePage(document: Document): ConvertedPage | null {
  const article = new Readability(document.cloneNode(true) as Document).parse();
  if (!article?.content || collapseWhitespace(article.textContent).length < MIN_ARTICLE_TEXT_LENGTH)
    return null;

  return {
    title: article.title ?? '',
    byline: article.byline ?? null,
    siteName: article.siteName ?? null,
    language: article.lang ?? null,
    textDirection: article.dir === 'rtl' ? 'rtl' : 'ltr',
    publishedAt: article.publishedTime ?? null,
    leadImageUrl: null,
    contentHtml: article.content,
  };
}
