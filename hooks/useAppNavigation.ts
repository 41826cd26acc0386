import { router } from 'expo-router';
import { useMemo } from 'react';

import type { ReaderTarget } from '@/lib/reader/ReaderTarget';

import { useStores } from './useStores';

/** The stack is at most: tabs, then the Browser, then the Reader or the Player. */
export function useAppNavigation() {
  const { navigation } = useStores();

  return useMemo(
    () => ({
      openBrowser(url: string) {
        navigation.setState({ browserRequest: { url } });
        // dismissTo returns to an open Browser, and otherwise replaces the current screen.
        if (router.canDismiss()) router.dismissTo('/browser');
        else router.navigate('/browser');
      },

      openReader(readerTarget: ReaderTarget) {
        navigation.setState({ readerTarget });
        router.navigate('/reader');
      },
    }),
    [navigation]
  );
}
