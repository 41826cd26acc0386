import type { ExtractedArticle } from '@/lib/article/extractionProtocol';

import { findByline } from './findByline';
import { findTitle } from './findTitle';
import { readDeclaredMetadata } from './readDeclaredMetadata';
import { createSiteNameMatcher } from './siteNames';

export interface PageMetadata extends Pick<
  ExtractedArticle,
  'title' | 'byline' | 'siteName' | 'publishedAt' | 'leadImageUrl'
> {
  titleHeading: Element | null;
}

function findPublicationTime(titleHeading: Element | null): string | null {
  const time = titleHeading?.closest('article, header')?.querySelector('time[datetime]');
  return time?.getAttribute('datetime') ?? null;
}

export function readMetadata(document: Document): PageMetadata {
  const declared = readDeclaredMetadata(document);
  const isSiteName = createSiteNameMatcher(document.URL, declared.siteName);
  const { text: title, heading } = findTitle(document, declared.titles, isSiteName);
  return {
    title,
    titleHeading: heading,
    byline: findByline(document, heading, declared.authors, isSiteName),
    siteName: declared.siteName,
    publishedAt: declared.publishedAt ?? findPublicationTime(heading),
    leadImageUrl: declared.imageUrl,
  };
}
