import { expect, test } from '@playwright/test';

import { createFakeCoreServices } from '@/dev/fakes/createFakeCoreServices';
import { generateSampleArticle } from '@/dev/samples/generateSampleArticle';
import { createReaderDocument } from '@/lib/reader/createReaderDocument';
import { createReaderStyle } from '@/lib/reader/readerStyle';
import { DEFAULT_READER_SETTINGS } from '@/lib/records/preferences';

/** Skips the sanitizer, so that only the document's own policy is tested. */
async function createUnsanitizedDocument(contentHtml: string) {
  const { crypto } = createFakeCoreServices();
  const { metadata } = await generateSampleArticle(0, crypto);
  const style = createReaderStyle(DEFAULT_READER_SETTINGS, 'light');
  return createReaderDocument(
    { metadata, body: { contentHtml, chapterLinks: [] } },
    { style, initialTextOffset: 0, nonce: crypto.createUuid() }
  );
}

test('no script in an article runs', async ({ page }) => {
  await page.setContent(
    await createUnsanitizedDocument(
      '<script>window.hasRun = true</script><img src="data:," onerror="window.hasRun = true">'
    )
  );

  expect(await page.evaluate(() => 'hasRun' in window)).toBe(false);
});

test('an article makes no network request', async ({ page, baseURL }) => {
  const requestedUrls: string[] = [];
  await page.route('**', (route) => {
    requestedUrls.push(route.request().url());
    return route.abort();
  });

  await page.setContent(
    await createUnsanitizedDocument(
      `<img srcset="${baseURL}/a.png"><link rel="stylesheet" href="${baseURL}/a.css"><iframe src="${baseURL}/a.html"></iframe>`
    )
  );

  expect(requestedUrls).toEqual([]);
});
