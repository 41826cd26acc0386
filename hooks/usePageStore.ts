import { useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { createPageStore, type PageStore } from '@/store/pageStore';

/** Creates the store of one live page. Later changes to `initialUrl` are ignored. */
export function usePageStore(initialUrl: string): PageStore {
  const { crypto } = useServices();
  const [pageStore] = useState(() => createPageStore(initialUrl, crypto));
  return pageStore;
}
