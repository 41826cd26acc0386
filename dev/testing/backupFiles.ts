import type { FakeCoreServices } from '@/dev/fakes/createFakeCoreServices';
import type { Stores } from '@/store/createStores';

export interface Installation {
  stores: Stores;
  services: FakeCoreServices;
}

/** Backs up the library, and returns the file that the share sheet received. */
export async function createBackupBytes({ stores, services }: Installation): Promise<Uint8Array> {
  await stores.backup.getState().backUpLibrary();
  const { uri } = services.shareSheet.sharedFiles.at(-1)!;
  return services.cacheFiles.readBytes(uri.replace('memory:///', ''));
}

export function restoreBackupBytes(
  { stores, services }: Installation,
  bytes: Uint8Array
): Promise<void> {
  services.documentPicker.bytes = bytes;
  return stores.backup.getState().restoreBackup();
}
