import { createHash, randomUUID } from 'node:crypto';

import type { CoreServices } from '@/lib/services/CoreServices';

import { createFakeHttpClient } from './createFakeHttpClient';
import { createFakeNetworkStatus } from './createFakeNetworkStatus';
import { createFakeSummarizer } from './createFakeSummarizer';
import { createFakeWebsiteData } from './createFakeWebsiteData';
import { createMemoryFileSystem } from './createMemoryFileSystem';
import { createMemoryKeyValueStorage } from './createMemoryKeyValueStorage';
import { createMemorySearchIndex } from './createMemorySearchIndex';

/** Returns in-memory services for tests and benchmarks, which run on Node. */
export function createFakeCoreServices() {
  return {
    cacheFiles: createMemoryFileSystem(),
    crypto: {
      createUuid: (): string => randomUUID(),
      computeDigest: async (text: string) => createHash('sha256').update(text).digest('hex'),
    },
    documentFiles: createMemoryFileSystem(),
    httpClient: createFakeHttpClient(),
    keyValueStorage: createMemoryKeyValueStorage(),
    networkStatus: createFakeNetworkStatus(),
    searchIndex: createMemorySearchIndex(),
    summarizer: createFakeSummarizer(),
    websiteData: createFakeWebsiteData(),
  } satisfies CoreServices;
}

export type FakeCoreServices = ReturnType<typeof createFakeCoreServices>;
