import { rmSync } from 'node:fs';
import { Database } from 'node-sqlite3-wasm';

import type { SqlDatabase, SqlDatabaseFile, SqlValue } from '@/lib/search/SqlDatabase';

function wrapDatabase(database: Database): SqlDatabase {
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => ({
      lastInsertRowId: Number(database.run(sql, parameters).lastInsertRowid),
    }),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      database.all(sql, parameters) as Row[],
    closeAsync: async () => database.close(),

    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } finally {
        if (database.inTransaction) database.exec('ROLLBACK');
      }
    },
  };
}

/** Real SQLite behind expo-sqlite's methods, for Node. Without `path`, it is held in memory. */
export function createNodeDatabaseFile(path?: string): SqlDatabaseFile {
  return {
    openDatabase: async () => wrapDatabase(new Database(path)),

    async deleteDatabase() {
      if (path) rmSync(path, { force: true });
    },
  };
}
