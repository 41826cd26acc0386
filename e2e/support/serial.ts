import type { Page } from '@playwright/test';

import { convertAddress, getButton, launchApp, pressDialogButton } from './app';

/** Launches, converts a chapter of the sample serial and opens its Save Chapters sheet. */
export async function openSerialSheet(page: Page, chapterNumber = 1) {
  await launchApp(page);
  await convertAddress(page, `serial.example/chapter?n=${chapterNumber}`);
  await getButton(page, 'Chapters').click();
  await pressDialogButton(page, 'Save Chapters');
}
