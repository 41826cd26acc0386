import type { Article } from '@/lib/records/article';
import type { Folder } from '@/lib/records/folder';

export const BUILT_IN_SCOPES = ['all', 'favorites', 'unfiled'] as const;

/** The subset of the library that one pill shows. */
export type ArticleScope = (typeof BUILT_IN_SCOPES)[number] | `folder:${string}`;

export type ArticlesByScope = ReadonlyMap<ArticleScope, Article[]>;

export function getFolderScope(folderId: string): ArticleScope {
  return `folder:${folderId}`;
}

/**
 * Returns the articles of every scope, newest first. An article whose folder is not in `folders`
 * is unfiled.
 */
export function groupArticlesByScope(articles: Article[], folders: Folder[]): ArticlesByScope {
  const all = sortNewestFirst(articles);
  const unfiled: Article[] = [];
  const articlesByFolderId = new Map<string | null, Article[]>(folders.map(({ id }) => [id, []]));
  for (const article of all) (articlesByFolderId.get(article.folderId) ?? unfiled).push(article);

  return new Map<ArticleScope, Article[]>([
    ['all', all],
    ['favorites', all.filter((article) => article.isFavorite)],
    ['unfiled', unfiled],
    ...folders.map(({ id }) => [getFolderScope(id), articlesByFolderId.get(id) ?? []] as const),
  ]);
}

/** Of two articles with the same `savedAt`, the one stored later comes first. */
function sortNewestFirst(articles: Article[]): Article[] {
  return [...articles].reverse().sort((left, right) => {
    if (left.savedAt < right.savedAt) return 1;
    return left.savedAt > right.savedAt ? -1 : 0;
  });
}
