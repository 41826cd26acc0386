import { createStore } from 'zustand/vanilla';

import { normalizeUrl } from '@/lib/address/normalizeUrl';
import { parseHttpUrl } from '@/lib/address/parseHttpUrl';
import { createArticleContent } from '@/lib/article/createArticleContent';
import { createExtractionRequest, type ExtractionRequest } from '@/lib/article/extractionRequest';
import type { ArticleContent } from '@/lib/records/article';
import type { CryptoProvider } from '@/lib/services/CryptoProvider';
import { normalizeTitle } from '@/lib/text/normalizeTitle';
import { parseJson } from '@/lib/text/parseJson';

/** The methods of the web view's ref that the store calls. */
export interface WebViewHandle {
  goBack(): void;
  goForward(): void;
  reload(): void;
  stopLoading(): void;
  injectJavaScript(script: string): void;
}

interface NavigationEvent {
  url: string;
  title: string;
  loading: boolean;
  canGoBack: boolean;
  canGoForward: boolean;
}

export interface PageState {
  /** The web view's `source` prop. It changes only when the app requests a load. */
  source: { uri: string; method?: 'GET' };
  url: string;
  title: string;
  status: 'loading' | 'loaded' | 'failed';
  progress: number;
  canGoBack: boolean;
  canGoForward: boolean;

  loadUrl(url: string): void;
  reloadPage(): void;
  stopLoading(): void;
  goBack(): void;
  goForward(): void;
  /** Extracts and sanitizes the page's article. Rejects with a ConversionError. */
  convertPage(): Promise<ArticleContent>;

  attachWebView(webView: WebViewHandle | null): void;
  handleNavigation(event: NavigationEvent): void;
  handleProgress(progress: number): void;
  handleLoadError(): void;
  handleMessage(event: { data: string; url: string }): void;
}

/** Creates the state of one live page: the Browser's, a Raw view's or a preview's. */
export function createPageStore(initialUrl: string, crypto: CryptoProvider) {
  let webView: WebViewHandle | null = null;
  const extractionRequests = new Set<ExtractionRequest>();

  function rejectExtractionRequests() {
    for (const request of extractionRequests) request.rejectRequest('navigated');
  }

  return createStore<PageState>((set, get) => ({
    source: { uri: initialUrl },
    url: initialUrl,
    title: '',
    status: 'loading',
    progress: 0,
    canGoBack: false,
    canGoForward: false,

    loadUrl(url) {
      rejectExtractionRequests();
      // The web view ignores a source that equals the previous one, even after following links.
      // Alternating the default method makes each request differ.
      const source: PageState['source'] = get().source.method
        ? { uri: url }
        : { uri: url, method: 'GET' };
      set({ source, url, title: '', status: 'loading', progress: 0 });
    },

    reloadPage() {
      if (get().status === 'failed') return get().loadUrl(get().url);
      rejectExtractionRequests();
      webView?.reload();
    },

    stopLoading() {
      webView?.stopLoading();
      set({ status: 'loaded' });
    },

    goBack: () => webView?.goBack(),
    goForward: () => webView?.goForward(),

    async convertPage() {
      const { url } = get();
      const request = createExtractionRequest(crypto.createUuid());
      extractionRequests.add(request);
      webView?.injectJavaScript(request.script);
      const article = await request.result.finally(() => extractionRequests.delete(request));
      return createArticleContent(article, url, crypto);
    },

    attachWebView(handle) {
      webView = handle;
    },

    handleNavigation({ url, title, loading, canGoBack, canGoForward }) {
      if (!parseHttpUrl(url)) return;
      if (normalizeUrl(url) !== normalizeUrl(get().url)) rejectExtractionRequests();
      const status = loading ? 'loading' : 'loaded';
      set({ url, title: normalizeTitle(title), status, canGoBack, canGoForward });
    },

    handleProgress: (progress) => set({ progress }),
    handleLoadError: () => set({ status: 'failed' }),

    handleMessage({ data, url: senderUrl }) {
      if (extractionRequests.size === 0) return;
      // Any frame can post a message. Android reports only the sender's origin.
      if (parseHttpUrl(senderUrl)?.origin !== parseHttpUrl(get().url)?.origin) return;
      const message = parseJson(data);
      for (const request of extractionRequests) request.handleMessage(message);
    },
  }));
}

export type PageStore = ReturnType<typeof createPageStore>;
