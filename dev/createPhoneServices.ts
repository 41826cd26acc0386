import { createFakeCastService } from '@/dev/fakes/createFakeCastService';
import { createFakeSummarizer } from '@/dev/fakes/createFakeSummarizer';
import { createFakeSyncDirectory } from '@/dev/fakes/createFakeSyncDirectory';
import { createBatchSyncStore } from '@/lib/sync/createBatchSyncStore';
import { createNativeServices } from '@/services/native/createNativeServices';
import { expoCrypto } from '@/services/native/expoCrypto';
import type { Services } from '@/services/Services';

/** Returns the services of a development build on a phone. */
export function createPhoneServices(): Services {
  return {
    ...createNativeServices(),
    castService: createFakeCastService(),
    summarizer: createFakeSummarizer(),
    syncStore: createBatchSyncStore('cloud', createFakeSyncDirectory(), expoCrypto),
  };
}
