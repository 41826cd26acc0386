import { format } from 'date-fns/format';

import { convertToMarkdown } from './convertToMarkdown';
import { convertToText } from './convertToText';
import type { ExportArticle } from './ExportArticle';
import { createFrontMatter } from './markdown/createFrontMatter';
import { escapeXml } from './xhtml/escapeXml';

export function createMarkdownDocument({ metadata, body }: ExportArticle): string {
  const frontMatter = createFrontMatter({
    title: metadata.title,
    author: metadata.byline,
    site: metadata.siteName,
    source: metadata.url,
    published: metadata.publishedAt && new Date(metadata.publishedAt),
    saved: new Date(metadata.savedAt),
    lang: metadata.language,
  });
  const markdown = convertToMarkdown(`<h1>${escapeXml(metadata.title)}</h1>${body.contentHtml}`);
  return `${frontMatter}\n\n${markdown}\n`;
}

export function createTextDocument({ metadata, body }: ExportArticle): string {
  const { title, byline, siteName, publishedAt, url } = metadata;
  const details = [byline, siteName, publishedAt && format(publishedAt, 'd MMM yyyy')];
  const detailLines = [details.filter(Boolean).join(' · '), url].map(escapeXml);
  const headerHtml = `<h1>${escapeXml(title)}</h1><p>${detailLines.join('<br>')}</p>`;
  return `${convertToText(headerHtml + body.contentHtml)}\n`;
}
