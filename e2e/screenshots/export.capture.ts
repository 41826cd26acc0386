import type { Page } from '@playwright/test';

import {
  convertAddress,
  getButton,
  launchApp,
  openTab,
  pressDialogButton,
} from '@/e2e/support/app';
import {
  getExportSheet,
  openArticleExport,
  openFolderExport,
  selectTwoArticles,
} from '@/e2e/support/export';

import { captureAtAllWidths, captureState } from './captureState';

async function startPdfExport(page: Page, printerMode: string) {
  await openArticleExport(page, `&printer=${printerMode}`);
  await page.getByLabel('Format').selectOption('PDF');
  await pressDialogButton(page, 'Export');
}

captureAtAllWidths('export-article', (page) => openArticleExport(page));
captureAtAllWidths('export-progress', (page) => startPdfExport(page, 'stalled'));
captureState('export-error', (page) => startPdfExport(page, 'error'));
captureState('export-folder', (page) => openFolderExport(page, 'Long reads'));
captureAtAllWidths('export-selection-bar', selectTwoArticles);

captureState('export-from-reader', async (page) => {
  await launchApp(page);
  await convertAddress(page);
  await getButton(page, 'More').click();
  await pressDialogButton(page, 'Export');
  await getExportSheet(page).getByLabel('Format').selectOption('Markdown');
});

captureState('export-notebook', async (page) => {
  await launchApp(page, '?library=24');
  await openTab(page, 'Notebook');
  await getButton(page, 'Export notebook').click();
});
