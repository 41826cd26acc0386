import {
  convertAddress,
  expect,
  getArticle,
  getButton,
  launchApp,
  pressDialogButton,
  setOnline,
  test,
} from '@/e2e/support/app';
import { convertFixture, createParagraphs } from '@/e2e/support/fixtureSite';

test.describe('in an article with headings, an image and footnotes', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page);
    await convertAddress(page, 'fieldnotes.example/hedge');
  });

  test('a footnote opens in place offline', async ({ page }) => {
    await setOnline(page, false);

    await getArticle(page).locator('sup a').first().click();

    await expect(getArticle(page).getByRole('note')).toContainText('On thin soil');
    await expect(getArticle(page).getByRole('heading', { level: 1 })).toBeInViewport();
  });

  test('an image opens full screen and zooms on a double tap', async ({ page }) => {
    await getArticle(page).locator('img.large').click();
    const image = page.getByRole('dialog').getByRole('img', { name: 'Green hills' });

    await image.dblclick();

    await expect.poll(async () => (await image.boundingBox())!.width).toBeGreaterThan(900);
  });

  test('the Chapters sheet scrolls to a heading', async ({ page }) => {
    await getButton(page, 'More').click();
    await pressDialogButton(page, 'Chapters');

    await pressDialogButton(page, 'Counting stakes');

    await expect(
      getArticle(page).getByRole('heading', { name: 'Counting stakes' })
    ).toBeInViewport();
  });

  test('Find steps backward from the first match to the last', async ({ page }) => {
    await getButton(page, 'More').click();
    await pressDialogButton(page, 'Find in Article');
    await page.getByRole('searchbox').fill('SEVEN years');
    await expect(page.getByText('1 of 2')).toBeVisible();

    await getButton(page, 'Previous match').click();

    await expect(page.getByText('2 of 2')).toBeVisible();
    await expect(getArticle(page).getByText('Lay it badly')).toBeInViewport();
  });

  test('a wide table does not widen the page', async ({ page }) => {
    await expect(getArticle(page).locator('body')).toHaveJSProperty('scrollWidth', 390);
  });
});

test('the Chapters sheet opens a chapter from the contents list', async ({ page }) => {
  await launchApp(page);
  await convertAddress(page, 'serial.example/chapter?n=1');
  await getButton(page, 'Chapters').click();

  await pressDialogButton(page, 'Chapter 7: Rain');

  await expect(getArticle(page).getByRole('heading', { level: 1 })).toHaveText('Chapter 7: Rain');
});

test('a failed image shows its alt text until a retry succeeds', async ({ page }) => {
  const imagePattern = '**/estuary.svg';
  await page.route(imagePattern, (route) =>
    route.fulfill({ contentType: 'text/html', body: 'Busy' })
  );
  await convertFixture(
    page,
    `${createParagraphs(1)}<img src="../example.org/estuary.svg" alt="The estuary" width="800" height="380">${createParagraphs(4)}`
  );
  await expect(getArticle(page).getByText('The estuary')).toBeVisible();

  await page.unroute(imagePattern);
  await setOnline(page, false);
  await setOnline(page, true);

  await expect(getArticle(page).getByRole('img')).toHaveJSProperty('naturalWidth', 800);
});
