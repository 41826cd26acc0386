import { act, fireEvent, screen } from 'expo-router/testing-library';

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

/** Reports to the app that the live page has started and finished loading `url`. */
export async function finishPageLoad(app: TestApp, url = STORY_URL, title = STORY_TITLE) {
  for (const loading of [true, false]) {
    const state = { url, title, loading, canGoBack: false, canGoForward: false };
    await act(async () => getLiveWebView(app).props.onNavigationStateChange?.(state as never));
  }
  await advanceTime(0);
}

export async function failPageLoad(app: TestApp, url = STORY_URL) {
  const event = { nativeEvent: { url, code: -2, description: 'Failed' }, preventDefault() {} };
  await act(async () => getLiveWebView(app).props.onError?.(event as never));
  await advanceTime(0);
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
