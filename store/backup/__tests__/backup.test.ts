import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import {
  MAX_BACKUP_ARTICLE_COUNT,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_ENTRY_BYTES,
  MAX_PAGE_DEPTH,
} from '@/constants/limits';
import {
  createBackupBytes,
  restoreBackupBytes,
  type Installation,
} from '@/dev/testing/backupFiles';
import { readAllFiles, simulateFullDisk } from '@/dev/testing/fileSystemFaults';
import {
  createParagraphHtml,
  getToastMessage,
  launchStores,
  saveTestArticle,
} from '@/dev/testing/fixtures';
import { saveTestNote } from '@/dev/testing/syncDevices';
import type { Article } from '@/lib/records/article';
import { getBodyPath } from '@/lib/storage/articleBodyFiles';
import { getLocalEntries } from '@/store/sync/SyncRun';

const IMAGE_URL = 'https://example.org/lead.png';

let source: Installation;
let target: Installation;
let article: Article;
let backupBytes: Uint8Array;

const readHtml = async ({ stores }: Installation) =>
  (await stores.library.getState().readArticleContent(article.id))?.body.contentHtml;

function editBackupFile(name: string, editText: (text: string) => string): Uint8Array {
  const files = unzipSync(backupBytes);
  return zipSync({ ...files, [name]: strToU8(editText(strFromU8(files[name]))) }, { level: 0 });
}

beforeEach(async () => {
  source = await launchStores();
  target = await launchStores();
  const { articles, folderEditor, notebook } = source.stores;
  article = await saveTestArticle(source.stores, { leadImageUrl: IMAGE_URL });
  const { folder } = await folderEditor.getState().createFolder('Essays');
  await articles.getState().updateRecords([article.id], { folderId: folder!.id });
  await saveTestNote(source.stores, '海辺の町 🌊');
  await notebook.getState().saveSummary(article.id, 'Short.');
  backupBytes = await createBackupBytes(source);
});

describe('restoring into a fresh install', () => {
  it('gives the same records', async () => {
    await restoreBackupBytes(target, backupBytes);

    expect(getLocalEntries(target.stores)).toEqual(getLocalEntries(source.stores));
  });

  it('gives the same text', async () => {
    await restoreBackupBytes(target, backupBytes);

    expect(await readHtml(target)).toBe(createParagraphHtml());
  });

  it('fetches the images again', async () => {
    await restoreBackupBytes(target, backupBytes);
    await new Promise(setImmediate);

    expect(target.services.httpClient.requestedUrls).toEqual([IMAGE_URL]);
  });

  it('writes each collection once', async () => {
    const writeFile = jest.spyOn(target.services.documentFiles, 'writeFile');

    await restoreBackupBytes(target, backupBytes);

    expect(writeFile.mock.calls.filter(([path]) => /^library\/\w+\.json/.test(path))).toHaveLength(
      4
    );
  });

  it('changes nothing the second time', async () => {
    await restoreBackupBytes(target, backupBytes);
    const filesBefore = await readAllFiles(target.services.documentFiles);

    await restoreBackupBytes(target, backupBytes);

    expect(await readAllFiles(target.services.documentFiles)).toEqual(filesBefore);
  });

  it.each(['My backup/', 'My backup\\'])(
    'accepts a backup that was zipped again under %s',
    async (prefix) => {
      const files = Object.entries(unzipSync(backupBytes)).flatMap(([name, bytes]) => [
        [`__MACOSX/${prefix}._${name}`, strToU8('metadata')],
        [prefix + name, bytes],
      ]);

      await restoreBackupBytes(target, zipSync(Object.fromEntries(files)));

      expect(getLocalEntries(target.stores)).toEqual(getLocalEntries(source.stores));
    }
  );

  it('sanitizes the HTML', async () => {
    await restoreBackupBytes(
      target,
      editBackupFile('bodies-1.json', (text) =>
        text.replace('<p>', '<script>run()</script><p onclick=run()>')
      )
    );

    expect(await readHtml(target)).toBe(createParagraphHtml());
  });

  it('restores the other records when one body cannot be sanitized', async () => {
    const deepHtml = '<div>'.repeat(MAX_PAGE_DEPTH + 1);

    await restoreBackupBytes(
      target,
      editBackupFile('bodies-1.json', (text) => text.replace('<p>', deepHtml))
    );

    expect(target.stores.notes.getState().records).toHaveLength(1);
  });

  it('reports a full disk and adds no article', async () => {
    simulateFullDisk(target.services.documentFiles);

    await restoreBackupBytes(target, backupBytes);

    expect(getToastMessage(target.stores)).toMatch(/Free up some space/);
    expect(target.stores.articles.getState().records).toEqual([]);
  });
});

