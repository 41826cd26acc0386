import type { Article } from '@/lib/records/article';
import type { CollectionEntry } from '@/lib/records/collectionEntry';
import { isLiveRecord, type LiveRecord, type StoredRecord } from '@/lib/records/record';
import { deleteStaleBodies, getBodyPath, writeBody } from '@/lib/storage/articleBodyFiles';
import { sanitizeImportedBody } from '@/lib/storage/sanitizeImportedBody';
import {
  createDuplicateFolderTombstones,
  moveArticlesToSurvivors,
} from '@/lib/sync/mergeDuplicateFolders';
import { isNewerRecord, mergeRecords } from '@/lib/sync/mergeRecords';
import { createSyncErrorHandler } from '@/lib/sync/SyncError';
import type { CollectionStore } from '@/store/collectionStore';

import { assertStored, assertSyncEnabled, type SyncRun } from './SyncRun';

function selectNewerRecords<T extends LiveRecord>(
  collection: CollectionStore<T>,
  remoteRecords: StoredRecord<T>[]
) {
  const { recordsById } = collection.getState();
  return mergeRecords([], remoteRecords).filter((record) =>
    isNewerRecord(record, recordsById.get(record.id))
  );
}

/** Compares inside the collection's write queue, so that an edit made during the sync is kept. */
async function storeNewerRecords<T extends LiveRecord>(
  collection: CollectionStore<T>,
  remoteRecords: StoredRecord<T>[]
) {
  assertStored(
    await collection.getState().upsertRecords(() => selectNewerRecords(collection, remoteRecords))
  );
}

async function downloadBody(run: SyncRun, article: Article) {
  if (await run.documentFiles.hasFile(getBodyPath(article))) return;
  assertSyncEnabled(run);
  const remoteBody = await run.syncStore.pullBody(article.contentHash);
  const body = remoteBody && sanitizeImportedBody(remoteBody, article.url);
  if (!body) return;

  await run.library
    .getState()
    .enqueueFileTask(() => writeBody(run.documentFiles, article, body))
    .catch(createSyncErrorHandler('localStorage'));
}

/** Stores the tombstones, and those articles whose body has arrived. */
async function storeArticles(
  { articles, documentFiles, images }: SyncRun,
  records: StoredRecord<Article>[]
) {
  const storableRecords: StoredRecord<Article>[] = [];
  const articlesWithNewBody: Article[] = [];
  for (const record of records) {
    const needsBody =
      !record.deleted &&
      record.contentHash !== articles.getState().getRecord(record.id)?.contentHash;
    if (needsBody && !(await documentFiles.hasFile(getBodyPath(record)))) continue;
    storableRecords.push(record);
    if (needsBody) articlesWithNewBody.push(record);
  }

  const articleIds = articlesWithNewBody.map(({ id }) => id);
  if (articleIds.length > 0) assertStored(await images.getState().addPendingArticles(articleIds));
  await storeNewerRecords(articles, storableRecords);
  for (const articleId of articleIds) {
    const article = articles.getState().getRecord(articleId);
    if (article) await deleteStaleBodies(documentFiles, article);
  }
  void images.getState().downloadImages(articleIds);
}

async function mergeDuplicateFolders({ articles, folders }: SyncRun) {
  assertStored(await folders.getState().upsertRecords(createDuplicateFolderTombstones));
  assertStored(
    await articles
      .getState()
      .upsertRecords(() =>
        moveArticlesToSurvivors(articles.getState().records, folders.getState().recordsById)
      )
  );
}

/** Merges remote entries into the collections. Only one body is in memory at a time. */
export async function applyRemoteRecords(run: SyncRun, entries: CollectionEntry[]): Promise<void> {
  await storeNewerRecords(
    run.folders,
    entries.flatMap(({ collection, record }) => (collection === 'folders' ? [record] : []))
  );
  await storeNewerRecords(
    run.notes,
    entries.flatMap(({ collection, record }) => (collection === 'notes' ? [record] : []))
  );
  await storeNewerRecords(
    run.summaries,
    entries.flatMap(({ collection, record }) => (collection === 'summaries' ? [record] : []))
  );

  const newerArticles = selectNewerRecords(
    run.articles,
    entries.flatMap(({ collection, record }) => (collection === 'articles' ? [record] : []))
  );
  for (const article of newerArticles.filter(isLiveRecord)) await downloadBody(run, article);
  await run.library.getState().enqueueFileTask(() => storeArticles(run, newerArticles));

  await mergeDuplicateFolders(run);
}
