import { createFakeCoreServices } from '@/dev/fakes/createFakeCoreServices';
import { writeSampleLibrary } from '@/dev/samples/writeSampleLibrary';
import { simulateFullDisk } from '@/dev/testing/fileSystemFaults';
import { launchStores } from '@/dev/testing/fixtures';
import { expireUndo, flushPromises, runUndo } from '@/dev/testing/libraryFixtures';
import { getArticleDirectory } from '@/lib/storage/articleBodyFiles';

const ALL_DATA = { entryCount: 2, summaryCount: 1, noteCount: 1, hasPosition: true };
const NOTES_ONLY = { entryCount: 0, summaryCount: 0, noteCount: 1, hasPosition: false };

/** Launches with an article that has a body, an image, a note, a summary and a position. */
async function launchWithArticleData() {
  const services = createFakeCoreServices();
  const [, { id, savedAt }] = await writeSampleLibrary(services, 2);
  const { stores } = await launchStores(services);
  const summary = { id, articleId: id, text: 'Short', createdAt: savedAt, updatedAt: savedAt };
  await stores.summaries.getState().upsertRecords(() => [{ ...summary, deleted: false }]);
  await stores.readingPositions
    .getState()
    .savePosition({ articleId: id, textOffset: 9, progress: 0.5 });

  return {
    stores,
    services,
    articleId: id,
    deleteArticle: () => stores.articleDeletion.getState().deleteArticles([id]),
    readContent: () => stores.library.getState().readArticleContent(id),
    describeData: async (currentStores = stores) => ({
      entryCount: (await services.documentFiles.listDirectory(getArticleDirectory(id))).length,
      summaryCount: currentStores.summaries.getState().records.length,
      noteCount: currentStores.notes.getState().records.length,
      hasPosition: currentStores.readingPositions.getState().positionsByArticleId.has(id),
    }),
  };
}

describe('articleDeletionStore', () => {
  it('frees everything but the notes once Undo has expired', async () => {
    const { stores, deleteArticle, describeData } = await launchWithArticleData();
    await deleteArticle();

    await expireUndo(stores);

    expect(await describeData()).toEqual(NOTES_ONLY);
  });

  it('brings everything back on Undo', async () => {
    const { stores, deleteArticle, describeData, readContent } = await launchWithArticleData();
    await deleteArticle();
    await flushPromises();

    await runUndo(stores);

    expect(await readContent()).not.toBeNull();
    expect(await describeData()).toEqual(ALL_DATA);
  });

  it('frees the data at the launch after a kill during Undo', async () => {
    const { services, deleteArticle, describeData } = await launchWithArticleData();
    await deleteArticle();

    const relaunched = await launchStores(services);
    await flushPromises();

    expect(await describeData(relaunched.stores)).toEqual(NOTES_ONLY);
  });

  it('frees the data of a tombstone that is written directly to the collection', async () => {
    const { stores, articleId, describeData } = await launchWithArticleData();

    await stores.articles.getState().deleteRecords([articleId]);
    await flushPromises();

    expect(await describeData()).toEqual(NOTES_ONLY);
  });

  it('keeps the body of an article that is being saved again when Undo expires', async () => {
    const { stores, deleteArticle, readContent } = await launchWithArticleData();
    const content = (await readContent())!;
    await deleteArticle();

    void stores.library.getState().saveArticle(content);
    await expireUndo(stores);

    expect((await readContent())?.body).toEqual(content.body);
  });

  it('can undo the second of two overlapping deletions of one article', async () => {
    const { stores, deleteArticle, readContent } = await launchWithArticleData();
    const content = (await readContent())!;
    await deleteArticle();
    await stores.library.getState().saveArticle(content);
    await deleteArticle();
    await flushPromises();

    await runUndo(stores);

    expect((await readContent())?.body).toEqual(content.body);
  });

  it('removes nothing when the deletion cannot be written', async () => {
    const { stores, services, deleteArticle, describeData } = await launchWithArticleData();
    simulateFullDisk(services.documentFiles);

    await deleteArticle();
    await expireUndo(stores);

    expect(await describeData()).toEqual(ALL_DATA);
  });

  it('offers Undo again when Undo cannot be written', async () => {
    const { stores, services, deleteArticle, readContent } = await launchWithArticleData();
    await deleteArticle();
    const writeFile = simulateFullDisk(services.documentFiles);
    await runUndo(stores);
    writeFile.mockRestore();

    await runUndo(stores);

    expect(await readContent()).not.toBeNull();
  });
});