describe('restoring into a library in use', () => {
  it('brings back a deleted article with its text', async () => {
    await source.stores.articles.getState().deleteRecords([article.id]);
    await source.stores.articleDeletion.getState().purgeDeletedArticles();

    await restoreBackupBytes(source, backupBytes);

    expect(await readHtml(source)).toBe(createParagraphHtml());
  });

  it('keeps a newer conversion', async () => {
    await saveTestArticle(source.stores, { contentHtml: createParagraphHtml(900) });

    await restoreBackupBytes(source, backupBytes);

    expect(await readHtml(source)).toBe(createParagraphHtml(900));
  });

  it('keeps the saved text when the newer version in the backup has none', async () => {
    await restoreBackupBytes(target, backupBytes);
    const newer = await saveTestArticle(source.stores, { contentHtml: createParagraphHtml(900) });
    await source.services.documentFiles.deleteFile(getBodyPath(newer));

    await restoreBackupBytes(target, await createBackupBytes(source));

    expect(await readHtml(target)).toBe(createParagraphHtml());
  });

  it('repairs a corrupt body file', async () => {
    await source.services.documentFiles.writeFile(getBodyPath(article), '{');

    await restoreBackupBytes(source, backupBytes);

    expect(await readHtml(source)).toBe(createParagraphHtml());
  });

  it('files articles in an existing folder of the same name', async () => {
    const { folder } = await target.stores.folderEditor.getState().createFolder('ESSAYS');

    await restoreBackupBytes(target, backupBytes);

    expect(target.stores.folders.getState().records).toEqual([folder]);
    expect(target.stores.articles.getState().records).toMatchObject([{ folderId: folder!.id }]);
  });
});

it.each([
  ['a truncated backup', () => backupBytes.slice(0, -200), /incomplete or damaged/],
  ['an empty file', () => new Uint8Array(), /isn't a Pagewren backup/],
  ['an unrelated zip', () => zipSync({ 'a.txt': strToU8('a') }), /isn't a Pagewren backup/],
  [
    'a newer version',
    () => editBackupFile('pagewren-backup.json', () => '{"schemaVersion":2}'),
    /newer Pagewren/,
  ],
  [
    'an id that is a path',
    () => editBackupFile('articles.json', (text) => text.replace(article.id, '../../x')),
    /damaged/,
  ],
  [
    'a missing second body file',
    () => editBackupFile('pagewren-backup.json', () => '{"schemaVersion":1,"bodyFileCount":2}'),
    /damaged/,
  ],
  ['an oversized file', () => new Uint8Array(MAX_BACKUP_BYTES + 1), /200 MB/],
  [
    'an oversized entry',
    () => editBackupFile('notes.json', (text) => text.padEnd(MAX_BACKUP_ENTRY_BYTES + 1)),
    /50 MB/,
  ],
  [
    'too many articles',
    () =>
      editBackupFile('articles.json', () => JSON.stringify(Array(MAX_BACKUP_ARTICLE_COUNT + 1))),
    /50,000 articles/,
  ],
])('refuses %s by name and writes nothing', async (_kind, createBytes, expectedMessage) => {
  await restoreBackupBytes(target, createBytes());

  expect(getToastMessage(target.stores)).toMatch(expectedMessage);
  expect(await readAllFiles(target.services.documentFiles)).toEqual({});
});
