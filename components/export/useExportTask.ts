import { useEffect, useRef, useState } from 'react';

import { useStores } from '@/hooks/useStores';
import type { ExportFile } from '@/lib/export/exportFiles';
import type { ExportRequest } from '@/lib/export/ExportRequest';

/** Runs one export at a time, and cancels it on unmount. `progress` is `null` while idle. */
export function useExportTask(onCreated: (file: ExportFile) => void) {
  const { createFile } = useStores().exports.getState();
  const [progress, setProgress] = useState<number | null>(null);
  const activeController = useRef<AbortController | null>(null);

  useEffect(() => () => activeController.current?.abort(), []);

  function cancelExport() {
    activeController.current?.abort();
    activeController.current = null;
    setProgress(null);
  }

  async function startExport(request: ExportRequest) {
    if (activeController.current) return;
    const controller = new AbortController();
    activeController.current = controller;
    setProgress(0);

    const file = await createFile(request, controller.signal, setProgress);
    if (controller.signal.aborted) return;
    if (!file) return cancelExport();
    setProgress(1);
    onCreated(file);
  }

  return { progress, startExport, cancelExport };
}
