import { createSearchableText } from '@/lib/search/createSearchableText';
import type { SearchEntry, SearchIndex } from '@/lib/services/SearchIndex';
import { foldText } from '@/lib/text/foldText';

/** Scans its entries. It passes the same contract tests as the SQLite index. */
export function createMemorySearchIndex(): SearchIndex {
  const rows = new Map<string, { entry: SearchEntry; words: string; foldedTitle: string }>();

  function findIds(terms: string[], column: 'words' | 'foldedTitle'): Set<string> {
    const matchingRows = [...rows.values()].filter((row) =>
      terms.every((term) => row[column].includes(term))
    );
    return new Set(matchingRows.map(({ entry }) => entry.id));
  }

  return {
    listArticles: async () => [...rows.values()].map(({ entry: { text, ...article } }) => article),

    async upsertEntries(entries) {
      for (const entry of entries) {
        const words = createSearchableText(entry);
        rows.set(entry.id, { entry, words, foldedTitle: foldText(entry.title) });
      }
    },

    deleteEntries: async (articleIds) => articleIds.forEach((id) => rows.delete(id)),

    findArticles: async (terms) => ({
      articleIds: findIds(terms, 'words'),
      titleMatchIds: findIds(terms, 'foldedTitle'),
    }),

    async readTexts(articleIds) {
      const entries = articleIds.flatMap((id) => rows.get(id)?.entry ?? []);
      return new Map(entries.map(({ id, text }) => [id, text]));
    },

    resetIndex: async () => rows.clear(),
  };
}
