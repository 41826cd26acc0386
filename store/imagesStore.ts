import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { processInBatches } from '@/lib/async/processInBatches';
import type { ArticleImage } from '@/lib/images/articleImage';
import { createFileImageCache, type ImageCache } from '@/lib/images/imageCache';
import { createImageLoader, type ImageLoader } from '@/lib/images/imageLoader';
import { listImageUrls } from '@/lib/images/listImageUrls';
import type { ArticleContent } from '@/lib/records/article';
import { idSchema } from '@/lib/records/fields';
import { readBody } from '@/lib/storage/articleBodyFiles';
import { parseValidItems } from '@/lib/storage/parseValidItems';

import { createPersistedValue } from './persistedValue';
import type { StoreContext } from './StoreContext';

/** The pending list is rewritten once per this many articles, as it is long after a restore. */
const DOWNLOAD_BATCH_SIZE = 50;

interface ImagesState {
  /** Articles with images left to download. Persisted, so that downloads resume after a kill. */
  pendingArticleIds: string[];
  /** Incremented after each article's downloads, so that thumbnails look for their file again. */
  revision: number;
  loadPendingArticles(): Promise<void>;
  addPendingArticles(articleIds: string[]): Promise<boolean>;
  /** Downloads the images of `articleIds`, or of every pending article. Does nothing offline. */
  downloadImages(articleIds?: string[]): Promise<void>;
  /** Returns a stored image, and downloads an absent one when the device is online. */
  loadImage(articleId: string, url: string): Promise<ArticleImage>;
  /** Returns a stored image without using the network. */
  readImage(articleId: string, url: string): Promise<ArticleImage>;
  getImageUri(articleId: string, url: string): Promise<string | null>;
  /** Deletes stored images that `content` no longer uses, and copies those in `previewCache`. */
  replaceImages(content: ArticleContent, previewCache?: ImageCache): Promise<void>;
}

export function createImagesStore(context: StoreContext) {
  const { articles, crypto, documentFiles, httpClient, network } = context;
  const enqueueArticle = pLimit(2);
  const loaders = new Map<string, ImageLoader>();

  const getCache = (articleId: string) => createFileImageCache(documentFiles, crypto, articleId);

  const getContentHash = (articleId: string) =>
    articles.getState().getRecord(articleId)?.contentHash;

  function createLoader(articleId: string): ImageLoader {
    const cache = getCache(articleId);
    // A download can end after its article's directory has been deleted.
    const writeImage: ImageCache['writeImage'] = async (url, image) => {
      if (!articles.getState().getRecord(articleId))
        throw new Error(`Article "${articleId}" is deleted`);
      await cache.writeImage(url, image);
    };
    return createImageLoader({ ...cache, writeImage }, httpClient);
  }

  function getLoader(articleId: string): ImageLoader {
    const loader = loaders.get(articleId) ?? createLoader(articleId);
    loaders.set(articleId, loader);
    return loader;
  }

  return createStore<ImagesState>((set, get) => {
    const { loadValue, updateValue } = createPersistedValue<string[]>(context, {
      name: 'pendingImages',
      parseValue: (value) => parseValidItems(idSchema, value),
      onChange: (pendingArticleIds) => set({ pendingArticleIds }),
    });

    /** Resolves to whether the image needs no further attempt. */
    async function ensureImage(articleId: string, url: string): Promise<boolean> {
      if (await getCache(articleId).hasEntry(url)) return true;
      return (await get().loadImage(articleId, url)).status !== 'pending';
    }

    /** Resolves to whether the article needs no further attempt. */
    async function downloadArticleImages(articleId: string): Promise<boolean> {
      if (!network.getState().isOnline) return false;
      const metadata = articles.getState().getRecord(articleId);
      const body = metadata && (await readBody(documentFiles, metadata));
      const urls = metadata && body ? listImageUrls({ metadata, body }) : [];
      const results = await Promise.all(urls.map((url) => ensureImage(articleId, url)));
      if (urls.length > 0) set({ revision: get().revision + 1 });
      return results.every(Boolean);
    }

    async function downloadBatch(articleIds: string[]) {
      const finishedHashes = new Map<string, string | undefined>();
      // Articles are enqueued one at a time, so a new one does not wait for a whole backlog.
      for (const articleId of articleIds) {
        const contentHash = getContentHash(articleId);
        if (await enqueueArticle(() => downloadArticleImages(articleId)))
          finishedHashes.set(articleId, contentHash);
      }
      // An article whose body has changed since then has other images to download.
      const isFinished = (id: string) =>
        finishedHashes.has(id) && finishedHashes.get(id) === getContentHash(id);
      if (finishedHashes.size > 0) await updateValue((ids) => ids.filter((id) => !isFinished(id)));
    }

    return {
      pendingArticleIds: [],
      revision: 0,
      loadPendingArticles: loadValue,

      addPendingArticles: (articleIds) =>
        updateValue((ids) => [...new Set([...articleIds, ...ids])]),

      async downloadImages(articleIds = get().pendingArticleIds) {
        await articles.getState().loadRecords();
        if (articles.getState().status !== 'ready' || !network.getState().isOnline) return;
        await processInBatches(articleIds, DOWNLOAD_BATCH_SIZE, downloadBatch);
      },

      loadImage: (articleId, url) =>
        network.getState().isOnline && articles.getState().getRecord(articleId)
          ? getLoader(articleId)(url)
          : get().readImage(articleId, url),

      async readImage(articleId, url) {
        const image = await getCache(articleId)
          .readImage(url)
          .catch(() => null);
        return image ?? { status: 'pending' };
      },

      getImageUri: (articleId, url) => getCache(articleId).getImageUri(url),

      async replaceImages(content, previewCache) {
        const cache = getCache(content.metadata.id);
        const urls = listImageUrls(content);
        await cache.pruneEntries(urls);
        for (const url of urls) {
          const image = await previewCache?.readImage(url);
          if (image && !(await cache.hasEntry(url))) await cache.writeImage(url, image);
        }
        loaders.delete(content.metadata.id);
      },
    };
  });
}

export type ImagesStore = ReturnType<typeof createImagesStore>;
