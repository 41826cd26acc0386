import type { CryptoProvider } from '@/lib/services/CryptoProvider';
import type { FileSystem } from '@/lib/services/FileSystem';
import { getArticleDirectory } from '@/lib/storage/articleBodyFiles';
import { writeFileAtomically } from '@/lib/storage/writeFileAtomically';

import { PERMANENT_IMAGE_FAILURES, type CachedImage } from './articleImage';
import { detectImageType } from './detectImageType';

/** The images of one article, by source URL. */
export interface ImageCache {
  readImage(url: string): Promise<CachedImage | null>;
  writeImage(url: string, image: CachedImage): Promise<void>;
  getTotalBytes(): Promise<number>;
}

export interface FileImageCache extends ImageCache {
  /** Returns whether the image or a permanent failure is stored, without reading it. */
  hasEntry(url: string): Promise<boolean>;
  getImageUri(url: string): Promise<string | null>;
  /** Deletes recorded failures, and every image whose source is not in `urls`. */
  pruneEntries(urls: string[]): Promise<void>;
}

const FAILURE_SUFFIX = '.failed';

/** Creates the cache of an unsaved preview. */
export function createMemoryImageCache(): ImageCache {
  const images = new Map<string, CachedImage>();
  let totalBytes = 0;
  return {
    readImage: async (url) => images.get(url) ?? null,
    async writeImage(url, image) {
      images.set(url, image);
      if (image.status === 'loaded') totalBytes += image.bytes.length;
    },
    getTotalBytes: async () => totalBytes,
  };
}

/** Creates the cache of a saved article. Each file is named by the digest of its source URL. */
export function createFileImageCache(
  fileSystem: FileSystem,
  crypto: CryptoProvider,
  articleId: string
): FileImageCache {
  const directory = `${getArticleDirectory(articleId)}/images`;
  const getPath = async (url: string) => `${directory}/${await crypto.computeDigest(url)}`;

  async function readFailure(path: string): Promise<CachedImage | null> {
    if (!(await fileSystem.hasFile(path))) return null;
    const text = await fileSystem.readText(path);
    const status = PERMANENT_IMAGE_FAILURES.find((failure) => failure === text);
    return status ? { status } : null;
  }

  return {
    async readImage(url) {
      const path = await getPath(url);
      if (!(await fileSystem.hasFile(path))) return readFailure(path + FAILURE_SUFFIX);
      const bytes = await fileSystem.readBytes(path);
      const mimeType = detectImageType(bytes);
      return mimeType ? { status: 'loaded', bytes, mimeType } : null;
    },

    async writeImage(url, image) {
      const path = await getPath(url);
      if (image.status === 'loaded') await writeFileAtomically(fileSystem, path, image.bytes);
      else await writeFileAtomically(fileSystem, path + FAILURE_SUFFIX, image.status);
    },

    async getTotalBytes() {
      const entries = await fileSystem.listDirectory(directory);
      return entries.reduce((total, entry) => total + entry.byteLength, 0);
    },

    async hasEntry(url) {
      const path = await getPath(url);
      return (await fileSystem.hasFile(path)) || fileSystem.hasFile(path + FAILURE_SUFFIX);
    },

    async getImageUri(url) {
      const path = await getPath(url);
      return (await fileSystem.hasFile(path)) ? fileSystem.getFileUri(path) : null;
    },

    async pruneEntries(urls) {
      const retainedPaths = new Set(await Promise.all(urls.map(getPath)));
      for (const entry of await fileSystem.listDirectory(directory)) {
        const path = `${directory}/${entry.name}`;
        if (!retainedPaths.has(path)) await fileSystem.deleteFile(path);
      }
    },
  };
}
