import { File, type Directory } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createSqlSearchIndex } from '@/lib/search/createSqlSearchIndex';
import type { SearchIndex } from '@/lib/services/SearchIndex';

const DATABASE_NAME = 'search.db';
// FTS5 finalizes its own statements on close. By default expo-sqlite finalizes them first, which
// frees them twice.
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

export function createExpoSearchIndex(directory: Directory): SearchIndex {
  return createSqlSearchIndex({
    openDatabase: () => openDatabaseAsync(DATABASE_NAME, OPEN_OPTIONS, directory.uri),

    async deleteDatabase() {
      const file = new File(directory, DATABASE_NAME);
      if (file.exists) file.delete();
    },
  });
}
