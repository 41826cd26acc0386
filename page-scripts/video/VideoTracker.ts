import { MAX_AD_DURATION_SEC, MAX_MEDIA_TIME_SEC } from '@/constants/video';
import { parseHttpUrl } from '@/lib/address/parseHttpUrl';
import type { VideoCommand, VideoReport } from '@/lib/video/videoProtocol';

import { isIncidentalVideo } from './isIncidentalVideo';
import { findStreamUrl, takePlaylistUrls } from './mediaUrls';
import { postReport } from './postReport';

/** A closing web view sends no last message, so the app must always hold a recent position. */
const PROGRESS_INTERVAL_MS = 1_000;
const SEEK_DEBOUNCE_MS = 300;

/** Reports one video element to the app, across the sources that it plays. */
export class VideoTracker {
  private readonly element: HTMLVideoElement;
  /** The latest report. It is kept during an ad, so that the video continues under its id. */
  private report: VideoReport | null = null;
  private reportedSrc = '';
  private reportTimeMs = 0;
  private hasSearchedPlaylists = false;
  /** Kept until playback passes it, since a pre-roll ad reloads the source. */
  private pendingSeekSec: number | null = null;
  private seekTimeoutId?: ReturnType<typeof setTimeout>;

  constructor(element: HTMLVideoElement) {
    this.element = element;
    for (const type of ['loadstart', 'playing', 'pause', 'ended'])
      element.addEventListener(type, this.reportState);
    element.addEventListener('emptied', this.reportRemoval);
    element.addEventListener('loadedmetadata', () => {
      this.applyPendingSeek();
      this.reportState();
    });
    element.addEventListener('timeupdate', this.handleTimeUpdate);
    element.addEventListener('seeked', () => {
      clearTimeout(this.seekTimeoutId);
      this.seekTimeoutId = setTimeout(this.reportState, SEEK_DEBOUNCE_MS);
    });
  }

  get isAttached(): boolean {
    return this.element.isConnected && this.element.ownerDocument.defaultView !== null;
  }

  reportState = () => {
    const { element } = this;
    if (!this.isAttached || !this.hasContent()) return this.reportRemoval();
    if (!this.report || element.currentSrc !== this.reportedSrc) {
      this.reportRemoval();
      if (this.mayBeAdBreak()) return;
      this.report = this.startSource();
    }

    const isLive = element.duration > MAX_MEDIA_TIME_SEC;
    const positionSec = this.hasMetadata() ? element.currentTime : (this.pendingSeekSec ?? 0);
    this.report = {
      ...this.report,
      status: element.paused ? 'paused' : 'playing',
      positionSec: isLive ? 0 : positionSec,
      durationSec: isLive ? 0 : element.duration || 0,
      isLive,
    };
    if (!this.report.sourceUrl && !this.hasSearchedPlaylists && this.hasMetadata()) {
      this.hasSearchedPlaylists = true;
      this.report.playlistUrls = takePlaylistUrls(element);
    }
    this.reportTimeMs = performance.now();
    postReport(this.report);
  };

  reportRemoval = () => {
    if (!this.report || this.report.status === 'removed') return;
    this.report = { ...this.report, status: 'removed' };
    postReport(this.report);
  };

  runCommand(command: VideoCommand) {
    if (command.type === 'report') return this.reportState();
    if (command.videoId !== this.report?.videoId) return;
    if (command.type === 'pause') return this.element.pause();

    this.pendingSeekSec = command.positionSec;
    this.applyPendingSeek();
    // The web view can require a tap in the page. The video then waits at the new position.
    if (command.shouldPlay) this.element.play().catch(() => {});
  }

  private hasMetadata(): boolean {
    return this.element.readyState >= HTMLMediaElement.HAVE_METADATA;
  }

  private hasContent(): boolean {
    const { currentSrc, networkState } = this.element;
    const isEmpty = currentSrc === '' || networkState === HTMLMediaElement.NETWORK_EMPTY;
    return !isEmpty && !isIncidentalVideo(this.element);
  }

  /** A short source that replaces a long one is an ad. Its length is known with its metadata. */
  private mayBeAdBreak(): boolean {
    if (!this.report) return false;
    if (!this.hasMetadata()) return this.element.preload !== 'none' || !this.element.paused;
    const previousDurationSec = this.report.durationSec || Infinity;
    return (
      this.element.duration <= MAX_AD_DURATION_SEC && previousDurationSec > MAX_AD_DURATION_SEC
    );
  }

  private startSource(): VideoReport {
    this.reportedSrc = this.element.currentSrc;
    this.pendingSeekSec = null;
    this.hasSearchedPlaylists = false;
    return {
      type: 'video',
      videoId: Math.random().toString(36).slice(2),
      status: 'paused',
      sourceUrl: parseHttpUrl(this.reportedSrc)?.href ?? null,
      streamUrl: findStreamUrl(this.element),
      playlistUrls: [],
      positionSec: 0,
      durationSec: 0,
      isLive: false,
    };
  }

  private applyPendingSeek() {
    const isSeekable = this.element.currentSrc === this.reportedSrc && this.hasMetadata();
    if (this.pendingSeekSec !== null && isSeekable) this.element.currentTime = this.pendingSeekSec;
  }

  private handleTimeUpdate = () => {
    const { paused, currentSrc, currentTime } = this.element;
    if (paused || performance.now() - this.reportTimeMs < PROGRESS_INTERVAL_MS) return;
    const hasLeftSeekTarget = Math.abs(currentTime - (this.pendingSeekSec ?? 0)) > 1;
    if (currentSrc === this.reportedSrc && this.hasMetadata() && hasLeftSeekTarget)
      this.pendingSeekSec = null;
    this.reportState();
  };
}
