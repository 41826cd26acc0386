import type { SearchMatches } from '@/lib/services/SearchIndex';
import { foldText } from '@/lib/text/foldText';

import { createSearchStatement } from './searchSql';
import type { SqlDatabase } from './SqlDatabase';

/**
 * Returns a function that searches one database. It maps row ids to articles in memory, because a
 * join doubles the time of a query with thousands of matches. Rows are never updated and their ids
 * never reused, so a cached row cannot become stale.
 */
export function createArticleFinder() {
  const rowsById = new Map<number, { articleId: string; foldedTitle: string }>();
  let maxCachedRowId = 0;

  async function cacheNewRows(database: SqlDatabase) {
    const rows = await database.getAllAsync<{ id: number; articleId: string; title: string }>(
      'SELECT id, article_id AS articleId, title FROM entries WHERE id > ? ORDER BY id',
      [maxCachedRowId]
    );
    for (const { id, articleId, title } of rows) {
      rowsById.set(id, { articleId, foldedTitle: foldText(title) });
      maxCachedRowId = id;
    }
  }

  return async (database: SqlDatabase, terms: string[]): Promise<SearchMatches> => {
    const { sql, parameters } = createSearchStatement(terms);
    const [result] = await database.getAllAsync<{ rowIds: string }>(sql, parameters);
    const rowIds: number[] = JSON.parse(result.rowIds);
    if (rowIds.some((rowId) => rowId > maxCachedRowId)) await cacheNewRows(database);

    const articleIds = new Set<string>();
    const titleMatchIds = new Set<string>();
    for (const rowId of rowIds) {
      const row = rowsById.get(rowId);
      if (!row) throw new Error(`Search index has no entry for rowId ${rowId}`);
      articleIds.add(row.articleId);
      if (terms.every((term) => row.foldedTitle.includes(term))) titleMatchIds.add(row.articleId);
    }
    return { articleIds, titleMatchIds };
  };
}
