import { createFakeCoreServices } from '@/dev/fakes/createFakeCoreServices';
import { createMemoryFileSystem } from '@/dev/fakes/createMemoryFileSystem';
import { readAllFiles } from '@/dev/testing/fileSystemFaults';
import { createTestContent, launchStores, saveTestArticle } from '@/dev/testing/fixtures';
import { launchDevice, saveTestNote, type Device } from '@/dev/testing/syncDevices';
import { createBackupDirectory, MAX_BYTES_FOR_BODIES } from '@/lib/sync/createBackupDirectory';
import { createBatchSyncStore } from '@/lib/sync/createBatchSyncStore';
import { getBodyFileName } from '@/lib/sync/fileNames';

let phone: Device;

const readBackupFiles = () => readAllFiles(phone.services.documentFiles, 'sync');

/** Installs the app anew with only the directory that Auto Backup restores. */
async function reinstallApp() {
  const services = {
    ...createFakeCoreServices(),
    documentFiles: createMemoryFileSystem(Object.entries(await readBackupFiles())),
  };
  const syncStore = createBatchSyncStore(
    'backup',
    createBackupDirectory(services.documentFiles),
    services.crypto
  );
  const { stores } = await launchStores({ ...services, syncStore });
  await jest.advanceTimersByTimeAsync(0);
  return stores;
}

beforeEach(async () => {
  jest.useFakeTimers();
  const services = createFakeCoreServices();
  phone = await launchDevice(createBackupDirectory(services.documentFiles), services, 'backup');
});

it('imports a restored backup at first launch although preferences are not restored', async () => {
  const article = await saveTestArticle(phone);
  await phone.syncNow();

  const { articles } = await reinstallApp();

  expect(articles.getState().records).toEqual([article]);
});

it('does not wait for a body that a restored backup lacks', async () => {
  const { contentHash } = await saveTestArticle(phone);
  await phone.syncNow();
  await phone.services.documentFiles.deleteFile(`sync/${getBodyFileName(contentHash)}`);

  const { sync } = await reinstallApp();

  expect(sync.getState().isWaitingForRemote).toBe(false);
});

it('removes the backup files but keeps the library when turned off', async () => {
  await saveTestArticle(phone);
  await phone.syncNow();

  await phone.sync.getState().setSyncEnabled(false);

  expect(await readBackupFiles()).toEqual({});
  expect(phone.articles.getState().records).toHaveLength(1);
});

it('removes the text of a deleted note at once', async () => {
  await saveTestNote(phone, 'Private passage');
  await phone.syncNow();

  await phone.notebook.getState().deleteNote(phone.notes.getState().records[0]);
  await phone.syncNow();

  expect(JSON.stringify(await readBackupFiles())).not.toContain('Private passage');
});

describe('when the fifth article exceeds the quota', () => {
  beforeEach(async () => {
    for (let index = 0; index < 5; index++) {
      const { metadata } = await createTestContent({ url: `https://example.org/${index}` });
      const body = { contentHtml: 'x'.repeat(MAX_BYTES_FOR_BODIES / 4.5), chapterLinks: [] };
      await phone.library
        .getState()
        .saveArticle({ metadata: { ...metadata, contentHash: String(index).repeat(64) }, body });
    }
    await phone.syncNow();
  });

  it('pauses with that one change waiting', () => {
    expect(phone.sync.getState()).toMatchObject({
      pauseReason: 'quotaExceeded',
      queuedChangeCount: 1,
    });
  });

  it('still backs up a new note', async () => {
    await saveTestNote(phone, 'Tides');

    await phone.syncNow();

    expect(phone.sync.getState().queuedChangeCount).toBe(1);
  });

  it('resumes after an article is deleted', async () => {
    await phone.articles.getState().deleteRecords([phone.articles.getState().records[0].id]);

    await phone.syncNow();

    expect(phone.sync.getState()).toMatchObject({ pauseReason: null, queuedChangeCount: 0 });
  });
});
