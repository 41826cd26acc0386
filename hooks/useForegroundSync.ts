import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStores } from './useStores';

/** Syncs when the app returns to the foreground, and before its timers stop in the background. */
export function useForegroundSync(): void {
  const { sync } = useStores();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'inactive') void sync.getState().syncNow();
    });
    return () => subscription.remove();
  }, [sync]);
}
