import { createStore, del, entries, set } from 'idb-keyval';

import { createMemoryFileSystem, type FileContent } from '@/dev/fakes/createMemoryFileSystem';
import { createMemoryKeyValueStorage } from '@/dev/fakes/createMemoryKeyValueStorage';
import { detectImageType } from '@/lib/images/detectImageType';
import type { CoreServices } from '@/lib/services/CoreServices';
import type { FileSystem } from '@/lib/services/FileSystem';

type StorageServices = Pick<CoreServices, 'cacheFiles' | 'documentFiles' | 'keyValueStorage'>;

const COLLECTION_PATH = /^library\/\w+\.json$/;
const WRITE_DELAY_MS = 10;

function addBlobUris(fileSystem: FileSystem): FileSystem {
  return {
    ...fileSystem,
    async getFileUri(path) {
      const bytes = new Uint8Array(await fileSystem.readBytes(path));
      return URL.createObjectURL(new Blob([bytes], { type: detectImageType(bytes) ?? '' }));
    },
  };
}

async function createIndexedDbFileSystem(databaseName: string): Promise<FileSystem> {
  const store = createStore(databaseName, 'files');
  const files = await entries<string, FileContent>(store);
  return createMemoryFileSystem(files, (path, content) =>
    content === undefined ? del(path, store) : set(path, content, store)
  );
}

/** Returns storage that survives a reload, as a phone's survives a relaunch. */
export async function createPersistentStorage(): Promise<StorageServices> {
  return {
    cacheFiles: addBlobUris(await createIndexedDbFileSystem('pagewren-cache')),
    documentFiles: addBlobUris(await createIndexedDbFileSystem('pagewren-documents')),
    keyValueStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async (key) => localStorage.removeItem(key),
    },
  };
}

/** On a phone, storing a collection always outlasts the render that follows the press. */
async function delayCollectionWrite(path: string) {
  if (COLLECTION_PATH.test(path))
    await new Promise((resolve) => setTimeout(resolve, WRITE_DELAY_MS));
}

export function createTemporaryStorage(): StorageServices {
  return {
    cacheFiles: addBlobUris(createMemoryFileSystem()),
    documentFiles: addBlobUris(createMemoryFileSystem([], delayCollectionWrite)),
    keyValueStorage: createMemoryKeyValueStorage(),
  };
}
