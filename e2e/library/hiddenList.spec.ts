import { expect, getArticle, getLibraryRows, test } from '@/e2e/support/app';
import { openSampleLibrary } from '@/e2e/support/library';

const ARTICLE_COUNT = 400;

test('the list stays virtualized when a narrower window hides it behind the Reader', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openSampleLibrary(page, ARTICLE_COUNT);
  await getLibraryRows(page).first().click();
  await getArticle(page).getByRole('article').waitFor();

  await page.setViewportSize({ width: 834, height: 800 });
  await expect(getLibraryRows(page)).toHaveCount(0);
  await page.getByRole('radio', { name: 'Raw' }).click();

  expect(await page.getByText(/\d+ min/).count()).toBeLessThan(ARTICLE_COUNT / 4);
});
