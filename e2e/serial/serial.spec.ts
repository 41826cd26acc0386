import JSZip from 'jszip';

import {
  expect,
  getArticle,
  getButton,
  launchApp,
  openSavedArticle,
  openTab,
  pressDialogButton,
  test,
} from '@/e2e/support/app';
import { submitExport } from '@/e2e/support/export';
import { openSerialSheet } from '@/e2e/support/serial';

const CHAPTER_LABELS = Array.from({ length: 30 }, (_item, index) => `Chapter ${index + 1}:`);

test('a 30-chapter serial is saved, read offline in order and exported as one EPUB', async ({
  page,
}) => {
  test.slow();
  await openSerialSheet(page);
  await page.getByRole('radio', { name: 'All' }).click();
  await pressDialogButton(page, 'Start Saving');
  await expect(page.getByText('That was the last chapter.')).toBeVisible({ timeout: 120_000 });

  await launchApp(page, '?offline');
  await openTab(page, 'Library');
  await page.getByRole('searchbox').fill('chapter 1: ledger');
  await openSavedArticle(page, 'Chapter 1: The Ledger');
  for (const label of CHAPTER_LABELS.slice(1)) {
    await getButton(page, 'Next').click();
    await expect(getArticle(page).getByRole('heading', { level: 1 })).toContainText(label);
  }

  await getButton(page, 'Back').click();
  await getButton(page, 'Folders').click();
  await pressDialogButton(page, 'Options for folder Serial');
  await pressDialogButton(page, 'Export as EPUB');
  const { bytes } = await submitExport(page);
  const contents = await (await JSZip.loadAsync(bytes)).file(/nav\.xhtml$/)[0].async('string');
  expect(contents.match(/Chapter \d+:/g)).toEqual(CHAPTER_LABELS);
});

test('saving a serial records no visits', async ({ page }) => {
  await openSerialSheet(page, 28);

  await pressDialogButton(page, 'Start Saving');
  await page.getByText('That was the last chapter.').waitFor();

  expect(await page.evaluate(() => localStorage.getItem('pagewren:visits') ?? '')).not.toMatch(
    /n=(29|30)/
  );
});
