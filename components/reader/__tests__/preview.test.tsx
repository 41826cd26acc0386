import { act, screen } from 'expo-router/testing-library';

import {
  answerExtraction,
  convertStory,
  emitReaderEvent,
  failPageLoad,
  finishPageLoad,
  getLiveWebView,
  getReaderHtml,
  getReaderWebView,
} from '@/dev/testing/appActions';
import { readAllFiles } from '@/dev/testing/fileSystemFaults';
import {
  createExtractedArticle,
  saveTestArticle,
  STORY_TITLE,
  STORY_URL,
} from '@/dev/testing/fixtures';
import { advanceTime, pressControl, renderApp, type TestApp } from '@/dev/testing/renderApp';
import { RETRY_DELAY_MS } from '@/store/convertWhenLoaded';

const LINK_URL = 'https://example.org/next';

let app: TestApp;

const pressLink = (url = LINK_URL) => emitReaderEvent(app, { type: 'linkPress', url });

async function openPreview(url = LINK_URL) {
  await pressLink(url);
  await finishPageLoad(app, url);
  await answerExtraction(app, { article: createExtractedArticle({ title: 'Next part' }) }, url);
}

beforeEach(async () => {
  app = await renderApp();
  await convertStory(app);
});

it('says which site it is converting while a link loads', async () => {
  await pressLink();

  expect(screen.getByText('Converting a page from example.org')).toBeOnTheScreen();
});

it('writes no file for a preview', async () => {
  const filesBefore = await readAllFiles(app.services.documentFiles);

  await openPreview();

  expect(getReaderHtml(app)).toContain('Next part');
  expect(await readAllFiles(app.services.documentFiles)).toEqual(filesBefore);
});

it('returns to the previous article on Discard', async () => {
  await openPreview();

  await pressControl('Discard');

  expect(getReaderHtml(app)).toContain(STORY_TITLE);
});

it('does not list an article twice in its history after Previous from a preview', async () => {
  await pressLink();
  await finishPageLoad(app, LINK_URL);
  await answerExtraction(app, {
    article: createExtractedArticle({
      chapterLinks: [{ title: 'Back', url: STORY_URL, relation: 'previous' }],
    }),
  });
  await pressControl('Previous');

  await pressControl('Back');

  expect(screen).toHavePathname('/browser');
});

it('keeps the same document on screen after Save', async () => {
  await openPreview();
  const webView = getReaderWebView(app);

  await pressControl('Save');

  expect(screen.queryByText('Preview')).toBeNull();
  expect(getReaderWebView(app)).toBe(webView);
});

it('mounts no more web views after 50 links than before them', async () => {
  const webViewCount = app.services.mountedWebViews.length;

  for (let index = 0; index < 50; index++) await openPreview(`${LINK_URL}/${index}`);

  expect(app.services.mountedWebViews).toHaveLength(webViewCount);
});

it('converts a page whose text appears only after it has loaded', async () => {
  await pressLink();
  await finishPageLoad(app, LINK_URL);
  await answerExtraction(app, { failure: 'notArticle' });

  await advanceTime(RETRY_DELAY_MS);
  await answerExtraction(app, { article: createExtractedArticle({ title: 'Late text' }) });

  expect(getReaderHtml(app)).toContain('Late text');
});

it('offers the Browser for a page that cannot be converted', async () => {
  await pressLink();
  await finishPageLoad(app, LINK_URL);
  await answerExtraction(app, { failure: 'invalidResponse' } as never);

  await pressControl('Open in Browser');

  expect(screen).toHavePathname('/browser');
  expect(getLiveWebView(app).props.source).toMatchObject({ uri: LINK_URL });
});

it('reports a link that fails to load', async () => {
  await pressLink();

  await failPageLoad(app, LINK_URL);

  expect(screen.getByText("This page can't be opened.")).toBeOnTheScreen();
});

describe('offline', () => {
  beforeEach(() => act(() => app.services.networkStatus.setOnline(false)));

  it('says that there is no connection for an unsaved link', async () => {
    await pressLink();

    expect(screen.getByText('No connection.')).toBeOnTheScreen();
  });

  it('opens a link to a saved article', async () => {
    await act(() => saveTestArticle(app.stores, { url: LINK_URL, title: 'Saved part' }));

    await pressLink(`${LINK_URL}?utm_source=story`);

    expect(getReaderHtml(app)).toContain('Saved part');
  });
});
