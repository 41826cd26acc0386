import { createUrlMatcher } from '@/lib/address/createUrlMatcher';
import type { ChapterLink } from '@/lib/records/article';

/** Returns the page's own next or previous link or, without one, its neighbour in the contents. */
export function findAdjacentChapterUrl(
  pageUrl: string,
  chapterLinks: ChapterLink[],
  relation: 'next' | 'previous'
): string | undefined {
  const link = chapterLinks.find((candidate) => candidate.relation === relation);
  if (link) return link.url;

  const contentsUrls = chapterLinks
    .filter((candidate) => candidate.relation === 'chapter')
    .map(({ url }) => url);
  // A page that is not listed, such as an introduction, has index -1 and precedes the first chapter.
  const pageIndex = contentsUrls.findIndex(createUrlMatcher(pageUrl));
  if (pageIndex < 0 && chapterLinks.some((candidate) => candidate.relation === 'previous'))
    return undefined;
  return contentsUrls[pageIndex + (relation === 'next' ? 1 : -1)];
}
