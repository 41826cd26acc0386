import { createHash, randomUUID } from 'node:crypto';

import type { CoreServices } from '@/lib/services/CoreServices';
import { createBatchSyncStore } from '@/lib/sync/createBatchSyncStore';

import { createFakeDocumentPicker } from './createFakeDocumentPicker';
import { createFakeHttpClient } from './createFakeHttpClient';
import { createFakeIncomingLinks } from './createFakeIncomingLinks';
import { createFakeNetworkStatus } from './createFakeNetworkStatus';
import { createFakePdfPrinter } from './createFakePdfPrinter';
import { createFakeShareSheet } from './createFakeShareSheet';
import { createFakeSummarizer } from './createFakeSummarizer';
import { createFakeSyncDirectory } from './createFakeSyncDirectory';
import { createFakeWebsiteData } from './createFakeWebsiteData';
import { createMemoryFileSystem } from './createMemoryFileSystem';
import { createMemoryKeyValueStorage } from './createMemoryKeyValueStorage';
import { createMemorySearchIndex } from './createMemorySearchIndex';

/** Returns in-memory services for tests and benchmarks, which run on Node. */
export function createFakeCoreServices() {
  const crypto = {
    createUuid: (): string => randomUUID(),
    computeDigest: async (text: string) => createHash('sha256').update(text).digest('hex'),
  };

  return {
    cacheFiles: createMemoryFileSystem(),
    crypto,
    documentFiles: createMemoryFileSystem(),
    documentPicker: createFakeDocumentPicker(),
    httpClient: createFakeHttpClient(),
    incomingLinks: createFakeIncomingLinks(),
    keyValueStorage: createMemoryKeyValueStorage(),
    networkStatus: createFakeNetworkStatus(),
    pdfPrinter: createFakePdfPrinter(),
    searchIndex: createMemorySearchIndex(),
    shareSheet: createFakeShareSheet(),
    summarizer: createFakeSummarizer(),
    syncStore: createBatchSyncStore('cloud', createFakeSyncDirectory(), crypto),
    websiteData: createFakeWebsiteData(),
  } satisfies CoreServices;
}

export type FakeCoreServices = ReturnType<typeof createFakeCoreServices>;
