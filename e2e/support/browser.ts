import type { Page } from '@playwright/test';

import { getButton, openTab } from './app';

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

export function getAddressButton(page: Page) {
  return getButton(page, /^Edit address/);
}

/** From the Browser, opens the address editor and replaces its text. */
export async function typeAddress(page: Page, text: string) {
  await getAddressButton(page).click();
  await page.getByLabel('Address', { exact: true }).fill(text);
}

/** From any tab, opens Favorites, History or Watch History. */
export async function openSavedSitesTab(page: Page, name: string) {
  await openTab(page, 'Saved Sites');
  await openTab(page, name);
}

/** Returns the delete buttons of Saved Sites, one for each row. */
export function getSiteDeleteButtons(page: Page) {
  return getButton(page, /^Delete /);
}
