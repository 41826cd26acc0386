import { createStore } from 'zustand/vanilla';

import type { ArticleContent } from '@/lib/records/article';
import type { LinkConversion } from '@/store/convertWhenLoaded';
import type { LibraryStore } from '@/store/libraryStore';
import type { StoreContext } from '@/store/StoreContext';

import { saveChapters, type SerialRequest, type SerialStopReason } from './saveChapters';

/** Sites see at most one page load a second. */
export const MIN_LOAD_INTERVAL_MS = 1_000;

export interface SerialProgress {
  folderId: string;
  maxChapterCount: number;
  savedCount: number;
  lastSavedTitle: string | null;
  /** `null` while saving continues. */
  stopReason: SerialStopReason | null;
}

interface SerialState {
  progress: SerialProgress | null;
  /** The page that the background web view must convert now. */
  pageRequest: { url: string; onResult(result: LinkConversion): void } | null;
  /** Does nothing while another serial is being saved. */
  saveSerial(request: SerialRequest): Promise<void>;
  cancelSerial(): void;
  /** Forgets the outcome of a serial that has stopped. */
  clearProgress(): void;
}

export function createSerialStore(context: StoreContext, library: LibraryStore) {
  const isOnline = () => context.network.getState().isOnline;
  let loadInterval = Promise.resolve();
  let isCancelled = false;

  return createStore<SerialState>((set, get) => {
    function updateProgress(changes: Partial<SerialProgress>) {
      set(({ progress }) => ({ progress: progress && { ...progress, ...changes } }));
    }

    async function convertUrl(url: string): Promise<ArticleContent | SerialStopReason> {
      await loadInterval;
      if (isCancelled) return 'cancelled';
      if (!isOnline()) return 'offline';

      loadInterval = new Promise((resolve) => setTimeout(resolve, MIN_LOAD_INTERVAL_MS));
      const result = await new Promise<LinkConversion>((onResult) =>
        set({ pageRequest: { url, onResult } })
      );
      set({ pageRequest: null });

      if ('content' in result) return result.content;
      if (isCancelled) return 'cancelled';
      if (!isOnline()) return 'offline';
      return ['loadFailed', 'timeout'].includes(result.failure) ? 'loadFailed' : 'notConvertible';
    }

    // Otherwise the remaining chapters would load with the other mode's website data.
    context.preferences.subscribe((state, previousState) => {
      if (state.browsingMode !== previousState.browsingMode) get().cancelSerial();
    });

    return {
      progress: null,
      pageRequest: null,

      async saveSerial(request) {
        if (get().progress?.stopReason === null) return;
        const { folderId, maxChapterCount } = request;
        let savedCount = 0;
        isCancelled = false;
        set({
          progress: {
            folderId,
            maxChapterCount,
            savedCount,
            lastSavedTitle: null,
            stopReason: null,
          },
        });

        const onChapterSaved = (lastSavedTitle: string) =>
          updateProgress({ savedCount: ++savedCount, lastSavedTitle });
        updateProgress({
          stopReason: await saveChapters(request, {
            ...context,
            library,
            convertUrl,
            onChapterSaved,
          }),
        });
      },

      cancelSerial() {
        isCancelled = true;
        get().pageRequest?.onResult({ failure: 'loadFailed' });
      },

      clearProgress() {
        if (get().progress?.stopReason) set({ progress: null });
      },
    };
  });
}
