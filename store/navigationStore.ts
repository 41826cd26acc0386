import { createStore } from 'zustand/vanilla';

import type { ReaderTarget } from '@/lib/reader/ReaderTarget';
import type { PlayerRequest } from '@/lib/video/PlayerRequest';

interface NavigationState {
  /** A new object for each request, so that requesting the same URL again loads it again. */
  browserRequest: { url: string } | null;
  readerTarget: ReaderTarget | null;
  playerRequest: PlayerRequest | null;
}

/**
 * Holds the arguments of the Browser, Reader and Player routes. They are kept out of route
 * parameters so that no deep link can supply them and no address outlives the process.
 */
export function createNavigationStore() {
  return createStore<NavigationState>(() => ({
    browserRequest: null,
    readerTarget: null,
    playerRequest: null,
  }));
}

export type NavigationStore = ReturnType<typeof createNavigationStore>;
