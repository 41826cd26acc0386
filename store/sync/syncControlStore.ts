import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { commonStrings } from '@/constants/strings/common';
import { createCoalescedTask } from '@/lib/async/createCoalescedTask';
import { readManifest, writeManifest, type RemoteManifest } from '@/lib/sync/remoteManifest';
import { SyncError, type PauseReason } from '@/lib/sync/SyncError';

import { listQueuedEntries } from './pushChanges';
import { runSync } from './runSync';
import type { SyncRun } from './SyncRun';

interface SyncControlState {
  isSyncing: boolean;
  /** Why the last sync stopped, or `null` when it finished. */
  pauseReason: PauseReason | null;
  /** Whether remote files are still to arrive or to become readable. */
  isWaitingForRemote: boolean;
  queuedChangeCount: number;
  lastSyncedAt: string | null;

  /** Does nothing while sync is off. A call during a sync runs another after it. */
  syncNow(): Promise<void>;
  setSyncEnabled(isEnabled: boolean): Promise<void>;
  /** Android restores the backup directory but not the preferences, so its files imply "on". */
  enableIfBackupExists(): Promise<void>;
}

export function createSyncControlStore(dependencies: Omit<SyncRun, 'manifest'>) {
  const { crypto, documentFiles, preferences, syncStore, toast } = dependencies;
  const enqueueTask = pLimit(1);
  const saveEnabled = (syncEnabled: boolean) =>
    preferences.getState().updatePreferences({ syncEnabled });
  let manifest: RemoteManifest | undefined;

  /** The files go first: any that remained would turn the backup on again at the next launch. */
  async function disableBackup() {
    try {
      for (const fileName of (await syncStore.pull()).fileNames)
        await syncStore.deleteFile(fileName);
      await saveEnabled(false);
    } catch {
      toast.getState().showError(commonStrings.storage.writeFailed);
    }
  }

  return createStore<SyncControlState>((set, get) => {
    async function syncOnce() {
      if (!preferences.getState().syncEnabled) return;
      set({ isSyncing: true });
      manifest ??= await readManifest(documentFiles, crypto);
      const run = { ...dependencies, manifest };
      try {
        const isUpToDate = await runSync(run);
        manifest.lastSyncedAt = new Date().toISOString();
        set({ pauseReason: null, isWaitingForRemote: !isUpToDate });
      } catch (error) {
        const reason = error instanceof SyncError ? error.reason : 'unreachable';
        set({ pauseReason: preferences.getState().syncEnabled ? reason : null });
      }
      await writeManifest(documentFiles, manifest).catch(() =>
        set({ pauseReason: 'localStorage' })
      );
      set({
        isSyncing: false,
        lastSyncedAt: manifest.lastSyncedAt,
        queuedChangeCount: listQueuedEntries(run).length,
      });
    }

    return {
      isSyncing: false,
      pauseReason: null,
      isWaitingForRemote: false,
      queuedChangeCount: 0,
      lastSyncedAt: null,

      syncNow: createCoalescedTask(() => enqueueTask(syncOnce)),

      async setSyncEnabled(isEnabled) {
        if (!isEnabled && syncStore.kind === 'backup') return enqueueTask(disableBackup);
        await saveEnabled(isEnabled);
        await get().syncNow();
      },

      async enableIfBackupExists() {
        if (syncStore.kind !== 'backup' || preferences.getState().syncEnabled) return;
        const backup = await enqueueTask(() => syncStore.pull()).catch(() => null);
        if (backup && backup.batches.length > 0) await saveEnabled(true);
      },
    };
  });
}
