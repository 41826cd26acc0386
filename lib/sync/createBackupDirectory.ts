import { BYTES_PER_MEGABYTE } from '@/constants/limits';
import type { FileSystem } from '@/lib/services/FileSystem';
import type { SyncDirectory } from '@/lib/services/SyncStore';
import { writeFileAtomically } from '@/lib/storage/writeFileAtomically';

import { isBodyFileName } from './fileNames';
import { createSyncErrorHandler, SyncError } from './SyncError';

/** The only directory that the app's backup rules send to the Android account. */
const DIRECTORY = 'sync';

// Android stops the whole backup at 25 MB. Bodies stop earlier than batches, so that notes and
// deletions are still recorded once articles no longer fit.
export const MAX_BYTES_FOR_BODIES = 20 * BYTES_PER_MEGABYTE;
const MAX_BYTES_FOR_BATCHES = 24 * BYTES_PER_MEGABYTE;

/** Returns the directory that Android's Auto Backup carries. */
export function createBackupDirectory(fileSystem: FileSystem): SyncDirectory {
  // Measured by the listing that starts every sync, then kept up to date.
  let fileSizes = new Map<string, number>();
  let totalBytes = 0;

  return {
    // An app cannot find out whether the user has backup turned on.
    isAvailable: async () => true,

    async listFileNames() {
      const entries = await fileSystem.listDirectory(DIRECTORY);
      fileSizes = new Map();
      totalBytes = 0;
      for (const { name, byteLength } of entries) {
        if (name.endsWith('.tmp')) await fileSystem.deleteFile(`${DIRECTORY}/${name}`);
        else {
          fileSizes.set(name, byteLength);
          totalBytes += byteLength;
        }
      }
      return [...fileSizes.keys()];
    },

    readFile: (fileName) => fileSystem.readText(`${DIRECTORY}/${fileName}`).catch(() => null),

    async writeFile(fileName, text) {
      const bytes = new TextEncoder().encode(text);
      const maxBytes = isBodyFileName(fileName) ? MAX_BYTES_FOR_BODIES : MAX_BYTES_FOR_BATCHES;
      if (totalBytes + bytes.length > maxBytes) throw new SyncError('quotaExceeded');
      await writeFileAtomically(fileSystem, `${DIRECTORY}/${fileName}`, bytes).catch(
        createSyncErrorHandler('localStorage')
      );
      fileSizes.set(fileName, bytes.length);
      totalBytes += bytes.length;
    },

    async deleteFile(fileName) {
      await fileSystem.deleteFile(`${DIRECTORY}/${fileName}`);
      totalBytes -= fileSizes.get(fileName) ?? 0;
      fileSizes.delete(fileName);
    },
  };
}
