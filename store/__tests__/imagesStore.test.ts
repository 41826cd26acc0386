import { MAX_IMAGE_BYTES } from '@/constants/limits';
import type { FakeCoreServices } from '@/dev/fakes/createFakeCoreServices';
import { readAllFiles } from '@/dev/testing/fileSystemFaults';
import {
  createParagraphHtml,
  createTestContent,
  launchStores,
  PNG_BYTES,
  saveTestArticle,
} from '@/dev/testing/fixtures';
import { flushPromises } from '@/dev/testing/libraryFixtures';
import { createMemoryImageCache } from '@/lib/images/imageCache';
import { ARTICLES_DIRECTORY } from '@/lib/storage/articleBodyFiles';
import type { Stores } from '@/store/createStores';

const IMAGE_URL = 'https://example.org/a.png';

let stores: Stores;
let services: FakeCoreServices;

function createHtml(imageUrls: string[]) {
  return createParagraphHtml() + imageUrls.map((url) => `<img src="${url}">`).join('');
}

function createPng(byteLength: number) {
  const bytes = new Uint8Array(byteLength);
  bytes.set(PNG_BYTES);
  return bytes;
}

async function saveWithImages(imageUrls = [IMAGE_URL]) {
  await saveTestArticle(stores, { contentHtml: createHtml(imageUrls) });
  await flushPromises();
}

async function readImageStatus(url = IMAGE_URL) {
  const [{ id }] = stores.articles.getState().records;
  return (await stores.images.getState().readImage(id, url)).status;
}

beforeEach(async () => {
  ({ stores, services } = await launchStores());
});

it.each([
  ['an image', { body: PNG_BYTES }, 'loaded'],
  ['a server error', { status: 503 }, 'pending'],
  ['a login page', { contentType: 'text/html', body: '<html><svg></svg></html>' }, 'pending'],
  ['a missing file', { status: 404 }, 'notFound'],
  ['a video', { contentType: 'image/gif', body: '\0\0\0\x18ftypmp42' }, 'notFound'],
  ['an oversized image', { body: createPng(MAX_IMAGE_BYTES + 1) }, 'imageTooLarge'],
])('records the outcome of %s', async (_kind, response, expectedStatus) => {
  services.httpClient.responses.set(IMAGE_URL, response);

  await saveWithImages();

  expect(await readImageStatus()).toBe(expectedStatus);
});

it('skips the images past the limit for one article', async () => {
  const urls = Array.from({ length: 8 }, (_item, index) => `https://example.org/${index}.png`);
  const body = createPng(MAX_IMAGE_BYTES);
  for (const url of urls) services.httpClient.responses.set(url, { body });

  await saveWithImages(urls);

  const statuses = await Promise.all(urls.map((url) => readImageStatus(url)));
  expect(statuses).toEqual([...Array(6).fill('loaded'), 'articleTooLarge', 'articleTooLarge']);
});

describe('after a failed download', () => {
  beforeEach(async () => {
    await saveWithImages();
    services.httpClient.responses.set(IMAGE_URL, { body: PNG_BYTES });
  });

  it('retries when the network returns', async () => {
    services.networkStatus.setOnline(false);
    services.networkStatus.setOnline(true);
    await flushPromises();

    expect(await readImageStatus()).toBe('loaded');
  });

  it('retries at the next launch', async () => {
    await launchStores(services);
    await flushPromises();

    expect(await readImageStatus()).toBe('loaded');
  });
});

it('deletes an image that a new conversion no longer has', async () => {
  services.httpClient.responses.set(IMAGE_URL, { body: PNG_BYTES });
  await saveWithImages();

  await saveWithImages([]);

  expect(await readImageStatus()).toBe('pending');
});

it("saves a preview's images without a connection", async () => {
  const previewCache = createMemoryImageCache();
  await previewCache.writeImage(IMAGE_URL, {
    status: 'loaded',
    bytes: PNG_BYTES,
    mimeType: 'image/png',
  });
  services.networkStatus.setOnline(false);

  await stores.library
    .getState()
    .saveArticle(await createTestContent({ contentHtml: createHtml([IMAGE_URL]) }), {
      previewCache,
    });

  expect(await readImageStatus()).toBe('loaded');
});

it('names the app in the User-Agent header', async () => {
  const fetchBytes = jest.spyOn(services.httpClient, 'fetchBytes');

  await saveWithImages();

  expect(fetchBytes.mock.lastCall?.[1].headers).toMatchObject({ 'User-Agent': 'Pagewren' });
});

describe('while an image is downloading', () => {
  let finishDownload: () => Promise<unknown>;

  beforeEach(async () => {
    const response = { status: 200, contentType: null, bytes: PNG_BYTES, isTruncated: false };
    jest.spyOn(services.httpClient, 'fetchBytes').mockImplementationOnce(
      (url) =>
        new Promise((resolve) => {
          finishDownload = () => {
            resolve({ ...response, url });
            return flushPromises();
          };
        })
    );
    await saveWithImages();
  });

  it('keeps the article pending when an image of a new conversion fails', async () => {
    await saveWithImages(['https://example.org/b.png']);

    await finishDownload();

    expect(stores.images.getState().pendingArticleIds).toHaveLength(1);
  });

  it('leaves no file of an article that is deleted', async () => {
    const { records, deleteRecords } = stores.articles.getState();
    await deleteRecords([records[0].id]);
    await stores.articleDeletion.getState().purgeDeletedArticles();

    await finishDownload();

    expect(await readAllFiles(services.documentFiles, ARTICLES_DIRECTORY)).toEqual({});
  });
});
