import {
  convertAddress,
  expect,
  getArticle,
  getButton,
  getLibraryRows,
  launchApp,
  openAddress,
  openSavedArticle,
  openTab,
  returnHome,
  STORY_ADDRESS,
  STORY_TITLE,
  test,
} from '@/e2e/support/app';
import { setTextSize } from '@/e2e/support/reader';

test.beforeEach(({ page }) => launchApp(page));

test('check 1: a fresh install has an empty Library and Notebook', async ({ page }) => {
  await openTab(page, 'Library');
  await expect(page.getByText('Convert an article to start your library.')).toBeVisible();

  await openTab(page, 'Notebook');
  await expect(page.getByText('Select text in the reader to save a note.')).toBeVisible();
});

test('check 2: Convert opens the Reader and adds one article to the Library', async ({ page }) => {
  await convertAddress(page);
  await expect(page.getByRole('radio', { name: 'Converted' })).toBeChecked();
  await expect(getArticle(page).getByRole('heading', { level: 1 })).toHaveText(STORY_TITLE);

  await returnHome(page);
  await openTab(page, 'Library');
  await expect(getLibraryRows(page)).toHaveCount(1);
});

test('check 9: text size and background apply to any article after a relaunch', async ({
  page,
}) => {
  await convertAddress(page);
  await getButton(page, 'Reader settings').click();
  await page.getByRole('radio', { name: 'Sepia' }).click();
  await setTextSize(page, 24);

  await launchApp(page);
  await convertAddress(page, 'fieldnotes.example/hedge');

  await expect(getArticle(page).locator('body')).toHaveCSS('font-size', '24px');
  await expect(getArticle(page).locator('html')).toHaveCSS(
    'background-color',
    'rgb(246, 238, 219)'
  );
});

test('check 12: offline, a saved article renders fully and the Browser has no connection', async ({
  page,
}) => {
  await convertAddress(page);
  await page.waitForFunction(() => localStorage.getItem('pagewren:pendingImages') === '[]');

  await launchApp(page, '?offline');
  await openSavedArticle(page);
  await expect(getArticle(page).getByText('An hour before dawn')).toBeVisible();
  await expect(getArticle(page).getByRole('img').first()).toHaveJSProperty('naturalWidth', 800);

  await getButton(page, 'Back').click();
  await openTab(page, 'Home');
  await openAddress(page, STORY_ADDRESS);
  await expect(page.getByText('No connection.')).toBeVisible();
});
