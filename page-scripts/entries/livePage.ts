import type { LivePageScriptOptions } from '@/lib/webView/livePageProtocol';
import { reportDocument } from '@/page-scripts/livePage/reportDocument';
import { suppressInterruptions } from '@/page-scripts/livePage/suppressInterruptions';

const INSTALLED_FLAG = Symbol.for('livePage');

/** Runs at document start and again after the load, since Android can miss the first. */
export function main({ isBackground }: LivePageScriptOptions): void {
  if (INSTALLED_FLAG in document) return;
  Object.defineProperty(document, INSTALLED_FLAG, { value: true });

  if (isBackground) suppressInterruptions();
  // The bridge exists only in the main frame.
  if (window.ReactNativeWebView) reportDocument();
}
