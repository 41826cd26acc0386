import type { VideoReport } from '@/lib/video/videoProtocol';

declare global {
  interface Window {
    webkit?: { messageHandlers?: Pick<Window, 'ReactNativeWebView'> };
  }
}

export function postReport(report: VideoReport): void {
  // On iOS a subframe has only WebKit's own handler.
  const bridge = window.ReactNativeWebView ?? window.webkit?.messageHandlers?.ReactNativeWebView;
  bridge?.postMessage(JSON.stringify(report));
}
