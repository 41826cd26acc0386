import type { FileSystem } from '@/lib/services/FileSystem';

/** Writes through a temporary file, so that `path` is either absent or complete after a kill. */
export async function writeFileAtomically(
  fileSystem: FileSystem,
  path: string,
  content: string | Uint8Array
): Promise<void> {
  const temporaryPath = `${path}.tmp`;
  await fileSystem.writeFile(temporaryPath, content);
  await fileSystem.deleteFile(path);
  await fileSystem.moveFile(temporaryPath, path);
}
