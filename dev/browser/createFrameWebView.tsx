import { useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';

import type { Services } from '@/services/Services';

import { FrameNavigator } from './FrameNavigator';

/** Returns the browser preview's stand-in for react-native-webview. */
export function createFrameWebView(isOnline: () => boolean): Services['WebView'] {
  return function FrameWebView({ ref, ...props }) {
    const [navigator] = useState(() => new FrameNavigator(isOnline));
    const frameRef = useRef<HTMLIFrameElement>(null);
    const { source } = props;

    useImperativeHandle(ref, () => navigator, [navigator]);
    useLayoutEffect(() => navigator.attachFrame(frameRef.current, props));

    useEffect(() => {
      if (source && 'html' in source) navigator.loadHtml(source.html);
      else if (source) navigator.loadUrl(source.uri);
    }, [navigator, source]);

    return (
      <iframe
        ref={frameRef}
        title={props.accessibilityLabel ?? 'Web page'}
        onLoad={navigator.handleFrameLoad}
        style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
      />
    );
  };
}
