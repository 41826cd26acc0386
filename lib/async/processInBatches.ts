import { yieldToEventLoop } from './yieldToEventLoop';

/** Awaits `processBatch` for each slice of `items`, yielding to the event loop between slices. */
export async function processInBatches<T>(
  items: T[],
  batchSize: number,
  processBatch: (batch: T[], startIndex: number) => Promise<void>
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    if (startIndex > 0) await yieldToEventLoop();
    await processBatch(items.slice(startIndex, startIndex + batchSize), startIndex);
  }
}
