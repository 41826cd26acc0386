import { findFolderByName } from '@/lib/library/folderNames';
import type { Folder } from '@/lib/records/folder';
import { createTimestamp, type LiveRecord, type StoredRecord } from '@/lib/records/record';

import type { BackupRecords } from './backupFormat';

/** Returns the backup's records that are missing, deleted or older on this device. */
export function selectRestoredRecords<T extends LiveRecord>(
  backupRecords: T[],
  localRecords: ReadonlyMap<string, StoredRecord<T>>
): T[] {
  return backupRecords.flatMap((record) => {
    const localRecord = localRecords.get(record.id);
    if (localRecord?.deleted) {
      // Later than both, so that neither sync nor a second restore changes it again.
      const latestVersion = localRecord.updatedAt > record.updatedAt ? localRecord : record;
      return [{ ...record, updatedAt: createTimestamp(latestVersion) }];
    }
    return !localRecord || record.updatedAt > localRecord.updatedAt ? [record] : [];
  });
}

/** Replaces each folder of the backup that has the name of another local folder with that folder. */
export function reuseLocalFolders(records: BackupRecords, localFolders: Folder[]): BackupRecords {
  const replacementIds = new Map<string | null, string>();
  for (const { id, name } of records.folders) {
    const localFolder = findFolderByName(localFolders, name);
    if (localFolder && localFolder.id !== id) replacementIds.set(id, localFolder.id);
  }
  return {
    ...records,
    folders: records.folders.filter(({ id }) => !replacementIds.has(id)),
    articles: records.articles.map((article) => ({
      ...article,
      folderId: replacementIds.get(article.folderId) ?? article.folderId,
    })),
  };
}
