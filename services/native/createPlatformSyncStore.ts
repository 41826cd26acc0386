import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { SyncStore } from '@/lib/services/SyncStore';
import { createBackupDirectory } from '@/lib/sync/createBackupDirectory';
import { createBatchSyncStore } from '@/lib/sync/createBatchSyncStore';

import { createExpoFileSystem } from './createExpoFileSystem';
import { createICloudDirectory } from './createICloudDirectory';
import { expoCrypto } from './expoCrypto';

export function createPlatformSyncStore(): SyncStore {
  return Platform.OS === 'ios'
    ? createBatchSyncStore('cloud', createICloudDirectory(), expoCrypto)
    : createBatchSyncStore(
        'backup',
        createBackupDirectory(createExpoFileSystem(Paths.document)),
        expoCrypto
      );
}
