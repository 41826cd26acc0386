import { parseArticleHtml } from '@/lib/article/parseArticleHtml';
import type { ArticleContent } from '@/lib/records/article';

/** Returns the sources of the lead image and of every image in the body. */
export function listImageUrls({ metadata, body }: ArticleContent): string[] {
  const { imageUrls } = parseArticleHtml(body.contentHtml);
  return metadata.leadImageUrl ? [...new Set([metadata.leadImageUrl, ...imageUrls])] : imageUrls;
}
