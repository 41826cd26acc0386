import { Button } from '@/components/ui/Button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { libraryStrings } from '@/constants/strings/library';
import { useAppStore } from '@/hooks/useStores';

import type { LibraryView } from './useLibraryView';

const { emptyList, search } = libraryStrings;

/** Returns the first cause that applies: an empty scope, the search, then the reading filter. */
function describeCause(view: LibraryView, isIndexing: boolean): EmptyStateProps {
  const { articlesByScope, readingFilter, scope, searchQuery } = view;
  if (articlesByScope.get(scope)?.length === 0) {
    if (scope === 'favorites') return { icon: 'star-outline', ...emptyList.favorites };
    if (scope === 'unfiled') return { icon: 'file-tray-outline', ...emptyList.unfiled };
    return { icon: 'folder-open-outline', ...emptyList.folder };
  }
  if (readingFilter !== 'any' && !searchQuery)
    return { icon: 'filter', ...emptyList[readingFilter] };
  return { icon: 'search-outline', ...(isIndexing ? emptyList.noResultsYet : emptyList.noResults) };
}

/** Explains why the list is empty although the library is not, and offers to widen it. */
export function EmptyArticleList({ view }: { view: LibraryView }) {
  const isIndexing = useAppStore('searchIndex', (state) => state.progress !== null);
  const setQuery = useAppStore('articleSearch', (state) => state.setQuery);

  function getNextStep() {
    if (view.readingFilter !== 'any') {
      return { label: libraryStrings.clearFilter, onPress: () => view.setReadingFilter('any') };
    }
    if (view.scope === 'all') return { label: search.clear, onPress: () => setQuery('') };
    const label = view.searchQuery ? search.searchAll : libraryStrings.showAll;
    return { label, onPress: () => view.setScope('all') };
  }

  return (
    <EmptyState {...describeCause(view, isIndexing)}>
      <Button {...getNextStep()} />
    </EmptyState>
  );
}
