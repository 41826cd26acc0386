import { escapeXml } from '@/lib/export/xhtml/escapeXml';

import type { EpubBook, EpubResource } from './EpubBook';
import { writeLanguage, writeTitle, XML_DECLARATION } from './xmlDocument';

/** E-readers show every creator under the title. Each chapter keeps its own byline. */
const MAX_CREATOR_COUNT = 3;

function writeMetadata({ id, title, language, modifiedAt, chapters }: EpubBook): string {
  const bylines = chapters.map((chapter) => escapeXml(chapter.byline ?? '').trim());
  const creators = [...new Set(bylines.filter(Boolean))].slice(0, MAX_CREATOR_COUNT);
  const source = chapters.length === 1 && escapeXml(chapters[0].url).trim();
  const modifiedSecond = new Date(modifiedAt).toISOString().replace(/\.\d+/, '');
  return [
    `<dc:identifier id="book-id">${escapeXml(id)}</dc:identifier>`,
    `<dc:title>${writeTitle(title)}</dc:title>`,
    `<dc:language>${writeLanguage(language)}</dc:language>`,
    ...creators.map((creator) => `<dc:creator>${creator}</dc:creator>`),
    ...(source ? [`<dc:source>${source}</dc:source>`] : []),
    `<meta property="dcterms:modified">${modifiedSecond}</meta>`,
  ].join('\n');
}

function writeManifestItem({ id, path, mimeType, properties, fallbackId }: EpubResource): string {
  const optionalAttributes =
    (properties ? ` properties="${properties}"` : '') +
    (fallbackId ? ` fallback="${fallbackId}"` : '');
  return `<item id="${id}" href="${path}" media-type="${mimeType}"${optionalAttributes}/>`;
}

/** `spine` is the resources that are read in order. */
export function createPackageDocument(
  book: EpubBook,
  resources: EpubResource[],
  spine: EpubResource[]
): string {
  return `${XML_DECLARATION}
<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="book-id" dir="${book.textDirection}">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
${writeMetadata(book)}
</metadata>
<manifest>
${resources.map(writeManifestItem).join('\n')}
</manifest>
<spine page-progression-direction="${book.textDirection}">
${spine.map(({ id }) => `<itemref idref="${id}"/>`).join('\n')}
</spine>
</package>`;
}

export function createContainerDocument(packagePath: string): string {
  return `${XML_DECLARATION}
<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
<rootfiles><rootfile full-path="${packagePath}" media-type="application/oebps-package+xml"/></rootfiles>
</container>`;
}
