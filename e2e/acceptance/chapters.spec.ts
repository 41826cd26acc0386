import {
  convertAddress,
  expect,
  getArticle,
  getButton,
  getLibraryRows,
  launchApp,
  openSavedArticle,
  openTab,
  returnHome,
  STORY_TITLE,
  test,
} from '@/e2e/support/app';

test('check 3: a chapter preview joins the Library only when it is saved', async ({ page }) => {
  await launchApp(page);
  await convertAddress(page);

  await getButton(page, 'Next').click();
  await expect(page.getByText('Not in your library')).toBeVisible();
  await getButton(page, 'Discard').click();
  await expect(getArticle(page).getByRole('heading', { level: 1 })).toHaveText(STORY_TITLE);
  await returnHome(page);
  await openTab(page, 'Library');
  await expect(getLibraryRows(page)).toHaveCount(1);

  await openSavedArticle(page);
  await getButton(page, 'Next').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Discard')).toBeHidden();
  await launchApp(page);
  await openTab(page, 'Library');
  await expect(getLibraryRows(page)).toHaveCount(2);
});
