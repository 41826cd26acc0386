import { createStore } from 'zustand/vanilla';

import type { NetworkStatus } from '@/lib/services/NetworkStatus';

export function createNetworkStore(networkStatus: NetworkStatus) {
  const store = createStore(() => ({ isOnline: true }));
  networkStatus.addListener((isOnline) => {
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
  });
  return store;
}

export type NetworkStore = ReturnType<typeof createNetworkStore>;
