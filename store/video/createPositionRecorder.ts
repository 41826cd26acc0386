import { POSITION_SAVE_INTERVAL_MS } from '@/constants/video';

import type { PlaybackPositionsStore, PositionUpdate } from './playbackPositionsStore';

/** Throttles a player's saves. It uses no timer, since Android stops timers in the background. */
export function createPositionRecorder(playbackPositions: PlaybackPositionsStore) {
  let pendingUpdate: PositionUpdate | null = null;
  let saveTimeMs = Date.now();

  function flushPosition() {
    if (!pendingUpdate) return;
    void playbackPositions.getState().savePosition(pendingUpdate);
    pendingUpdate = null;
    saveTimeMs = Date.now();
  }

  function recordPosition(update: PositionUpdate) {
    pendingUpdate = update;
    if (Math.abs(Date.now() - saveTimeMs) >= POSITION_SAVE_INTERVAL_MS) flushPosition();
  }

  return { recordPosition, flushPosition };
}
