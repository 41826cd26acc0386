import type { ComponentType, Ref } from 'react';
import type { WebView, WebViewProps } from 'react-native-webview';

import type { AppWindow } from '@/lib/services/AppWindow';
import type { CoreServices } from '@/lib/services/CoreServices';

export type WebViewRef = Pick<
  WebView,
  'goBack' | 'goForward' | 'reload' | 'stopLoading' | 'injectJavaScript' | 'postMessage'
>;

/** Everything platform-specific that an entry point hands to the app. */
export interface Services extends CoreServices {
  appWindow: AppWindow;
  WebView: ComponentType<WebViewProps & { ref?: Ref<WebViewRef> }>;
}
