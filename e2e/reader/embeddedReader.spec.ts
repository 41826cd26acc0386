import {
  convertAddress,
  expect,
  getArticle,
  getButton,
  launchApp,
  openSavedArticle,
  openTab,
  returnHome,
  STORY_TITLE,
  test,
} from '@/e2e/support/app';

test.use({ viewport: { width: 1280, height: 800 } });

test('a preview beside the Library closes when the Incognito session ends', async ({ page }) => {
  await launchApp(page);
  await convertAddress(page);
  await returnHome(page);
  await page.getByRole('radio', { name: 'Incognito' }).click();
  await openSavedArticle(page);
  await getButton(page, 'Next').click();
  await getButton(page, 'Discard').waitFor();

  await openTab(page, 'Home');
  await page.getByRole('radio', { name: 'Standard' }).click();
  await openTab(page, 'Library');

  await expect(getArticle(page).getByRole('heading', { level: 1 })).toHaveText(STORY_TITLE);
});
