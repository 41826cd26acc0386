import {
  convertAddress,
  expect,
  getArticle,
  getButton,
  launchApp,
  openTab,
  test,
} from '@/e2e/support/app';
import { saveSelectionAsNote, selectText } from '@/e2e/support/selection';

const PASSAGE = 'A buoy stays where it was put.';

test('check 4: a selected passage appears in the Notebook and leads back to its article', async ({
  page,
}) => {
  await launchApp(page);
  await convertAddress(page);
  await selectText(page, PASSAGE);
  await saveSelectionAsNote(page, 'Markers that fail usefully');
  await page.evaluate(() => localStorage.removeItem('pagewren:readingPositions'));

  await launchApp(page);
  await openTab(page, 'Notebook');
  await expect(page.getByText(PASSAGE, { exact: true })).toBeVisible();
  await expect(page.getByText('Markers that fail usefully')).toBeVisible();

  await getButton(page, 'Open Source').click();
  await expect(getArticle(page).locator('mark')).toHaveText(PASSAGE);
  await expect(getArticle(page).locator('mark')).toBeInViewport();
});
