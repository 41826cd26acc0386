import type { FileSystem } from '@/lib/services/FileSystem';

export type FileContent = string | Uint8Array;
type Directory = Map<string, FileContent | Directory>;

/** Called after a file is written, and with `undefined` after it is deleted. */
type ChangeListener = (path: string, content: FileContent | undefined) => Promise<void>;

function encodeContent(content: FileContent): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

/** Behaves as expo-file-system does: reading a missing file or moving onto a file rejects. */
export function createMemoryFileSystem(
  initialFiles: [string, FileContent][] = [],
  onChange?: ChangeListener
): FileSystem {
  const root: Directory = new Map();

  function findEntry(segments: string[]): FileContent | Directory | undefined {
    let entry: FileContent | Directory | undefined = root;
    for (const name of segments.filter(Boolean))
      entry = entry instanceof Map ? entry.get(name) : undefined;
    return entry;
  }

  function findFile(path: string): FileContent | undefined {
    const entry = findEntry(path.split('/'));
    return entry instanceof Map ? undefined : entry;
  }

  function readFile(path: string): FileContent {
    const content = findFile(path);
    if (content === undefined) throw new Error(`No file at path "${path}"`);
    return content;
  }

  function insertFile(path: string, content: FileContent) {
    const segments = path.split('/');
    let directory = root;
    for (const name of segments.slice(0, -1)) {
      if (!directory.has(name)) directory.set(name, new Map());
      directory = directory.get(name) as Directory;
    }
    directory.set(segments[segments.length - 1], content);
  }

  function removeEntry(path: string) {
    const segments = path.split('/');
    const parent = findEntry(segments.slice(0, -1));
    if (parent instanceof Map) parent.delete(segments[segments.length - 1]);
  }

  for (const [path, content] of initialFiles) insertFile(path, content);

  const fileSystem: FileSystem = {
    hasFile: async (path) => findFile(path) !== undefined,
    readBytes: async (path) => encodeContent(readFile(path)),
    getFileUri: async (path) => `memory:///${path}`,

    async readText(path) {
      const content = readFile(path);
      return typeof content === 'string' ? content : new TextDecoder().decode(content);
    },

    async writeFile(path, content) {
      insertFile(path, content);
      await onChange?.(path, content);
    },

    async moveFile(sourcePath, destinationPath) {
      if (findFile(destinationPath) !== undefined) {
        throw new Error(`destinationPath "${destinationPath}" exists`);
      }
      await fileSystem.writeFile(destinationPath, readFile(sourcePath));
      await fileSystem.deleteFile(sourcePath);
    },

    async deleteFile(path) {
      if (findFile(path) === undefined) return;
      removeEntry(path);
      await onChange?.(path, undefined);
    },

    async deleteDirectory(path) {
      for (const { name, isDirectory } of await fileSystem.listDirectory(path)) {
        if (isDirectory) await fileSystem.deleteDirectory(`${path}/${name}`);
        else await fileSystem.deleteFile(`${path}/${name}`);
      }
      removeEntry(path);
    },

    async listDirectory(path) {
      const directory = findEntry(path.split('/'));
      if (!(directory instanceof Map)) return [];
      return [...directory].map(([name, entry]) => ({
        name,
        isDirectory: entry instanceof Map,
        byteLength: entry instanceof Map ? 0 : encodeContent(entry).length,
      }));
    },
  };
  // A copy, so that a test's spy on one method does not see the calls that the others make.
  return { ...fileSystem };
}
