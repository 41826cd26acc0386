import {
  createFakeSyncDirectory,
  type FakeSyncDirectory,
} from '@/dev/fakes/createFakeSyncDirectory';
import { saveTestArticle } from '@/dev/testing/fixtures';
import {
  launchDevice,
  saveTestFolder,
  saveTestNote,
  syncInOrder,
  type Device,
} from '@/dev/testing/syncDevices';
import { isBatchFileName } from '@/lib/sync/fileNames';
import { MAX_SPARSE_BATCH_COUNT, RETENTION_MS } from '@/store/sync/compactRemote';

let remote: FakeSyncDirectory;
let phone: Device;
let tablet: Device;

const getRemoteText = () => [...remote.files.values()].join();

async function shareArticle() {
  const article = await saveTestArticle(phone);
  await syncInOrder(phone, tablet);
  return article;
}

beforeEach(async () => {
  jest.useFakeTimers();
  remote = createFakeSyncDirectory();
  phone = await launchDevice(remote);
  tablet = await launchDevice(remote);
});

it('brings an article with its body to another device', async () => {
  const { id } = await shareArticle();

  expect(await tablet.library.getState().readArticleContent(id)).toEqual(
    await phone.library.getState().readArticleContent(id)
  );
});

it('ends with one article when two devices save the same URL', async () => {
  await saveTestArticle(phone, { url: 'https://www.example.org/story/' });
  await saveTestArticle(tablet, { url: 'https://example.org/story?utm_source=x' });

  await syncInOrder(phone, tablet);

  expect(tablet.articles.getState().records).toHaveLength(1);
});

it('ends with one folder, holding both articles, when two devices use the same name', async () => {
  for (const [device, name] of [
    [phone, 'Essays'],
    [tablet, 'essays'],
  ] as const) {
    const { id } = await saveTestArticle(device, { url: `https://example.org/${name}` });
    await device.articles
      .getState()
      .updateRecords([id], { folderId: await saveTestFolder(device, name) });
  }

  await syncInOrder(phone, tablet, phone);

  const [{ id: folderId }, ...otherFolders] = phone.folders.getState().records;
  expect(otherFolders).toEqual([]);
  expect(phone.articles.getState().records).toMatchObject([{ folderId }, { folderId }]);
});

it('keeps an article deleted when a device with a fast clock only scrolls it', async () => {
  const { id } = await shareArticle();
  await phone.articles.getState().deleteRecords([id]);
  jest.advanceTimersByTime(3_600_000);
  await tablet.readingPositions
    .getState()
    .savePosition({ articleId: id, textOffset: 9, progress: 0.5 });

  await syncInOrder(tablet, phone, tablet, phone);

  expect([...phone.articles.getState().records, ...tablet.articles.getState().records]).toEqual([]);
});

it('spreads an edit from a device whose clock is behind', async () => {
  const { id } = await shareArticle();
  jest.setSystemTime(0);

  await tablet.articles.getState().updateRecords([id], { isFavorite: true });
  await syncInOrder(tablet, phone);

  expect(phone.articles.getState().getRecord(id)?.isFavorite).toBe(true);
});

it("keeps a summary whose Undo arrives before its article's", async () => {
  const { id } = await shareArticle();
  await phone.notebook.getState().saveSummary(id, 'Short.');
  await phone.articleDeletion.getState().deleteArticles([id]);
  await syncInOrder(phone, tablet);
  jest.advanceTimersByTime(1_000);
  phone.toast.getState().runToastAction();
  await jest.advanceTimersByTimeAsync(0);

  await tablet.summaries.getState().upsertRecords(() => phone.summaries.getState().records);
  await tablet.articleDeletion.getState().purgeDeletedArticles();

  expect(tablet.summaries.getState().records).toMatchObject([{ text: 'Short.' }]);
});

it('uploads one batch and no body for a favorite', async () => {
  const { id } = await shareArticle();
  const writeFile = jest.spyOn(remote, 'writeFile');

  await phone.articles.getState().updateRecords([id], { isFavorite: true });
  await phone.syncNow();

  expect(writeFile.mock.calls.map(([fileName]) => isBatchFileName(fileName))).toEqual([true]);
});

it('transfers nothing after a relaunch with nothing new', async () => {
  await shareArticle();
  const transfers = [jest.spyOn(remote, 'readFile'), jest.spyOn(remote, 'writeFile')];

  await (await launchDevice(remote, tablet.services)).syncNow();

  for (const transfer of transfers) expect(transfer).not.toHaveBeenCalled();
});

it('keeps an edit that is made while a remote version is being read', async () => {
  await saveTestNote(phone, 'Tides');
  await syncInOrder(phone, tablet);
  const noteIds = [phone.notes.getState().records[0].id];
  await phone.notes.getState().updateRecords(noteIds, { comment: 'Earlier' });
  await phone.syncNow();
  jest.spyOn(remote, 'readFile').mockImplementationOnce(async (fileName) => {
    jest.advanceTimersByTime(1_000);
    await tablet.notes.getState().updateRecords(noteIds, { comment: 'During the sync' });
    return remote.files.get(fileName)!;
  });

  await syncInOrder(tablet, phone);

  expect(phone.notes.getState().records).toMatchObject([{ comment: 'During the sync' }]);
});

it('removes the text of a deleted article from the remote after the retention period', async () => {
  const { id } = await shareArticle();
  await tablet.articles.getState().deleteRecords([id]);
  await syncInOrder(tablet, phone);

  jest.advanceTimersByTime(RETENTION_MS.cloud);
  await phone.syncNow();

  expect(getRemoteText()).not.toMatch(/pilots|example\.org/);
});

it('merges many small batches without losing a record', async () => {
  for (let index = 0; index <= MAX_SPARSE_BATCH_COUNT; index++) {
    await saveTestNote(phone, `Passage ${index}`);
    await phone.syncNow();
  }

  jest.advanceTimersByTime(RETENTION_MS.cloud);
  await syncInOrder(phone, tablet);

  expect(remote.files.size).toBe(1);
  expect(tablet.notes.getState().records).toHaveLength(MAX_SPARSE_BATCH_COUNT + 1);
});

it('uploads nothing while sync is off', async () => {
  await phone.sync.getState().setSyncEnabled(false);

  await shareArticle();

  expect(remote.files.size).toBe(0);
});
