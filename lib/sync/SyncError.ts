export type PauseReason =
  'offline' | 'accountUnavailable' | 'unreachable' | 'refused' | 'quotaExceeded' | 'localStorage';

export class SyncError extends Error {
  readonly reason: PauseReason;

  constructor(reason: PauseReason, cause?: unknown) {
    super(`Sync stopped with reason "${reason}"`, { cause });
    this.reason = reason;
  }
}

/** Returns a rejection handler that rethrows any error as a SyncError with `reason`. */
export function createSyncErrorHandler(reason: PauseReason) {
  return (cause: unknown): never => {
    throw new SyncError(reason, cause);
  };
}
