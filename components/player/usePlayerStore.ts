import { useEffect, useState } from 'react';

import { useStores } from '@/hooks/useStores';
import type { PlayerRequest } from '@/lib/video/PlayerRequest';
import { createPlayerStore, type PlayerStore } from '@/store/video/playerStore';

/** Creates the Player's store, and hands the video back to the Browser on unmount. */
export function usePlayerStore(request: PlayerRequest): PlayerStore {
  const { navigation, playbackPositions } = useStores();
  const [playerStore] = useState(() => createPlayerStore(request, playbackPositions));

  useEffect(
    () => () => {
      playerStore.getState().finishPlayback();
      navigation.setState({ playerRequest: null });
    },
    [navigation, playerStore]
  );

  return playerStore;
}
