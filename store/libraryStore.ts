import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { commonStrings } from '@/constants/strings/common';
import { createUrlMatcher } from '@/lib/address/createUrlMatcher';
import type { ImageCache } from '@/lib/images/imageCache';
import type { Article, ArticleContent, ArticleMetadata } from '@/lib/records/article';
import { createTimestamp, isLiveRecord, type StoredRecord } from '@/lib/records/record';
import { deleteStaleBodies, readBody, writeBody } from '@/lib/storage/articleBodyFiles';

import type { ImagesStore } from './imagesStore';
import type { StoreContext } from './StoreContext';

interface SaveOptions {
  /** Images that a preview has downloaded already. */
  previewCache?: ImageCache;
  /** Folder of a new article. An article that is already saved keeps its own. */
  folderId?: string;
}

interface LibraryState {
  findArticleByUrl(url: string): Article | undefined;
  /** Returns `null` when the article is not saved, or its body file is missing or corrupt. */
  readArticleContent(articleId: string): Promise<ArticleContent | null>;
  /** Adds the article, or updates the one with the same URL. Resolves `null` on failure. */
  saveArticle(content: ArticleContent, options?: SaveOptions): Promise<Article | null>;
  /** Runs `task` exclusively. Every task that writes or deletes body files goes through here. */
  enqueueFileTask<T>(task: () => Promise<T>): Promise<T>;
}

function createArticleRecord(
  metadata: ArticleMetadata,
  previous: StoredRecord<Article> | undefined,
  folderId: string | null
): Article {
  const updatedAt = createTimestamp(previous);
  if (isLiveRecord(previous)) return { ...previous, ...metadata, updatedAt };
  const savedAt = createTimestamp();
  return { ...metadata, folderId, isFavorite: false, savedAt, updatedAt, deleted: false };
}

export function createLibraryStore(context: StoreContext, images: ImagesStore) {
  const { articles, documentFiles, toast } = context;
  const enqueueFileTask = pLimit(1);

  return createStore<LibraryState>((_set, get) => {
    // The body is written before the record that refers to it, and an older body deleted after.
    async function writeArticle({ metadata, body }: ArticleContent, options: SaveOptions) {
      await articles.getState().loadRecords();
      const id = get().findArticleByUrl(metadata.url)?.id ?? metadata.id;
      const content = { metadata: { ...metadata, id }, body };

      try {
        await writeBody(documentFiles, content.metadata, body);
      } catch {
        toast.getState().showError(commonStrings.storage.writeFailed);
        return null;
      }
      if (!(await images.getState().addPendingArticles([id]))) return null;
      const isStored = await articles
        .getState()
        .upsertRecords((recordsById) => [
          createArticleRecord(content.metadata, recordsById.get(id), options.folderId ?? null),
        ]);
      if (!isStored) return null;

      // The article is saved even if these fail: the next save cleans up, and images are retried.
      await Promise.allSettled([
        deleteStaleBodies(documentFiles, content.metadata),
        images.getState().replaceImages(content, options.previewCache),
      ]);
      void images.getState().downloadImages([id]);
      return articles.getState().getRecord(id) ?? null;
    }

    return {
      findArticleByUrl(url) {
        const matchesUrl = createUrlMatcher(url);
        return articles.getState().records.find((article) => matchesUrl(article.url));
      },

      async readArticleContent(articleId) {
        await articles.getState().loadRecords();
        const metadata = articles.getState().getRecord(articleId);
        const body = metadata && (await readBody(documentFiles, metadata));
        return metadata && body ? { metadata, body } : null;
      },

      saveArticle: (content, options = {}) => enqueueFileTask(() => writeArticle(content, options)),
      enqueueFileTask,
    };
  });
}

export type LibraryStore = ReturnType<typeof createLibraryStore>;
