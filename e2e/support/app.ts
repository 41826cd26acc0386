import { test as baseTest, expect, type Page } from '@playwright/test';

export const STORY_ADDRESS = 'example.org/story';
export const STORY_TITLE = 'The people who still read the tide by eye';

/** Playwright's `test`, which also fails when the page logs an error or a warning. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

/** Launches the app, or kills and relaunches it. `query` selects sample data or a failure mode. */
export async function launchApp(page: Page, query = '') {
  await page.goto(`/${query}`);
  await page.getByLabel('Address or search').waitFor({ timeout: 60_000 });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Presses a button of the open sheet or dialog. */
export async function pressDialogButton(page: Page, name: string | RegExp) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export function getLivePage(page: Page) {
  return page.locator('iframe[title="Web page"]:visible').contentFrame();
}

export function getArticle(page: Page) {
  return page.locator('iframe[title="Article"]:visible').contentFrame();
}

/** From Home, opens an address and waits until it has loaded or failed. */
export async function openAddress(page: Page, address: string) {
  await page.getByLabel('Address or search').fill(address);
  await page.getByLabel('Address or search').press('Enter');
  await getButton(page, 'Reload').waitFor();
}

/** From Home, opens an address, converts it and waits for the Reader. */
export async function convertAddress(page: Page, address = STORY_ADDRESS) {
  await openAddress(page, address);
  await getButton(page, 'Convert').click();
  await getArticle(page).getByRole('article').waitFor();
}

/** From a Reader that the Browser opened, goes back to Home. */
export async function returnHome(page: Page) {
  await getButton(page, 'Back').click();
  await getButton(page, 'Home').click();
}

export function getLibraryRows(page: Page) {
  return page.getByRole('button', { name: /\d+ min/ });
}

/** From any tab, opens the saved article whose row contains `title`. */
export async function openSavedArticle(page: Page, title = STORY_TITLE) {
  await openTab(page, 'Library');
  await getLibraryRows(page).filter({ hasText: title }).first().click();
  await getArticle(page).getByRole('article').waitFor();
}

export async function setOnline(page: Page, isOnline: boolean) {
  await page.evaluate((type) => dispatchEvent(new Event(type)), isOnline ? 'online' : 'offline');
}
