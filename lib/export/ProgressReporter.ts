/**
 * Receives progress from 0 to 1. The task waits for the result, so that the reporter can yield to
 * the event loop, and cancel the task by rejecting.
 */
export type ProgressReporter = (progress: number) => Promise<void>;

/** Returns a reporter for the step that takes the whole task from `start` to `end`. */
export function createStepReporter(
  reportProgress: ProgressReporter,
  start: number,
  end: number
): ProgressReporter {
  return (progress) => reportProgress(start + progress * (end - start));
}

/** Long enough that yielding costs little, and short enough that Cancel feels immediate. */
const YIELD_INTERVAL_MS = 100;

/** Returns a reporter that lets the screen update at intervals, and rejects once `signal` aborts. */
export function createYieldingReporter(
  signal: AbortSignal,
  onProgress: (progress: number) => void
): ProgressReporter {
  let lastYieldMs = Date.now();
  return async (progress) => {
    if (Date.now() - lastYieldMs >= YIELD_INTERVAL_MS && !signal.aborted) {
      onProgress(progress);
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldMs = Date.now();
    }
    if (signal.aborted) throw new Error(`Export aborted at progress ${progress}`);
  };
}
