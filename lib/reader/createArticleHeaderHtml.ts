import { format } from 'date-fns/format';
import { escapeUTF8 } from 'entities/escape';

import { readerStrings } from '@/constants/strings/reader';
import type { ArticleMetadata } from '@/lib/records/article';

/** Returns the `<header>` above an article: site, title, byline, date and reading time. */
export function createArticleHeaderHtml(metadata: ArticleMetadata): string {
  const details = [
    metadata.byline,
    metadata.publishedAt && format(metadata.publishedAt, 'd MMM yyyy'),
    readerStrings.readingTime(metadata.readingMinutes),
  ].flatMap((detail) => (detail ? `<bdi>${escapeUTF8(detail)}</bdi>` : []));

  return `<header><p><bdi>${escapeUTF8(metadata.siteName)}</bdi></p><h1>${escapeUTF8(metadata.title)}</h1><p>${details.join(' · ')}</p></header>`;
}
