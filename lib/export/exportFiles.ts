import type { CoreServices } from '@/lib/services/CoreServices';
import type { FileSystem } from '@/lib/services/FileSystem';

const EXPORT_DIRECTORY = 'exports';

export interface ExportFile {
  fileName: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** Writes `file` to the cache and opens the share sheet. A failed write rejects and shares nothing. */
export async function shareExportFile(
  { cacheFiles, crypto, shareSheet }: Pick<CoreServices, 'cacheFiles' | 'crypto' | 'shareSheet'>,
  { fileName, mimeType, content }: ExportFile
): Promise<void> {
  // A directory per file, so that an export never overwrites one that another app is reading.
  const directory = `${EXPORT_DIRECTORY}/${crypto.createUuid()}`;
  const path = `${directory}/${fileName}`;
  try {
    await cacheFiles.writeFile(path, content);
  } catch (error) {
    await cacheFiles.deleteDirectory(directory);
    throw error;
  }
  await shareSheet.shareFile({ uri: await cacheFiles.getFileUri(path), fileName, mimeType });
}

/** Call only at launch: the receiving app may read a file after the share sheet has closed. */
export async function deleteExportFiles(cacheFiles: FileSystem): Promise<void> {
  // A failure leaves the files for the next launch.
  await cacheFiles.deleteDirectory(EXPORT_DIRECTORY).catch(() => {});
}
