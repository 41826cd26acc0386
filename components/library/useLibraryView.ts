import { useMemo, useState } from 'react';

import { useAppStore } from '@/hooks/useStores';
import { groupArticlesByScope, type ArticleScope } from '@/lib/library/articleScopes';
import { getReadingStatus, type ReadingFilter } from '@/lib/library/readingStatus';
import { rankMatches } from '@/lib/search/rankMatches';

/** Returns the articles that the chosen scope, reading filter and search leave. */
export function useLibraryView() {
  const [chosenScope, setScope] = useState<ArticleScope>('all');
  const [readingFilter, setReadingFilter] = useState<ReadingFilter>('any');
  const records = useAppStore('articles', (state) => state.records);
  const folders = useAppStore('folders', (state) => state.records);
  const searchResult = useAppStore('articleSearch', (state) => state.result);
  // Without a filter, scrolling in the Reader must not recompute the list.
  const positions = useAppStore('readingPositions', (state) =>
    readingFilter === 'any' ? null : state.positionsByArticleId
  );

  const articlesByScope = useMemo(() => groupArticlesByScope(records, folders), [records, folders]);
  // When the chosen folder is deleted, the list follows its articles.
  const scope = articlesByScope.has(chosenScope) ? chosenScope : 'unfiled';

  const articles = useMemo(() => {
    const scopeArticles = articlesByScope.get(scope) ?? [];
    const matches = searchResult ? rankMatches(scopeArticles, searchResult.matches) : scopeArticles;
    if (!positions) return matches;
    return matches.filter(
      ({ id }) => getReadingStatus(positions.get(id)?.progress) === readingFilter
    );
  }, [articlesByScope, scope, searchResult, positions, readingFilter]);

  return {
    articles,
    articlesByScope,
    isLibraryEmpty: records.length === 0,
    readingFilter,
    scope,
    /** The query that `articles` match, which can lag behind the search field. */
    searchQuery: searchResult?.query,
    setReadingFilter,
    setScope,
  };
}

export type LibraryView = ReturnType<typeof useLibraryView>;
