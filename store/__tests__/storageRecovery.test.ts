import * as fc from 'fast-check';

import { createFakeCoreServices, type FakeCoreServices } from '@/dev/fakes/createFakeCoreServices';
import { createInterruptedFileSystem, readAllFiles } from '@/dev/testing/fileSystemFaults';
import {
  createParagraphHtml,
  createTestContent,
  getToastMessage,
  launchStores,
  saveTestArticle,
} from '@/dev/testing/fixtures';
import { createStores } from '@/store/createStores';

const ARTICLES_PATH = 'library/articles.json';

/** Saves the story with `textLength` characters in a process that is killed at `stepIndex`. */
async function saveUntilKilled(services: FakeCoreServices, textLength: number, stepIndex: number) {
  const documentFiles = createInterruptedFileSystem(services.documentFiles, stepIndex);
  const content = await createTestContent({ contentHtml: createParagraphHtml(textLength) });
  const article = await createStores({ ...services, documentFiles })
    .library.getState()
    .saveArticle(content);
  return { isConfirmed: article !== null, wasKilled: documentFiles.wasInterrupted() };
}

async function readStoryAfterRelaunch(services: FakeCoreServices) {
  const { id } = (await createTestContent()).metadata;
  return (await createStores(services).library.getState().readArticleContent(id))?.body.contentHtml;
}

it('has the last confirmed body after a kill at each step of a save', async () => {
  for (let stepIndex = 0, wasKilled = true; wasKilled; stepIndex++) {
    const services = createFakeCoreServices();
    await saveUntilKilled(services, 600, Infinity);

    const result = await saveUntilKilled(services, 700, stepIndex);

    expect(await readStoryAfterRelaunch(services)).toBe(
      createParagraphHtml(result.isConfirmed ? 700 : 600)
    );
    wasKilled = result.wasKilled;
  }
});

it('has the last confirmed body after any sequence of kills', async () => {
  const saveArbitrary = fc.record({
    textLength: fc.integer({ min: 600, max: 603 }),
    stepIndex: fc.nat(10),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(saveArbitrary), async (saves) => {
      const services = createFakeCoreServices();
      let confirmedHtml: string | undefined;
      for (const { textLength, stepIndex } of saves) {
        const { isConfirmed } = await saveUntilKilled(services, textLength, stepIndex);
        if (isConfirmed) confirmedHtml = createParagraphHtml(textLength);
        expect(await readStoryAfterRelaunch(services)).toBe(confirmedHtml);
      }
    }),
    { seed: 1 }
  );
});

/** Saves two articles, rewrites their collection file with `editText`, and relaunches. */
async function relaunchWithEditedFile(editText: (text: string) => string) {
  const { stores, services } = await launchStores();
  await saveTestArticle(stores, { url: 'https://example.org/1', title: 'First' });
  await saveTestArticle(stores, { url: 'https://example.org/2', title: 'Second' });
  const editedText = editText(await services.documentFiles.readText(ARTICLES_PATH));
  await services.documentFiles.writeFile(ARTICLES_PATH, editedText);
  return { ...(await launchStores(services)), editedText };
}

describe('with a truncated collection file', () => {
  const truncateFile = (text: string) => text.slice(0, 100);

  it('loads the backup', async () => {
    const { stores } = await relaunchWithEditedFile(truncateFile);

    expect(stores.articles.getState().records).toMatchObject([{ title: 'First' }]);
  });

  it('tells the user', async () => {
    const { stores } = await relaunchWithEditedFile(truncateFile);

    expect(getToastMessage(stores)).toMatch(/damaged/);
  });

  it('keeps the damaged file under another name', async () => {
    const { services, editedText } = await relaunchWithEditedFile(truncateFile);

    expect(Object.entries(await readAllFiles(services.documentFiles))).toContainEqual([
      expect.stringContaining('.corrupt-'),
      editedText,
    ]);
  });
});

it('recovers one invalid record from the backup and keeps the others', async () => {
  const { stores } = await relaunchWithEditedFile((text) => text.replace('"First"', '7'));

  expect(stores.articles.getState().records).toMatchObject([
    { title: 'First' },
    { title: 'Second' },
  ]);
});

it('never overwrites a file of a newer version', async () => {
  const { stores, services, editedText } = await relaunchWithEditedFile(
    () => '{"schemaVersion":2}'
  );

  await stores.library.getState().saveArticle(await createTestContent());

  expect(await services.documentFiles.readText(ARTICLES_PATH)).toBe(editedText);
});

it('never overwrites a file that it could not read', async () => {
  const { stores, services } = await launchStores();
  const article = await saveTestArticle(stores);
  const failingReads = (['readText', 'readBytes'] as const).map((method) =>
    jest.spyOn(services.documentFiles, method).mockRejectedValue(new Error('EIO'))
  );

  await createStores(services)
    .library.getState()
    .saveArticle(await createTestContent({ url: 'https://example.org/2' }));

  for (const failingRead of failingReads) failingRead.mockRestore();
  expect((await launchStores(services)).stores.articles.getState().records).toEqual([article]);
});

it('loads the backup when the collection file is not valid UTF-8', async () => {
  const { stores, services } = await launchStores();
  const article = await saveTestArticle(stores);
  await saveTestArticle(stores, { url: 'https://example.org/2' });
  const { readText } = services.documentFiles;
  services.documentFiles.readText = (path) =>
    path === ARTICLES_PATH ? Promise.reject(new Error('Invalid UTF-8')) : readText(path);

  const { articles } = (await launchStores(services)).stores;

  expect(articles.getState().records).toEqual([article]);
});
