import { fireEvent, screen } from 'expo-router/testing-library';

import {
  answerExtraction,
  convertStory,
  emitMessage,
  finishPageLoad,
  getExtractionRequestId,
  getLiveWebView,
  getReaderHtml,
  openPage,
} from '@/dev/testing/appActions';
import { simulateFullDisk } from '@/dev/testing/fileSystemFaults';
import {
  createExtractedArticle,
  createParagraphHtml,
  saveTestArticle,
  STORY_TITLE,
  STORY_URL,
} from '@/dev/testing/fixtures';
import { advanceTime, pressControl, renderApp, type TestApp } from '@/dev/testing/renderApp';
import { EXTRACTION_TIMEOUT_MS } from '@/lib/article/extractionRequest';

let app: TestApp;

const getArticles = () => app.stores.articles.getState().records;

async function startConversion() {
  await openPage(app);
  await pressControl('Convert');
}

function createMessage(requestId: string | undefined) {
  const chunk = JSON.stringify({ article: createExtractedArticle() });
  return { type: 'extraction', requestId, chunk, isLast: true };
}

beforeEach(async () => {
  app = await renderApp();
});

it('saves the converted article', async () => {
  await convertStory(app);

  expect(getArticles()).toMatchObject([{ url: STORY_URL, title: STORY_TITLE }]);
});

it('opens the converted article in the Reader', async () => {
  await convertStory(app);

  expect(getReaderHtml(app)).toContain(`<h1>${STORY_TITLE}</h1>`);
});

it('converts once after a double tap', async () => {
  await openPage(app);
  getLiveWebView(app).injectJavaScript.mockClear();

  fireEvent.press(screen.getByRole('button', { name: 'Convert' }));
  fireEvent.press(screen.getByRole('button', { name: 'Convert' }));

  expect(getLiveWebView(app).injectJavaScript).toHaveBeenCalledTimes(1);
});

it('reports a page with too little text', async () => {
  await startConversion();

  await answerExtraction(app, {
    article: createExtractedArticle({ contentHtml: '<p>Sign in</p>' }),
  });

  expect(screen.getByText("This page can't be converted.")).toBeOnTheScreen();
});

it('names the limit that a page exceeds', async () => {
  await startConversion();

  await answerExtraction(app, { failure: 'tooManyElements' });

  expect(screen.getByText(/200,000 elements/)).toBeOnTheScreen();
});

it('reports a page that never answers', async () => {
  await startConversion();

  await advanceTime(EXTRACTION_TIMEOUT_MS);

  expect(screen.getByText(/isn't responding/)).toBeOnTheScreen();
});

it('saves nothing when the page navigates during the conversion', async () => {
  await startConversion();

  await finishPageLoad(app, 'https://example.org/login');
  await answerExtraction(app, { article: createExtractedArticle() });

  expect(screen.getByText(/The page changed/)).toBeOnTheScreen();
  expect(getArticles()).toEqual([]);
});

it('ignores a message with another request id', async () => {
  await startConversion();

  await emitMessage(getLiveWebView(app), createMessage('forged'), STORY_URL);

  expect(getArticles()).toEqual([]);
});

it('ignores a message from a frame of another origin', async () => {
  await startConversion();
  const webView = getLiveWebView(app);

  await emitMessage(webView, createMessage(getExtractionRequestId(webView)), 'https://ads.example');

  expect(getArticles()).toEqual([]);
});

it('opens an unsaved preview and explains when the disk is full', async () => {
  simulateFullDisk(app.services.documentFiles);

  await convertStory(app);

  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByText('Not in your library')).toBeOnTheScreen();
});

describe('when a saved article has become a short login notice', () => {
  beforeEach(async () => {
    await saveTestArticle(app.stores, { contentHtml: createParagraphHtml(9_000) });
    await startConversion();
    await answerExtraction(app, {
      article: createExtractedArticle({ contentHtml: createParagraphHtml(600) }),
    });
  });

  it('keeps the saved copy when the user declines', async () => {
    await pressControl('Keep Saved Copy');

    expect(getArticles()).toMatchObject([{ textLength: 9_000 }]);
  });

  it('replaces the saved copy when the user confirms', async () => {
    await pressControl('Replace');

    expect(getArticles()).toMatchObject([{ textLength: 600 }]);
  });
});
