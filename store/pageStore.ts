import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { normalizeUrl } from '@/lib/address/normalizeUrl';
import { parseHttpUrl } from '@/lib/address/parseHttpUrl';
import { ConversionError } from '@/lib/article/ConversionError';
import { createArticleContent } from '@/lib/article/createArticleContent';
import { createExtractionRequest, type ExtractionRequest } from '@/lib/article/extractionRequest';
import type { CryptoProvider } from '@/lib/services/CryptoProvider';
import { normalizeTitle } from '@/lib/text/normalizeTitle';
import { parseJson } from '@/lib/text/parseJson';
import { livePageEventSchema } from '@/lib/webView/livePageProtocol';

import {
  isErrorOverDocument,
  isShowingDocument,
  type MessageListener,
  type NavigationEvent,
  type PageState,
  type WebViewHandle,
} from './PageState';

/** A web process that ends twice within this time is not restarted automatically. */
const CRASH_LOOP_INTERVAL_MS = 15_000;
const EMPTY_WEB_VIEW_STATE = {
  documentUrl: null,
  title: '',
  canGoBack: false,
  canGoForward: false,
};

function isSameOrigin(leftUrl: string, rightUrl: string | null): boolean {
  const origin = parseHttpUrl(leftUrl)?.origin;
  return origin !== undefined && origin === parseHttpUrl(rightUrl ?? '')?.origin;
}

function isSamePage(leftUrl: string, rightUrl: string | null): boolean {
  return rightUrl !== null && normalizeUrl(leftUrl) === normalizeUrl(rightUrl);
}

