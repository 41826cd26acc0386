import { ARTICLE_STYLESHEET } from '@/lib/reader/articleStylesheet';
import { createArticleHeaderHtml } from '@/lib/reader/createArticleHeaderHtml';
import { createReaderStyle } from '@/lib/reader/readerStyle';
import type { ReaderSettings } from '@/lib/records/preferences';
import { PDF_MARGIN_PT } from '@/lib/services/PdfPrinter';

import { removeControlCharacters } from './content/removeControlCharacters';
import { createImageEmbedder } from './createImageEmbedder';
import type { ExportArticle } from './ExportArticle';
import { convertToXhtml } from './xhtml/convertToXhtml';
import { createSourceLink } from './xhtml/createSourceLink';
import { escapeXml } from './xhtml/escapeXml';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

const PAGE_STYLESHEET = `
.source { margin: 2em 0 0; color: var(--secondary-color); font: 0.8em / 1.4 Nunito, system-ui, sans-serif; }
@media screen {
  body { padding: 2.5em 20px; }
  table { display: block; overflow-x: auto; }
}
@page { margin: ${PDF_MARGIN_PT}pt; background: var(--page-color); }
@media print {
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  /* Printed content cannot scroll, so it wraps or shrinks. */
  pre { font-size: 0.7em; white-space: pre-wrap; overflow: visible; }
  th, td { padding: 0.5em; }
  table:has(tr > :nth-child(5)) { font-size: 9pt; }
  table:has(tr > :nth-child(8)) { font-size: 7pt; }
  table:has(tr > :nth-child(11)), td code { overflow-wrap: anywhere; }
  img { max-height: 7.5in; object-fit: contain; }
  tr, img, math { break-inside: avoid; }
}
`;

/** Returns the article as one file for a browser or a printer, with its fonts and images embedded. */
export function createHtmlDocument(
  { metadata, body, images }: ExportArticle,
  settings: ReaderSettings
): string {
  // A background that follows the appearance is exported as white, also in dark mode.
  const style = createReaderStyle(settings, 'light');
  const imagesByUrl = new Map(images.map((image) => [image.url, image]));
  const embedImage = createImageEmbedder('html');
  const { markup } = convertToXhtml(body.contentHtml, {
    baseUrl: metadata.url,
    resolveImage(url) {
      const image = imagesByUrl.get(url);
      return image && embedImage(image);
    },
  });

  return `<!doctype html>
<html lang="${escapeXml(metadata.language ?? '')}" dir="${metadata.textDirection}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeXml(metadata.title)}</title>
<style>:root {${style.variables}}${ARTICLE_STYLESHEET}${PAGE_STYLESHEET}${style.fontFaces}</style>
</head>
<body>
${removeControlCharacters(createArticleHeaderHtml(metadata))}
<article>${markup}</article>
<footer>${createSourceLink(metadata.url)}</footer>
</body>
</html>
`;
}
