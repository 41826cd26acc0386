import type { Stores } from '@/store/createStores';

import { SYNCED_COLLECTIONS } from './SyncRun';

/** Gathers a burst of edits into one batch. */
export const CHANGE_DELAY_MS = 3_000;
export const MIN_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** Syncs now, after each change and when the network returns, and retries an unfinished sync. */
export async function scheduleSync(stores: Stores): Promise<void> {
  const { syncNow, enableIfBackupExists } = stores.sync.getState();
  let changeTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  function handleChange() {
    clearTimeout(changeTimeoutId);
    if (stores.preferences.getState().syncEnabled)
      changeTimeoutId = setTimeout(syncNow, CHANGE_DELAY_MS);
  }

  for (const name of SYNCED_COLLECTIONS) stores[name].subscribe(handleChange);
  stores.network.subscribe(() => void syncNow());

  stores.sync.subscribe(({ isSyncing, pauseReason, isWaitingForRemote }) => {
    clearTimeout(retryTimeoutId);
    if (isSyncing) return;
    const needsRetry =
      pauseReason === null ? isWaitingForRemote : ['unreachable', 'refused'].includes(pauseReason);
    if (needsRetry) retryTimeoutId = setTimeout(syncNow, retryDelayMs);
    retryDelayMs = needsRetry ? Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS) : MIN_RETRY_DELAY_MS;
  });

  await enableIfBackupExists();
  await syncNow();
}
