import type { Page } from '@playwright/test';

import {
  convertAddress,
  getArticle,
  getButton,
  launchApp,
  pressDialogButton,
  setOnline,
  STORY_ADDRESS,
} from '@/e2e/support/app';

import { captureAtAllWidths, captureState } from './captureState';

const HEDGE_ADDRESS = 'fieldnotes.example/hedge';

async function openReader(page: Page, address = STORY_ADDRESS) {
  await launchApp(page);
  await convertAddress(page, address);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
}

captureAtAllWidths('reader', (page) => openReader(page));

captureAtAllWidths('reader-settings', async (page) => {
  await openReader(page);
  await getButton(page, 'Reader settings').click();
  await page.getByRole('radio', { name: 'Sepia' }).click();
});

captureState('reader-right-to-left', (page) => openReader(page, 'yam.example'));

captureState('reader-table-and-code', async (page) => {
  await openReader(page, HEDGE_ADDRESS);
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 1_080);
});

captureState('reader-footnote', async (page) => {
  await openReader(page, HEDGE_ADDRESS);
  await getArticle(page).getByText('1', { exact: true }).first().click();
});

captureState('reader-image', async (page) => {
  await openReader(page);
  await getArticle(page).getByRole('img').first().click();
});

captureAtAllWidths('reader-raw', async (page) => {
  await openReader(page);
  await page.getByRole('radio').last().click();
});

captureState('reader-menu', async (page) => {
  await openReader(page);
  await getButton(page, 'More').click();
});

captureState('reader-find', async (page) => {
  await openReader(page);
  await getButton(page, 'More').click();
  await pressDialogButton(page, 'Find in Article');
  await page.getByRole('searchbox').fill('pilots');
});

captureAtAllWidths('reader-preview', async (page) => {
  await openReader(page);
  await getArticle(page).getByRole('link', { name: 'lay hedges' }).click();
  await getButton(page, 'Discard').waitFor();
});

captureState('reader-preview-offline', async (page) => {
  await openReader(page);
  await setOnline(page, false);
  await getArticle(page).getByRole('link', { name: 'lay hedges' }).click();
});