/** Creates the state of one live page: the Browser's, a Raw view's or a preview's. */
export function createPageStore(initialUrl: string, crypto: CryptoProvider) {
  const extractionRequests = new Set<ExtractionRequest>();
  const messageListeners = new Set<MessageListener>();
  let webView: WebViewHandle | null = null;
  /** The target of the navigation that iOS has started but not committed. */
  let provisionalUrl: string | null = null;
  let needsNewWebView = false;
  let lastProcessExitMs = -Infinity;

  function rejectExtractionRequests() {
    for (const request of extractionRequests) request.rejectRequest('navigated');
  }

  return createStore<PageState>((set, get) => {
    function commitUrl(url: string) {
      const isNewPage = !isSamePage(url, get().documentUrl);
      if (isNewPage) rejectExtractionRequests();
      if (url === provisionalUrl) provisionalUrl = null;
      set({ url, documentUrl: url, title: isNewPage ? '' : get().title });
    }

    function commitProvisionalUrl(senderUrl: string) {
      const url = provisionalUrl;
      if (url && isSameOrigin(senderUrl, url) && isSamePage(senderUrl, url)) commitUrl(url);
    }

    function applyEvent({ title, loading, canGoBack, canGoForward }: NavigationEvent) {
      const status = loading ? 'loading' : 'loaded';
      // iOS can report a finished load before it knows the title.
      set({ title: normalizeTitle(title) || get().title, status, canGoBack, canGoForward });
    }

    /** Also undoes the address of a load that ended without a commit, such as a download. */
    function showDocument() {
      set({ status: 'loaded', url: get().documentUrl ?? get().url });
    }

    return {
      ...EMPTY_WEB_VIEW_STATE,
      source: { uri: initialUrl },
      webViewKey: 0,
      documentCount: 0,
      url: initialUrl,
      status: 'loading',
      progress: 0,

      loadUrl(url, { isPageRequest = false } = {}) {
        rejectExtractionRequests();
        if (needsNewWebView) set({ ...EMPTY_WEB_VIEW_STATE, webViewKey: get().webViewKey + 1 });
        needsNewWebView = false;
        provisionalUrl = null;
        // Android ignores a source whose URL is already loaded, even as an error page.
        if (url === get().documentUrl) webView?.reload();
        // Both platforms ignore a source that equals the previous one, even after following
        // links. Alternating the default method makes each request differ.
        const source: PageState['source'] = get().source.method
          ? { uri: url }
          : { uri: url, method: 'GET' };
        set({ source, url: isPageRequest ? get().url : url, status: 'loading', progress: 0 });
      },

      reloadPage() {
        if (needsNewWebView || !isShowingDocument(get())) return get().loadUrl(get().url);
        rejectExtractionRequests();
        webView?.reload();
      },

      stopLoading() {
        webView?.stopLoading();
        showDocument();
      },

      goBack: () => (isErrorOverDocument(get()) ? showDocument() : webView?.goBack()),
      goForward: () => webView?.goForward(),

      resetPage() {
        needsNewWebView = true;
        get().loadUrl(initialUrl);
      },

      async convertPage() {
        if (!isShowingDocument(get())) throw new ConversionError('navigated');
        const { url } = get();
        const request = createExtractionRequest(crypto.createUuid());
        extractionRequests.add(request);
        webView?.injectJavaScript(request.script);
        const article = await request.result.finally(() => extractionRequests.delete(request));
        return createArticleContent(article, url, crypto);
      },

      injectScript: (script) => webView?.injectJavaScript(script),

      addMessageListener(listener) {
        messageListeners.add(listener);
        return () => void messageListeners.delete(listener);
      },

      attachWebView(handle) {
        webView = handle;
      },

      handleProvisionalNavigation(url) {
        if (!parseHttpUrl(url)) return;
        provisionalUrl = url;
        if (get().status === 'failed') showDocument();
        set({ status: 'loading', progress: 0 });
      },

      handleCommit(event) {
        if (!parseHttpUrl(event.url)) return;
        // Android can report the commit of its error page after the error.
        if (get().status === 'failed' && event.url === get().url && !event.loading)
          return set({ canGoBack: event.canGoBack, canGoForward: event.canGoForward });
        commitUrl(event.url);
        applyEvent(event);
      },

      handleActiveUrl(event) {
        const mayBeProvisional =
          event.url === provisionalUrl || !isSameOrigin(event.url, get().documentUrl);
        if (!event.loading || !mayBeProvisional) get().handleCommit(event);
      },

      handleLoadEnd(event) {
        if (isShowingDocument(get()) && isSamePage(event.url, get().url))
          applyEvent({ ...event, loading: false });
      },

      handleProgress(progress) {
        if (get().status === 'failed') return;
        if (progress < 1) set({ status: 'loading', progress });
        else showDocument();
      },

      // iOS reports the URL of the document that is still loaded, not of the one that failed.
      handleLoadError: (url) =>
        set({ status: 'failed', url: provisionalUrl ?? (parseHttpUrl(url) ? url : get().url) }),

      handleProcessExit({ isWebViewReusable }) {
        const isCrashLoop = Date.now() - lastProcessExitMs < CRASH_LOOP_INTERVAL_MS;
        lastProcessExitMs = Date.now();
        needsNewWebView = !isWebViewReusable;
        if (needsNewWebView) set(EMPTY_WEB_VIEW_STATE);
        if (isCrashLoop) set({ status: 'failed' });
        else get().reloadPage();
      },

      handleMessage({ data, url: senderUrl }) {
        const message = parseJson(data);
        const event = v.is(livePageEventSchema, message) ? message : null;
        if (event?.type === 'documentStart') commitProvisionalUrl(senderUrl);
        if (!event) for (const listener of messageListeners) listener(message, senderUrl);

        // Any frame can post a message. Android reports only the sender's origin.
        if (!isSameOrigin(senderUrl, get().documentUrl)) return;
        if (event?.type === 'documentStart') set({ documentCount: get().documentCount + 1 });
        else if (event) set({ title: normalizeTitle(event.title) });
        else for (const request of extractionRequests) request.handleMessage(message);
      },
    };
  });
}

export type PageStore = ReturnType<typeof createPageStore>;
