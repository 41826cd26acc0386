import type { ArticleBody } from '@/lib/records/article';
import type { CollectionEntry } from '@/lib/records/collectionEntry';

/** `cloud` updates other devices. `backup` is only restored when the app is installed. */
export type SyncKind = 'cloud' | 'backup';

export interface RemoteBatch {
  fileName: string;
  entries: CollectionEntry[];
  /** `false` when the file, or one of its records, could not be read. */
  isComplete: boolean;
}

export interface PullResult {
  /** Every remote file, whether or not it has been downloaded. */
  fileNames: Set<string>;
  batches: RemoteBatch[];
}

/** The platform account's storage. Any method can reject; a SyncError names the reason. */
export interface SyncStore {
  kind: SyncKind;
  available(): Promise<boolean>;
  /** Reads every batch but those in `seenFileNames`. */
  pull(seenFileNames?: ReadonlySet<string>): Promise<PullResult>;
  /** Writes one new batch, and resolves to its file name. */
  push(changes: { writerId: string; entries: CollectionEntry[] }): Promise<string>;
  /** Resolves `null` while the body is missing or unreadable. Its HTML is not yet sanitized. */
  pullBody(contentHash: string): Promise<ArticleBody | null>;
  pushBody(contentHash: string, body: ArticleBody): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

/** A flat directory of immutable text files, which the platform carries off the device. */
export interface SyncDirectory {
  isAvailable(): Promise<boolean>;
  listFileNames(): Promise<string[]>;
  /** Resolves `null` when the file is missing or not downloaded yet. */
  readFile(fileName: string): Promise<string | null>;
  /** Must be atomic. */
  writeFile(fileName: string, text: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}
