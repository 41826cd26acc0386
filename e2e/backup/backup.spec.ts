import type { Page } from '@playwright/test';

import {
  convertAddress,
  expect,
  getArticle,
  getButton,
  launchApp,
  openSavedArticle,
  openTab,
  returnHome,
  test,
} from '@/e2e/support/app';

async function restoreFile(page: Page, path: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Restore from Backup/).click();
  await (await fileChooser).setFiles(path);
}

test('a backup restores into a fresh install, and adds nothing the second time', async ({
  page,
  browser,
  baseURL,
  viewport,
}) => {
  await launchApp(page);
  await convertAddress(page);
  const expectedText = await getArticle(page).getByRole('article').textContent();
  await returnHome(page);
  await openTab(page, 'Settings');
  const download = page.waitForEvent('download');
  await getButton(page, /^Back Up Library/).click();
  const backupPath = await (await download).path();

  const freshPage = await browser.newPage({ baseURL, viewport });
  await launchApp(freshPage);
  await openTab(freshPage, 'Settings');
  await restoreFile(freshPage, backupPath);
  await expect(freshPage.getByRole('alert')).toHaveText('Restored 1 article');
  await restoreFile(freshPage, backupPath);
  await expect(freshPage.getByRole('alert')).toHaveText(
    'Everything in that backup is already here'
  );

  await openSavedArticle(freshPage);
  await expect(getArticle(freshPage).getByRole('article')).toHaveText(expectedText!);
  await freshPage.close();
});
