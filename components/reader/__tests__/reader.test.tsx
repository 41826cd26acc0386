import { act, fireEvent, screen } from 'expo-router/testing-library';

import {
  convertStory,
  emitReaderEvent,
  getLiveWebView,
  getReaderCommands,
  getReaderHtml,
  getReaderWebView,
} from '@/dev/testing/appActions';
import { readAllFiles } from '@/dev/testing/fileSystemFaults';
import { saveTestArticle, STORY_TITLE, STORY_URL } from '@/dev/testing/fixtures';
import { advanceTime, pressControl, renderApp, type TestApp } from '@/dev/testing/renderApp';
import { getBodyPath } from '@/lib/storage/articleBodyFiles';

let app: TestApp;

beforeEach(async () => {
  app = await renderApp();
});

it('writes a title that contains markup as text', async () => {
  await convertStory(app, { title: '</title><script>run()</script>' });

  expect(getReaderHtml(app)).toContain('<h1>&lt;/title&gt;&lt;script&gt;run()&lt;/script&gt;</h1>');
  expect(getReaderHtml(app)).not.toContain('<script>run()');
});

it('offers to convert again when the body file is missing', async () => {
  const article = await act(() => saveTestArticle(app.stores));
  await app.services.documentFiles.deleteFile(getBodyPath(article));
  await pressControl('Library', 'tab');
  await pressControl(new RegExp(`^${STORY_TITLE}`));

  await pressControl('Convert Again');

  expect(getLiveWebView(app).props.source).toMatchObject({ uri: STORY_URL });
});

describe('with an open article', () => {
  beforeEach(() => convertStory(app));

  it('lets its web view load no address', () => {
    const { onShouldStartLoadWithRequest } = getReaderWebView(app).props;

    expect(onShouldStartLoadWithRequest?.({ url: STORY_URL } as never)).toBe(false);
  });

  it('applies a setting without reloading the document', async () => {
    const { source } = getReaderWebView(app).props;
    await pressControl('Reader settings');

    fireEvent(screen.getByLabelText('Line spacing'), 'valueChange', 1.8000001);
    await advanceTime(0);

    expect(getReaderCommands(app).at(-1)).toEqual({
      type: 'setVariables',
      variables: expect.stringContaining('--line-spacing: 1.8;'),
    });
    expect(getReaderWebView(app).props.source).toBe(source);
  });

  it('stores the reading position without rewriting any library file', async () => {
    const filesBefore = await readAllFiles(app.services.documentFiles);

    await emitReaderEvent(app, { type: 'position', textOffset: 420, progress: 0.5 });
    await advanceTime(1_000);

    expect(app.services.keyValueStorage.items.get('pagewren:readingPositions')).toContain(
      '"textOffset":420'
    );
    expect(await readAllFiles(app.services.documentFiles)).toEqual(filesBefore);
  });

  it('favorites the article from its menu', async () => {
    await pressControl('More');

    await pressControl('Favorite');

    expect(app.stores.articles.getState().records).toMatchObject([{ isFavorite: true }]);
  });

  it('closes when the article is deleted from its menu', async () => {
    await pressControl('More');

    await pressControl('Delete');

    expect(screen).toHavePathname('/browser');
  });

  it('reopens at the same position when the web process dies', async () => {
    await emitReaderEvent(app, { type: 'position', textOffset: 420, progress: 0.5 });

    act(() => getReaderWebView(app).props.onRenderProcessGone?.({} as never));

    expect(getReaderHtml(app)).toContain('"initialTextOffset":420');
  });
});
