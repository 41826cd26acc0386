import { yieldToEventLoop } from '@/lib/async/yieldToEventLoop';
import type { BackupArchive } from '@/lib/backup/openBackupArchive';
import { reuseLocalFolders, selectRestoredRecords } from '@/lib/backup/selectRestoredRecords';
import type { Article } from '@/lib/records/article';
import type { LiveRecord } from '@/lib/records/record';
import {
  deleteStaleBodies,
  getBodyPath,
  readBody,
  writeBody,
} from '@/lib/storage/articleBodyFiles';
import type { CollectionName } from '@/lib/storage/collectionFile';
import { sanitizeImportedBody } from '@/lib/storage/sanitizeImportedBody';
import type { CollectionStore } from '@/store/collectionStore';
import type { ImagesStore } from '@/store/imagesStore';
import type { StoreContext } from '@/store/StoreContext';

/** The part of the progress bar that checking the backup takes. */
const VALIDATION_FRACTION = 0.2;

interface Dependencies extends StoreContext {
  images: ImagesStore;
  onProgress(progress: number): void;
}

/** Unpacks every body once before anything is written, so that a damaged backup changes nothing. */
async function validateBodies(
  { bodyFileCount, readBodyFile }: BackupArchive,
  { onProgress }: Dependencies
) {
  for (let fileIndex = 0; fileIndex < bodyFileCount; fileIndex++) {
    readBodyFile(fileIndex);
    onProgress((VALIDATION_FRACTION * (fileIndex + 1)) / bodyFileCount);
    await yieldToEventLoop();
  }
}

async function writeMissingBodies(
  { bodyFileCount, readBodyFile }: BackupArchive,
  articles: Article[],
  { documentFiles, onProgress }: Dependencies
) {
  const articlesById = new Map(articles.map((article) => [article.id, article]));
  for (let fileIndex = 0; fileIndex < bodyFileCount; fileIndex++) {
    for (const { articleId, body } of readBodyFile(fileIndex)) {
      const article = articlesById.get(articleId);
      if (!article || (await readBody(documentFiles, article))) continue;
      const sanitizedBody = sanitizeImportedBody(body, article.url);
      if (sanitizedBody) await writeBody(documentFiles, article, sanitizedBody);
    }
    onProgress(VALIDATION_FRACTION + ((1 - VALIDATION_FRACTION) * (fileIndex + 1)) / bodyFileCount);
    await yieldToEventLoop();
  }
}

/** A backup can lack an article's body. That version must not replace a saved article. */
async function omitReplacementsWithoutBody(
  candidates: Article[],
  { articles, documentFiles }: Dependencies
): Promise<Article[]> {
  const retainedArticles: Article[] = [];
  for (const article of candidates) {
    const isReplacement = articles.getState().getRecord(article.id) !== undefined;
    if (!isReplacement || (await documentFiles.hasFile(getBodyPath(article))))
      retainedArticles.push(article);
  }
  return retainedArticles;
}

/** Resolves to the number of records that it restores, in one write. */
async function restoreCollection<T extends LiveRecord>(
  collection: CollectionStore<T>,
  backupRecords: T[]
): Promise<number> {
  let restoredRecords: T[] = [];
  const isStored = await collection.getState().upsertRecords((recordsById) => {
    restoredRecords = selectRestoredRecords(backupRecords, recordsById);
    return restoredRecords;
  });
  if (!isStored) throw new Error(`Writing ${restoredRecords.length} restored records failed`);
  return restoredRecords.length;
}

/** Adds what the library lacks and never replaces a newer edit. Must run in the library's file queue. */
export async function restoreArchive(
  archive: BackupArchive,
  dependencies: Dependencies
): Promise<Record<CollectionName, number>> {
  const { articles, documentFiles, folders, images, notes, summaries } = dependencies;
  await validateBodies(archive, dependencies);

  const records = reuseLocalFolders(archive.records, folders.getState().records);
  const { getRecord, recordsById } = articles.getState();
  const newerArticles = selectRestoredRecords(records.articles, recordsById);
  // These stay as they are, but the backup can still supply a body file that they have lost.
  const unchangedArticles = records.articles.filter(
    ({ id, contentHash }) => getRecord(id)?.contentHash === contentHash
  );
  await writeMissingBodies(archive, [...newerArticles, ...unchangedArticles], dependencies);

  const restoredArticles = await omitReplacementsWithoutBody(newerArticles, dependencies);
  const replacedIds = restoredArticles.filter(({ id }) => getRecord(id)).map(({ id }) => id);
  const restoredIds = restoredArticles.map(({ id }) => id);
  await images.getState().addPendingArticles(restoredIds);
  const restoredCounts = {
    folders: await restoreCollection(folders, records.folders),
    articles: await restoreCollection(articles, restoredArticles),
    notes: await restoreCollection(notes, records.notes),
    summaries: await restoreCollection(summaries, records.summaries),
  };

  for (const article of replacedIds.flatMap((id) => getRecord(id) ?? []))
    await deleteStaleBodies(documentFiles, article);
  void images.getState().downloadImages(restoredIds);
  return restoredCounts;
}
