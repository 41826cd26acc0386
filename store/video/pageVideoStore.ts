import { createStore } from 'zustand/vanilla';

import { MIN_POSITION_SEC } from '@/constants/video';
import type { PlaybackPosition } from '@/lib/records/playbackPosition';
import type { Site } from '@/lib/records/site';
import type { HttpClient } from '@/lib/services/HttpClient';
import { createVideoKey } from '@/lib/video/createVideoKey';
import type { PlayerRequest } from '@/lib/video/PlayerRequest';
import { isResumablePosition } from '@/lib/video/positionRules';
import { probeStream, type Stream } from '@/lib/video/probeStream';
import type { Stores } from '@/store/createStores';
import type { PageStore } from '@/store/pageStore';

import { connectVideoScript, sendVideoCommand, type FrameReport } from './connectVideoScript';
import { createPositionRecorder } from './createPositionRecorder';

interface PageVideo extends FrameReport {
  page: Site;
  /** `null` in Incognito, and for a video that is not identifiable. */
  videoKey: string | null;
  isWatched: boolean;
}

/** Holds no position, so that playback renders nothing. */
interface PageVideoState {
  hasVideo: boolean;
  /** Set once the video's stream has answered without cookies. */
  stream: Stream | null;
  /** The saved position that the Resume prompt offers. */
  resumeOffer: PlaybackPosition | null;
  /** Follows the page's videos. Returns the function that saves the position and stops. */
  observePage(): () => void;
  flushPosition(): void;
  resumeVideo(): void;
  restartVideo(): void;
  dismissOffer(): void;
  /** Pauses the web player, which takes over the Native Player's position when that closes. */
  startHandover(): PlayerRequest | null;
}

