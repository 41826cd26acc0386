import { MAX_CONTENT_HTML_LENGTH, MAX_PAGE_DEPTH } from '@/constants/limits';
import {
  createFakeSyncDirectory,
  type FakeSyncDirectory,
} from '@/dev/fakes/createFakeSyncDirectory';
import { saveTestArticle } from '@/dev/testing/fixtures';
import { launchDevice, saveTestNote, syncInOrder, type Device } from '@/dev/testing/syncDevices';
import type { Article } from '@/lib/records/article';
import { isBatchFileName, isBodyFileName } from '@/lib/sync/fileNames';

let remote: FakeSyncDirectory;
let phone: Device;
let tablet: Device;
let article: Article;

/** Rewrites the first matching remote file. Returns a function that restores it. */
function editRemoteFile(
  isTarget: (fileName: string) => boolean,
  editText: (text: string) => string
) {
  const [fileName, text] = [...remote.files].find(([name]) => isTarget(name))!;
  remote.files.set(fileName, editText(text));
  return () => remote.files.set(fileName, text);
}

beforeEach(async () => {
  remote = createFakeSyncDirectory();
  phone = await launchDevice(remote);
  tablet = await launchDevice(remote);
  article = await saveTestArticle(phone);
  await phone.syncNow();
});

it.each([
  ['a truncated batch', isBatchFileName, (text: string) => text.slice(0, 50)],
  [
    'a newer-version batch',
    isBatchFileName,
    (text: string) => text.replace('"schemaVersion":1', '"schemaVersion":2'),
  ],
  [
    'a batch whose id is a path',
    isBatchFileName,
    (text: string) => text.replace(/"id":"[^"]+"/, '"id":"../x"'),
  ],
  ['a truncated body', isBodyFileName, (text: string) => text.slice(0, 50)],
])('skips %s and applies it once it is readable', async (_kind, isTarget, editText) => {
  const restoreFile = editRemoteFile(isTarget, editText);
  await tablet.syncNow();
  expect(tablet.articles.getState().records).toEqual([]);

  restoreFile();
  await tablet.syncNow();

  expect(tablet.articles.getState().records).toEqual([article]);
});

it('sanitizes a remote body', async () => {
  editRemoteFile(isBodyFileName, (text) =>
    text.replace('<p>', '<script>run()</script><p onclick=run()>')
  );

  await tablet.syncNow();

  expect(
    (await tablet.library.getState().readArticleContent(article.id))?.body.contentHtml
  ).toMatch(/^<p>The pilots/);
});

it.each([
  ['is nested too deeply', '<div>'.repeat(MAX_PAGE_DEPTH + 1)],
  ['is too long once escaped', `${'x'.repeat(MAX_CONTENT_HTML_LENGTH - 1)}>`],
])('waits without pausing when a remote body %s', async (_kind, contentHtml) => {
  editRemoteFile(isBodyFileName, () => JSON.stringify({ contentHtml, chapterLinks: [] }));

  await tablet.syncNow();

  expect(tablet.sync.getState()).toMatchObject({ pauseReason: null, isWaitingForRemote: true });
});

it('deletes nothing and uploads everything again when the account changes', async () => {
  remote.files.clear();

  await syncInOrder(phone, tablet);

  expect(tablet.articles.getState().records).toEqual([article]);
});

it('uploads a body again when only that file has gone', async () => {
  remote.files.delete([...remote.files.keys()].find(isBodyFileName)!);

  await syncInOrder(phone, tablet);

  expect(tablet.articles.getState().records).toEqual([article]);
});

it('gets a record back from the remote after its collection file was damaged', async () => {
  await phone.services.documentFiles.writeFile('library/articles.json', '{');
  const relaunchedPhone = await launchDevice(remote, phone.services);

  await relaunchedPhone.syncNow();

  expect(relaunchedPhone.articles.getState().records).toEqual([article]);
});

it('keeps a queued change across a kill', async () => {
  remote.mode = 'refusing';
  await saveTestNote(phone, 'Tides');
  await phone.syncNow();
  remote.mode = null;

  await syncInOrder(await launchDevice(remote, phone.services), tablet);

  expect(tablet.notes.getState().records).toMatchObject([{ passage: 'Tides' }]);
});
