import type { ChapterLink } from '@/lib/records/article';

import { findAdjacentLinks } from './findAdjacentLinks';
import { findContentsLinks } from './findContentsLinks';
import { resolveSiteUrl } from './pageUrls';

/** Returns the previous and next links of `document`, then its contents in the site's order. */
export function readChapterLinks(document: Document): ChapterLink[] {
  const pageUrl = resolveSiteUrl(document.URL, document);
  if (!pageUrl) return [];
  const adjacentLinks = findAdjacentLinks(document, pageUrl);
  const sequenceUrls = [pageUrl, ...adjacentLinks.map((link) => new URL(link.url))];
  return [...adjacentLinks, ...findContentsLinks(document, sequenceUrls)];
}