/** Creates the state of the Browser's main video: the one that plays, or is most likely to. */
export function createPageVideoStore(
  pageStore: PageStore,
  httpClient: HttpClient,
  { playbackPositions, preferences, visits }: Stores
) {
  const { recordPosition, flushPosition } = createPositionRecorder(playbackPositions);
  const initialMode = preferences.getState().browsingMode;
  const isIncognito = () =>
    [initialMode, preferences.getState().browsingMode].includes('incognito');
  let video: PageVideo | null = null;
  /** A video that was under way when the address changed. It keeps its page if it plays on. */
  let continuingVideo: PageVideo | null = null;
  let openedKeys = new Set<string | null>();
  let isHandedOver = false;

  function findPosition({ videoKey }: PageVideo) {
    return playbackPositions.getState().positions.find((saved) => saved.videoKey === videoKey);
  }

  function identifyVideo(report: FrameReport): PageVideo {
    const { documentUrl, title } = pageStore.getState();
    const page = { url: documentUrl ?? '', title };
    const knownVideo = [video, continuingVideo].find((known) => isSameVideo(known, report));
    if (knownVideo)
      return {
        ...knownVideo,
        ...report,
        page: knownVideo.page.url === page.url ? page : knownVideo.page,
      };
    const videoKey = isIncognito() ? null : createVideoKey(page.url, report.sourceUrl ?? '');
    return { ...report, page, videoKey, isWatched: false };
  }

  function isPreferredVideo(candidate: PageVideo, isOfferOpen: boolean): boolean {
    if (candidate.status === 'removed') return false;
    if (!video || candidate.videoId === video.videoId) return true;
    if (isOfferOpen) return false;
    const isLonger = candidate.durationSec > video.durationSec;
    if (candidate.status === 'playing') return video.status !== 'playing' || isLonger;
    // A paused video gives way only when it is left over from an earlier page.
    if (video.isWatched) return video.status === 'paused' && video.page.url !== candidate.page.url;
    return !findPosition(video) && (isLonger || findPosition(candidate) !== undefined);
  }

  function markWatched() {
    if (!video || video.isWatched) return;
    video.isWatched = true;
    if (!isIncognito()) void visits.getState().recordVisit({ ...video.page, isWatch: true });
  }

  function pauseVideo({ videoId, targetOrigin }: PageVideo) {
    sendVideoCommand(pageStore, { type: 'pause', videoId }, targetOrigin);
  }

  function seekVideo(positionSec: number, shouldPlay: boolean) {
    if (!video) return;
    video.positionSec = positionSec;
    const { videoId, targetOrigin } = video;
    sendVideoCommand(pageStore, { type: 'seek', videoId, positionSec, shouldPlay }, targetOrigin);
  }

  return createStore<PageVideoState>((set, get) => {
    function selectVideo(nextVideo: PageVideo | null) {
      flushPosition();
      video = nextVideo;
      set({ hasVideo: video !== null, stream: null, resumeOffer: null });
      if (!video) return;
      if (!video.isWatched) offerResume(video);
      if (video.streamUrl) void offerStream(video.streamUrl);
    }

    async function offerStream(url: string) {
      const stream = await probeStream(httpClient, url);
      if (video?.streamUrl !== url) return;
      set({ stream });
      // Until now, a live stream with a finite duration has passed for a recording.
      if (stream?.isLive && video.videoKey) {
        flushPosition();
        void playbackPositions.getState().deletePositions([video.videoKey]);
      }
    }

    function offerResume(target: PageVideo) {
      const saved = openedKeys.has(target.videoKey) ? undefined : findPosition(target);
      if (!saved || target.isLive) return;
      if (!isResumablePosition(saved.positionSec, target.durationSec || saved.durationSec)) return;
      set({ resumeOffer: saved });
    }

    function recordProgress({ videoKey, page, status, positionSec, durationSec }: PageVideo) {
      openedKeys.add(videoKey);
      if (status === 'playing' || positionSec >= MIN_POSITION_SEC) markWatched();
      if (videoKey && !get().stream?.isLive)
        recordPosition({ videoKey, pageUrl: page.url, positionSec, durationSec });
      if (status !== 'playing') flushPosition();
    }

    function handleReport(report: FrameReport) {
      if (isHandedOver) return;
      const reportedVideo = identifyVideo(report);
      if (isSameVideo(video, report)) video = reportedVideo;
      else if (isPreferredVideo(reportedVideo, get().resumeOffer !== null))
        selectVideo(reportedVideo);
      else return;

      if (report.isLive) get().dismissOffer();
      if (!get().resumeOffer) recordProgress(reportedVideo);
      else if (report.status === 'playing') pauseVideo(reportedVideo);
      if (report.status !== 'removed') return;
      continuingVideo = null;
      selectVideo(null);
    }

    function handlePageChange() {
      if (video && video.positionSec >= MIN_POSITION_SEC) continuingVideo = video;
      openedKeys = new Set();
      selectVideo(null);
    }

    return {
      hasVideo: false,
      stream: null,
      resumeOffer: null,
      flushPosition,

      observePage() {
        const listeners = { onReport: handleReport, onPageChange: handlePageChange };
        const disconnect = connectVideoScript(pageStore, httpClient, listeners);
        return () => {
          disconnect();
          flushPosition();
        };
      },

      resumeVideo() {
        const { resumeOffer } = get();
        get().dismissOffer();
        if (resumeOffer) seekVideo(resumeOffer.positionSec, true);
      },

      restartVideo() {
        const { resumeOffer } = get();
        if (!resumeOffer) return;
        get().dismissOffer();
        void playbackPositions.getState().deletePositions([resumeOffer.videoKey]);
        seekVideo(0, true);
      },

      dismissOffer() {
        const { resumeOffer } = get();
        if (!resumeOffer) return;
        openedKeys.add(resumeOffer.videoKey);
        set({ resumeOffer: null });
      },

      startHandover() {
        const { stream } = get();
        if (!video || !stream || isHandedOver) return null;
        const { videoId, page, videoKey, positionSec, durationSec } = video;
        isHandedOver = true;
        flushPosition();
        markWatched();
        pauseVideo(video);

        function onClose(finalPositionSec: number) {
          isHandedOver = false;
          if (video?.videoId === videoId && !stream?.isLive) seekVideo(finalPositionSec, false);
          sendVideoCommand(pageStore, { type: 'report' });
        }

        const hasEnded = durationSec > 0 && positionSec >= durationSec;
        const startSec = hasEnded || stream.isLive ? 0 : positionSec;
        return { page, videoKey, stream, startSec, isIncognito: isIncognito(), onClose };
      },
    };
  });
}

function isSameVideo(video: FrameReport | null, report: FrameReport): boolean {
  return (
    video?.videoId === report.videoId &&
    video.sourceUrl === report.sourceUrl &&
    video.targetOrigin === report.targetOrigin
  );
}

export type PageVideoStore = ReturnType<typeof createPageVideoStore>;
