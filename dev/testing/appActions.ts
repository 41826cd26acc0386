import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { WebViewProps } from 'react-native-webview';

import type { ExtractedArticle, ExtractionResponse } from '@/lib/article/extractionProtocol';
import type { ReaderCommand, ReaderEvent } from '@/lib/reader/readerProtocol';

import type { FakeWebView } from './createFakeWebView';
import { createExtractedArticle, STORY_TITLE, STORY_URL } from './fixtures';
import { advanceTime, pressControl, type TestApp } from './renderApp';

function findWebView({ services }: TestApp, sourceKey: 'uri' | 'html'): FakeWebView {
  const webView = services.mountedWebViews.filter(({ props }) => sourceKey in props.source!).at(-1);
  if (!webView) throw new Error(`No mounted web view has source.${sourceKey}`);
  return webView;
}

/** Returns the most recently mounted web view that shows a website. */
export const getLiveWebView = (app: TestApp) => findWebView(app, 'uri');
export const getReaderWebView = (app: TestApp) => findWebView(app, 'html');

export function getReaderHtml(app: TestApp): string {
  return (getReaderWebView(app).props.source as { html: string }).html;
}

export function getReaderCommands(app: TestApp): ReaderCommand[] {
  return getReaderWebView(app).postMessage.mock.calls.map(([data]) => JSON.parse(data));
}

export async function emitMessage(webView: FakeWebView, message: unknown, url = 'about:blank') {
  const nativeEvent = { data: JSON.stringify(message), url };
  await act(async () => webView.props.onMessage?.({ nativeEvent } as never));
  await advanceTime(0);
}

export function emitReaderEvent(app: TestApp, event: ReaderEvent) {
  return emitMessage(getReaderWebView(app), event);
}

export async function submitAddress(text: string) {
  fireEvent.changeText(screen.getByLabelText('Address or search'), text);
  fireEvent(screen.getByLabelText('Address or search'), 'submitEditing');
  await advanceTime(0);
}

/** Calls a handler of the live page with a navigation event that has the given `fields`. */
export async function emitPageEvent(
  app: TestApp,
  handlerName: keyof WebViewProps & `on${string}`,
  fields: object = {}
) {
  const defaults = {
    url: STORY_URL,
    title: '',
    loading: false,
    canGoBack: false,
    canGoForward: false,
  };
  const event = { nativeEvent: { ...defaults, ...fields }, preventDefault() {} };
  await act(async () => void getLiveWebView(app).props[handlerName]?.(event as never));
  await advanceTime(0);
}

/** Reports to the app that the live page has started and finished loading `url`. */
export async function finishPageLoad(app: TestApp, url = STORY_URL, title = STORY_TITLE) {
  await emitPageEvent(app, 'onLoadStart', { url, title, loading: true });
  await emitPageEvent(app, 'onLoad', { url, title });
}

export async function failPageLoad(app: TestApp, url = STORY_URL) {
  await emitPageEvent(app, 'onError', { url, code: -2, description: 'Failed' });
}

export async function openPage(app: TestApp, url = STORY_URL, title = STORY_TITLE) {
  await submitAddress(url);
  await finishPageLoad(app, url, title);
}

/** Returns the id of the last extraction request that was injected into `webView`. */
export function getExtractionRequestId(webView: FakeWebView): string | undefined {
  const scripts = webView.injectJavaScript.mock.calls.map(([script]) => script);
  return scripts.flatMap((script) => /main\("([\w-]+)"\)/.exec(script)?.[1] ?? []).at(-1);
}

export async function answerExtraction(
  app: TestApp,
  response: ExtractionResponse,
  url = STORY_URL
) {
  const webView = getLiveWebView(app);
  const requestId = getExtractionRequestId(webView);
  await emitMessage(
    webView,
    { type: 'extraction', requestId, chunk: JSON.stringify(response), isLast: true },
    url
  );
}

/** From Home: opens the sample story, converts it, and loads the Reader's document. */
export async function convertStory(app: TestApp, overrides?: Partial<ExtractedArticle>) {
  await openPage(app);
  await pressControl('Convert');
  await answerExtraction(app, { article: createExtractedArticle(overrides) });
  await emitReaderEvent(app, { type: 'ready', headings: [] });
}
