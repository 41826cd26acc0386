import { simulateFullDisk, readAllFiles } from '@/dev/testing/fileSystemFaults';
import {
  createParagraphHtml,
  createTestContent,
  getToastMessage,
  launchStores,
  saveTestArticle,
} from '@/dev/testing/fixtures';
import { getArticleDirectory, getBodyPath } from '@/lib/storage/articleBodyFiles';

it('reads a saved article after a relaunch', async () => {
  const { stores, services } = await launchStores();
  const article = await saveTestArticle(stores);

  const { library } = (await launchStores(services)).stores;

  expect(await library.getState().readArticleContent(article.id)).toEqual({
    metadata: article,
    body: { contentHtml: createParagraphHtml(), chapterLinks: [] },
  });
});

it('keeps one article per normalized URL', async () => {
  const { stores } = await launchStores();

  for (const path of ['/p?id=7&utm_source=x#top', '/p?id=7', '/p?id=8']) {
    await saveTestArticle(stores, { url: `https://example.org${path}` });
  }

  expect(stores.articles.getState().records).toHaveLength(2);
});

it('keeps every one of several concurrent saves', async () => {
  const { stores, services } = await launchStores();

  await Promise.all(
    [1, 2, 3].map((id) => saveTestArticle(stores, { url: `https://example.org/${id}` }))
  );

  expect((await launchStores(services)).stores.articles.getState().records).toHaveLength(3);
});

it('keeps the folder, favorite and saved date when converting again', async () => {
  const { stores, services } = await launchStores();
  const { id } = await saveTestArticle(stores);
  const userFields = {
    folderId: services.crypto.createUuid(),
    isFavorite: true,
    savedAt: '2020-01-01T00:00:00.000Z',
  };
  await stores.articles.getState().updateRecords([id], userFields);

  const article = await saveTestArticle(stores, { title: 'Revised' });

  expect(article).toMatchObject({ id, title: 'Revised', ...userFields });
});

it('deletes the older body when converting again', async () => {
  const { stores, services } = await launchStores();
  await saveTestArticle(stores);

  const article = await saveTestArticle(stores, { contentHtml: createParagraphHtml(900) });

  const files = await readAllFiles(services.documentFiles, getArticleDirectory(article.id));
  expect(Object.keys(files)).toEqual([getBodyPath(article)]);
});

it('repairs a corrupt body when converting again', async () => {
  const { stores, services } = await launchStores();
  const article = await saveTestArticle(stores);
  await services.documentFiles.writeFile(getBodyPath(article), '{"content');

  await saveTestArticle(stores);

  expect(await stores.library.getState().readArticleContent(article.id)).not.toBeNull();
});

it('revives a deleted article with a timestamp later than its tombstone', async () => {
  const { stores } = await launchStores();
  const { id } = await saveTestArticle(stores);
  await stores.articles
    .getState()
    .upsertRecords(() => [{ id, updatedAt: '2999-01-01T00:00:00.000Z', deleted: true }]);

  const article = await saveTestArticle(stores);

  expect(article.updatedAt).toBe('2999-01-01T00:00:00.001Z');
});

describe('on a full disk', () => {
  async function failSecondConversion() {
    const { stores, services } = await launchStores();
    const article = await saveTestArticle(stores);
    const fullDisk = simulateFullDisk(services.documentFiles);
    await stores.library.getState().saveArticle(await createTestContent({ title: 'Revised' }));
    fullDisk.mockRestore();
    return { stores, services, article };
  }

  it('shows a toast', async () => {
    const { stores } = await failSecondConversion();

    expect(getToastMessage(stores)).toMatch(/Free up some space/);
  });

  it('leaves the state unchanged', async () => {
    const { stores, article } = await failSecondConversion();

    expect(stores.articles.getState().records).toEqual([article]);
  });

  it('keeps the old file', async () => {
    const { services, article } = await failSecondConversion();

    expect((await launchStores(services)).stores.articles.getState().records).toEqual([article]);
  });
});
