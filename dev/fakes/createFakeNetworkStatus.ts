import type { NetworkStatus } from '@/lib/services/NetworkStatus';

export interface FakeNetworkStatus extends NetworkStatus {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkStatus(isInitiallyOnline = true): FakeNetworkStatus {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;

  return {
    isOnline: () => isOnline,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      for (const listener of listeners) listener(isOnline);
    },
    addListener(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
  };
}
