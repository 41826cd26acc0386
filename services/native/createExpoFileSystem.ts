import { Directory, File } from 'expo-file-system';

import type { FileSystem } from '@/lib/services/FileSystem';

export function createExpoFileSystem(rootDirectory: Directory): FileSystem {
  const getFile = (path: string) => new File(rootDirectory, path);
  const getDirectory = (path: string) => new Directory(rootDirectory, path);

  return {
    hasFile: async (path) => getFile(path).exists,
    readText: async (path) => getFile(path).text(),
    readBytes: async (path) => getFile(path).bytes(),

    async writeFile(path, content) {
      const file = getFile(path);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
    },

    moveFile: async (sourcePath, destinationPath) =>
      getFile(sourcePath).move(getFile(destinationPath)),

    async deleteFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },

    async deleteDirectory(path) {
      const directory = getDirectory(path);
      if (directory.exists) directory.delete();
    },

    async listDirectory(path) {
      const directory = getDirectory(path);
      if (!directory.exists) return [];
      return directory.list().map((entry) => ({
        name: entry.name,
        isDirectory: entry instanceof Directory,
        byteLength: entry instanceof File ? entry.size : 0,
      }));
    },

    getFileUri: async (path) => getFile(path).uri,
  };
}
