import { MAX_CONTENT_HTML_LENGTH } from '@/constants/limits';
import { sanitizeArticleHtml } from '@/lib/article/sanitizeArticleHtml';
import type { ArticleBody } from '@/lib/records/article';

/** Sanitizes a synced or restored body. Returns `null` when it is too deep or too long to store. */
export function sanitizeImportedBody(body: ArticleBody, articleUrl: string): ArticleBody | null {
  try {
    const contentHtml = sanitizeArticleHtml(body.contentHtml, articleUrl);
    return contentHtml.length > MAX_CONTENT_HTML_LENGTH ? null : { ...body, contentHtml };
  } catch {
    return null;
  }
}
