import type { SearchMatches } from '@/lib/services/SearchIndex';

/** Returns the matching `articles`, title matches first, and otherwise in their given order. */
export function rankMatches<T extends { id: string }>(
  articles: T[],
  { articleIds, titleMatchIds }: SearchMatches
): T[] {
  const titleMatches: T[] = [];
  const otherMatches: T[] = [];
  for (const article of articles) {
    if (!articleIds.has(article.id)) continue;
    (titleMatchIds.has(article.id) ? titleMatches : otherMatches).push(article);
  }
  return titleMatches.concat(otherMatches);
}
