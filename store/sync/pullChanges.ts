import type { CollectionEntry } from '@/lib/records/collectionEntry';
import type { RemoteBatch } from '@/lib/services/SyncStore';
import { getBodyFileName } from '@/lib/sync/fileNames';
import { isNewerRecord } from '@/lib/sync/mergeRecords';
import { summarizeBatch } from '@/lib/sync/remoteManifest';

import { applyRemoteRecords } from './applyRemoteRecords';
import { getLocalEntries, type SyncRun } from './SyncRun';

/**
 * Returns the batches that need no second reading. A batch is read again when a local record is
 * older than its version there, which happens after a collection is recovered from its backup file.
 */
function listAppliedBatchNames(run: SyncRun): Set<string> {
  const localEntries = getLocalEntries(run);
  const isApplied = ([id, updatedAt]: [string, string]) =>
    (localEntries.get(id)?.record.updatedAt ?? '') >= updatedAt;
  return new Set(
    Object.entries(run.manifest.batches)
      .filter(([, batch]) => batch.isComplete && Object.entries(batch.versions).every(isApplied))
      .map(([fileName]) => fileName)
  );
}

/** Forgets files that are gone. Their records are then uploaded again, never deleted. */
function removeMissingFiles({ manifest }: SyncRun, fileNames: Set<string>) {
  for (const filesByName of [manifest.batches, manifest.obsoleteSince]) {
    for (const fileName in filesByName) if (!fileNames.has(fileName)) delete filesByName[fileName];
  }
}

/** A backup is restored whole, so a body that it lacks, as after a full quota, never arrives. */
function isBodyLost({ syncStore }: SyncRun, entry: CollectionEntry, fileNames: Set<string>) {
  return (
    syncStore.kind === 'backup' &&
    entry.collection === 'articles' &&
    !entry.record.deleted &&
    !fileNames.has(getBodyFileName(entry.record.contentHash))
  );
}

function recordBatches(run: SyncRun, batches: RemoteBatch[], fileNames: Set<string>) {
  const localEntries = getLocalEntries(run);
  for (const { fileName, entries, isComplete } of batches) {
    const summary = summarizeBatch(entries, isComplete);
    for (const entry of entries) {
      if (isBodyLost(run, entry, fileNames)) continue;
      const { id } = entry.record;
      const localRecord = localEntries.get(id)?.record;
      if (!localRecord || isNewerRecord(entry.record, localRecord)) summary.isComplete = false;
      // A superseded version can have the local record's `updatedAt`, and must not pass for it.
      else if (isNewerRecord(localRecord, entry.record)) summary.versions[id] = '';
    }
    run.manifest.batches[fileName] = summary;
  }
}

/** Applies the batches that are new to this device. Resolves to the names of all remote files. */
export async function pullChanges(run: SyncRun): Promise<Set<string>> {
  const { fileNames, batches } = await run.syncStore.pull(listAppliedBatchNames(run));
  removeMissingFiles(run, fileNames);
  await applyRemoteRecords(
    run,
    batches.flatMap(({ entries }) => entries)
  );
  if (batches.length > 0) recordBatches(run, batches, fileNames);
  return fileNames;
}
