import { createStore } from 'zustand/vanilla';

import { deleteExportFiles } from '@/lib/export/exportFiles';

import type { StoreContext } from './StoreContext';

interface ExportState {
  /** Deletes the files of earlier launches. */
  deleteStaleFiles(): Promise<void>;
}

export function createExportStore(context: StoreContext) {
  return createStore<ExportState>(() => ({
    deleteStaleFiles: () => deleteExportFiles(context.cacheFiles),
  }));
}
