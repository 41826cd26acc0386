import { createStore } from 'zustand/vanilla';

import { commonStrings } from '@/constants/strings/common';
import { libraryStrings } from '@/constants/strings/library';
import { createCoalescedTask } from '@/lib/async/createCoalescedTask';
import { processInBatches } from '@/lib/async/processInBatches';
import type { Article } from '@/lib/records/article';
import { createDerivedTimestamp, type Tombstone } from '@/lib/records/record';
import type { Summary } from '@/lib/records/summary';
import { getArticleDirectory } from '@/lib/storage/articleBodyFiles';

import type { LibraryStore } from './libraryStore';
import type { ReadingPositionsStore } from './readingPositionsStore';
import type { StoreContext } from './StoreContext';

const PURGE_BATCH_SIZE = 50;

interface ArticleDeletionState {
  /** Deletes the articles and their summaries, and offers Undo. Resolves `false` on failure. */
  deleteArticles(articleIds: string[]): Promise<boolean>;
  /** Frees the files, summaries and reading position of each tombstone that Undo cannot revive. */
  purgeDeletedArticles(): Promise<void>;
}

interface Deletion {
  articleIds: Set<string>;
  articles: Article[];
  summaries: Summary[];
}

export function createArticleDeletionStore(
  { articles, documentFiles, summaries, toast }: StoreContext,
  library: LibraryStore,
  readingPositions: ReadingPositionsStore
) {
  const undoableDeletions = new Set<Deletion>();
  const purgedTombstones = new WeakSet<Tombstone>();

  function findSummaries(articleIds: Set<string>): Summary[] {
    return summaries.getState().records.filter(({ articleId }) => articleIds.has(articleId));
  }

  /** A summary newer than its article's deletion stays: sync can deliver an Undo in two parts. */
  function deleteOrphanedSummaries(articleIds: Set<string>) {
    const getDeletionTime = (articleId: string) =>
      articles.getState().recordsById.get(articleId)?.updatedAt ?? '';
    return summaries.getState().upsertRecords(() =>
      findSummaries(articleIds)
        .filter(({ articleId, updatedAt }) => updatedAt <= getDeletionTime(articleId))
        .map((summary) => ({
          id: summary.id,
          updatedAt: createDerivedTimestamp(summary),
          deleted: true,
        }))
    );
  }

  async function deleteReadingPositions(articleIds: Set<string>) {
    const { positionsByArticleId, deletePositions } = readingPositions.getState();
    const storedIds = [...articleIds].filter((id) => positionsByArticleId.has(id));
    if (storedIds.length > 0) await deletePositions(storedIds);
  }

  /** Returns `false` once the article has been saved again, and while Undo is offered. */
  function canPurge({ id }: Tombstone): boolean {
    const isUndoable = [...undoableDeletions].some(({ articleIds }) => articleIds.has(id));
    return !isUndoable && !articles.getState().getRecord(id);
  }

  async function deleteFiles(tombstones: Tombstone[]) {
    for (const tombstone of tombstones) {
      if (!canPurge(tombstone)) continue;
      // A directory that cannot be deleted now is tried again at the next launch.
      await documentFiles.deleteDirectory(getArticleDirectory(tombstone.id)).catch(() => {});
      purgedTombstones.add(tombstone);
    }
  }

  const purgeDeletedArticles = createCoalescedTask(async () => {
    const tombstones = [...articles.getState().recordsById.values()]
      .filter((record) => record.deleted)
      .filter((tombstone) => !purgedTombstones.has(tombstone) && canPurge(tombstone));
    if (tombstones.length === 0) return;

    const articleIds = new Set(tombstones.map(({ id }) => id));
    await Promise.all([deleteOrphanedSummaries(articleIds), deleteReadingPositions(articleIds)]);
    await processInBatches(tombstones, PURGE_BATCH_SIZE, (batch) =>
      library.getState().enqueueFileTask(() => deleteFiles(batch))
    );
  });

  async function undoDeletion(deletion: Deletion) {
    if (await articles.getState().restoreRecords(deletion.articles)) {
      undoableDeletions.delete(deletion);
      await summaries.getState().restoreRecords(deletion.summaries);
    } else {
      offerUndo(deletion, commonStrings.storage.writeFailed);
    }
  }

  function offerUndo(deletion: Deletion, message: string) {
    toast.getState().showToast({
      message,
      action: { label: commonStrings.undo, onPress: () => undoDeletion(deletion) },
      onExpire() {
        undoableDeletions.delete(deletion);
        void purgeDeletedArticles();
      },
    });
  }

  return createStore<ArticleDeletionState>(() => ({
    async deleteArticles(ids) {
      const articleIds = new Set(ids);
      const deletion: Deletion = {
        articleIds,
        articles: ids.flatMap((id) => articles.getState().getRecord(id) ?? []),
        summaries: findSummaries(articleIds),
      };
      if (deletion.articles.length === 0) return true;

      undoableDeletions.add(deletion);
      if (!(await articles.getState().deleteRecords(ids))) {
        undoableDeletions.delete(deletion);
        return false;
      }
      await summaries.getState().deleteRecords(deletion.summaries.map(({ id }) => id));
      offerUndo(deletion, libraryStrings.toasts.deleted(deletion.articles.length));
      return true;
    },

    purgeDeletedArticles,
  }));
}
