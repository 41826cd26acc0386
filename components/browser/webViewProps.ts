import { Platform } from 'react-native';
import type { WebViewProps } from 'react-native-webview';

import { livePageScript } from '@/generated/livePageScript';
import { createScriptCall } from '@/lib/webView/createScriptCall';
import type { LivePageScriptOptions } from '@/lib/webView/livePageProtocol';
import type { PageStore } from '@/store/pageStore';

/** Returns the props that select the website data. `profileName` is `null` in Standard mode. */
export function createSessionProps(profileName: string | null): WebViewProps {
  // A DRM licence request can identify the device.
  if (profileName === null) return { allowsProtectedMedia: true };
  if (Platform.OS === 'ios') return { incognito: true };
  // On Android `incognito` erases Standard mode's cookies, and a new window has no profile.
  return { profile: profileName, setSupportMultipleWindows: false };
}

/** Returns the props that decide what a page is allowed to do. */
export function createCapabilityProps(isBackground: boolean): WebViewProps {
  const script = createScriptCall(livePageScript, { isBackground } satisfies LivePageScriptOptions);
  return {
    injectedJavaScriptBeforeContentLoaded: script,
    // Only iOS can inject into subframes.
    injectedJavaScriptBeforeContentLoadedForMainFrameOnly: false,
    injectedJavaScript: script,
    // The library hands URLs outside this list to other apps without asking.
    originWhitelist: ['*'],
    // Tapping a link preview opens Safari.
    allowsLinkPreview: false,
    javaScriptCanOpenWindowsAutomatically: false,
    mediaCapturePermissionGrantType: 'deny',
    mediaPlaybackRequiresUserAction: true,
    allowsInlineMediaPlayback: true,
    allowsFullscreenVideo: !isBackground,
    allowsAirPlayForMediaPlayback: !isBackground,
    allowsPictureInPictureMediaPlayback: !isBackground,
    allowsBackForwardNavigationGestures: !isBackground,
  };
}

/** Connects the load events to `pageStore`. The same event means another thing on each platform. */
export function createLoadEventProps(pageStore: PageStore): WebViewProps {
  const page = pageStore.getState();
  const isIos = Platform.OS === 'ios';

  return {
    // iOS: a navigation was requested. Android: one was committed, or `pushState` ran.
    onLoadStart: ({ nativeEvent }) =>
      isIos ? page.handleProvisionalNavigation(nativeEvent.url) : page.handleCommit(nativeEvent),
    // iOS: a load succeeded, or `pushState` ran. Android: a load succeeded, failed or was aborted.
    onLoad: ({ nativeEvent }) =>
      isIos ? page.handleActiveUrl(nativeEvent) : page.handleLoadEnd(nativeEvent),
    onLoadProgress: ({ nativeEvent }) => page.handleProgress(nativeEvent.progress),
    onError(event) {
      // Suppresses the library's own error view.
      event.preventDefault();
      // Android replaces the document with an error page.
      if (!isIos) page.handleCommit(event.nativeEvent);
      page.handleLoadError(event.nativeEvent.url);
    },
    onMessage: ({ nativeEvent }) => page.handleMessage(nativeEvent),
    // A new iOS web view would lose its Incognito cookies.
    onContentProcessDidTerminate: () => page.handleProcessExit({ isWebViewReusable: true }),
    onRenderProcessGone: () => page.handleProcessExit({ isWebViewReusable: false }),
  };
}
