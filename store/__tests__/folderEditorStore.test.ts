import { launchStores } from '@/dev/testing/fixtures';
import { launchWithArticle, runUndo } from '@/dev/testing/libraryFixtures';

async function launchWithFiledArticle() {
  const app = await launchWithArticle();
  const folderEditor = app.stores.folderEditor.getState();
  const folder = (await folderEditor.createFolder('Essays')).folder!;
  await app.stores.articleEditor.getState().moveArticles([app.article.id], folder.id);
  return { ...app, ...folderEditor, folder };
}

describe('folder names', () => {
  it.each([
    ['  Maps \n', 'Maps'],
    ['x'.repeat(60), 'x'.repeat(60)],
    ['🐦'.repeat(60), '🐦'.repeat(60)],
  ])('stores %j as %j', async (input, expectedName) => {
    const { stores, services } = await launchStores();

    await stores.folderEditor.getState().createFolder(input);

    const relaunched = await launchStores(services);
    expect(relaunched.stores.folders.getState().records).toMatchObject([{ name: expectedName }]);
  });

  it.each([
    ['   ', 'Give the folder a name.'],
    ['x'.repeat(61), 'Use 60 characters or fewer.'],
    [' ESSAYS ', 'You already have a folder with this name.'],
  ])('rejects %j', async (input, nameError) => {
    const { createFolder } = await launchWithFiledArticle();

    expect(await createFolder(input)).toEqual({ nameError });
  });

  it('lets a folder change the case of its own name', async () => {
    const { renameFolder, folder } = await launchWithFiledArticle();

    expect((await renameFolder(folder.id, 'ESSAYS')).folder?.name).toBe('ESSAYS');
  });

  it('creates one folder from two concurrent requests for a name', async () => {
    const { stores } = await launchStores();
    const { createFolder } = stores.folderEditor.getState();

    await Promise.all([createFolder('Maps'), createFolder('maps')]);

    expect(stores.folders.getState().records).toHaveLength(1);
  });
});

describe('deleting a folder', () => {
  it('moves its articles to Unfiled', async () => {
    const { deleteFolder, folder, getArticle } = await launchWithFiledArticle();

    await deleteFolder(folder.id);

    expect(getArticle()?.folderId).toBeNull();
  });

  it('restores the folder with its articles on Undo', async () => {
    const { stores, deleteFolder, folder, getArticle } = await launchWithFiledArticle();
    await deleteFolder(folder.id);

    await runUndo(stores);

    expect(stores.folders.getState().getRecord(getArticle()!.folderId!)?.name).toBe('Essays');
  });

  it('restores the articles into a folder that has taken the name since', async () => {
    const { stores, createFolder, deleteFolder, folder, getArticle } =
      await launchWithFiledArticle();
    await deleteFolder(folder.id);
    await createFolder('essays');

    await runUndo(stores);

    expect(stores.folders.getState().records).toMatchObject([{ id: getArticle()?.folderId }]);
  });
});
