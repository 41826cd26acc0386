import pLimit from 'p-limit';

import type { IndexedArticle, SearchEntry, SearchIndex } from '@/lib/services/SearchIndex';

import { createArticleFinder } from './createArticleFinder';
import { createSearchableText } from './createSearchableText';
import { CREATE_TABLES_SQL, INDEX_VERSION } from './searchSql';
import type { SqlDatabase, SqlDatabaseFile } from './SqlDatabase';

async function prepareTables(database: SqlDatabase) {
  const [{ user_version: version }] = await database.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    []
  );
  if (version === 0) await database.execAsync(CREATE_TABLES_SQL);
  else if (version !== INDEX_VERSION) {
    throw new Error(`Search index has user_version ${version}; expected ${INDEX_VERSION}`);
  }
}

async function deleteRows(database: SqlDatabase, articleIds: string[]) {
  await database.runAsync(
    'DELETE FROM entries WHERE article_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(articleIds)]
  );
}

async function insertRows(database: SqlDatabase, entry: SearchEntry) {
  const { lastInsertRowId: rowId } = await database.runAsync(
    'INSERT INTO entries (article_id, content_hash, title, byline) VALUES (?, ?, ?, ?)',
    [entry.id, entry.contentHash, entry.title, entry.byline]
  );
  await database.runAsync('INSERT INTO texts (id, text) VALUES (?, ?)', [rowId, entry.text]);
  await database.runAsync('INSERT INTO words (rowid, text) VALUES (?, ?)', [
    rowId,
    createSearchableText(entry),
  ]);
}

/** Returns an index on SQLite's FTS5. The file is opened on first use. */
export function createSqlSearchIndex(file: SqlDatabaseFile): SearchIndex {
  // One task at a time, so that no statement runs inside another task's transaction.
  const enqueueTask = pLimit(1);
  let connection: SqlDatabase | null = null;
  let findArticles = createArticleFinder();

  async function openConnection(): Promise<SqlDatabase> {
    const database = await file.openDatabase();
    try {
      await prepareTables(database);
      return database;
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
  }

  function runTask<T>(task: (database: SqlDatabase) => Promise<T>): Promise<T> {
    return enqueueTask(async () => {
      connection ??= await openConnection();
      return task(connection);
    });
  }

  function selectRows<Row>(sql: string, parameters: string[] = []): Promise<Row[]> {
    return runTask((database) => database.getAllAsync<Row>(sql, parameters));
  }

  return {
    listArticles: () =>
      selectRows<IndexedArticle>(
        'SELECT article_id AS id, content_hash AS contentHash, title, byline FROM entries'
      ),

    upsertEntries: (entries) =>
      runTask((database) =>
        database.withTransactionAsync(async () => {
          const articleIds = entries.map(({ id }) => id);
          await deleteRows(database, articleIds);
          for (const entry of entries) await insertRows(database, entry);
        })
      ),

    deleteEntries: (articleIds) => runTask((database) => deleteRows(database, articleIds)),

    findArticles: (terms) => runTask((database) => findArticles(database, terms)),

    async readTexts(articleIds) {
      const rows = await selectRows<{ articleId: string; text: string }>(
        `SELECT article_id AS articleId, text FROM entries JOIN texts USING (id)
         WHERE article_id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(articleIds)]
      );
      return new Map(rows.map(({ articleId, text }) => [articleId, text]));
    },

    resetIndex: () =>
      enqueueTask(async () => {
        const database = connection;
        connection = null;
        findArticles = createArticleFinder();
        await database?.closeAsync();
        await file.deleteDatabase();
      }),
  };
}
