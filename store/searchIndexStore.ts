import { createStore } from 'zustand/vanilla';

import { parseArticleHtml } from '@/lib/article/parseArticleHtml';
import { createCoalescedTask } from '@/lib/async/createCoalescedTask';
import { processInBatches } from '@/lib/async/processInBatches';
import type { Article } from '@/lib/records/article';
import type { IndexedArticle, SearchEntry } from '@/lib/services/SearchIndex';
import { readBody } from '@/lib/storage/articleBodyFiles';

import type { StoreContext } from './StoreContext';

/** Articles per transaction. A search waits for at most one batch. */
const INDEX_BATCH_SIZE = 40;

interface SearchIndexState {
  /** Set while more than one batch is being indexed. */
  progress: { indexedCount: number; totalCount: number } | null;
  /** Whether the last update failed, so that searches can miss articles. */
  hasFailed: boolean;
  /** Incremented whenever entries have been written. */
  revision: number;
  /** Makes the index match the `articles` store. Reads only the bodies that have changed. */
  updateIndex(): Promise<void>;
  /** Reports that a read has failed, so that the index is rebuilt. */
  repairIndex(): Promise<void>;
  /** Allows one more rebuild after a failure, and updates the index. */
  retryUpdate(): Promise<void>;
}

function isEntryCurrent(entry: IndexedArticle | undefined, article: Article): boolean {
  return (
    entry?.contentHash === article.contentHash &&
    entry.title === article.title &&
    entry.byline === article.byline
  );
}

export function createSearchIndexStore({ articles, documentFiles, searchIndex }: StoreContext) {
  /** What the index holds; `null` until it has been listed. */
  let entriesById: Map<string, IndexedArticle> | null = null;
  /** Their bodies are read again only when the record changes, or at the next launch. */
  let unreadableArticles = new WeakSet<Article>();
  let hasReadFailed = false;
  /** One rebuild per launch or retry, so that a full disk does not cause an endless loop. */
  let canRebuild = true;

  async function createEntry(article: Article): Promise<SearchEntry> {
    const { id, contentHash, title, byline } = article;
    const body = await readBody(documentFiles, article);
    if (body)
      return { id, contentHash, title, byline, text: parseArticleHtml(body.contentHtml).text };
    unreadableArticles.add(article);
    // The empty contentHash keeps the entry stale, while its title and byline can be found.
    return { id, contentHash: '', title, byline, text: '' };
  }

  return createStore<SearchIndexState>((set, get) => {
    async function writeChanges() {
      entriesById ??= new Map((await searchIndex.listArticles()).map((entry) => [entry.id, entry]));
      const indexed = entriesById;
      const { records, getRecord } = articles.getState();

      const staleArticles = records.filter(
        (article) =>
          !isEntryCurrent(indexed.get(article.id), article) && !unreadableArticles.has(article)
      );
      const deletedIds = [...indexed.keys()].filter((id) => !getRecord(id));
      if (deletedIds.length > 0) await searchIndex.deleteEntries(deletedIds);
      for (const id of deletedIds) indexed.delete(id);

      const totalCount = staleArticles.length;
      await processInBatches(staleArticles, INDEX_BATCH_SIZE, async (batch, indexedCount) => {
        if (totalCount > INDEX_BATCH_SIZE) set({ progress: { indexedCount, totalCount } });
        const entries: SearchEntry[] = [];
        for (const article of batch) entries.push(await createEntry(article));
        await searchIndex.upsertEntries(entries);
        for (const { text, ...entry } of entries) indexed.set(entry.id, entry);
        set({ revision: get().revision + 1 });
      });
    }

    async function rebuildIndex() {
      canRebuild = false;
      entriesById = null;
      unreadableArticles = new WeakSet();
      await searchIndex.resetIndex();
      hasReadFailed = false;
      await writeChanges();
    }

    /** Resolves to whether `operation` succeeded. */
    const tryOperation = (operation: () => Promise<void>) =>
      operation().then(
        () => true,
        () => false
      );

    const updateIndex = createCoalescedTask(async () => {
      // An unreadable collection has no records, which must not empty the index.
      if (articles.getState().status !== 'ready') return;
      let isCurrent = !hasReadFailed && (await tryOperation(writeChanges));
      if (!isCurrent && canRebuild) isCurrent = await tryOperation(rebuildIndex);
      set({ progress: null, hasFailed: !isCurrent });
    });

    return {
      progress: null,
      hasFailed: false,
      revision: 0,
      updateIndex,

      repairIndex() {
        hasReadFailed = true;
        return updateIndex();
      },

      retryUpdate() {
        canRebuild = true;
        set({ hasFailed: false });
        return updateIndex();
      },
    };
  });
}

export type SearchIndexStore = ReturnType<typeof createSearchIndexStore>;
