import type { LivePageScriptOptions } from '@/lib/webView/livePageProtocol';
import { forwardShortcuts } from '@/page-scripts/forwardShortcuts';
import { reportDocument } from '@/page-scripts/livePage/reportDocument';
import { suppressInterruptions } from '@/page-scripts/livePage/suppressInterruptions';
import { observeVideos } from '@/page-scripts/video/observeVideos';

const INSTALLED_FLAG = Symbol.for('livePage');

/** Runs at document start and again after the load, since Android can miss the first. */
export function main({ isBackground }: LivePageScriptOptions): void {
  if (INSTALLED_FLAG in document) return;
  Object.defineProperty(document, INSTALLED_FLAG, { value: true });

  if (isBackground) suppressInterruptions();
  // The bridge exists only in the main frame.
  const isMainFrame = window.ReactNativeWebView !== undefined;
  if (isMainFrame) reportDocument();
  if (isMainFrame && !isBackground) forwardShortcuts();
  // A subframe that can see its own element is same-origin, and its parent observes it.
  if (!isBackground && (isMainFrame || !window.frameElement)) observeVideos();
}
