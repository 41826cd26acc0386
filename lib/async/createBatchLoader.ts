/** Returns a loader that combines the keys requested in one tick into one call of `loadValues`. */
export function createBatchLoader<Value>(
  loadValues: (keys: string[]) => Promise<ReadonlyMap<string, Value>>
): (key: string) => Promise<Value | undefined> {
  let pendingKeys: string[] = [];
  let pendingBatch: Promise<ReadonlyMap<string, Value>> | null = null;

  function flushBatch() {
    const keys = pendingKeys;
    pendingKeys = [];
    pendingBatch = null;
    return loadValues(keys);
  }

  return async (key) => {
    pendingKeys.push(key);
    pendingBatch ??= Promise.resolve().then(flushBatch);
    return (await pendingBatch).get(key);
  };
}
