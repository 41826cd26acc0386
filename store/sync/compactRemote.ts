import type { SyncKind } from '@/lib/services/SyncStore';
import { getBodyFileName, isBodyFileName } from '@/lib/sync/fileNames';
import { listActiveBatches, selectUnsyncedEntries } from '@/lib/sync/remoteManifest';
import { MAX_BATCH_ENTRY_COUNT } from '@/lib/sync/splitIntoBatches';

import { uploadEntries } from './pushChanges';
import { assertSyncEnabled, getLocalEntries, type SyncRun } from './SyncRun';

/** iCloud can deliver a deletion before the file that replaces it, so obsolete files stay a while. */
export const RETENTION_MS: Record<SyncKind, number> = {
  cloud: 30 * 24 * 60 * 60 * 1_000,
  backup: 0,
};
export const MAX_SPARSE_BATCH_COUNT = 32;

async function deleteExpiredFiles(run: SyncRun, remoteFileNames: Set<string>) {
  const { manifest, syncStore } = run;
  for (const [fileName, sinceMs] of Object.entries(manifest.obsoleteSince)) {
    if (Date.now() - sinceMs < RETENTION_MS[syncStore.kind]) continue;
    assertSyncEnabled(run);
    await syncStore.deleteFile(fileName);
    remoteFileNames.delete(fileName);
    delete manifest.obsoleteSince[fileName];
    delete manifest.batches[fileName];
  }
}

/** Deletes the bodies that no article has used for the retention period. */
export async function deleteUnusedBodies(
  run: SyncRun,
  remoteFileNames: Set<string>
): Promise<void> {
  const { obsoleteSince } = run.manifest;
  const usedFileNames = new Set(
    run.articles.getState().records.map(({ contentHash }) => getBodyFileName(contentHash))
  );
  for (const fileName of remoteFileNames) {
    if (usedFileNames.has(fileName)) delete obsoleteSince[fileName];
    else if (isBodyFileName(fileName)) obsoleteSince[fileName] ??= Date.now();
  }
  await deleteExpiredFiles(run, remoteFileNames);
}

/**
 * Rewrites this device's batches that still hold the text of a deleted record, and merges its
 * sparse batches once there are many. Replacements are written before the originals are deleted.
 */
export async function compactBatches(run: SyncRun, remoteFileNames: Set<string>): Promise<void> {
  const { manifest, syncStore } = run;
  const localEntries = getLocalEntries(run);
  // A queued record's previous version may be the only one that the remote directory has.
  if (selectUnsyncedEntries(localEntries, listActiveBatches(manifest)).length > 0) return;

  const ownBatches = listActiveBatches(manifest)
    // A restored backup has the writer id of the previous install, and no other writer.
    .filter(([fileName]) => syncStore.kind === 'backup' || fileName.includes(manifest.writerId))
    .map(([fileName, { versions }]) => {
      const ids = Object.keys(versions);
      const isCurrent = (id: string) => localEntries.get(id)?.record.updatedAt === versions[id];
      const currentIds = ids.filter(isCurrent);
      return {
        fileName,
        currentIds,
        isSparse: currentIds.length < Math.max(ids.length, MAX_BATCH_ENTRY_COUNT / 4) / 2,
        hasDeletedText: ids.some((id) => !isCurrent(id) && localEntries.get(id)?.record.deleted),
      };
    });

  const hasManySparseBatches =
    ownBatches.filter(({ isSparse }) => isSparse).length > MAX_SPARSE_BATCH_COUNT;
  const replacedBatches = ownBatches.filter(
    (batch) => batch.hasDeletedText || (hasManySparseBatches && batch.isSparse)
  );
  const retainedIds = new Set(replacedBatches.flatMap(({ currentIds }) => currentIds));

  await uploadEntries(
    run,
    [...retainedIds].flatMap((id) => localEntries.get(id) ?? [])
  );
  for (const { fileName } of replacedBatches) manifest.obsoleteSince[fileName] = Date.now();
  await deleteExpiredFiles(run, remoteFileNames);
}
