import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '@/lib/services/NetworkStatus';

export function createNetInfoStatus(): NetworkStatus {
  // By default NetInfo polls a Google server on iOS. This must be the first call to it.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown.
    addListener: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
