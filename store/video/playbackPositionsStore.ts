import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { MAX_PLAYBACK_POSITION_COUNT } from '@/constants/limits';
import { createUrlMatcher } from '@/lib/address/createUrlMatcher';
import { playbackPositionSchema, type PlaybackPosition } from '@/lib/records/playbackPosition';
import { createTimestamp } from '@/lib/records/record';
import { countStorableSites } from '@/lib/records/site';
import { parseValidItems } from '@/lib/storage/parseValidItems';
import { isFinishedPosition, isResumablePosition } from '@/lib/video/positionRules';
import { createPersistedValue } from '@/store/persistedValue';
import type { StoreContext } from '@/store/StoreContext';

export type PositionUpdate = Omit<PlaybackPosition, 'updatedAt'>;

interface PlaybackPositionsState {
  /** Most recently updated first. */
  positions: PlaybackPosition[];
  loadPositions(): Promise<void>;
  /** Stores a resumable position and deletes a finished one. Does nothing in Incognito. */
  savePosition(update: PositionUpdate): Promise<void>;
  deletePositions(videoKeys: string[]): Promise<boolean>;
  /** Adds `positions`, except where a later one is stored for the same video. */
  restorePositions(positions: PlaybackPosition[]): Promise<boolean>;
  clearPositions(): Promise<boolean>;
}

export function listPagePositions(positions: PlaybackPosition[], pageUrl: string) {
  const matchesUrl = createUrlMatcher(pageUrl);
  return positions.filter((position) => matchesUrl(position.pageUrl));
}

function omitPositions(positions: PlaybackPosition[], videoKeys: string[]) {
  const keptPositions = positions.filter(({ videoKey }) => !videoKeys.includes(videoKey));
  return keptPositions.length === positions.length ? positions : keptPositions;
}

function prunePositions(positions: PlaybackPosition[]) {
  const sites = positions.map(({ pageUrl, videoKey }) => ({ url: pageUrl, title: videoKey }));
  return positions.slice(0, countStorableSites(sites, MAX_PLAYBACK_POSITION_COUNT));
}

export function createPlaybackPositionsStore(context: StoreContext) {
  return createStore<PlaybackPositionsState>((set, get) => {
    const { loadValue, updateValue } = createPersistedValue<PlaybackPosition[]>(context, {
      name: 'playbackPositions',
      parseValue: (value) => parseValidItems(playbackPositionSchema, value),
      onChange: (positions) => set({ positions }),
    });

    return {
      positions: [],
      loadPositions: loadValue,

      async savePosition(update) {
        const { videoKey, positionSec, durationSec } = update;
        const position = { ...update, updatedAt: createTimestamp() };
        if (context.preferences.getState().browsingMode !== 'standard') return;
        if (!v.is(playbackPositionSchema, position)) return;

        if (isFinishedPosition(positionSec, durationSec)) await get().deletePositions([videoKey]);
        else if (isResumablePosition(positionSec, durationSec))
          await updateValue((positions) =>
            prunePositions([position, ...omitPositions(positions, [videoKey])])
          );
      },

      deletePositions: (videoKeys) =>
        updateValue((positions) => omitPositions(positions, videoKeys)),

      restorePositions: (deletedPositions) =>
        updateValue((positions) => {
          const storedKeys = positions.map(({ videoKey }) => videoKey);
          const allPositions = [...positions, ...omitPositions(deletedPositions, storedKeys)];
          allPositions.sort(
            (left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt)
          );
          return prunePositions(allPositions);
        }),

      clearPositions: () => updateValue(() => []),
    };
  });
}

export type PlaybackPositionsStore = ReturnType<typeof createPlaybackPositionsStore>;
