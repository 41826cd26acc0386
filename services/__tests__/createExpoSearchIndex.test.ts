import { File, type Directory } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createExpoSearchIndex } from '@/services/native/createExpoSearchIndex';

const DIRECTORY = { uri: 'file:///cache/' } as Directory;
const mockFile = { exists: true, delete: jest.fn() };

jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({
    getAllAsync: async () => [{ user_version: 0 }],
    execAsync: async () => {},
  })),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockFile.exists = true;
});

it('opens the database in the given directory, leaving statements to FTS5 on close', async () => {
  await createExpoSearchIndex(DIRECTORY).listArticles();

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'search.db',
    { finalizeUnusedStatementsBeforeClosing: false },
    'file:///cache/'
  );
});

it('deletes the database file on reset', async () => {
  await createExpoSearchIndex(DIRECTORY).resetIndex();

  expect(File).toHaveBeenCalledWith(DIRECTORY, 'search.db');
  expect(mockFile.delete).toHaveBeenCalled();
});

it('deletes nothing on reset when the system has cleared the cache', async () => {
  mockFile.exists = false;

  await createExpoSearchIndex(DIRECTORY).resetIndex();

  expect(mockFile.delete).not.toHaveBeenCalled();
});
