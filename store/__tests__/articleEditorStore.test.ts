import { simulateFullDisk } from '@/dev/testing/fileSystemFaults';
import { getToastMessage, launchStores, saveTestArticle } from '@/dev/testing/fixtures';
import { launchWithArticle, runUndo } from '@/dev/testing/libraryFixtures';

describe('articleEditorStore', () => {
  it('favorites several articles in one write', async () => {
    const { stores, services, article } = await launchWithArticle();
    const second = await saveTestArticle(stores, { url: 'https://example.org/second' });
    const writeFile = jest.spyOn(services.documentFiles, 'writeFile');

    await stores.articleEditor.getState().setFavorite([article.id, second.id], true);

    expect(writeFile).toHaveBeenCalledTimes(1);
    expect(stores.articles.getState().records.map(({ isFavorite }) => isFavorite)).toEqual([
      true,
      true,
    ]);
  });

  it('reads and writes no body for a launch and a favorite', async () => {
    const { stores: previousStores, services, article } = await launchWithArticle();
    await previousStores.searchIndex.getState().updateIndex();
    await previousStores.images.getState().downloadImages();
    const readText = jest.spyOn(services.documentFiles, 'readText');
    const writeFile = jest.spyOn(services.documentFiles, 'writeFile');

    const { stores } = await launchStores(services);
    await stores.articleEditor.getState().setFavorite([article.id], true);
    await stores.searchIndex.getState().updateIndex();

    const paths = [...readText.mock.calls, ...writeFile.mock.calls].map(([path]) => path);
    expect(paths).not.toContainEqual(expect.stringContaining(article.contentHash));
  });

  it('reverts only its own field on Undo', async () => {
    const { stores, article, getArticle } = await launchWithArticle();
    await stores.articleEditor.getState().setFavorite([article.id], true);
    await stores.articles.getState().updateRecords([article.id], { title: 'Synced title' });

    await runUndo(stores);

    expect(getArticle()).toMatchObject({ isFavorite: false, title: 'Synced title' });
  });

  it('reports a failed write instead of offering Undo', async () => {
    const { stores, services, article } = await launchWithArticle();
    simulateFullDisk(services.documentFiles);

    await stores.articleEditor.getState().setFavorite([article.id], true);

    expect(getToastMessage(stores)).toMatch(/can't be saved/);
  });
});
