import { MAX_IMAGE_BYTES } from '@/constants/limits';
import type { FakeCoreServices } from '@/dev/fakes/createFakeCoreServices';
import {
  createParagraphHtml,
  createTestContent,
  launchStores,
  PNG_BYTES,
  saveTestArticle,
} from '@/dev/testing/fixtures';
import { createMemoryImageCache } from '@/lib/images/imageCache';
import type { Stores } from '@/store/createStores';

const IMAGE_URL = 'https://example.org/a.png';

let stores: Stores;
let services: FakeCoreServices;

const flushPromises = () => new Promise(setImmediate);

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
