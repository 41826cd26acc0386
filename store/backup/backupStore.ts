import { format } from 'date-fns/format';
import { createStore } from 'zustand/vanilla';

import { MAX_BACKUP_BYTES } from '@/constants/limits';
import { backupStrings } from '@/constants/strings/backup';
import { commonStrings } from '@/constants/strings/common';
import { BackupError } from '@/lib/backup/BackupError';
import { createBackupArchive } from '@/lib/backup/createBackupArchive';
import { openBackupArchive } from '@/lib/backup/openBackupArchive';
import { shareExportFile } from '@/lib/export/exportFiles';
import { readBody } from '@/lib/storage/articleBodyFiles';
import type { ImagesStore } from '@/store/imagesStore';
import type { LibraryStore } from '@/store/libraryStore';
import type { StoreContext } from '@/store/StoreContext';

import { restoreArchive } from './restoreArchive';

type BackupTask = 'backUp' | 'restore';

interface BackupState {
  activeTask: BackupTask | null;
  /** From 0 to 1. */
  progress: number;
  backUpLibrary(): Promise<void>;
  restoreBackup(): Promise<void>;
}

export function createBackupStore(
  context: StoreContext,
  library: LibraryStore,
  images: ImagesStore
) {
  const { articles, documentFiles, documentPicker, folders, notes, summaries } = context;
  const { showError, showToast } = context.toast.getState();
  // While a task holds the file queue, no body that it needs can be replaced or deleted.
  const { enqueueFileTask } = library.getState();

  return createStore<BackupState>((set, get) => {
    const onProgress = (progress: number) => set({ progress });

    async function createArchive() {
      const records = {
        articles: articles.getState().records,
        folders: folders.getState().records,
        notes: notes.getState().records,
        summaries: summaries.getState().records,
      };
      if (Object.values(records).every((collection) => collection.length === 0)) return null;
      return createBackupArchive(records, {
        readBody: (article) => readBody(documentFiles, article),
        onProgress,
      });
    }

    async function shareBackup() {
      const content = await enqueueFileTask(createArchive);
      if (!content) return showToast({ message: backupStrings.emptyLibrary });
      const fileName = `Pagewren backup ${format(Date.now(), 'yyyy-MM-dd')}.zip`;
      await shareExportFile(context, { fileName, mimeType: 'application/zip', content });
    }

    async function restorePickedBackup() {
      const document = await documentPicker.pickDocument(MAX_BACKUP_BYTES);
      if (document.status === 'tooLarge') throw new BackupError('fileTooLarge');
      if (document.status !== 'picked') return;
      const archive = openBackupArchive(document.bytes);
      const restoredCounts = await enqueueFileTask(() =>
        restoreArchive(archive, { ...context, images, onProgress })
      );
      showToast({ message: backupStrings.describeRestore(restoredCounts), tone: 'success' });
    }

    async function runTask(activeTask: BackupTask, task: () => Promise<void>) {
      if (get().activeTask) return;
      set({ activeTask, progress: 0 });
      try {
        for (const collection of [articles, folders, notes, summaries]) {
          await collection.getState().loadRecords();
          const { status } = collection.getState();
          if (status === 'readFailed' || status === 'newerVersion')
            return showError(commonStrings.storage[status]);
        }
        await task();
      } catch (error) {
        showError(backupStrings.failures[error instanceof BackupError ? error.reason : 'storage']);
      } finally {
        set({ activeTask: null });
      }
    }

    return {
      activeTask: null,
      progress: 0,
      backUpLibrary: () => runTask('backUp', shareBackup),
      restoreBackup: () => runTask('restore', restorePickedBackup),
    };
  });
}
