import { createMemorySearchIndex } from '@/dev/fakes/createMemorySearchIndex';
import type { SearchIndex } from '@/lib/services/SearchIndex';

const SLOW_WRITE_DELAY_MS = 1_000;

/** `mode` is the `searchIndex` query parameter: `slow` delays each write and `failing` rejects it. */
export function createPreviewSearchIndex(mode: string | null): SearchIndex {
  const searchIndex = createMemorySearchIndex();
  return {
    ...searchIndex,
    async upsertEntries(entries) {
      if (mode === 'failing') throw new Error('upsertEntries rejects in mode "failing"');
      if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_WRITE_DELAY_MS));
      return searchIndex.upsertEntries(entries);
    },
  };
}
