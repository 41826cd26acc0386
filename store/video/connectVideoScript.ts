import * as v from 'valibot';

import { videoScript } from '@/generated/videoScript';
import { normalizeUrl } from '@/lib/address/normalizeUrl';
import { parseHttpUrl } from '@/lib/address/parseHttpUrl';
import type { HttpClient } from '@/lib/services/HttpClient';
import { createRateLimiter } from '@/lib/video/createRateLimiter';
import { isTrustedReport } from '@/lib/video/isTrustedReport';
import { findMasterPlaylist } from '@/lib/video/probeStream';
import {
  videoReportSchema,
  type VideoCommand,
  type VideoReport,
  type VideoScriptOptions,
} from '@/lib/video/videoProtocol';
import { createScriptCall } from '@/lib/webView/createScriptCall';
import type { PageStore } from '@/store/pageStore';

const MAX_REPORTS_PER_WINDOW = 40;
const MAX_PLAYLIST_SEARCHES_PER_WINDOW = 3;
const RATE_WINDOW_MS = 5_000;

export interface FrameReport extends VideoReport {
  /** Addresses commands to the frame that sent the report. */
  targetOrigin: string;
}

interface Listeners {
  onReport(report: FrameReport): void;
  /** The web view shows another page, or has reloaded. Its videos are then reported again. */
  onPageChange(): void;
}

export function sendVideoCommand(pageStore: PageStore, command: VideoCommand, targetOrigin = '*') {
  const options: VideoScriptOptions = { videoCommand: command, targetOrigin };
  pageStore.getState().injectScript(createScriptCall(videoScript, options));
}

/** Passes on the page's valid video reports. Returns the function that disconnects. */
export function connectVideoScript(
  pageStore: PageStore,
  httpClient: HttpClient,
  { onReport, onPageChange }: Listeners
): () => void {
  const allowReport = createRateLimiter(MAX_REPORTS_PER_WINDOW, RATE_WINDOW_MS);
  const allowSearch = createRateLimiter(MAX_PLAYLIST_SEARCHES_PER_WINDOW, RATE_WINDOW_MS);
  const masterUrlsByVideoId = new Map<string, string | null>();
  let hasReports = false;

  async function searchPlaylists({ videoId, playlistUrls }: VideoReport) {
    masterUrlsByVideoId.set(videoId, null);
    const masterUrl = await findMasterPlaylist(httpClient, playlistUrls);
    masterUrlsByVideoId.set(videoId, masterUrl);
    if (masterUrl) sendVideoCommand(pageStore, { type: 'report' });
  }

  /** Gives a MediaSource the URL of its master playlist, once that is known. */
  function resolveSource(report: VideoReport): VideoReport {
    if (report.playlistUrls.length === 0) return report;
    if (!masterUrlsByVideoId.has(report.videoId) && allowSearch()) void searchPlaylists(report);
    const masterUrl = masterUrlsByVideoId.get(report.videoId) ?? null;
    return { ...report, sourceUrl: masterUrl, streamUrl: masterUrl };
  }

  const removeListener = pageStore.getState().addMessageListener((message, senderUrl) => {
    if (!v.is(videoReportSchema, message)) return;
    hasReports = true;
    const { documentUrl } = pageStore.getState();
    if (!documentUrl || !isTrustedReport(message, senderUrl, documentUrl) || !allowReport()) return;
    const senderOrigin = new URL(senderUrl).origin;
    const targetOrigin = senderOrigin === parseHttpUrl(documentUrl)?.origin ? '/' : senderOrigin;
    // Parsing drops the fields that the schema does not list.
    onReport({ ...resolveSource(v.parse(videoReportSchema, message)), targetOrigin });
  });

  const unsubscribe = pageStore.subscribe(({ documentUrl, documentCount }, previousState) => {
    const isSameUrl =
      documentUrl === previousState.documentUrl ||
      normalizeUrl(documentUrl ?? '') === normalizeUrl(previousState.documentUrl ?? '');
    if (isSameUrl && documentCount === previousState.documentCount) return;
    onPageChange();
    // A video can outlive a single-page navigation, or be reported before the navigation is.
    if (hasReports) sendVideoCommand(pageStore, { type: 'report' });
    hasReports = false;
  });

  return () => {
    removeListener();
    unsubscribe();
  };
}
