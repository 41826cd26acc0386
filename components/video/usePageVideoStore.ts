import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useStores } from '@/hooks/useStores';
import { useServices } from '@/services/ServicesContext';
import type { PageStore } from '@/store/pageStore';
import { createPageVideoStore, type PageVideoStore } from '@/store/video/pageVideoStore';

/** Follows the videos of `pageStore` while the calling component is mounted. */
export function usePageVideoStore(pageStore: PageStore): PageVideoStore {
  const { httpClient } = useServices();
  const stores = useStores();
  const [videoStore] = useState(() => createPageVideoStore(pageStore, httpClient, stores));

  useEffect(() => videoStore.getState().observePage(), [videoStore]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', videoStore.getState().flushPosition);
    return () => subscription.remove();
  }, [videoStore]);

  return videoStore;
}
