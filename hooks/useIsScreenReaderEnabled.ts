import { useSyncExternalStore } from 'react';

import { useServices } from '@/services/ServicesContext';

export function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useServices();
  return useSyncExternalStore(screenReader.addListener, screenReader.isEnabled);
}
