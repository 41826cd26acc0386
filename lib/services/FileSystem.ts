export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  /** Size of a file; 0 for a directory. */
  byteLength: number;
}

/** Files under one root directory. Every path is relative to that root and uses `/`. */
export interface FileSystem {
  hasFile(path: string): Promise<boolean>;
  /** Rejects when the file is missing. */
  readText(path: string): Promise<string>;
  /** Rejects when the file is missing. */
  readBytes(path: string): Promise<Uint8Array>;
  /** Creates parent directories. Not atomic: a failure can leave a truncated file. */
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Rejects when `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing when the directory is missing. */
  deleteDirectory(path: string): Promise<void>;
  /** Returns no entries when the directory is missing. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Returns a URI for native views and other apps. It can change between launches. */
  getFileUri(path: string): Promise<string>;
}
