import { createStore } from 'zustand/vanilla';

import { MAX_SEARCH_QUERY_LENGTH } from '@/constants/limits';
import { createBatchLoader } from '@/lib/async/createBatchLoader';
import { createCoalescedTask } from '@/lib/async/createCoalescedTask';
import { createExcerpt } from '@/lib/search/createExcerpt';
import { splitSearchTerms } from '@/lib/search/splitSearchTerms';
import type { SearchMatches } from '@/lib/services/SearchIndex';
import { truncateText } from '@/lib/text/truncateText';

import type { SearchIndexStore } from './searchIndexStore';
import type { StoreContext } from './StoreContext';

const NO_MATCHES: SearchMatches = { articleIds: new Set(), titleMatchIds: new Set() };

interface ArticleSearchState {
  /** The text of the search field. */
  query: string;
  /** The last finished search, which stays until the next one ends. `null` without a query. */
  result: { query: string; matches: SearchMatches } | null;
  /** Resolves when the search has ended. */
  setQuery(query: string): Promise<void>;
  /** Resolves to an empty string when the article's text is unavailable. */
  readExcerpt(articleId: string, query: string): Promise<string>;
}

export function createArticleSearchStore(
  { searchIndex }: StoreContext,
  indexStore: SearchIndexStore
) {
  function readIndex<T>(request: Promise<T>, fallback: T): Promise<T> {
    return request.catch(() => {
      void indexStore.getState().repairIndex();
      return fallback;
    });
  }

  // The rows of one render request their texts together, in one statement.
  const loadText = createBatchLoader<string>((articleIds) =>
    readIndex(searchIndex.readTexts(articleIds), new Map())
  );

  return createStore<ArticleSearchState>((set, get) => {
    // Of the queries typed during a search, only the last is run.
    const runSearch = createCoalescedTask(async () => {
      const { query } = get();
      const terms = splitSearchTerms(query);
      if (terms.length === 0) return set({ result: null });
      const matches = await readIndex(searchIndex.findArticles(terms), NO_MATCHES);
      if (get().query === query) set({ result: { query, matches } });
    });

    indexStore.subscribe(({ revision }, previous) => {
      if (revision !== previous.revision) void runSearch();
    });

    return {
      query: '',
      result: null,

      setQuery(query) {
        set({ query: truncateText(query, MAX_SEARCH_QUERY_LENGTH) });
        return runSearch();
      },

      readExcerpt: async (articleId, query) =>
        createExcerpt((await loadText(articleId)) ?? '', query),
    };
  });
}
