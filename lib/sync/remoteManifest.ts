import * as v from 'valibot';

import type { CollectionEntry } from '@/lib/records/collectionEntry';
import { idSchema } from '@/lib/records/fields';
import type { CryptoProvider } from '@/lib/services/CryptoProvider';
import type { FileSystem } from '@/lib/services/FileSystem';
import { writeFileAtomically } from '@/lib/storage/writeFileAtomically';
import { parseJson } from '@/lib/text/parseJson';

const MANIFEST_PATH = 'sync-manifest.json';

const batchSummarySchema = v.object({
  /** The `updatedAt` of each record in the batch, by record id. */
  versions: v.record(v.string(), v.string()),
  /** `false` while part of the batch has not been applied, so that it is read again. */
  isComplete: v.boolean(),
});
export type BatchSummary = v.InferOutput<typeof batchSummarySchema>;

const remoteManifestSchema = v.object({
  writerId: idSchema,
  lastSyncedAt: v.nullable(v.string()),
  batches: v.record(v.string(), batchSummarySchema),
  /** For each remote file that is no longer needed, the epoch milliseconds since when. */
  obsoleteSince: v.record(v.string(), v.number()),
});

/**
 * What this device knows of the remote directory. The upload queue is not stored: it is every local
 * record whose version is in none of these batches, so no kill can separate an edit from its upload.
 */
export type RemoteManifest = v.InferOutput<typeof remoteManifestSchema>;

/** A missing or corrupt manifest loses no data: the next sync reads every batch again. */
export async function readManifest(
  fileSystem: FileSystem,
  crypto: CryptoProvider
): Promise<RemoteManifest> {
  const manifest = await fileSystem.readText(MANIFEST_PATH).then(parseJson, () => null);
  if (v.is(remoteManifestSchema, manifest)) return manifest;
  return { writerId: crypto.createUuid(), lastSyncedAt: null, batches: {}, obsoleteSince: {} };
}

export function writeManifest(fileSystem: FileSystem, manifest: RemoteManifest): Promise<void> {
  return writeFileAtomically(fileSystem, MANIFEST_PATH, JSON.stringify(manifest));
}

export function summarizeBatch(entries: CollectionEntry[], isComplete: boolean): BatchSummary {
  return {
    versions: Object.fromEntries(entries.map((entry) => [entry.record.id, entry.record.updatedAt])),
    isComplete,
  };
}

/** Returns the batches that are not about to be deleted, with their file names. */
export function listActiveBatches({
  batches,
  obsoleteSince,
}: RemoteManifest): [string, BatchSummary][] {
  return Object.entries(batches).filter(([fileName]) => !(fileName in obsoleteSince));
}

/** Returns the local entries whose version is in none of `batches`. */
export function selectUnsyncedEntries(
  localEntries: Map<string, CollectionEntry>,
  batches: [string, BatchSummary][]
): CollectionEntry[] {
  const unsyncedEntries = new Map(localEntries);
  for (const [, { versions }] of batches) {
    for (const id in versions) {
      if (localEntries.get(id)?.record.updatedAt === versions[id]) unsyncedEntries.delete(id);
    }
  }
  return [...unsyncedEntries.values()];
}
