import { createFakeCoreServices } from '@/dev/fakes/createFakeCoreServices';
import { writeSampleLibrary } from '@/dev/samples/writeSampleLibrary';
import { launchStores, saveTestArticle } from '@/dev/testing/fixtures';
import { flushPromises, launchWithArticle } from '@/dev/testing/libraryFixtures';
import { getBodyPath } from '@/lib/storage/articleBodyFiles';
import type { Stores } from '@/store/createStores';

function getResultIds(stores: Stores): string[] {
  return [...stores.articleSearch.getState().result!.matches.articleIds];
}

async function searchIds(stores: Stores, query: string): Promise<string[]> {
  await stores.articleSearch.getState().setQuery(query);
  await flushPromises();
  return getResultIds(stores);
}

async function launchWithMissingBody() {
  const { services, article } = await launchWithArticle();
  await services.documentFiles.deleteFile(getBodyPath(article));
  await services.searchIndex.resetIndex();
  const { stores } = await launchStores(services);
  await flushPromises();
  return { stores, article };
}

describe('the index follows the articles store', () => {
  it('indexes a saved article', async () => {
    const { stores, article } = await launchWithArticle();

    expect(await searchIds(stores, 'pilots')).toEqual([article.id]);
  });

  it('indexes a title that is written directly to the collection', async () => {
    const { stores, article } = await launchWithArticle();

    await stores.articles.getState().updateRecords([article.id], { title: 'Synced' });

    expect(await searchIds(stores, 'synced')).toEqual([article.id]);
  });

  it('indexes the new body of an article that is converted again', async () => {
    const { stores, article } = await launchWithArticle();

    await saveTestArticle(stores, { contentHtml: `<p>${'Revised text. '.repeat(60)}</p>` });

    expect(await searchIds(stores, 'revised')).toEqual([article.id]);
  });

  it('removes the entry of a deleted article', async () => {
    const { stores, article } = await launchWithArticle();

    await stores.articleDeletion.getState().deleteArticles([article.id]);
    await flushPromises();

    expect(await searchIds(stores, 'pilots')).toEqual([]);
  });

  it('reads no body at a launch with a current index', async () => {
    const { services, article } = await launchWithArticle();
    const readText = jest.spyOn(services.documentFiles, 'readText');

    await launchStores(services);
    await flushPromises();

    expect(readText).not.toHaveBeenCalledWith(getBodyPath(article));
  });

  it('keeps its entries when the collection cannot be read', async () => {
    const { services } = await launchWithArticle();
    jest.spyOn(services.documentFiles, 'readText').mockRejectedValue(new Error('EIO'));
    jest.spyOn(services.documentFiles, 'readBytes').mockRejectedValue(new Error('EIO'));

    await launchStores(services);
    await flushPromises();

    expect(await services.searchIndex.listArticles()).toHaveLength(1);
  });

  it('finds an article with a missing body by its title', async () => {
    const { stores, article } = await launchWithMissingBody();

    expect(await searchIds(stores, 'tide')).toEqual([article.id]);
  });

  it('indexes a missing body once it is converted again', async () => {
    const { stores, article } = await launchWithMissingBody();

    await saveTestArticle(stores);

    expect(await searchIds(stores, 'pilots')).toEqual([article.id]);
  });
});

describe('rebuilding the index', () => {
  it('reports progress until a missing index is complete', async () => {
    const services = createFakeCoreServices();
    await writeSampleLibrary(services, 50);
    const { searchIndex } = (await launchStores(services)).stores;
    const reports: unknown[] = [];
    searchIndex.subscribe(({ progress }) => reports.push(progress));

    await searchIndex.getState().updateIndex();

    expect(reports).toContainEqual({ indexedCount: 40, totalCount: 50 });
    expect(reports.at(-1)).toBeNull();
  });

  it('rebuilds after a failed search, then repeats the search', async () => {
    const { stores, services, article } = await launchWithArticle();
    jest
      .spyOn(services.searchIndex, 'findArticles')
      .mockRejectedValueOnce(new Error('SQLITE_CORRUPT'));

    expect(await searchIds(stores, 'pilots')).toEqual([article.id]);
  });

  it('reports a lasting failure until a retry succeeds', async () => {
    const { stores, services } = await launchStores();
    const upsertEntries = jest.spyOn(services.searchIndex, 'upsertEntries');
    upsertEntries.mockRejectedValue(new Error('SQLITE_FULL'));
    await saveTestArticle(stores);
    await flushPromises();
    expect(stores.searchIndex.getState().hasFailed).toBe(true);

    upsertEntries.mockRestore();
    await stores.searchIndex.getState().retryUpdate();

    expect(stores.searchIndex.getState().hasFailed).toBe(false);
  });
});

describe('typing a query', () => {
  it('never shows the result of a slow earlier query', async () => {
    const { stores, services } = await launchWithArticle();
    const { findArticles } = services.searchIndex;
    const { setQuery } = stores.articleSearch.getState();
    jest.spyOn(services.searchIndex, 'findArticles').mockImplementationOnce(async (terms) => {
      void setQuery('later');
      await flushPromises();
      return findArticles(terms);
    });
    const shownQueries: string[] = [];
    stores.articleSearch.subscribe(({ result }) => result && shownQueries.push(result.query));

    await setQuery('pilots');
    await flushPromises();

    expect(shownQueries).toEqual(['later']);
  });

  it('ends the search when only whitespace is left', async () => {
    const { stores } = await launchWithArticle();
    await searchIds(stores, 'pilots');

    await stores.articleSearch.getState().setQuery('  ');

    expect(stores.articleSearch.getState().result).toBeNull();
  });
});
