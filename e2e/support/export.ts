import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { getButton, pressDialogButton } from './app';
import { openRowMenu, openSampleLibrary } from './library';

export function getExportSheet(page: Page) {
  return page.getByRole('dialog', { name: 'Export', exact: true });
}

/** `query` adds preview parameters. */
export async function openArticleExport(page: Page, query = '') {
  await openSampleLibrary(page, 24, query);
  await openRowMenu(page);
  await pressDialogButton(page, 'Export');
  await getExportSheet(page).waitFor();
}

export async function openFolderExport(page: Page, folderName: string) {
  await openSampleLibrary(page);
  await getButton(page, 'Folders').click();
  await pressDialogButton(page, `Options for folder ${folderName}`);
  await pressDialogButton(page, 'Export as EPUB');
  await getExportSheet(page).waitFor();
}

export async function selectTwoArticles(page: Page) {
  await openSampleLibrary(page);
  await openRowMenu(page);
  await pressDialogButton(page, 'Select');
  await page.getByRole('checkbox').nth(1).click();
}

/** Presses the sheet's Export button, and returns the file that the share sheet receives. */
export async function submitExport(page: Page) {
  const pendingDownload = page.waitForEvent('download');
  await getExportSheet(page).getByRole('button', { name: 'Export' }).click();
  const download = await pendingDownload;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
