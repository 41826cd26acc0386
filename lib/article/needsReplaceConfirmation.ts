import type { ArticleMetadata } from '@/lib/records/article';

/** A conversion with under half the saved text is often a login page, so the user is asked first. */
export function needsReplaceConfirmation(
  saved: ArticleMetadata | undefined,
  converted: ArticleMetadata
): boolean {
  return saved !== undefined && converted.textLength < saved.textLength / 2;
}
