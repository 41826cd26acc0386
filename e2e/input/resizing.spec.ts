import type { Page } from '@playwright/test';

import {
  convertAddress,
  expect,
  getArticle,
  getButton,
  getLivePage,
  launchApp,
  openAddress,
  openSavedArticle,
  pressDialogButton,
  returnHome,
  STORY_ADDRESS,
  test,
} from '@/e2e/support/app';
import { openSampleLibrary, searchLibrary } from '@/e2e/support/library';

const DESKTOP = { width: 1280, height: 800 };
const PHONE = { width: 390, height: 844 };
const ROTATED_PHONE = { width: 844, height: 390 };

test.use({ viewport: DESKTOP });

/** Crosses both breakpoints in both directions. */
async function resizeThroughLayouts(page: Page) {
  for (const viewport of [ROTATED_PHONE, PHONE, ROTATED_PHONE, DESKTOP]) {
    await page.setViewportSize(viewport);
    // One frame renders the layout, and the next resizes the frames inside it.
    await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    });
  }
}

/** Sets an attribute that a reload would remove. */
async function markLivePage(page: Page) {
  await getLivePage(page).getByRole('heading', { level: 1 }).waitFor();
  const body = getLivePage(page).locator('body');
  await body.evaluate((element) => element.toggleAttribute('data-marked'));
  return body;
}

test("resizing keeps an open sheet's draft", async ({ page }) => {
  await openSampleLibrary(page);
  await getButton(page, 'Folders').click();
  await pressDialogButton(page, 'New Folder');
  await page.getByLabel('Folder name').fill('Tide tables');

  await resizeThroughLayouts(page);

  await expect(page.getByLabel('Folder name')).toHaveValue('Tide tables');
});

test('resizing keeps the search text and its focus', async ({ page }) => {
  await openSampleLibrary(page);
  await searchLibrary(page, 'tide');

  await resizeThroughLayouts(page);

  await expect(page.locator(':focus')).toHaveValue('tide');
});

test.describe('in the Browser', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page);
    await openAddress(page, STORY_ADDRESS);
  });

  test('resizing keeps the page loaded', async ({ page }) => {
    const body = await markLivePage(page);

    await resizeThroughLayouts(page);

    await expect(body).toHaveAttribute('data-marked');
  });

  test('resizing keeps the menu open', async ({ page }) => {
    await getButton(page, 'Page options').click();

    await resizeThroughLayouts(page);

    await expect(page.getByRole('dialog')).toBeVisible();
  });
});

test.describe('in the Reader', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page);
    await convertAddress(page);
  });

  test('resizing keeps the page of Side by Side loaded', async ({ page }) => {
    await page.getByRole('radio', { name: 'Side by Side' }).click();
    const body = await markLivePage(page);

    await resizeThroughLayouts(page);

    await expect(body).toHaveAttribute('data-marked');
  });

  test('resizing keeps the reading position beside the Library', async ({ page }) => {
    await returnHome(page);
    await openSavedArticle(page);
    const paragraph = getArticle(page).locator('article p').nth(2);
    const getTop = () => paragraph.evaluate((element) => element.getBoundingClientRect().top);
    await paragraph.evaluate(async (element) => {
      await document.fonts.ready;
      element.scrollIntoView();
      await new Promise(requestAnimationFrame);
    });

    await resizeThroughLayouts(page);

    await expect.poll(async () => Math.abs(await getTop())).toBeLessThan(30);
  });
});
