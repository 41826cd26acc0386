import JSZip from 'jszip';

import {
  convertAddress,
  expect,
  getButton,
  getLibraryRows,
  launchApp,
  openTab,
  pressDialogButton,
  returnHome,
  setOnline,
  STORY_TITLE,
  test,
  getArticle,
} from '@/e2e/support/app';
import { openFolderExport, selectTwoArticles, submitExport } from '@/e2e/support/export';

test('check 11: the share sheet receives an .epub file named after the title', async ({ page }) => {
  await launchApp(page);
  await convertAddress(page);
  await returnHome(page);
  await openTab(page, 'Library');
  await setOnline(page, false);

  await getLibraryRows(page).first().click({ delay: 800 });
  await pressDialogButton(page, 'Export');
  await page.getByLabel('Format').selectOption('EPUB');
  const { fileName, bytes } = await submitExport(page);

  expect(fileName).toBe(`${STORY_TITLE}.epub`);
  const chapter = (await JSZip.loadAsync(bytes)).file('EPUB/chapter-1.xhtml');
  expect(await chapter?.async('string')).toContain(`<h1>${STORY_TITLE}</h1>`);
});

test('an HTML file from the Reader shows its image without a request', async ({ page }) => {
  await launchApp(page);
  await convertAddress(page);
  await getArticle(page).locator('img[src^="data:"]').first().waitFor();
  await getButton(page, 'More').click();
  await pressDialogButton(page, 'Export');
  await page.getByLabel('Format').selectOption('HTML');
  const { bytes } = await submitExport(page);

  const viewer = await page.context().newPage();
  const requestedUrls: string[] = [];
  viewer.on('request', (request) => requestedUrls.push(request.url()));
  await viewer.setContent(bytes.toString());

  await expect(viewer.getByRole('img').first()).not.toHaveJSProperty('naturalWidth', 0);
  expect(requestedUrls).toEqual([]);
});

test('a folder becomes a book with its name', async ({ page }) => {
  await openFolderExport(page, 'Maps');

  expect((await submitExport(page)).fileName).toBe('Maps.epub');
});

test('a selection becomes a book with a chapter for each article', async ({ page }) => {
  await selectTwoArticles(page);
  await getButton(page, 'Export').click();

  const { bytes } = await submitExport(page);

  expect((await JSZip.loadAsync(bytes)).file(/chapter-/)).toHaveLength(2);
});

test('the Notebook becomes a Markdown file', async ({ page }) => {
  await launchApp(page, '?library=24');
  await openTab(page, 'Notebook');
  await getButton(page, 'Export notebook').click();

  expect((await submitExport(page)).fileName).toBe('Pagewren Notebook.md');
});
