import pLimit from 'p-limit';

/**
 * Returns a function that requests a run of `task`. Runs never overlap, and the requests made
 * during one run share the next. The promise resolves when a run that started after the request ends.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  const enqueueRun = pLimit(1);
  let pendingRun: Promise<void> | null = null;

  return () => {
    pendingRun ??= enqueueRun(() => {
      pendingRun = null;
      return task();
    });
    return pendingRun;
  };
}
