import { readerStrings } from '@/constants/strings/reader';
import { createUrlMatcher } from '@/lib/address/createUrlMatcher';
import type { ArticleContent, ChapterLink } from '@/lib/records/article';

import type { ArticleHeading } from './readerProtocol';

export type ContentsRow =
  | { kind: 'section'; title: string }
  | { kind: 'heading'; title: string; textOffset: number; isNested: boolean }
  | { kind: 'chapter'; title: string; url: string; isCurrent: boolean };

const strings = readerStrings.chapters;

/** Returns the site's contents list or, when it has none, its previous and next links. */
function selectListedLinks(chapterLinks: ChapterLink[]): ChapterLink[] {
  const contents = chapterLinks.filter((link) => link.relation === 'chapter');
  return contents.length > 1 ? contents : chapterLinks;
}

function createSection(title: string, rows: ContentsRow[]): ContentsRow[] {
  return rows.length > 0 ? [{ kind: 'section', title }, ...rows] : [];
}

/** Returns the rows of the Chapters sheet: the article's own headings, then the site's chapters. */
export function listContentsRows(
  { metadata, body }: ArticleContent,
  headings: ArticleHeading[]
): ContentsRow[] {
  const topLevel = headings.reduce((level, heading) => Math.min(level, heading.level), Infinity);
  const headingRows = headings.map(({ title, textOffset, level }): ContentsRow => ({
    kind: 'heading',
    title,
    textOffset,
    isNested: level > topLevel,
  }));

  const isArticleUrl = createUrlMatcher(metadata.url);
  const chapterRows = selectListedLinks(body.chapterLinks).map(
    ({ title, url, relation }): ContentsRow => ({
      kind: 'chapter',
      title: title || (relation === 'chapter' ? url : strings[relation]),
      url,
      isCurrent: isArticleUrl(url),
    })
  );

  return [
    ...createSection(strings.headings, headingRows),
    ...createSection(strings.contents, chapterRows),
  ];
}
