import type { CollectionEntry } from '@/lib/records/collectionEntry';
import type { RemoteManifest } from '@/lib/sync/remoteManifest';
import { SyncError } from '@/lib/sync/SyncError';
import type { Collections } from '@/store/collections';
import type { ImagesStore } from '@/store/imagesStore';
import type { LibraryStore } from '@/store/libraryStore';
import type { StoreContext } from '@/store/StoreContext';

/** Articles come last, so that small records are not held up by the upload of bodies. */
export const SYNCED_COLLECTIONS = ['folders', 'notes', 'summaries', 'articles'] as const;

/** What the steps of one sync share. They update `manifest` in place as they go. */
export interface SyncRun extends StoreContext {
  images: ImagesStore;
  library: LibraryStore;
  manifest: RemoteManifest;
}

/** Returns every local record and tombstone by record id. */
export function getLocalEntries(collections: Collections): Map<string, CollectionEntry> {
  const entries = new Map<string, CollectionEntry>();
  for (const collection of SYNCED_COLLECTIONS) {
    for (const record of collections[collection].getState().recordsById.values()) {
      entries.set(record.id, { collection, record } as CollectionEntry);
    }
  }
  return entries;
}

/** Ends the run before its next transfer once the user has turned sync off. */
export function assertSyncEnabled({ preferences }: SyncRun): void {
  if (!preferences.getState().syncEnabled)
    throw new Error('syncEnabled became false during a sync');
}

/** Takes the result of a store's write, which is `false` on failure. */
export function assertStored(isStored: boolean): void {
  if (!isStored) throw new SyncError('localStorage');
}
