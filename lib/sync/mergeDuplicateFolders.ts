import { findFolderByName } from '@/lib/library/folderNames';
import type { Article } from '@/lib/records/article';
import type { Folder } from '@/lib/records/folder';
import {
  createDerivedTimestamp,
  isLiveRecord,
  type StoredRecord,
  type Tombstone,
} from '@/lib/records/record';

type FolderMap = ReadonlyMap<string, StoredRecord<Folder>>;

/** Of the folders that share a name the lowest id survives. Returns tombstones for the others. */
export function createDuplicateFolderTombstones(foldersById: FolderMap): Tombstone[] {
  const folders = [...foldersById.values()]
    .filter(isLiveRecord)
    .sort((left, right) => (left.id < right.id ? -1 : 1));
  return folders.flatMap((folder) => {
    const survivor = findFolderByName(folders, folder.name) ?? folder;
    if (survivor === folder) return [];
    return [
      {
        id: folder.id,
        updatedAt: createDerivedTimestamp(folder),
        deleted: true,
        mergedIntoId: survivor.id,
      },
    ];
  });
}

function resolveFolderId(folderId: string, foldersById: FolderMap): string {
  const folder = foldersById.get(folderId);
  const mergedIntoId = folder?.deleted ? folder.mergedIntoId : undefined;
  // Ids only decrease along a chain of merges, which rules out a cycle in remote data.
  return mergedIntoId && mergedIntoId < folderId
    ? resolveFolderId(mergedIntoId, foldersById)
    : folderId;
}

/** Returns new versions of the articles that are still filed in a merged folder. */
export function moveArticlesToSurvivors(articles: Article[], foldersById: FolderMap): Article[] {
  return articles.flatMap((article) => {
    const folderId = article.folderId && resolveFolderId(article.folderId, foldersById);
    return folderId === article.folderId
      ? []
      : [{ ...article, folderId, updatedAt: createDerivedTimestamp(article) }];
  });
}
