import { useImperativeHandle, useLayoutEffect, useState } from 'react';
import type { WebViewProps } from 'react-native-webview';

import type { Services } from '@/services/Services';

function createInstance(props: WebViewProps) {
  return {
    props,
    goBack: jest.fn(),
    goForward: jest.fn(),
    reload: jest.fn(),
    stopLoading: jest.fn(),
    injectJavaScript: jest.fn<void, [string]>(),
    postMessage: jest.fn<void, [string]>(),
  };
}

/** A mounted web view: its latest props, and a mock for each method of its ref. */
export type FakeWebView = ReturnType<typeof createInstance>;

export function createFakeWebView() {
  const mountedWebViews: FakeWebView[] = [];

  const WebView: Services['WebView'] = function WebView({ ref, ...props }) {
    const [instance] = useState(() => createInstance(props));
    useImperativeHandle(ref, () => instance, [instance]);
    useLayoutEffect(() => void Object.assign(instance, { props }));
    useLayoutEffect(() => {
      mountedWebViews.push(instance);
      return () => void mountedWebViews.splice(mountedWebViews.indexOf(instance), 1);
    }, [instance]);
    return null;
  };

  return { WebView, mountedWebViews };
}
