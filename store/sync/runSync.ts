import { SyncError } from '@/lib/sync/SyncError';

import { compactBatches, deleteUnusedBodies } from './compactRemote';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { assertStored, SYNCED_COLLECTIONS, type SyncRun } from './SyncRun';

/** Exchanges changes once. Resolves to whether every remote batch has been applied. */
export async function runSync(run: SyncRun): Promise<boolean> {
  for (const name of SYNCED_COLLECTIONS) {
    await run[name].getState().loadRecords();
    assertStored(run[name].getState().status === 'ready');
  }
  // A backup is written locally, and the system uploads it later.
  if (run.syncStore.kind === 'cloud' && !run.network.getState().isOnline)
    throw new SyncError('offline');
  if (!(await run.syncStore.available())) throw new SyncError('accountUnavailable');

  const remoteFileNames = await pullChanges(run);
  // Until every batch is applied, this device cannot tell which remote files are unused.
  const isUpToDate = Object.values(run.manifest.batches).every(({ isComplete }) => isComplete);

  // Before the upload, so that deleting articles makes room in a full backup.
  if (isUpToDate) await deleteUnusedBodies(run, remoteFileNames);
  await pushChanges(run, remoteFileNames);
  if (isUpToDate) await compactBatches(run, remoteFileNames);
  return isUpToDate;
}
