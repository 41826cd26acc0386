import { convertToXhtml, type Heading } from '@/lib/export/xhtml/convertToXhtml';
import { createSourceLink } from '@/lib/export/xhtml/createSourceLink';
import { escapeXml } from '@/lib/export/xhtml/escapeXml';

import type { ImagePackager } from './createImagePackager';
import type { EpubBook, EpubResource } from './EpubBook';
import { createXhtmlDocument, writeTitle, XHTML_MIME_TYPE } from './xmlDocument';

export interface ChapterResource extends EpubResource {
  title: string;
  headings: Heading[];
}

export function createChapter(
  book: EpubBook,
  chapterIndex: number,
  imagePackager: ImagePackager
): ChapterResource {
  const { title, byline, url, contentHtml, language, textDirection } = book.chapters[chapterIndex];
  const { markup, headings, hasMath } = convertToXhtml(contentHtml, {
    baseUrl: url,
    resolveImage: imagePackager.resolveImage,
    hasEpubTypes: true,
  });
  const bylineMarkup = byline ? `<p>${escapeXml(byline)}</p>` : '';
  const header = `<header><h1>${writeTitle(title)}</h1>${bylineMarkup}${createSourceLink(url)}</header>`;
  const metadata = {
    title,
    language: language ?? book.language,
    textDirection: textDirection ?? book.textDirection,
  };

  const id = `chapter-${chapterIndex + 1}`;
  return {
    id,
    path: `${id}.xhtml`,
    mimeType: XHTML_MIME_TYPE,
    content: createXhtmlDocument(metadata, header + markup),
    properties: hasMath ? 'mathml' : undefined,
    title,
    headings,
  };
}
