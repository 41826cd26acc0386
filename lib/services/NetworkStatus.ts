export interface NetworkStatus {
  /** Calls `listener` with the current state, then on every change. Returns the unsubscriber. */
  addListener(listener: (isOnline: boolean) => void): () => void;
}
