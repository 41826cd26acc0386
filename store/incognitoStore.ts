import { createStore } from 'zustand/vanilla';

import type { NavigationStore } from './navigationStore';
import type { StoreContext } from './StoreContext';

interface IncognitoState {
  support: 'unknown' | 'supported' | 'unsupported';
  /** Identifies the Incognito session and its website data. `null` in Standard mode. */
  profileName: string | null;
  /** Determines `support`, and deletes what sessions of earlier launches left on disk. */
  prepareProfiles(): Promise<void>;
  /** Ends the Incognito session, if there is one, and starts an empty one. */
  restartSession(): void;
}

export function createIncognitoStore(
  { crypto, preferences, websiteData }: StoreContext,
  navigation: NavigationStore
) {
  return createStore<IncognitoState>((set, get) => {
    function restartSession() {
      if (get().profileName) navigation.setState(navigation.getInitialState());
      const isIncognito = preferences.getState().browsingMode === 'incognito';
      set({ profileName: isIncognito ? `incognito-${crypto.createUuid()}` : null });
    }

    preferences.subscribe((state, previousState) => {
      if (state.browsingMode !== previousState.browsingMode) restartSession();
    });

    return {
      support: 'unknown',
      profileName: null,
      restartSession,

      async prepareProfiles() {
        const isSupported = await websiteData.isIncognitoSupported().catch(() => false);
        // A profile that survives is never opened again, and the next launch retries.
        if (isSupported) await websiteData.deleteStaleProfiles().catch(() => {});
        set({ support: isSupported ? 'supported' : 'unsupported' });
      },
    };
  });
}
