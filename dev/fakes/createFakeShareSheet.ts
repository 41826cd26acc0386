import type { SharedFile, ShareSheet } from '@/lib/services/ShareSheet';

/** Records each shared file. */
export function createFakeShareSheet(): ShareSheet & { sharedFiles: SharedFile[] } {
  const sharedFiles: SharedFile[] = [];
  return { sharedFiles, shareFile: async (file) => void sharedFiles.push(file) };
}
