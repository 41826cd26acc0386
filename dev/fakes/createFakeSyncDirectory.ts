import type { SyncDirectory } from '@/lib/services/SyncStore';
import { SyncError } from '@/lib/sync/SyncError';

const SLOW_DELAY_MS = 2_000;

export interface FakeSyncDirectory extends SyncDirectory {
  files: Map<string, string>;
  /** `slow`, `unreachable`, `refusing`, `full` or `signedOut`; any other value works normally. */
  mode: string | null;
}

export function createFakeSyncDirectory(mode: string | null = null): FakeSyncDirectory {
  async function openConnection() {
    if (directory.mode === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    if (directory.mode === 'unreachable') throw new SyncError('unreachable');
    return directory.files;
  }

  const directory: FakeSyncDirectory = {
    files: new Map(),
    mode,
    isAvailable: async () => directory.mode !== 'signedOut',
    listFileNames: async () => [...(await openConnection()).keys()],
    readFile: async (fileName) => (await openConnection()).get(fileName) ?? null,
    deleteFile: async (fileName) => void (await openConnection()).delete(fileName),

    async writeFile(fileName, text) {
      const files = await openConnection();
      if (directory.mode === 'refusing') throw new SyncError('refused');
      if (directory.mode === 'full') throw new SyncError('quotaExceeded');
      files.set(fileName, text);
    },
  };
  return directory;
}
