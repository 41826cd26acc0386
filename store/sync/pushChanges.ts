import type { Article } from '@/lib/records/article';
import type { CollectionEntry } from '@/lib/records/collectionEntry';
import { readBody } from '@/lib/storage/articleBodyFiles';
import { getBodyFileName } from '@/lib/sync/fileNames';
import {
  listActiveBatches,
  selectUnsyncedEntries,
  summarizeBatch,
} from '@/lib/sync/remoteManifest';
import { splitIntoBatches } from '@/lib/sync/splitIntoBatches';

import { assertSyncEnabled, getLocalEntries, type SyncRun } from './SyncRun';

export function listQueuedEntries(run: SyncRun): CollectionEntry[] {
  return selectUnsyncedEntries(getLocalEntries(run), listActiveBatches(run.manifest));
}

export async function uploadEntries(run: SyncRun, allEntries: CollectionEntry[]): Promise<void> {
  for (const entries of splitIntoBatches(allEntries)) {
    assertSyncEnabled(run);
    const fileName = await run.syncStore.push({ writerId: run.manifest.writerId, entries });
    run.manifest.batches[fileName] = summarizeBatch(entries, true);
  }
}

/** Uploads the queued records, each article after its body, and any body that has gone missing. */
export async function pushChanges(run: SyncRun, remoteFileNames: Set<string>): Promise<void> {
  const isBodyMissing = (article: Article) =>
    !remoteFileNames.has(getBodyFileName(article.contentHash));
  const needsBody = (
    entry: CollectionEntry
  ): entry is { collection: 'articles'; record: Article } =>
    entry.collection === 'articles' && !entry.record.deleted && isBodyMissing(entry.record);

  async function uploadBody(article: Article) {
    assertSyncEnabled(run);
    const body = isBodyMissing(article) && (await readBody(run.documentFiles, article));
    if (!body) return;
    await run.syncStore.pushBody(article.contentHash, body);
    remoteFileNames.add(getBodyFileName(article.contentHash));
  }

  const uploadReadyEntries = (entries: CollectionEntry[]) =>
    uploadEntries(
      run,
      entries.filter((entry) => !needsBody(entry))
    );

  const queuedEntries = listQueuedEntries(run);
  await uploadReadyEntries(queuedEntries);
  for (const entries of splitIntoBatches(queuedEntries.filter(needsBody))) {
    try {
      for (const { record } of entries.filter(needsBody)) await uploadBody(record);
    } finally {
      // When the quota stops one body, the articles before it are still recorded.
      await uploadReadyEntries(entries);
    }
  }

  for (const article of run.articles.getState().records.filter(isBodyMissing))
    await uploadBody(article);
}
