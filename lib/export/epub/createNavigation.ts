import type { ChapterResource } from './createChapter';
import type { EpubBook, EpubResource } from './EpubBook';
import { createXhtmlDocument, writeTitle, XHTML_MIME_TYPE } from './xmlDocument';

function writeEntry(href: string, title: string, sublist = ''): string {
  return `<li><a href="${href}">${writeTitle(title)}</a>${sublist}</li>\n`;
}

function writeSectionList({ path, headings }: ChapterResource): string {
  const topLevel = headings.reduce((level, heading) => Math.min(level, heading.level), Infinity);
  // A lone top-level heading is a subtitle, and the sections are one level below it.
  const isLone = headings.filter(({ level }) => level === topLevel).length === 1;
  const entries = headings
    .filter(({ level }) => level <= (isLone ? topLevel + 1 : topLevel))
    .map(({ id, title }) => writeEntry(`${path}#${id}`, title));
  return entries.length > 0 ? `<ol>${entries.join('')}</ol>` : '';
}

/** Returns the table of contents: the chapters, or the sections of the only chapter. */
export function createNavigation(book: EpubBook, chapters: ChapterResource[]): EpubResource {
  const entries = chapters.map((chapter) =>
    writeEntry(chapter.path, chapter.title, chapters.length === 1 ? writeSectionList(chapter) : '')
  );
  const body = `<nav epub:type="toc" role="doc-toc"><ol>${entries.join('')}</ol></nav>`;
  return {
    id: 'nav',
    path: 'nav.xhtml',
    mimeType: XHTML_MIME_TYPE,
    content: createXhtmlDocument(book, body),
    properties: 'nav',
  };
}
