import { convertAddress, expect, getArticle, launchApp, test } from '@/e2e/support/app';

test('the Reader keeps the language and direction of a right-to-left page', async ({ page }) => {
  await launchApp(page);

  await convertAddress(page, 'yam.example');

  await expect(getArticle(page).locator('article:lang(he)')).toHaveCSS('direction', 'rtl');
});
