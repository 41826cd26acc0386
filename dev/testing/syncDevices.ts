import { createFakeCoreServices, type FakeCoreServices } from '@/dev/fakes/createFakeCoreServices';
import type { SyncDirectory, SyncKind } from '@/lib/services/SyncStore';
import { createBatchSyncStore } from '@/lib/sync/createBatchSyncStore';
import { createStores, type Stores } from '@/store/createStores';
import { SYNCED_COLLECTIONS } from '@/store/sync/SyncRun';

import { STORY_TITLE, STORY_URL } from './fixtures';

/** Launches a device with sync on. It syncs only when the test calls `syncNow`. */
export async function launchDevice(
  directory: SyncDirectory,
  services: FakeCoreServices = createFakeCoreServices(),
  kind: SyncKind = 'cloud'
) {
  const stores = createStores({
    ...services,
    syncStore: createBatchSyncStore(kind, directory, services.crypto),
  });
  await stores.preferences.getState().updatePreferences({ syncEnabled: true });
  for (const name of SYNCED_COLLECTIONS) await stores[name].getState().loadRecords();
  return { ...stores, services, syncNow: stores.sync.getState().syncNow };
}

export type Device = Awaited<ReturnType<typeof launchDevice>>;

export async function syncInOrder(...devices: Device[]) {
  for (const device of devices) await device.syncNow();
}

export function saveTestNote(stores: Stores, passage: string) {
  const source = { articleId: null, sourceUrl: STORY_URL, sourceTitle: STORY_TITLE };
  return stores.notebook
    .getState()
    .saveNote({ ...source, passage, prefix: '', suffix: '', startOffset: 0, comment: '' });
}

export async function saveTestFolder({ folders, services }: Device, name: string): Promise<string> {
  const createdAt = new Date().toISOString();
  const id = services.crypto.createUuid();
  await folders
    .getState()
    .upsertRecords(() => [{ id, name, createdAt, updatedAt: createdAt, deleted: false }]);
  return id;
}
