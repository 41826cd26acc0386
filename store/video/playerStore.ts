import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { mediaTimeSchema } from '@/lib/records/playbackPosition';
import type { QualityCap } from '@/lib/video/listQualityCaps';
import type { PlayerRequest } from '@/lib/video/PlayerRequest';

import { createPositionRecorder } from './createPositionRecorder';
import type { PlaybackPositionsStore } from './playbackPositionsStore';

/** For this long after a seek, a progress event can still carry the previous position. */
const SEEK_SETTLE_MS = 1_000;

/** The methods of the video view's ref that the store calls. */
interface VideoHandle {
  seek(positionSec: number): void;
  pause(): void;
  resume(): void;
}

export interface SubtitleTrack {
  index: number;
  title?: string;
  language?: string;
}

interface PlayerState {
  isLoaded: boolean;
  isPaused: boolean;
  isBuffering: boolean;
  hasEnded: boolean;
  positionSec: number;
  /** The time under the scrubber's thumb while it is dragged. */
  scrubSec: number | null;
  /** When the position last jumped, as a Unix time. */
  seekTimeMs: number;
  bufferedSec: number;
  /** 0 for a live stream, and until the video has loaded. */
  durationSec: number;
  subtitleTracks: SubtitleTrack[];

  rate: number;
  qualityCap: QualityCap | null;
  subtitleIndex: number | null;
  playsInBackground: boolean;

  togglePlayback(): void;
  seekTo(positionSec: number): void;
  jumpBy(offsetSec: number): void;
  /** Saves the position and returns it to the web player. */
  finishPlayback(): void;

  attachVideo(handle: VideoHandle | null): void;
  handleLoad(durationSec: number): void;
  handleProgress(positionSec: number, bufferedSec: number): void;
  handleBuffering(isBuffering: boolean): void;
  /** Follows the lock screen, Picture in Picture and interruptions. */
  handlePlayingChange(isPlaying: boolean): void;
  handleEnd(): void;
}

/** Creates the state of the Native Player for one video. */
export function createPlayerStore(
  request: PlayerRequest,
  playbackPositions: PlaybackPositionsStore
) {
  const { videoKey, page, stream } = request;
  const { recordPosition, flushPosition } = createPositionRecorder(playbackPositions);
  let video: VideoHandle | null = null;
  let isPauseRequested = false;

  return createStore<PlayerState>((set, get) => {
    function updatePosition(positionSec: number) {
      const { durationSec, isPaused } = get();
      set({ positionSec });
      if (videoKey) recordPosition({ videoKey, pageUrl: page.url, positionSec, durationSec });
      if (isPaused) flushPosition();
    }

    function setPaused(isPaused: boolean) {
      isPauseRequested = isPaused;
      set({ isPaused });
      flushPosition();
      if (isPaused) video?.pause();
      else video?.resume();
    }

    return {
      isLoaded: false,
      isPaused: false,
      isBuffering: false,
      hasEnded: false,
      positionSec: request.startSec,
      scrubSec: null,
      seekTimeMs: 0,
      bufferedSec: 0,
      durationSec: 0,
      subtitleTracks: [],
      rate: 1,
      qualityCap: null,
      subtitleIndex: null,
      playsInBackground: true,

      togglePlayback() {
        if (get().hasEnded) get().seekTo(0);
        setPaused(!get().isPaused);
      },

      seekTo(targetSec) {
        const { durationSec } = get();
        if (durationSec === 0 || !Number.isFinite(targetSec)) return;
        const positionSec = Math.min(Math.max(targetSec, 0), durationSec);
        set({ seekTimeMs: Date.now() });
        video?.seek(positionSec);
        if (positionSec === durationSec) return get().handleEnd();
        set({ hasEnded: false });
        updatePosition(positionSec);
      },

      jumpBy: (offsetSec) => get().seekTo(get().positionSec + offsetSec),

      finishPlayback() {
        flushPosition();
        request.onClose(get().positionSec);
      },

      attachVideo(handle) {
        video = handle;
      },

      handleLoad(durationSec) {
        const hasDuration = !stream.isLive && v.is(mediaTimeSchema, durationSec);
        // The library now seeks to the start position.
        set({ isLoaded: true, durationSec: hasDuration ? durationSec : 0, seekTimeMs: Date.now() });
      },

      handleProgress(positionSec, bufferedSec) {
        if (!get().isLoaded || get().hasEnded || !v.is(mediaTimeSchema, positionSec)) return;
        if (v.is(mediaTimeSchema, bufferedSec)) set({ bufferedSec });
        if (Math.abs(Date.now() - get().seekTimeMs) >= SEEK_SETTLE_MS) updatePosition(positionSec);
      },

      // Android reports "not playing" just before it reports buffering, which is not a pause.
      handleBuffering: (isBuffering) =>
        set({ isBuffering, isPaused: isBuffering ? isPauseRequested : get().isPaused }),

      handlePlayingChange(isPlaying) {
        if (isPlaying) {
          isPauseRequested = false;
          set({ isPaused: false, isBuffering: false, hasEnded: false });
        } else {
          flushPosition();
          if (!get().isBuffering) set({ isPaused: true });
        }
      },

      handleEnd() {
        setPaused(true);
        set({ hasEnded: true, isBuffering: false });
        updatePosition(get().durationSec);
      },
    };
  });
}

export type PlayerStore = ReturnType<typeof createPlayerStore>;

/** Returns whether playback is waiting for data. */
export function isWaitingForData({ isLoaded, isBuffering, isPaused }: PlayerState): boolean {
  return !isLoaded || (isBuffering && !isPaused);
}
