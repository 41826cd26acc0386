import type { Page } from '@playwright/test';

import { launchApp, openTab } from '@/e2e/support/app';

import { captureAtAllWidths, captureState } from './captureState';

async function enableSync(page: Page, query = '') {
  await launchApp(page, `?library=3&${query}`);
  await openTab(page, 'Settings');
  await page.getByRole('switch').click();
}

captureState('sync-finished', (page) => enableSync(page));
captureState('sync-running', (page) => enableSync(page, 'sync=slow'));
captureAtAllWidths('sync-offline', (page) => enableSync(page, 'offline'));
captureState('sync-android-quota', (page) => enableSync(page, 'sync=full&androidBackup'));
