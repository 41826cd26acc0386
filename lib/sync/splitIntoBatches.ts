import type { CollectionEntry } from '@/lib/records/collectionEntry';

/** Bounds what a deletion has to rewrite, whatever the size of the library. */
export const MAX_BATCH_ENTRY_COUNT = 100;
/** At three UTF-8 bytes a character, about 1 MB. */
const MAX_BATCH_TEXT_LENGTH = 330_000;

export function splitIntoBatches(entries: CollectionEntry[]): CollectionEntry[][] {
  const batches: CollectionEntry[][] = [];
  let batchLength = Infinity;
  for (const entry of entries) {
    const entryLength = JSON.stringify(entry).length;
    if (
      batchLength + entryLength > MAX_BATCH_TEXT_LENGTH ||
      batches.at(-1)?.length === MAX_BATCH_ENTRY_COUNT
    ) {
      batches.push([]);
      batchLength = 0;
    }
    batches[batches.length - 1].push(entry);
    batchLength += entryLength;
  }
  return batches;
}
