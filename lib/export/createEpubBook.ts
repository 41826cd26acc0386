import type { EpubBook } from './epub/EpubBook';
import type { ExportArticle } from './ExportArticle';

/** Returns a book with a chapter for each article. The first sets its language and direction. */
export function createEpubBook(uuid: string, title: string, articles: ExportArticle[]): EpubBook {
  return {
    id: `urn:uuid:${uuid}`,
    title,
    language: articles[0].metadata.language,
    textDirection: articles[0].metadata.textDirection,
    modifiedAt: new Date().toISOString(),
    chapters: articles.map(({ metadata, body }) => ({
      ...metadata,
      contentHtml: body.contentHtml,
    })),
    images: articles.flatMap((article) => article.images),
  };
}
