import type { Locator, Page } from '@playwright/test';

import { getButton, launchApp, openTab, pressDialogButton } from './app';

/** Launches with a sample library and opens the Library. `query` adds preview parameters. */
export async function openSampleLibrary(page: Page, articleCount = 24, query = '') {
  await launchApp(page, `?library=${articleCount}${query}`);
  await openTab(page, 'Library');
}

export function getPill(page: Page, label: string) {
  return page.getByRole('tab', { name: new RegExp(`^${label} \\d+$`) });
}

export async function searchLibrary(page: Page, query: string) {
  await page.getByRole('searchbox', { name: 'Search articles' }).fill(query);
}

export async function openRowMenu(page: Page, rowIndex = 0) {
  await getButton(page, /^Options for /)
    .nth(rowIndex)
    .click();
}

/** Drags `row` to the left until its actions show. */
export async function swipeRow(page: Page, row: Locator) {
  await row.hover();
  const { x, y, width } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width - 260, y + 20, { steps: 8 });
  await page.mouse.up();
  await getButton(page, 'Move').waitFor();
}

/** From the Library, submits the New Folder form. A valid name leads back to the folder list. */
export async function submitNewFolder(page: Page, name: string) {
  await getButton(page, 'Folders').click();
  await pressDialogButton(page, 'New Folder');
  await page.getByLabel('Folder name').fill(name);
  await pressDialogButton(page, 'Create');
}
