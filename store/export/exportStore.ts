import { createStore } from 'zustand/vanilla';

import { exportStrings } from '@/constants/strings/export';
import { ExportError } from '@/lib/export/ExportError';
import { deleteExportFiles, shareExportFile, type ExportFile } from '@/lib/export/exportFiles';
import type { ExportFormat } from '@/lib/export/exportFormats';
import type { ExportRequest } from '@/lib/export/ExportRequest';
import { createYieldingReporter } from '@/lib/export/ProgressReporter';

import { createExportFile } from './createExportFile';
import type { ExportContext } from './ExportContext';

interface ExportState {
  /** The format chosen last since launch. */
  format: ExportFormat;
  setFormat(format: ExportFormat): void;
  /** Resolves `null` once `signal` aborts, and after a failure, which it reports in a toast. */
  createFile(
    request: ExportRequest,
    signal: AbortSignal,
    onProgress: (progress: number) => void
  ): Promise<ExportFile | null>;
  /** Writes `file` and opens the share sheet. Reports a failure in a toast. */
  shareFile(file: ExportFile): Promise<void>;
  /** Deletes the files of earlier launches. */
  deleteStaleFiles(): Promise<void>;
}

export function createExportStore(context: ExportContext) {
  function reportError(error: unknown) {
    const message = error instanceof ExportError ? error.message : exportStrings.errors.failed;
    context.toast.getState().showError(message);
  }

  return createStore<ExportState>((set) => ({
    format: 'epub',
    setFormat: (format) => set({ format }),

    async createFile(request, signal, onProgress) {
      const reportProgress = createYieldingReporter(signal, onProgress);
      try {
        const file = await createExportFile(context, request, reportProgress);
        await reportProgress(1);
        return file;
      } catch (error) {
        if (!signal.aborted) reportError(error);
        return null;
      }
    },

    shareFile: (file) => shareExportFile(context, file).catch(reportError),
    deleteStaleFiles: () => deleteExportFiles(context.cacheFiles),
  }));
}
