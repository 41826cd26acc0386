import type { ArticleContent } from '@/lib/records/article';

/** The methods of the web view's ref that the store calls. */
export interface WebViewHandle {
  goBack(): void;
  goForward(): void;
  reload(): void;
  stopLoading(): void;
  injectJavaScript(script: string): void;
}

export interface NavigationEvent {
  url: string;
  title: string;
  loading: boolean;
  canGoBack: boolean;
  canGoForward: boolean;
}

export type MessageListener = (message: unknown, senderUrl: string) => void;

export interface PageState {
  /** The web view's `source` prop. It changes only when the app requests a load. */
  source: { uri: string; method?: 'GET' };
  /** Changes when the web view must be replaced. */
  webViewKey: number;
  /** The address to show: `documentUrl`, one that the app has requested, or one that failed. */
  url: string;
  /** The address of the document in the web view; `null` until a navigation has committed. */
  documentUrl: string | null;
  /** Increases with each new document, which tells a reload from a change of URL. */
  documentCount: number;
  title: string;
  status: 'loading' | 'loaded' | 'failed';
  progress: number;
  canGoBack: boolean;
  canGoForward: boolean;

  /** Shows `url` at once, unless the page requested it: a page must not choose its own address. */
  loadUrl(url: string, options?: { isPageRequest?: boolean }): void;
  reloadPage(): void;
  stopLoading(): void;
  goBack(): void;
  goForward(): void;
  /** Loads the initial URL in a new web view. */
  resetPage(): void;
  /** Extracts and sanitizes the page's article. Rejects with a ConversionError. */
  convertPage(): Promise<ArticleContent>;
  injectScript(script: string): void;
  /** `listener` receives unvalidated messages from any frame. Returns the function that removes it. */
  addMessageListener(listener: MessageListener): () => void;

  attachWebView(webView: WebViewHandle | null): void;
  /** A navigation has started. It may never replace the document. */
  handleProvisionalNavigation(url: string): void;
  /** The document has been replaced, or has changed its own URL. */
  handleCommit(event: NavigationEvent): void;
  /** Receives WKWebView's URL, which during a load can be that of a provisional navigation. */
  handleActiveUrl(event: NavigationEvent): void;
  /** A load has ended, whether or not it replaced the document. */
  handleLoadEnd(event: NavigationEvent): void;
  handleProgress(progress: number): void;
  handleLoadError(url: string): void;
  handleProcessExit(event: { isWebViewReusable: boolean }): void;
  handleMessage(event: { data: string; url: string }): void;
}

/** Returns whether the user sees the document that `url` names. */
export function isShowingDocument({ url, documentUrl, status }: PageState): boolean {
  return status !== 'failed' && url === documentUrl;
}

/** Returns whether a load error covers the previous document, which iOS keeps loaded. */
export function isErrorOverDocument({ url, documentUrl, status }: PageState): boolean {
  return status === 'failed' && documentUrl !== null && url !== documentUrl;
}

export function hasPreviousPage(state: PageState): boolean {
  return state.canGoBack || isErrorOverDocument(state);
}
