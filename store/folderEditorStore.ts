import { createStore } from 'zustand/vanilla';

import { commonStrings } from '@/constants/strings/common';
import { libraryStrings } from '@/constants/strings/library';
import {
  findFolderByName,
  getFolderNameError,
  normalizeFolderName,
} from '@/lib/library/folderNames';
import type { Folder } from '@/lib/records/folder';
import { createTimestamp, updateRecord } from '@/lib/records/record';

import type { StoreContext } from './StoreContext';

/** Has neither field after a failed write, which shows its own toast. */
export interface SaveFolderResult {
  folder?: Folder;
  /** The message to show at the name field. */
  nameError?: string;
}

interface FolderEditorState {
  createFolder(name: string): Promise<SaveFolderResult>;
  renameFolder(folderId: string, name: string): Promise<SaveFolderResult>;
  /** Moves the folder's articles to Unfiled, and offers Undo. */
  deleteFolder(folderId: string): Promise<void>;
}

export function createFolderEditorStore({ articles, crypto, folders, toast }: StoreContext) {
  const { getRecord, upsertRecords, deleteRecords, restoreRecords } = folders.getState();

  // The name is validated inside the write queue, so two concurrent saves cannot both take it.
  async function saveFolder(folder: Folder, name: string): Promise<SaveFolderResult> {
    let nameError: string | undefined;
    const isStored = await upsertRecords(() => {
      const otherFolders = folders.getState().records.filter(({ id }) => id !== folder.id);
      nameError = getFolderNameError(name, otherFolders);
      return nameError ? [] : [updateRecord(folder, { name: normalizeFolderName(name) })];
    });
    return isStored && !nameError ? { folder: getRecord(folder.id) } : { nameError };
  }

  async function restoreFolder(folder: Folder, articleIds: string[]) {
    // A folder that has taken the name since receives the articles instead.
    const replacement = findFolderByName(folders.getState().records, folder.name);
    if (!replacement && !(await restoreRecords([folder]))) return;
    const unfiledIds = articleIds.filter((id) => !articles.getState().getRecord(id)?.folderId);
    await articles.getState().updateRecords(unfiledIds, { folderId: (replacement ?? folder).id });
  }

  return createStore<FolderEditorState>(() => ({
    createFolder(name) {
      const createdAt = createTimestamp();
      const id = crypto.createUuid();
      return saveFolder({ id, name, createdAt, updatedAt: createdAt, deleted: false }, name);
    },

    async renameFolder(folderId, name) {
      const folder = getRecord(folderId);
      return folder ? saveFolder(folder, name) : {};
    },

    async deleteFolder(folderId) {
      const folder = getRecord(folderId);
      if (!folder || !(await deleteRecords([folderId]))) return;

      // If this second write is lost, the articles are still listed as unfiled.
      const { records, updateRecords } = articles.getState();
      const articleIds = records
        .filter((record) => record.folderId === folderId)
        .map(({ id }) => id);
      await updateRecords(articleIds, { folderId: null });
      toast.getState().showToast({
        message: libraryStrings.toasts.folderDeleted(articleIds.length),
        action: { label: commonStrings.undo, onPress: () => restoreFolder(folder, articleIds) },
      });
    },
  }));
}
