import type { FakeCoreServices } from '@/dev/fakes/createFakeCoreServices';
import { launchStores } from '@/dev/testing/fixtures';
import { createChapter, getChapterUrl, serveChapters } from '@/dev/testing/serialSite';
import { getBodyPath } from '@/lib/storage/articleBodyFiles';
import type { LinkConversion } from '@/store/convertWhenLoaded';
import type { Stores } from '@/store/createStores';
import { MIN_LOAD_INTERVAL_MS } from '@/store/serial/serialStore';

const convertChapter = jest.fn<Promise<LinkConversion>, [number]>();

let stores: Stores;
let services: FakeCoreServices;
let folderId: string;

const getProgress = () => stores.serial.getState().progress;
const getLoadedChapters = () => convertChapter.mock.calls.flat();
const getFolderTitles = () =>
  stores.articles
    .getState()
    .records.filter((article) => article.folderId === folderId)
    .map(({ title }) => title);

async function saveSerial(maxChapterCount: number, durationMs = 60_000) {
  void stores.serial
    .getState()
    .saveSerial({ firstChapter: await createChapter(1), folderId, maxChapterCount });
  await jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ stores, services } = await launchStores());
  folderId = (await stores.folderEditor.getState().createFolder('Serial')).folder!.id;
  convertChapter
    .mockReset()
    .mockImplementation(async (chapterNumber) => ({ content: await createChapter(chapterNumber) }));
  serveChapters(stores, convertChapter);
});

it('saves the open chapter and the requested number after it into the folder', async () => {
  await saveSerial(2);

  expect(getFolderTitles()).toEqual(['Chapter 1', 'Chapter 2', 'Chapter 3']);
});

it('loads at most one page a second', async () => {
  await saveSerial(10, 3 * MIN_LOAD_INTERVAL_MS - 1);

  expect(getLoadedChapters()).toEqual([2, 3, 4]);
});

it('continues after the saved chapters when started again', async () => {
  await saveSerial(2);

  await saveSerial(2);

  expect(getLoadedChapters()).toEqual([2, 3, 4, 5]);
});

it('moves a saved but unfiled chapter into the folder', async () => {
  await stores.library.getState().saveArticle(await createChapter(2));

  await saveSerial(1);

  expect(getFolderTitles()).toContain('Chapter 2');
});

it.each([
  ['lastChapter', null],
  ['loop', `${getChapterUrl(1)}#top`],
  ['otherSite', 'https://shop.example/3'],
])('stops with reason %s when the next link is %s', async (stopReason, nextUrl) => {
  convertChapter.mockResolvedValue({ content: await createChapter(2, { nextUrl }) });

  await saveSerial(Infinity);

  expect(getProgress()).toMatchObject({ stopReason, savedCount: 1 });
});

it('stops at a link that redirects to an earlier chapter', async () => {
  convertChapter.mockResolvedValue({ content: await createChapter(1) });

  await saveSerial(Infinity);

  expect(getProgress()?.stopReason).toBe('loop');
});

it('stops at a page that cannot be converted', async () => {
  convertChapter.mockResolvedValue({ failure: 'notArticle' });

  await saveSerial(Infinity);

  expect(getProgress()?.stopReason).toBe('notConvertible');
});

it('keeps the chapters saved so far when the connection is lost', async () => {
  await saveSerial(Infinity, 1.5 * MIN_LOAD_INTERVAL_MS);

  services.networkStatus.setOnline(false);
  await jest.advanceTimersByTimeAsync(MIN_LOAD_INTERVAL_MS);

  expect(getProgress()?.stopReason).toBe('offline');
  expect(getFolderTitles()).toEqual(['Chapter 1', 'Chapter 2', 'Chapter 3']);
});

it('cancels while a page is still loading', async () => {
  convertChapter.mockReturnValue(new Promise(() => {}));
  await saveSerial(Infinity);

  stores.serial.getState().cancelSerial();
  await jest.advanceTimersByTimeAsync(0);

  expect(stores.serial.getState()).toMatchObject({
    pageRequest: null,
    progress: { stopReason: 'cancelled' },
  });
});

it('loads no chapter of an Incognito serial in Standard mode', async () => {
  const { updatePreferences } = stores.preferences.getState();
  await updatePreferences({ browsingMode: 'incognito' });
  await saveSerial(Infinity, MIN_LOAD_INTERVAL_MS / 2);

  await updatePreferences({ browsingMode: 'standard' });
  await jest.advanceTimersByTimeAsync(MIN_LOAD_INTERVAL_MS);

  expect(getLoadedChapters()).toEqual([2]);
});

it('stores a saved chapter again when its body file is missing', async () => {
  const { saveArticle, readArticleContent } = stores.library.getState();
  const article = (await saveArticle(await createChapter(2)))!;
  await services.documentFiles.deleteFile(getBodyPath(article));

  await saveSerial(1);

  expect(await readArticleContent(article.id)).not.toBeNull();
});
