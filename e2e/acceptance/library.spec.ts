import {
  convertAddress,
  expect,
  getArticle,
  getButton,
  getLibraryRows,
  launchApp,
  openTab,
  pressDialogButton,
  returnHome,
  STORY_TITLE,
  test,
} from '@/e2e/support/app';
import {
  getPill,
  openRowMenu,
  openSampleLibrary,
  searchLibrary,
  submitNewFolder,
  swipeRow,
} from '@/e2e/support/library';

test('check 10: deleting a folder moves its article to Unfiled', async ({ page }) => {
  await launchApp(page);
  await convertAddress(page);
  await returnHome(page);
  await openTab(page, 'Library');
  await submitNewFolder(page, 'Essays');
  await getButton(page, 'Options for folder Essays').waitFor();
  await pressDialogButton(page, 'Dismiss');
  await openRowMenu(page);
  await pressDialogButton(page, 'Move');
  await page.getByRole('radio', { name: 'Essays' }).click();
  await expect(getPill(page, 'Essays')).toHaveAccessibleName('Essays 1');
  await expect(getPill(page, 'Unfiled')).toHaveAccessibleName('Unfiled 0');

  await getButton(page, 'Folders').click();
  await pressDialogButton(page, 'Options for folder Essays');
  await pressDialogButton(page, 'Delete Folder');
  await getPill(page, 'Unfiled').click();

  await expect(getPill(page, 'Essays')).toHaveCount(0);
  await expect(getLibraryRows(page)).toContainText([STORY_TITLE]);
});

test('a swipe reveals Delete, and Undo brings the article back', async ({ page }) => {
  await openSampleLibrary(page, 3);

  await swipeRow(page, getLibraryRows(page).first());
  await getButton(page, 'Delete').click();
  await expect(getLibraryRows(page)).toHaveCount(2);
  await getButton(page, 'Undo').click();

  await expect(getLibraryRows(page)).toHaveCount(3);
});

test('a search result opens at its match', async ({ page }) => {
  await openSampleLibrary(page);

  await searchLibrary(page, 'FACADE');
  // An ellipsis starts the excerpt of a match in the text, as opposed to one in the title.
  const textMatches = getLibraryRows(page).filter({ hasText: /….*façade/ });
  await textMatches.first().click();

  await expect(getArticle(page).locator('mark', { hasText: 'façade' }).first()).toBeInViewport();
});

test('the article beside the list stays open while the window narrows and widens', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openSampleLibrary(page, 3);
  await getLibraryRows(page).nth(1).click();
  const heading = getArticle(page).getByRole('heading', { level: 1 });
  const title = await heading.innerText();

  await page.setViewportSize({ width: 600, height: 800 });
  await expect(getLibraryRows(page)).toHaveCount(0);
  await expect(heading).toHaveText(title);

  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(getLibraryRows(page)).toHaveCount(3);
  await expect(heading).toHaveText(title);
});
