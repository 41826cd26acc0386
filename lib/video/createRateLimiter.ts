/**
 * Returns a function that answers `true` for the first `maxCount` calls of each `windowMs`.
 * A window that exceeds the limit also closes the next, so a sustained flood stays blocked.
 */
export function createRateLimiter(maxCount: number, windowMs: number): () => boolean {
  let windowStartMs = -Infinity;
  let callCount = 0;
  let isBlocked = false;

  return () => {
    const elapsedMs = Math.abs(Date.now() - windowStartMs);
    if (elapsedMs >= windowMs) {
      isBlocked = callCount > maxCount && elapsedMs < 2 * windowMs;
      windowStartMs = Date.now();
      callCount = 0;
    }
    callCount++;
    return callCount <= maxCount && !isBlocked;
  };
}
