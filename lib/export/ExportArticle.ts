import type { Article, ArticleBody } from '@/lib/records/article';

import type { ExportImage } from './epub/EpubBook';

/** A saved article with everything that its file needs. Notes are part of `body.contentHtml`. */
export interface ExportArticle {
  metadata: Article;
  body: ArticleBody;
  images: ExportImage[];
}
