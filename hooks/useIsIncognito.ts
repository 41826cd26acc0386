import { useAppStore } from './useStores';

export function useIsIncognito(): boolean {
  return useAppStore('preferences', (state) => state.browsingMode === 'incognito');
}
