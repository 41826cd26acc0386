import { test as baseTest, type Page } from '@playwright/test';

import { convertAddress, expect, getButton, launchApp, test } from '@/e2e/support/app';
import { openSampleLibrary } from '@/e2e/support/library';

/** Scrolls far enough to hide the Reader's controls, and lets their animation end. */
async function scrollArticle(page: Page, query = '') {
  await page.clock.install();
  await launchApp(page, query);
  await convertAddress(page);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 600);
  await expect(page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
  await page.clock.runFor(1_000);
}

test("scrolling hides the Reader's controls", async ({ page }) => {
  await scrollArticle(page);

  await expect(getButton(page, 'Reader settings')).not.toBeInViewport();
});

test("scrolling keeps the Reader's controls for a screen reader", async ({ page }) => {
  await scrollArticle(page, '?screenReader');

  await expect(getButton(page, 'Reader settings')).toBeInViewport({ ratio: 1 });
});

// Reanimated warns about this setting in development, which the app's `test` would reject.
baseTest('a sheet appears without sliding under reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openSampleLibrary(page);

  const visibleTops = await getButton(page, 'Folders').evaluate(async (button: HTMLElement) => {
    const tops = new Set<number>();
    button.click();
    for (let frameIndex = 0; frameIndex < 40; frameIndex++) {
      await new Promise(requestAnimationFrame);
      const top = document.querySelector('[aria-modal] h1')?.getBoundingClientRect().top;
      if (top !== undefined && top < innerHeight) tops.add(top);
    }
    return [...tops];
  });

  expect(visibleTops).toHaveLength(1);
});
