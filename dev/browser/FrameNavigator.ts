import type { WebViewProps } from 'react-native-webview';

import type { WebViewRef } from '@/services/Services';

import { convertToLocalUrl, hasLocalFile, restoreSiteUrls, SITE_LIST_URL } from './siteUrls';

type FrameWindow = Window & typeof globalThis;

/** Loading this host always fails, which shows the load error page. */
const UNREACHABLE_HOSTNAME = 'unreachable.example';

/** Wraps a payload as React Native does. The app reads only these two members. */
function createEvent(nativeEvent: object): never {
  return { nativeEvent, preventDefault() {} } as never;
}

/** Drives an iframe with its own history of site addresses, and emits Android's load events. */
export class FrameNavigator implements WebViewRef {
  props: WebViewProps = {};
  frame: HTMLIFrameElement | null = null;
  private urls: string[] = [];
  private urlIndex = -1;
  private readonly isOnline: () => boolean;

  constructor(isOnline: () => boolean) {
    this.isOnline = isOnline;
  }

  private get url(): string {
    return this.urls[this.urlIndex] ?? 'about:blank';
  }

  private get window(): FrameWindow | undefined {
    return (this.frame?.contentWindow as FrameWindow | null) ?? undefined;
  }

  attachFrame(frame: HTMLIFrameElement | null, props: WebViewProps) {
    this.frame = frame;
    this.props = props;
  }

  loadHtml(html: string) {
    if (!this.frame) return;
    // The document's own scripts post messages before the frame's load event.
    Object.assign(this.frame, { bridge: this.createBridge() });
    this.frame.srcdoc = html.replace(
      '<head>',
      '<head><script>ReactNativeWebView = frameElement.bridge</script>'
    );
  }

  loadUrl(url: string) {
    this.pushUrl(url);
    void this.loadCurrentUrl();
  }

  goBack = () => this.moveInHistory(-1);
  goForward = () => this.moveInHistory(1);
  reload = () => void this.loadCurrentUrl();
  stopLoading = () => this.window?.stop();
  injectJavaScript = (script: string) => void setTimeout(() => this.window?.eval(script));
  postMessage = (data: string) =>
    void this.window?.dispatchEvent(new MessageEvent('message', { data }));

  handleFrameLoad = () => {
    if (!this.window || this.window.location.href === 'about:blank') return;
    if (this.urlIndex < 0) return this.emitLoadEvent('onLoad');
    this.window.ReactNativeWebView = this.createBridge();
    this.window.addEventListener('click', this.handleClick);
    this.window.history.pushState = (_state, _title, url) => {
      this.pushUrl(new URL(url ?? '', this.url).href);
      this.emitLoadEvent('onLoadStart');
    };
    this.emitLoadEvent('onLoadStart');
    this.window.eval(this.props.injectedJavaScriptBeforeContentLoaded ?? '');
    this.window.eval(this.props.injectedJavaScript ?? '');
    this.emitLoadEvent('onLoad');
  };

  private handleClick = (event: MouseEvent) => {
    const link = (event.target as Element).closest('a[href]');
    const href = link?.getAttribute('href');
    if (!link || !href || href.startsWith('#') || event.defaultPrevented) return;
    event.preventDefault();

    const url = new URL(href, this.url).href;
    const { onOpenWindow, onShouldStartLoadWithRequest = () => true } = this.props;
    const request = {
      ...this.getNavigationState(true),
      url,
      navigationType: 'click' as const,
      isTopFrame: true,
    };
    if (link.getAttribute('target') === '_blank' && onOpenWindow)
      onOpenWindow(createEvent({ targetUrl: url }));
    else if (onShouldStartLoadWithRequest(request)) this.loadUrl(url);
  };

  private createBridge() {
    return {
      postMessage: (data: string) => {
        const event = createEvent({ data: restoreSiteUrls(data), url: this.url });
        setTimeout(() => this.props.onMessage?.(event));
      },
    };
  }

  private pushUrl(url: string) {
    if (url === this.url) return;
    this.urls = [...this.urls.slice(0, this.urlIndex + 1), url];
    this.urlIndex++;
  }

  private moveInHistory(step: number) {
    if (!this.urls[this.urlIndex + step]) return;
    this.urlIndex += step;
    void this.loadCurrentUrl();
  }

  private async loadCurrentUrl() {
    this.props.onLoadProgress?.(createEvent({ progress: 0.3 }));
    const localUrl = convertToLocalUrl(this.url);
    const isSampleSite = await hasLocalFile(localUrl);
    if (this.isOnline() && new URL(this.url).hostname !== UNREACHABLE_HOSTNAME) {
      this.window?.location.replace(isSampleSite ? localUrl : SITE_LIST_URL);
    } else {
      const error = { code: -2, description: 'net::ERR_NAME_NOT_RESOLVED' };
      this.props.onError?.(createEvent({ ...this.getNavigationState(false), ...error }));
    }
  }

  private getNavigationState(loading: boolean) {
    return {
      url: this.url,
      title: loading ? '' : (this.window?.document.title ?? ''),
      loading,
      canGoBack: this.urlIndex > 0,
      canGoForward: this.urlIndex < this.urls.length - 1,
      navigationType: 'other' as const,
      lockIdentifier: 0,
    };
  }

  private emitLoadEvent(handlerName: 'onLoadStart' | 'onLoad') {
    this.props[handlerName]?.(createEvent(this.getNavigationState(false)));
  }
}
