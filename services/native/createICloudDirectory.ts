import { requireNativeModule } from 'expo';
import { CloudStorage } from 'react-native-cloud-storage';

import type { SyncDirectory } from '@/lib/services/SyncStore';
import { createSyncErrorHandler, SyncError } from '@/lib/sync/SyncError';

interface CloudFilesModule {
  /** Lists the container's files, including those only in iCloud, and starts their downloads. */
  discoverFiles(): Promise<string[]>;
}

/** The local stand-in for a file that has not been downloaded. */
const PLACEHOLDER_NAME = /^\.(.+)\.icloud$/;
const PENDING_FILE_CODES = ['ERR_FILE_NOT_FOUND', 'ERR_READ_ERROR', 'ERR_FILE_NOT_DOWNLOADABLE'];

/** Resolves to `null` for a file that is not on the device, and rethrows any other error. */
function ignorePendingFile(error: { code?: string }): null {
  if (PENDING_FILE_CODES.includes(error.code ?? '')) return null;
  throw new SyncError('unreachable', error);
}

/** Returns the hidden data directory of the app's iCloud container. */
export function createICloudDirectory(): SyncDirectory {
  const cloudFiles = requireNativeModule<CloudFilesModule>('CloudFiles');

  return {
    isAvailable: () => CloudStorage.isCloudAvailable(),

    async listFileNames() {
      // This fails without a container, as when iCloud Drive is off for the app.
      const localNames = await CloudStorage.readdir('/').catch(
        createSyncErrorHandler('accountUnavailable')
      );
      // readdir misses other devices' files, and the query can lag behind this device's writes.
      return [
        ...localNames.map((name) => name.replace(PLACEHOLDER_NAME, '$1')),
        ...(await cloudFiles.discoverFiles()),
      ];
    },

    readFile: (fileName) => CloudStorage.readFile(fileName).catch(ignorePendingFile),
    writeFile: (fileName, text) =>
      CloudStorage.writeFile(fileName, text).catch(createSyncErrorHandler('refused')),
    deleteFile: async (fileName) =>
      void (await CloudStorage.unlink(fileName).catch(ignorePendingFile)),
  };
}
