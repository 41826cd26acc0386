import type { ComponentType, Ref } from 'react';
import type { ReactVideoProps, VideoRef as LibraryVideoRef } from 'react-native-video';
import type { WebView, WebViewProps } from 'react-native-webview';

import type { AppWindow } from '@/lib/services/AppWindow';
import type { CastService } from '@/lib/services/CastService';
import type { CoreServices } from '@/lib/services/CoreServices';

import type { ScreenReader } from './ScreenReader';

export type WebViewRef = Pick<
  WebView,
  'goBack' | 'goForward' | 'reload' | 'stopLoading' | 'injectJavaScript' | 'postMessage'
>;

export type VideoRef = Pick<
  LibraryVideoRef,
  | 'seek'
  | 'pause'
  | 'resume'
  | 'enterPictureInPicture'
  | 'exitPictureInPicture'
  | 'restoreUserInterfaceForPictureInPictureStopCompleted'
>;

/** Everything platform-specific that an entry point hands to the app. */
export interface Services extends CoreServices {
  appWindow: AppWindow;
  castService: CastService;
  screenReader: ScreenReader;
  Video: ComponentType<ReactVideoProps & { ref?: Ref<VideoRef> }>;
  WebView: ComponentType<WebViewProps & { ref?: Ref<WebViewRef> }>;
}
